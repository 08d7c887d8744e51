import { Chip, ChipBar } from '@/components/Chip';
import type { Agent } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';

const SUGGESTIONS = [
  { key: 'planDay', icon: 'sunny-outline', scopes: ['tasks.read', 'calendar.read'] },
  { key: 'overdue', icon: 'alert-circle-outline', scopes: ['tasks.read'] },
  { key: 'statusReport', icon: 'document-text-outline', scopes: ['projects.read', 'tasks.read'] },
  { key: 'draftPlan', icon: 'list-outline', scopes: ['projects.read', 'tasks.write'] },
  { key: 'bookCheckIn', icon: 'calendar-clear-outline', scopes: ['calendar.write'] },
  { key: 'decisions', icon: 'git-branch-outline', scopes: ['decisions.read'] },
  { key: 'catchUp', icon: 'chatbubbles-outline', scopes: ['chats.read'] },
] as const;

/** The requests that fit what the agent may do for this user. */
export function SuggestionChips({
  agent,
  onSelect,
}: {
  agent: Agent;
  onSelect(text: string): Promise<void>;
}) {
  const { t } = useTranslation();
  const suggestions = SUGGESTIONS.filter(({ scopes }) =>
    scopes.every((scope) => agent.effectiveScopes.includes(scope)),
  );
  return (
    <ChipBar>
      {suggestions.map(({ key, icon }) => (
        <Chip
          key={key}
          icon={icon}
          label={t(`suggestions.${key}`)}
          onPress={() => onSelect(t(`suggestions.${key}`))}
        />
      ))}
    </ChipBar>
  );
}
