import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { EditorLoader } from '@/components/form/EditorLoader';
import { EditorScreen } from '@/components/form/EditorScreen';
import { FramedField } from '@/components/form/TextFields';
import { useEditorForm } from '@/components/form/use-editor-form';
import { Group } from '@/components/Group';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SwitchRow } from '@/components/SwitchRow';
import { useAgents } from '@/features/agents/queries';
import { useIdParam } from '@/hooks/use-id-param';
import { selectRecord } from '@/hooks/use-route-query';
import { sendMutation } from '@/lib/mutation';
import { type Agent, type AgentFields, agentFieldsSchema } from '@deskfolk/contract';
import { router } from 'expo-router';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessLevelsField } from './AccessLevelsField';

export function AgentsScreen() {
  const { t } = useTranslation();
  const newAgent = { label: t('agents.new'), onPress: () => router.push('/admin/agents/new') };
  return (
    <Screen title={t('agents.title')} actions={<IconButton icon="add" {...newAgent} />}>
      <PagedList
        list={useAgents()}
        renderItem={(agent) => (
          <Row
            leading={<Avatar name={agent.name} isAgent />}
            title={agent.name}
            subtitle={agent.description}
            trailing={!agent.enabled && <Badge tone="neutral" label={t('common.off')} />}
            hasChevron
            onPress={() => router.push(`/admin/agents/${agent.id}`)}
          />
        )}
        empty={{ icon: 'mark', message: t('agents.empty'), action: newAgent }}
      />
    </Screen>
  );
}

function AgentFormFields() {
  const { t } = useTranslation();
  const { field } = useController<AgentFields, 'enabled'>({ name: 'enabled' });
  const name = useWatch<AgentFields, 'name'>({ name: 'name' });
  return (
    <>
      <Group>
        <SwitchRow
          leading={<Avatar name={name} size="medium" isAgent />}
          title={t('fields.enabled')}
          value={field.value}
          onChange={field.onChange}
        />
      </Group>
      <FramedField name="name" label={t('fields.name')} />
      <AccessLevelsField name="scopes" note={t('agents.scopesHint')} />
      <FramedField name="description" label={t('fields.description')} />
      <FramedField
        name="instructions"
        label={t('fields.instructions')}
        multiline
        hint={t('agents.instructionsHint')}
      />
    </>
  );
}

export function NewAgentScreen() {
  const { t } = useTranslation();
  const form = useEditorForm(agentFieldsSchema, {
    name: '',
    description: '',
    instructions: '',
    scopes: [],
    enabled: true,
  });
  return (
    <EditorScreen
      title={t('agents.new')}
      form={form}
      onSave={(body) => sendMutation('createAgent', { body })}
    >
      <AgentFormFields />
    </EditorScreen>
  );
}

function AgentEditor({ agent }: { agent: Agent }) {
  const { t } = useTranslation();
  const form = useEditorForm(agentFieldsSchema, agent);
  return (
    <EditorScreen
      title={agent.name}
      form={form}
      onSave={(_values, body) => sendMutation('updateAgent', { params: { id: agent.id }, body })}
    >
      <AgentFormFields />
      <Group>
        <Row
          icon="list-outline"
          title={t('activity.title')}
          hasChevron
          onPress={() =>
            router.push({ pathname: '/admin/activity', params: { agentId: agent.id } })
          }
        />
      </Group>
    </EditorScreen>
  );
}

export function AgentEditorScreen() {
  const query = selectRecord(useAgents(), useIdParam());
  return <EditorLoader query={query}>{(agent) => <AgentEditor agent={agent} />}</EditorLoader>;
}
