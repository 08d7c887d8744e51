import { EditorLoader } from '@/components/form/EditorLoader';
import { EditorScreen } from '@/components/form/EditorScreen';
import { FieldRow } from '@/components/form/FieldRow';
import { useEditorForm } from '@/components/form/use-editor-form';
import { RecordLoader } from '@/components/RecordLoader';
import { Screen } from '@/components/Screen';
import { Separated } from '@/components/Separated';
import { Text } from '@/components/Text';
import { useDateFormat } from '@/hooks/use-date-format';
import { useIdParam } from '@/hooks/use-id-param';
import { useName } from '@/hooks/use-names';
import { sendMutation } from '@/lib/mutation';
import type { Task } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';
import { updateTask, useTask } from './queries';
import { TaskFormFields, taskFormSchema } from './TaskFormFields';

function TaskEditor({ task }: { task: Task }) {
  const { t } = useTranslation();
  const form = useEditorForm(taskFormSchema, task);
  return (
    <EditorScreen
      title={t('tasks.task')}
      form={form}
      onSave={(_values, changes) => updateTask(task, changes)}
      deletion={{
        label: t('tasks.delete'),
        question: t('tasks.deleteTitle'),
        onDelete: () => sendMutation('deleteTask', { params: { id: task.id } }),
      }}
    >
      <TaskFormFields isNew={false} />
    </EditorScreen>
  );
}

function ReadOnlyTask({ task }: { task: Task }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const assigneeName = useName(task.assigneeId);
  return (
    <Screen title={t('tasks.task')} isScrollable>
      <Text variant="topBar">{task.title}</Text>
      <Separated>
        <FieldRow label={t('fields.projectId')}>{task.projectName}</FieldRow>
        {task.assigneeId && <FieldRow label={t('fields.assigneeId')}>{assigneeName}</FieldRow>}
        {task.dueDate && (
          <FieldRow label={t('fields.dueDate')}>{formatDate(task.dueDate)}</FieldRow>
        )}
        <FieldRow label={t('fields.status')}>{t(`statuses.${task.status}`)}</FieldRow>
        <FieldRow label={t('fields.priority')}>{t(`priorities.${task.priority}`)}</FieldRow>
      </Separated>
      <Text userSelect="text">{task.description}</Text>
    </Screen>
  );
}

export function TaskScreen() {
  const query = useTask(useIdParam());
  return (
    <EditorLoader query={query}>
      {(snapshot) =>
        snapshot.canEdit ? (
          <TaskEditor task={snapshot} />
        ) : (
          <RecordLoader query={query}>{(task) => <ReadOnlyTask task={task} />}</RecordLoader>
        )
      }
    </EditorLoader>
  );
}
