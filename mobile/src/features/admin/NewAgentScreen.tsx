import { EditorScreen } from '@/components/form/EditorScreen';
import { useEditorForm } from '@/components/form/use-editor-form';
import { sendMutation } from '@/lib/mutation';
import { agentFieldsSchema } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';
import { AgentFormFields } from './AgentFormFields';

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
