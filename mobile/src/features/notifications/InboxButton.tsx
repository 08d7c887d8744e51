import { IconButton } from '@/components/IconButton';
import { useRouteQuery } from '@/hooks/use-route-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

export function InboxButton() {
  const { t } = useTranslation();
  const unread = useRouteQuery('listNotifications', {
    query: { unread: true, includeCount: true, limit: 1 },
  });
  return (
    <IconButton
      icon="notifications-outline"
      label={t('notifications.title')}
      count={unread.data?.totalCount}
      onPress={() => router.push('/notifications')}
    />
  );
}
