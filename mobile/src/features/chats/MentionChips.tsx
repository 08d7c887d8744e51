import { Chip, ChipBar } from '@/components/Chip';
import { useUsableAgents } from '@/features/agents/queries';
import { useRouteQuery } from '@/hooks/use-route-query';
import { useUserId } from '@/lib/session';

const TRAILING_MENTION = /(^|\s)@([^\s@]{0,40})$/;
const SUGGESTION_COUNT = 10;

/** Offers agents and chat members while the text ends in an unfinished mention. */
export function MentionChips({
  chatId,
  text,
  onChangeText,
}: {
  chatId: string;
  text: string;
  onChangeText(text: string): void;
}) {
  const userId = useUserId();
  const search = TRAILING_MENTION.exec(text)?.[2];
  const agents = useUsableAgents();
  const people =
    useRouteQuery(
      'listNames',
      { query: { chatId, search, limit: SUGGESTION_COUNT } },
      { enabled: search !== undefined },
    ).data?.items ?? [];
  if (search === undefined) return null;

  const insertMention = (name: string) =>
    onChangeText(`${text.slice(0, text.length - search.length)}${name} `);
  return (
    <ChipBar>
      {agents
        .filter((agent) => agent.name.toLowerCase().includes(search.toLowerCase()))
        .map((agent) => (
          <Chip
            key={agent.id}
            icon="mark"
            label={agent.name}
            onPress={() => insertMention(agent.name)}
          />
        ))}
      {people
        .filter((person) => person.id !== userId)
        .map((person) => (
          <Chip
            key={person.id}
            icon="person-outline"
            label={person.displayName}
            onPress={() => insertMention(person.displayName)}
          />
        ))}
    </ChipBar>
  );
}
