import { IconAvatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { RESOURCE_ICONS } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import { useHasPermission } from '@/hooks/use-portal';
import { useRouteQuery } from '@/hooks/use-route-query';
import { joinDetails } from '@/lib/text';
import type { Integration } from '@deskfolk/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

const STATUS_TONES: Record<Integration['status'], Tone> = {
  connected: 'success',
  error: 'danger',
  disabled: 'neutral',
};

export function IntegrationRow({
  integration,
  onPress,
}: {
  integration: Integration;
  onPress?(): void;
}) {
  const { t } = useTranslation();
  const { formatRecent } = useDateFormat();
  const { kind, name, status, lastSyncAt } = integration;
  return (
    <Row
      leading={
        <IconAvatar icon={kind === 'mcp' ? RESOURCE_ICONS.integrations : RESOURCE_ICONS.calendar} />
      }
      title={name}
      subtitle={
        lastSyncAt
          ? joinDetails(t('integrations.lastSync'), formatRecent(lastSyncAt))
          : t('integrations.neverSynced')
      }
      trailing={<Badge tone={STATUS_TONES[status]} label={t(`integrationStatuses.${status}`)} />}
      onPress={onPress}
    />
  );
}

export function IntegrationsScreen() {
  const { t } = useTranslation();
  const query = useRouteQuery('listIntegrations', {});
  const connect = useHasPermission('admin') && {
    label: t('integrations.connectTool'),
    onPress: () => router.push('/admin/integrations/new'),
  };
  return (
    <Screen
      title={t('resources.integrations')}
      actions={connect && <IconButton icon="add" {...connect} />}
    >
      <PagedList
        list={{ ...query, data: query.data?.items }}
        renderItem={(integration) => (
          <IntegrationRow
            integration={integration}
            onPress={() =>
              router.push(
                connect
                  ? `/admin/integrations/${integration.id}`
                  : `/integrations/${integration.id}`,
              )
            }
          />
        )}
        empty={{
          icon: RESOURCE_ICONS.integrations,
          message: t('integrations.empty'),
          action: connect,
        }}
      />
    </Screen>
  );
}
