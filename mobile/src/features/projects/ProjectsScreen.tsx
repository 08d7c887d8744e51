import { Avatar } from '@/components/Avatar';
import { PendingBadge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { FilterBar } from '@/components/SegmentedControl';
import type { WithPending } from '@/hooks/use-pending-records';
import { useHasPermission } from '@/hooks/use-portal';
import { openRecord } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';
import type { Project } from '@deskfolk/contract';
import { without } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProjects } from './queries';

const PROJECT_FILTERS = ['active', 'archived', 'everyone'] as const;

function ProjectRow({ project }: { project: WithPending<Project> }) {
  const { t } = useTranslation();
  return (
    <Row
      leading={<Avatar name={project.name} />}
      title={project.name}
      subtitle={joinDetails(
        project.status === 'archived' && t('statuses.archived'),
        t('projects.memberCount', { count: project.memberIds.length }),
        project.description,
      )}
      trailing={project.isPending && <PendingBadge />}
      hasChevron
      onPress={() => openRecord('project', project.id)}
    />
  );
}

export function ProjectsScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof PROJECT_FILTERS)[number]>('active');
  const list = useProjects(filter === 'everyone' ? { includeOthers: true } : { status: filter });
  const filters = useHasPermission('admin')
    ? PROJECT_FILTERS
    : without(PROJECT_FILTERS, 'everyone');
  const newProject = useHasPermission('projects.write') && {
    label: t('projects.new'),
    onPress: () => router.push('/projects/new'),
  };

  return (
    <Screen
      kind="tab"
      title={t('tabs.projects')}
      actions={newProject && <IconButton icon="add" {...newProject} />}
    >
      <FilterBar
        label={t('common.show')}
        value={filter}
        options={filters}
        getOptionLabel={(option) => t(`projectFilters.${option}`)}
        onChange={setFilter}
      />
      <PagedList
        list={list}
        renderItem={(project) => <ProjectRow project={project} />}
        empty={
          filter === 'archived'
            ? { icon: 'archive-outline', message: t('projects.noneArchived') }
            : { icon: 'albums-outline', message: t('projects.empty'), action: newProject }
        }
      />
    </Screen>
  );
}
