import { Notice } from '@/components/Card';
import { Group } from '@/components/Group';
import { Row } from '@/components/Row';
import { RecordLoader, Screen } from '@/components/Screen';
import { SwitchRow } from '@/components/SwitchRow';
import { useIdParam } from '@/hooks/use-id-param';
import { useHasPermission } from '@/hooks/use-portal';
import { useRouteQuery } from '@/hooks/use-route-query';
import { requestConfirmation } from '@/lib/confirmation';
import { sendMutation } from '@/lib/mutation';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';
import type { Integration } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';
import { AgentGrants } from './AgentGrants';
import { IntegrationRow } from './IntegrationsScreen';

function AdminControls({ integration }: { integration: Integration }) {
  const { t } = useTranslation();
  const params = { id: integration.id };
  const isEnabled = integration.status !== 'disabled';

  async function testIntegration(): Promise<void> {
    const { errorCode } = await sendMutation('testIntegration', { params });
    showToast(
      errorCode
        ? { isError: true, message: t(`integrationErrors.${errorCode}`) }
        : { message: t('integrations.works') },
    );
  }

  async function removeIntegration(): Promise<void> {
    if (
      !(await requestConfirmation({
        title: t('people.removeTitle', { name: integration.name }),
        confirmLabel: t('common.remove'),
        isDestructive: true,
      }))
    )
      return;
    goBack();
    await sendMutation('deleteIntegration', { params });
  }

  return (
    <>
      {integration.kind === 'mcp' && (
        <AgentGrants
          agentIds={integration.agentIds}
          onChange={(agentIds) => sendMutation('updateIntegration', { params, body: { agentIds } })}
        />
      )}
      <Group>
        <SwitchRow
          icon="power-outline"
          title={t('fields.enabled')}
          value={isEnabled}
          onChange={(enabled) => sendMutation('updateIntegration', { params, body: { enabled } })}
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
