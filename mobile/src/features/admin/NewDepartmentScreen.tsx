import { EditorScreen } from '@/components/form/EditorScreen';
import { useEditorForm } from '@/components/form/use-editor-form';
import { sendMutation } from '@/lib/mutation';
import { departmentFieldsSchema } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';
import { DepartmentFormFields } from './DepartmentFormFields';

export function NewDepartmentScreen() {
  const { t } = useTranslation();
  const form = useEditorForm(departmentFieldsSchema, { name: '', parentId: null });
  return (
    <EditorScreen
      title={t('departments.new')}
      form={form}
      onSave={(body) => sendMutation('createDepartment', { body })}
    >
      <DepartmentFormFields />
    </EditorScreen>
  );
}
