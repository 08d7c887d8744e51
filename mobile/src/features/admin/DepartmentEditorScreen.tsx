import { EditorLoader } from '@/components/form/EditorLoader';
import { EditorScreen } from '@/components/form/EditorScreen';
import { useEditorForm } from '@/components/form/use-editor-form';
import { useDepartments } from '@/features/people/queries';
import { useIdParam } from '@/hooks/use-id-param';
import { selectRecord } from '@/hooks/use-route-query';
import { sendMutation } from '@/lib/mutation';
import { type Department, departmentFieldsSchema } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';
import { DepartmentFormFields } from './DepartmentFormFields';

function DepartmentEditor({ department }: { department: Department }) {
  const { t } = useTranslation();
  const form = useEditorForm(departmentFieldsSchema, department);
  const params = { id: department.id };
  return (
    <EditorScreen
      title={t('fields.departmentId')}
      form={form}
      onSave={(_values, body) => sendMutation('updateDepartment', { params, body })}
      deletion={{
        label: t('departments.delete'),
        question: t('departments.deleteTitle'),
        onDelete: () => sendMutation('deleteDepartment', { params }),
      }}
    >
      <DepartmentFormFields />
    </EditorScreen>
  );
}

export function DepartmentEditorScreen() {
  const query = selectRecord(useDepartments(), useIdParam());
  return (
    <EditorLoader query={query}>
      {(department) => <DepartmentEditor department={department} />}
    </EditorLoader>
  );
}
