import { MemberAvatar } from '@/components/Avatar';
import { PendingBadge } from '@/components/Badge';
import { Box, Inline } from '@/components/Box';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { MenuSheet } from '@/components/Menu';
import { SupportingText, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { AVATAR_SIZES, SIZES } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import { useNames } from '@/hooks/use-names';
import { useHasPermission } from '@/hooks/use-portal';
import { copyText } from '@/lib/clipboard';
import { requestConfirmation } from '@/lib/confirmation';
import { describeErrorCode } from '@/lib/i18n';
import { sendMutation } from '@/lib/mutation';
import { discardOutboxItem, retryOutboxItem } from '@/lib/outbox/sender';
import { useUserId } from '@/lib/session';
import { joinDetails } from '@/lib/text';
import type { Message } from '@deskfolk/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueuedAttachment, SentAttachment } from './Attachments';
import type { QueuedMessageItem } from './queries';

function Bubble({ text, isOwn }: { text: string; isOwn: boolean }) {
  return (
    <Box
      paddingHorizontal="lg"
      paddingVertical="md"
      borderRadius="card"
      borderBottomRightRadius={isOwn ? 'tail' : 'card'}
      borderTopLeftRadius={isOwn ? 'card' : 'tail'}
      backgroundColor={isOwn ? 'ink' : 'fill'}
    >
      <Text color={isOwn ? 'page' : 'ink'}>{text}</Text>
    </Box>
  );
}

function MessageMenu({ message, onClose }: { message: Message; onClose(): void }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const isOwn = useUserId() === message.authorId;
  const canChange = useHasPermission('chats.write') && isOwn;

  async function deleteMessage(): Promise<void> {
    if (
      await requestConfirmation({
        title: t('chats.deleteMessageTitle'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      })
    ) {
      await sendMutation('deleteMessage', { params: { id: message.id } });
    }
  }
  return (
    <MenuSheet
      title={formatDateTime(message.createdAt)}
      onClose={onClose}
      items={[
        message.text !== '' && {
          icon: 'copy-outline',
          title: t('common.copy'),
          onPress: () => copyText(message.text),
        },
        canChange && {
          icon: 'create-outline',
          title: t('common.edit'),
          onPress: () => router.push(`/chats/${message.chatId}/messages/${message.id}`),
        },
        canChange && {
          icon: 'trash-outline',
          title: t('common.delete'),
          isDestructive: true,
          onPress: deleteMessage,
        },
      ]}
    />
  );
}

function AuthorLine({ message, isOwn }: { message: Message; isOwn: boolean }) {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();
  const requesterId = message.card?.type === 'delegated' ? message.card.requestedBy : null;
  const getName = useNames([message.authorId, requesterId]);
  const name = getName(message.authorId);
  const author = requesterId
    ? t('chats.agentFor', { name, requester: getName(requesterId) })
    : name;
  return (
    <Text variant="caption" color="muted" numberOfLines={1} paddingHorizontal="xs">
      {joinDetails(!isOwn && author, formatTime(message.createdAt))}
    </Text>
  );
}

export function MessageRow({ message, showsAuthor }: { message: Message; showsAuthor: boolean }) {
  const { t } = useTranslation();
  const isOwn = useUserId() === message.authorId;
  // The id and not a flag, because the list may recycle this row for another message.
  const [menuMessageId, setMenuMessageId] = useState<string | null>(null);
  const openMenu = () => setMenuMessageId(message.id);
  const note = joinDetails(
    message.voice && t('chats.dictated'),
    message.editedAt && t('common.edited'),
  );

  return (
    <Inline
      alignItems="flex-start"
      paddingTop={showsAuthor ? 'sm' : 0}
      paddingBottom="xs"
      paddingRight={isOwn ? 0 : 'xxl'}
      paddingLeft={isOwn ? 'xxl' : 0}
    >
      <Box width={AVATAR_SIZES.small} paddingTop="xl">
        {!isOwn && showsAuthor && <MemberAvatar id={message.authorId} size="small" />}
      </Box>
      <Box flex={1} gap="xs" alignItems={isOwn ? 'flex-end' : 'flex-start'}>
        {showsAuthor && <AuthorLine message={message} isOwn={isOwn} />}
        {message.deletedAt ? (
          <SupportingText padding="xs">{t('chats.messageDeleted')}</SupportingText>
        ) : (
          <>
            {message.attachmentIds.map((id) => (
              <SentAttachment key={id} fileId={id} />
            ))}
            {message.text ? (
              <Touchable onPress={openMenu} onLongPress={openMenu} style={{ maxWidth: '100%' }}>
                <Bubble text={message.text} isOwn={isOwn} />
              </Touchable>
            ) : (
              isOwn && (
                <IconButton
                  icon="ellipsis-horizontal"
                  variant="muted"
                  label={t('common.moreActions')}
                  onPress={openMenu}
                />
              )
            )}
            {note !== '' && (
              <Text variant="caption" color="muted" paddingHorizontal="xs">
                {note}
              </Text>
            )}
          </>
        )}
      </Box>
      {menuMessageId === message.id && (
        <MessageMenu message={message} onClose={() => setMenuMessageId(null)} />
      )}
    </Inline>
  );
}

export function QueuedMessageRow({ item }: { item: QueuedMessageItem }) {
  const { t } = useTranslation();
  return (
    <Box alignItems="flex-end" gap="xs" paddingVertical="xs" paddingLeft={SIZES.labelColumn}>
      {item.attachments.map((attachment) => (
        <QueuedAttachment key={attachment.id} attachment={attachment} />
      ))}
      <Box maxWidth="100%">
        {item.request.text !== '' && <Bubble text={item.request.text} isOwn />}
      </Box>
      {item.errorCode ? (
        <>
          <FieldError message={describeErrorCode(t, item.errorCode)} />
          <Inline>
            <Button
              isSmall
              variant="secondary"
              label={t('common.delete')}
              onPress={() => discardOutboxItem(item)}
            />
            <Button isSmall label={t('common.retry')} onPress={() => retryOutboxItem(item)} />
          </Inline>
        </>
      ) : (
        <Inline>
          {item.attachments.length > 0 && (
            <Button
              variant="link"
              isSmall
              label={t('common.cancel')}
              onPress={() => discardOutboxItem(item)}
            />
          )}
          <PendingBadge />
        </Inline>
      )}
    </Box>
  );
}
