import { IconButton } from '@/components/IconButton';
import { LinkRow } from '@/components/LinkRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { useDepartments } from '@/features/people/queries';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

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
          <LinkRow
            title={name}
            subtitle={list.data?.find((parent) => parent.id === parentId)?.name}
            href={`/admin/departments/${id}`}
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
