import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { RESOURCE_ICONS } from '@/constants/icons';
import { useHasPermission } from '@/hooks/use-portal';
import { useRouteQuery } from '@/hooks/use-route-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IntegrationRow } from './IntegrationRow';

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
