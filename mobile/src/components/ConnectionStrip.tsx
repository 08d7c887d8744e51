import { SIZES } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import { useOutboxItems } from '@/lib/outbox/store';
import { queryClient } from '@/lib/query/client';
import { useConnection } from '@/lib/socket';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline } from './Box';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

function getLastFetchTime(): number {
  return Math.max(
    0,
    ...queryClient
      .getQueryCache()
      .getAll()
      .map((query) => query.state.dataUpdatedAt),
  );
}

function OfflineText() {
  const { t } = useTranslation();
  const { formatRecent } = useDateFormat();
  const [savedAt] = useState(getLastFetchTime);
  return savedAt
    ? t('connection.offlineSince', { time: formatRecent(new Date(savedAt)) })
    : t('connection.offline');
}

/** Reports a lost connection, or queued changes that the server has refused. */
export function ConnectionStrip() {
  const { t } = useTranslation();
  const isOffline = useConnection((connection) => connection.status === 'offline');
  const items = useOutboxItems();
  const refusedCount = items.filter((item) => item.errorCode).length;
  if (!isOffline && refusedCount === 0) return null;

  const tone = isOffline ? 'warning' : 'danger';
  return (
    <Inline
      role="status"
      minHeight={SIZES.chip}
      paddingHorizontal="xl"
      backgroundColor={`${tone}Tint`}
    >
      <Icon
        name={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
        size="small"
        color={tone}
      />
      <Text variant="strong" color={tone} flex={1} paddingVertical="sm">
        {isOffline ? <OfflineText /> : t('outbox.refusedCount', { count: refusedCount })}
      </Text>
      {items.length > 0 && (
        <Button
          variant="link"
          isSmall
          label={t('outbox.unsentCount', { count: items.length })}
          onPress={() => router.navigate('/outbox')}
        />
      )}
    </Inline>
  );
}
