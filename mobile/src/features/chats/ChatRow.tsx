import { Box } from '@/components/Box';
import { Counter } from '@/components/Counter';
import { Row } from '@/components/Row';
import { SupportingText, Text } from '@/components/Text';
import { useDateFormat } from '@/hooks/use-date-format';
import { useName } from '@/hooks/use-names';
import { openRecord } from '@/lib/navigation';
import { useUserId } from '@/lib/session';
import { flattenMarkdown, joinDetails } from '@/lib/text';
import type { Chat } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';
import { ChatAvatar } from './ChatAvatar';

function useLastMessageLine({ lastMessage, kind, isDirect }: Chat): string {
  const { t } = useTranslation();
  const isOwn = useUserId() === lastMessage?.authorId;
  const [firstName] = useName(lastMessage?.authorId).split(' ');
  if (!lastMessage) return t('chats.noMessagesShort');

  const text = lastMessage.isRefusal
    ? t('errors.outside_access')
    : flattenMarkdown(lastMessage.text) || t('chats.attachment');
  if (isOwn) return `${t('common.you')}: ${text}`;
  return kind === 'agent' || isDirect || !firstName ? text : `${firstName}: ${text}`;
}

export function ChatRow({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const { formatRecent } = useDateFormat();
  const lastMessageLine = useLastMessageLine(chat);
  return (
    <Row
      leading={<ChatAvatar chat={chat} />}
      title={joinDetails(chat.title, chat.kind === 'agent' && chat.projectName)}
      subtitle={
        chat.isAwaitingApproval ? (
          <Text variant="strong" color="review">
            {t('chats.awaitingApproval')}
          </Text>
        ) : (
          lastMessageLine
        )
      }
      trailing={
        <Box alignItems="flex-end" alignSelf="flex-start" gap="xs" paddingTop="xxs">
          <SupportingText>{formatRecent(chat.lastMessageAt)}</SupportingText>
          <Counter count={chat.unreadCount} />
        </Box>
      }
      onPress={() => openRecord('chat', chat.id)}
    />
  );
}
