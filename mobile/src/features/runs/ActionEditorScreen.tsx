import { EditorLoader } from '@/components/form/EditorLoader';
import { EditorScreen } from '@/components/form/EditorScreen';
import { LongTextField, TitleField } from '@/components/form/TextFields';
import { useEditorForm } from '@/components/form/use-editor-form';
import { Separated } from '@/components/Separated';
import { SupportingText } from '@/components/Text';
import { EventFormFields, eventFormSchema } from '@/features/calendar/EventFormFields';
import { DecisionFormFields, decisionFormSchema } from '@/features/decisions/DecisionFormFields';
import { ProjectField } from '@/features/projects/ProjectField';
import { ProjectFormFields } from '@/features/projects/ProjectFormFields';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { TaskFormFields, taskFormSchema } from '@/features/tasks/TaskFormFields';
import { selectRecord } from '@/hooks/use-route-query';
import { sendMutation } from '@/lib/mutation';
import {
  type ActionPreview,
  type AgentAction,
  createTextSchema,
  fileNameSchema,
  idSchema,
  LIMITS,
  projectFieldsSchema,
  type RecordFields,
  routes,
} from '@deskfolk/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRun } from './queries';

interface ActionForm {
  schema: z.ZodType<RecordFields, RecordFields>;
  Fields: ComponentType<{ isNew: boolean }>;
}

function MessageFields() {
  const { t } = useTranslation();
  return <LongTextField name="text" label={t('fields.text')} />;
}

function DocumentFields() {
  const { t } = useTranslation();
  return (
    <Separated>
      <TitleField name="name" label={t('fields.name')} />
      <ProjectField />
      <MessageFields />
    </Separated>
  );
}

const documentFormSchema = z.object({
  name: fileNameSchema,
  projectId: idSchema,
  text: createTextSchema(LIMITS.documentLength).min(1),
});

function ProjectWithNotesFields() {
  const { t } = useTranslation();
  return (
    <>
      <ProjectFormFields />
      <LongTextField name="contextNotes" label={t('fields.contextNotes')} />
    </>
  );
}

/** A proposal is edited in the same fields as the record that it would write. */
const ACTION_FORMS: Record<ActionPreview['targetType'], ActionForm | null> = {
  // The arguments of an outside tool are approved as they are, or rejected.
  integration: null,
  file: { schema: documentFormSchema, Fields: DocumentFields },
  task: { schema: taskFormSchema, Fields: TaskFormFields },
  event: { schema: eventFormSchema, Fields: EventFormFields },
  decision: { schema: decisionFormSchema, Fields: DecisionFormFields },
  project: { schema: projectFieldsSchema, Fields: ProjectWithNotesFields },
  message: { schema: routes.editMessage.body, Fields: MessageFields },
};

function ActionEditor({ action, schema, Fields }: ActionForm & { action: AgentAction }) {
  const { t } = useTranslation();
  const { preview } = action;
  const form = useEditorForm(schema, preview.after ?? {});
  return (
    <EditorScreen
      title={t('runs.editProposal')}
      form={form}
      onSave={(_values, payload) =>
        sendMutation('editAction', { params: { id: action.id }, body: { payload } })
      }
    >
      <Fields isNew={preview.operation === 'create'} />
      <SupportingText>{t('cards.nothingChanges')}</SupportingText>
    </EditorScreen>
  );
}

export function ActionEditorScreen() {
  const { id, actionId } = useLocalSearchParams<{ id: string; actionId: string }>();
  const run = useRun(id);
  const query = selectRecord({ ...run, data: run.data?.actions }, actionId);
  return (
    <EditorLoader query={query}>
      {(action) => {
        const actionForm = ACTION_FORMS[action.preview.targetType];
        return actionForm ? <ActionEditor action={action} {...actionForm} /> : <NotFoundScreen />;
      }}
    </EditorLoader>
  );
}
