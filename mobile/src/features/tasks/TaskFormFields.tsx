import { DateField } from '@/components/form/DateFields';
import { SelectField } from '@/components/form/SelectField';
import { LongTextField, TitleField } from '@/components/form/TextFields';
import { Separated } from '@/components/Separated';
import { PersonField } from '@/features/people/PeopleFields';
import { ProjectField } from '@/features/projects/ProjectField';
import {
  idSchema,
  taskFieldsSchema,
  taskPrioritySchema,
  taskStatusSchema,
} from '@deskfolk/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

export const taskFormSchema = taskFieldsSchema.extend({ projectId: idSchema });

export function TaskFormFields({ isNew }: { isNew: boolean }) {
  const { t } = useTranslation();
  const projectId = useWatch<{ projectId: string }, 'projectId'>({ name: 'projectId' });
  return (
    <Separated>
      <TitleField name="title" label={t('tasks.title')} />
      <ProjectField isFixed={!isNew} />
      <PersonField name="assigneeId" label={t('fields.assigneeId')} projectId={projectId} />
      <DateField name="dueDate" label={t('fields.dueDate')} />
      <SelectField
        name="status"
        label={t('fields.status')}
        options={taskStatusSchema.options}
        getOptionLabel={(status) => t(`statuses.${status}`)}
      />
      <SelectField
        name="priority"
        label={t('fields.priority')}
        options={taskPrioritySchema.options}
        getOptionLabel={(priority) => t(`priorities.${priority}`)}
      />
      <LongTextField
        name="description"
        label={t('fields.description')}
        placeholder={t('tasks.descriptionHint')}
      />
    </Separated>
  );
}
