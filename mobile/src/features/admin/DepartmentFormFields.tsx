import { TitleField } from '@/components/form/TextFields';
import { Separated } from '@/components/Separated';
import { useTranslation } from 'react-i18next';
import { DepartmentField } from './DepartmentField';

export function DepartmentFormFields() {
  const { t } = useTranslation();
  return (
    <Separated>
      <TitleField name="name" label={t('departments.name')} />
      <DepartmentField name="parentId" label={t('departments.parent')} />
    </Separated>
  );
}
