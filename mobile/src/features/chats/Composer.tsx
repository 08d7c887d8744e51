import { SupportingText } from '@/components/Text';
import { useAgents, useUsableAgents } from '@/features/agents/queries';
import { SuggestionChips } from '@/features/agents/SuggestionChips';
import { useHasPermission } from '@/hooks/use-portal';
import { type Chat, hasMention } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';
import { MessageDock } from './MessageDock';
import type { ComposedMessage } from './queries';
import { requireConnectionForAgent, sendMessage } from './queries';

export function Composer({ chat, isEmpty }: { chat: Chat; isEmpty: boolean }) {
  const { t } = useTranslation();
  const canWrite = useHasPermission('chats.write');
  const agents = useUsableAgents();
  const chatAgent = agents.find((agent) => agent.id === chat.agentId);
  const hasAgentsLoaded = useAgents().data !== undefined;

  async function sendToChat(message: ComposedMessage): Promise<void> {
    if (chat.agentId || agents.some((agent) => hasMention(message.text, agent.name))) {
      requireConnectionForAgent();
    }
    await sendMessage(chat.id, message);
  }

  if (!canWrite || (chat.agentId && hasAgentsLoaded && !chatAgent)) {
    return (
      <SupportingText textAlign="center" padding="lg">
        {canWrite ? t('chats.agentUnavailable') : t('chats.readOnly')}
      </SupportingText>
    );
  }
  return (
    <MessageDock
      draftName={chat.id}
      placeholder={t('chats.placeholder', { name: chat.title })}
      mentionChatId={chat.kind === 'team' ? chat.id : undefined}
      onSend={sendToChat}
    >
      {chatAgent && isEmpty && (
        <SuggestionChips
          agent={chatAgent}
          onSelect={(suggestion) => sendToChat({ text: suggestion })}
        />
      )}
    </MessageDock>
  );
}
