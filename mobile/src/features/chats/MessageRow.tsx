import { MemberAvatar } from '@/components/Avatar';
import { Box, Inline } from '@/components/Box';
import { IconButton } from '@/components/IconButton';
import { SupportingText, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { AVATAR_SIZES } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import { useNames } from '@/hooks/use-names';
import { useUserId } from '@/lib/session';
import { joinDetails } from '@/lib/text';
import type { Message } from '@deskfolk/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SentAttachment } from './Attachments';
import { Bubble } from './Bubble';
import { MessageMenu } from './MessageMenu';

function AuthorLine({ message, isOwn }: { message: Message; isOwn: boolean }) {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();
  const requesterId = message.card?.type === 'delegated' ? message.card.requestedBy : null;
  const getName = useNames([message.authorId, requesterId]);
  const name = getName(message.authorId);
  const author = requesterId
    ? t('agents.forRequester', { name, requester: getName(requesterId) })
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
