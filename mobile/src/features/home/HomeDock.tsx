import { Dock } from '@/components/Dock';
import { openAgentChat } from '@/features/agents/queries';
import { SuggestionChips } from '@/features/agents/SuggestionChips';
import { requireConnectionForAgent, sendMessage } from '@/features/chats/queries';
import { useDraft } from '@/lib/drafts';
import { openRecord } from '@/lib/navigation';
import type { Agent } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';

/** Sends the text to the user's own chat with their most capable agent, and opens that chat. */
export function HomeDock({ agent }: { agent: Agent }) {
  const { t } = useTranslation();
  const [text, setText] = useDraft('home');

  async function askAgent(message: { text: string; voice?: boolean }): Promise<void> {
    requireConnectionForAgent();
    const chatId = await openAgentChat(agent.id, null);
    await sendMessage({ ...message, chatId });
    openRecord('chat', chatId);
  }
  return (
    <Dock
      placeholder={t('home.askAgent', { name: agent.name })}
      text={text}
      onChangeText={setText}
      onSend={askAgent}
    >
      <SuggestionChips agent={agent} onSelect={(suggestion) => askAgent({ text: suggestion })} />
    </Dock>
  );
}
