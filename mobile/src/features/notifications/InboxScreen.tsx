import { IconAvatar, MemberAvatar } from '@/components/Avatar';
import { Box } from '@/components/Box';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SupportingText } from '@/components/Text';
import { SIZES } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import { useName } from '@/hooks/use-names';
import { useRouteList } from '@/hooks/use-route-query';
import { sendMutation } from '@/lib/mutation';
import type { Notification } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';
import { openNotification } from './open-notification';

function NotificationRow({ notification }: { notification: Notification }) {
  const { t } = useTranslation();
  const { formatRecent } = useDateFormat();
  const { kind, senderId, title, read, createdAt } = notification;
  const name = useName(senderId);
  return (
    <Row
      leading={
        senderId ? (
          <MemberAvatar id={senderId} />
        ) : (
          <IconAvatar icon={kind === 'reminder' ? 'alarm-outline' : 'person-add-outline'} />
        )
      }
      title={t(`notificationTitles.${kind}`, { name })}
      subtitle={title !== name && title}
      trailing={
        <Box alignItems="flex-end" gap="sm">
          <SupportingText>{formatRecent(createdAt)}</SupportingText>
          {!read && (
            <Box
              role="img"
              aria-label={t('notifications.unread')}
              width={SIZES.dot}
              height={SIZES.dot}
              borderRadius="pill"
              backgroundColor="review"
            />
          )}
        </Box>
      }
      onPress={() => openNotification(notification)}
    />
  );
}

export function InboxScreen() {
  const { t } = useTranslation();
  const list = useRouteList('listNotifications', { query: {} });
  const hasUnread = list.data?.some((notification) => !notification.read);
  return (
    <Screen
      title={t('notifications.title')}
      actions={
        hasUnread && (
          <IconButton
            icon="checkmark-done"
            label={t('notifications.markAllRead')}
            onPress={() => sendMutation('markNotificationsRead', { body: {} })}
          />
        )
      }
    >
      <PagedList
        list={list}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={{ icon: 'notifications-outline', message: t('notifications.empty') }}
      />
    </Screen>
  );
}
