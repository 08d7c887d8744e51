import { MemberAvatar } from '@/components/Avatar';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Separated } from '@/components/Separated';
import { SIZES, SPACE } from '@/constants/theme';
import { useHasPermission } from '@/hooks/use-portal';
import { useRouteList } from '@/hooks/use-route-query';
import { openRecord } from '@/lib/navigation';
import type { Department, User } from '@deskfolk/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useDepartments } from './queries';

function PersonRow({ person }: { person: User }) {
  return (
    <Row
      leading={<MemberAvatar id={person.id} />}
      title={person.displayName}
      subtitle={person.title}
      onPress={() => openRecord('person', person.id)}
    />
  );
}

interface BranchProps {
  departments: Department[];
  /** Null for the root: the top departments, and the people who are in none. */
  parentId: string | null;
}

function DepartmentNode({
  department,
  departments,
}: {
  department: Department;
  departments: Department[];
}) {
  const [isExpanded, setIsExpanded] = useState(department.parentId === null);
  return (
    <>
      <Row
        icon={isExpanded ? 'chevron-down' : 'chevron-forward'}
        title={department.name}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Box marginLeft="sm" paddingLeft="lg" borderLeftWidth={SIZES.hairline} borderColor="border">
          <Branch departments={departments} parentId={department.id} />
        </Box>
      )}
    </>
  );
}

function Branch({ departments, parentId }: BranchProps) {
  const { t } = useTranslation();
  const people = useRouteList('listPeople', {
    query: parentId ? { departmentId: parentId } : { withoutDepartment: true },
  });
  return (
    <>
      <QueryView query={people}>
        {(items) => (
          <Separated>
            {items.map((person) => (
              <PersonRow key={person.id} person={person} />
            ))}
          </Separated>
        )}
      </QueryView>
      {people.loadMore && (
        <Button variant="link" label={t('common.showMore')} onPress={people.loadMore} />
      )}
      {departments
        .filter((department) => department.parentId === parentId)
        .map((department) => (
          <DepartmentNode key={department.id} department={department} departments={departments} />
        ))}
    </>
  );
}

export function PeopleScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const departments = useDepartments();
  const isFlatList = search !== undefined || departments.data?.length === 0;
  const matches = useRouteList('listPeople', { query: { search } }, { enabled: isFlatList });
  const isAdmin = useHasPermission('admin');

  return (
    <Screen
      title={t('resources.people')}
      actions={
        isAdmin && (
          <IconButton
            icon="git-network-outline"
            label={t('departments.title')}
            onPress={() => router.push('/admin/departments')}
          />
        )
      }
    >
      <SearchField label={t('people.search')} onSearch={setSearch} />
      {isFlatList ? (
        <PagedList
          list={matches}
          search={search}
          renderItem={(person) => <PersonRow person={person} />}
          empty={{ icon: 'people-outline', message: t('people.onlyYou') }}
        />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: SPACE.lg }}
        >
          <QueryView query={departments}>
            {(items) => <Branch departments={items} parentId={null} />}
          </QueryView>
        </ScrollView>
      )}
    </Screen>
  );
}
