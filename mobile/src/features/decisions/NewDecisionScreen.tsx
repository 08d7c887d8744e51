import { EditorScreen } from '@/components/form/EditorScreen';
import { useEditorForm } from '@/components/form/use-editor-form';
import { generateId } from '@/lib/ids';
import { sendMutation } from '@/lib/mutation';
import { useUserId } from '@/lib/session';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DecisionFormFields, decisionFormSchema } from './DecisionFormFields';

export function NewDecisionScreen() {
  const { t } = useTranslation();
  const { projectId = '' } = useLocalSearchParams<{ projectId?: string }>();
  const form = useEditorForm(decisionFormSchema, {
    projectId,
    statement: '',
    status: 'proposed',
    participantIds: [useUserId()],
  });
  return (
    <EditorScreen
      title={t('decisions.new')}
      form={form}
      onSave={(values) =>
        sendMutation('createDecision', { body: { ...values, id: generateId('decision') } })
      }
    >
      <DecisionFormFields isNew />
    </EditorScreen>
  );
}
