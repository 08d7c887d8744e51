import { SelectField } from '@/components/form/SelectField';
import { useDepartments } from '@/features/people/queries';
import { useTranslation } from 'react-i18next';

export function DepartmentField({ name, label }: { name: string; label: string }) {
  const { t } = useTranslation();
  const departments = useDepartments().data;
  if (!departments) return null;
  return (
    <SelectField
      name={name}
      label={label}
      options={[null, ...departments.map(({ id }) => id)]}
      getOptionLabel={(id) =>
        departments.find((department) => department.id === id)?.name ?? t('common.none')
      }
    />
  );
}
