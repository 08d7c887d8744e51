import { openAgentChat } from '@/features/agents/queries';
import { SuggestionChips } from '@/features/agents/SuggestionChips';
import { MessageDock } from '@/features/chats/MessageDock';
import {
  type ComposedMessage,
  requireConnectionForAgent,
  sendMessage,
} from '@/features/chats/queries';
import { openRecord } from '@/lib/navigation';
import type { Agent } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';

/** Sends the text to the user's own chat with their most capable agent, and opens that chat. */
export function HomeDock({ agent }: { agent: Agent }) {
  const { t } = useTranslation();

  async function askAgent(message: ComposedMessage): Promise<void> {
    requireConnectionForAgent();
    const chatId = await openAgentChat(agent.id, null);
    await sendMessage(chatId, message);
    openRecord('chat', chatId);
  }
  return (
    <MessageDock
      draftName="home"
      placeholder={t('home.askAgent', { name: agent.name })}
      onSend={askAgent}
    >
      <SuggestionChips agent={agent} onSelect={(text) => askAgent({ text })} />
    </MessageDock>
  );
}
