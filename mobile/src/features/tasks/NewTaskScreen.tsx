import { EditorScreen } from '@/components/form/EditorScreen';
import { useEditorForm } from '@/components/form/use-editor-form';
import { generateId } from '@/lib/ids';
import { sendMutation } from '@/lib/mutation';
import { useUserId } from '@/lib/session';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { TASK_DEFAULTS } from './queries';
import { TaskFormFields, taskFormSchema } from './TaskFormFields';

export function NewTaskScreen() {
  const { t } = useTranslation();
  const { projectId = '' } = useLocalSearchParams<{ projectId?: string }>();
  const form = useEditorForm(taskFormSchema, {
    ...TASK_DEFAULTS,
    projectId,
    assigneeId: useUserId(),
  });
  return (
    <EditorScreen
      title={t('tasks.new')}
      form={form}
      onSave={(values) =>
        sendMutation('createTask', { body: { ...values, id: generateId('task') } })
      }
    >
      <TaskFormFields isNew />
    </EditorScreen>
  );
}
