import { LongTextField, TitleField } from '@/components/form/TextFields';
import { Separated } from '@/components/Separated';
import { PeopleField } from '@/features/people/PeopleFields';
import { useTranslation } from 'react-i18next';

export function ProjectFormFields({ hasMembers = true }: { hasMembers?: boolean }) {
  const { t } = useTranslation();
  return (
    <Separated>
      <TitleField name="name" label={t('projects.name')} />
      {hasMembers && <PeopleField name="memberIds" label={t('fields.memberIds')} />}
      <LongTextField
        name="description"
        label={t('fields.description')}
        placeholder={t('projects.descriptionHint')}
      />
    </Separated>
  );
}
