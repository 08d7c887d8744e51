import { SelectField } from '@/components/form/SelectField';
import { TitleField } from '@/components/form/TextFields';
import { Separated } from '@/components/Separated';
import { PeopleField } from '@/features/people/PeopleFields';
import { ProjectField } from '@/features/projects/ProjectField';
import { decisionFieldsSchema, decisionStatusSchema, idSchema } from '@deskfolk/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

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
