import { MenuSheet } from '@/components/Menu';
import { useDateFormat } from '@/hooks/use-date-format';
import { useHasPermission } from '@/hooks/use-portal';
import { copyText } from '@/lib/clipboard';
import { confirmDestructiveAction } from '@/lib/confirmation';
import { sendMutation } from '@/lib/mutation';
import { useUserId } from '@/lib/session';
import type { Message } from '@deskfolk/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

export function MessageMenu({ message, onClose }: { message: Message; onClose(): void }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const isOwn = useUserId() === message.authorId;
  const canChange = useHasPermission('chats.write') && isOwn;

  const deleteMessage = () =>
    confirmDestructiveAction({
      title: t('chats.deleteMessageTitle'),
      confirmLabel: t('common.delete'),
      onConfirm: () => sendMutation('deleteMessage', { params: { id: message.id } }),
    });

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
