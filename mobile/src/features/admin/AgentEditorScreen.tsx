import { EditorLoader } from '@/components/form/EditorLoader';
import { EditorScreen } from '@/components/form/EditorScreen';
import { useEditorForm } from '@/components/form/use-editor-form';
import { Group } from '@/components/Group';
import { Row } from '@/components/Row';
import { useAgents } from '@/features/agents/queries';
import { useIdParam } from '@/hooks/use-id-param';
import { selectRecord } from '@/hooks/use-route-query';
import { sendMutation } from '@/lib/mutation';
import { type Agent, agentFieldsSchema } from '@deskfolk/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AgentFormFields } from './AgentFormFields';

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
