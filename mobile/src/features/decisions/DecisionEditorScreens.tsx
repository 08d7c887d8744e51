import { EditorLoader } from '@/components/form/EditorLoader';
import { EditorScreen } from '@/components/form/EditorScreen';
import { SelectField } from '@/components/form/SelectField';
import { TitleField } from '@/components/form/TextFields';
import { useEditorForm } from '@/components/form/use-editor-form';
import { Separated } from '@/components/Group';
import { PeopleField } from '@/features/people/PeopleFields';
import { ProjectField } from '@/features/projects/ProjectField';
import { useIdParam } from '@/hooks/use-id-param';
import { generateId } from '@/lib/ids';
import { sendMutation } from '@/lib/mutation';
import { useUserId } from '@/lib/session';
import {
  type Decision,
  decisionFieldsSchema,
  decisionStatusSchema,
  idSchema,
} from '@deskfolk/contract';
import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { updateDecision, useDecision } from './queries';

export const decisionFormSchema = decisionFieldsSchema.extend({ projectId: idSchema });

export function DecisionFormFields({ isNew }: { isNew: boolean }) {
  const { t } = useTranslation();
  const projectId = useWatch<{ projectId: string }, 'projectId'>({ name: 'projectId' });
  return (
    <Separated>
      <TitleField
        name="statement"
        label={t('fields.statement')}
        placeholder={t('decisions.statementHint')}
      />
      <ProjectField isFixed={!isNew} />
      <SelectField
        name="status"
        label={t('fields.status')}
        options={decisionStatusSchema.options}
        getOptionLabel={(status) => t(`statuses.${status}`)}
      />
      <PeopleField name="participantIds" label={t('fields.participantIds')} projectId={projectId} />
    </Separated>
  );
}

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

function DecisionEditor({ decision }: { decision: Decision }) {
  const { t } = useTranslation();
  const form = useEditorForm(decisionFormSchema, decision);
  return (
    <EditorScreen
      title={t('decisions.edit')}
      form={form}
      onSave={(_values, changes) => updateDecision(decision, changes)}
    >
      <DecisionFormFields isNew={false} />
    </EditorScreen>
  );
}

export function DecisionEditorScreen() {
  return (
    <EditorLoader query={useDecision(useIdParam())}>
      {(decision) => <DecisionEditor decision={decision} />}
    </EditorLoader>
  );
}
