import { EditorLoader } from '@/components/form/EditorLoader';
import { EditorScreen } from '@/components/form/EditorScreen';
import { SelectField } from '@/components/form/SelectField';
import { TitleField } from '@/components/form/TextFields';
import { useEditorForm } from '@/components/form/use-editor-form';
import { Separated } from '@/components/Group';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useDepartments } from '@/features/people/queries';
import { useIdParam } from '@/hooks/use-id-param';
import { selectRecord } from '@/hooks/use-route-query';
import { sendMutation } from '@/lib/mutation';
import { type Department, departmentFieldsSchema } from '@deskfolk/contract';
import { router } from 'expo-router';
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

export function DepartmentsScreen() {
  const { t } = useTranslation();
  const list = useDepartments();
  const newDepartment = {
    label: t('departments.new'),
    onPress: () => router.push('/admin/departments/new'),
  };
  return (
    <Screen title={t('departments.title')} actions={<IconButton icon="add" {...newDepartment} />}>
      <PagedList
        list={list}
        renderItem={({ id, name, parentId }) => (
          <Row
            title={name}
            subtitle={list.data?.find((parent) => parent.id === parentId)?.name}
            hasChevron
            onPress={() => router.push(`/admin/departments/${id}`)}
          />
        )}
        empty={{
          icon: 'git-network-outline',
          message: t('departments.empty'),
          action: newDepartment,
        }}
      />
    </Screen>
  );
}

function DepartmentFormFields() {
  const { t } = useTranslation();
  return (
    <Separated>
      <TitleField name="name" label={t('departments.name')} />
      <DepartmentField name="parentId" label={t('departments.parent')} />
    </Separated>
  );
}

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
