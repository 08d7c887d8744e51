import { Group } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { RecordLoader } from '@/components/RecordLoader';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SwitchRow } from '@/components/SwitchRow';
import { useIdParam } from '@/hooks/use-id-param';
import { useOptimisticValue } from '@/hooks/use-optimistic-value';
import { useHasPermission } from '@/hooks/use-portal';
import { useRouteQuery } from '@/hooks/use-route-query';
import { confirmDestructiveAction } from '@/lib/confirmation';
import { sendMutation } from '@/lib/mutation';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';
import type { Integration } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';
import { AgentGrants } from './AgentGrants';
import { IntegrationRow } from './IntegrationRow';

function AdminControls({ integration }: { integration: Integration }) {
  const { t } = useTranslation();
  const params = { id: integration.id };
  const [isEnabled, setIsEnabled] = useOptimisticValue(
    integration.status !== 'disabled',
    (enabled) => sendMutation('updateIntegration', { params, body: { enabled } }),
  );
  const [grantedAgentIds, setGrantedAgentIds] = useOptimisticValue(
    integration.agentIds,
    (agentIds) => sendMutation('updateIntegration', { params, body: { agentIds } }),
  );

  async function testIntegration(): Promise<void> {
    const { errorCode } = await sendMutation('testIntegration', { params });
    showToast(
      errorCode
        ? { isError: true, message: t(`integrationErrors.${errorCode}`) }
        : { message: t('integrations.works') },
    );
  }

  const removeIntegration = () =>
    confirmDestructiveAction({
      title: t('common.removeTitle', { name: integration.name }),
      confirmLabel: t('common.remove'),
      onConfirm: async () => {
        goBack();
        await sendMutation('deleteIntegration', { params });
      },
    });

  return (
    <>
      {integration.kind === 'mcp' && (
        <AgentGrants agentIds={grantedAgentIds} onChange={setGrantedAgentIds} />
      )}
      <Group>
        <SwitchRow
          icon="power-outline"
          title={t('fields.enabled')}
          value={isEnabled}
          onChange={setIsEnabled}
        />
        {isEnabled && (
          <Row icon="sync-outline" title={t('integrations.test')} onPress={testIntegration} />
        )}
        <Row
          icon="trash-outline"
          title={t('common.remove')}
          isDestructive
          onPress={removeIntegration}
        />
      </Group>
    </>
  );
}

function IntegrationDetails({ integration }: { integration: Integration }) {
  const { t } = useTranslation();
  const isAdmin = useHasPermission('admin');
  return (
    <Screen title={t(`integrationKinds.${integration.kind}`)} isScrollable>
      <Group>
        <IntegrationRow integration={integration} />
      </Group>
      {integration.errorCode && (
        <Notice
          icon="alert-circle"
          tone="danger"
          title={t('integrations.syncFailed')}
          message={t(`integrationErrors.${integration.errorCode}`)}
        />
      )}
      {isAdmin && <AdminControls integration={integration} />}
      <Group label={t('integrations.tools')}>
        {integration.toolNames.map((name) => (
          <Row key={name} title={name} />
        ))}
      </Group>
    </Screen>
  );
}

export function IntegrationScreen() {
  const query = useRouteQuery('getIntegration', { params: { id: useIdParam() } });
  return (
    <RecordLoader query={query}>
      {(integration) => <IntegrationDetails integration={integration} />}
    </RecordLoader>
  );
}
