import { Dock } from '@/components/Dock';
import { SupportingText } from '@/components/Text';
import { useAgents, useUsableAgents } from '@/features/agents/queries';
import { SuggestionChips } from '@/features/agents/SuggestionChips';
import { useHasPermission } from '@/hooks/use-portal';
import { useDraft } from '@/lib/drafts';
import { type Chat, hasMention } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';
import { MentionChips } from './MentionChips';
import { requireConnectionForAgent, sendMessage } from './queries';

export function Composer({ chat, isEmpty }: { chat: Chat; isEmpty: boolean }) {
  const { t } = useTranslation();
  const [text, setText] = useDraft(chat.id);
  const canWrite = useHasPermission('chats.write');
  const agents = useUsableAgents();
  const chatAgent = agents.find((agent) => agent.id === chat.agentId);
  const hasAgentsLoaded = useAgents().data !== undefined;

  async function sendToChat(message: { text: string; voice?: boolean }): Promise<void> {
    if (chat.agentId || agents.some((agent) => hasMention(message.text, agent.name)))
      requireConnectionForAgent();
    await sendMessage({ ...message, chatId: chat.id });
  }

  if (!canWrite || (chat.agentId && hasAgentsLoaded && !chatAgent)) {
    return (
      <SupportingText textAlign="center" padding="lg">
        {canWrite ? t('chats.agentUnavailable') : t('chats.readOnly')}
      </SupportingText>
    );
  }
  return (
    <Dock
      placeholder={t('chats.placeholder', { name: chat.title })}
      text={text}
      onChangeText={setText}
      onSend={sendToChat}
    >
      {chatAgent && isEmpty && (
        <SuggestionChips
          agent={chatAgent}
          onSelect={(suggestion) => sendToChat({ text: suggestion })}
        />
      )}
      {chat.kind === 'team' && <MentionChips chatId={chat.id} text={text} onChangeText={setText} />}
    </Dock>
  );
}
