import { Divider } from '@/components/Box';
import { Button } from '@/components/Button';
import { PagedList } from '@/components/PagedList';
import { ListHeading } from '@/components/Text';
import { RESOURCE_ICONS } from '@/constants/icons';
import { useTasks } from '@/features/tasks/queries';
import { TaskRow } from '@/features/tasks/TaskRow';
import type { WithPending } from '@/hooks/use-pending-records';
import { useHasPermission } from '@/hooks/use-portal';
import type { ListState } from '@/hooks/use-route-query';
import { joinDetails } from '@/lib/text';
import type { Task } from '@deskfolk/contract';
import { uniqBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ProjectTabLayout, type ProjectTabProps } from './ProjectTabLayout';

type TaskListItem =
  WithPending<Task> | { id: string; heading: string } | { id: string; loadMore(): void };

function useTaskSection(projectId: string, status: Task['status']): ListState<TaskListItem> {
  const { t } = useTranslation();
  const list = useTasks({ projectId, status });
  const { data, totalCount, loadMore } = list;
  if (!data?.length) return list;
  return {
    ...list,
    data: [
      { id: status, heading: joinDetails(t(`statuses.${status}`), String(totalCount)) },
      ...data,
      ...(loadMore ? [{ id: `${status}:more`, loadMore }] : []),
    ],
  };
}

function combineSections(sections: ListState<TaskListItem>[]): ListState<TaskListItem> {
  const isSettled = sections.every((section) => section.data || section.error);
  return {
    data:
      isSettled && sections.some((section) => section.data)
        ? uniqBy(
            sections.flatMap((section) => section.data ?? []),
            (item) => item.id,
          )
        : undefined,
    error: sections.find((section) => section.error)?.error ?? null,
    refetch: () => Promise.all(sections.map((section) => section.refetch())),
  };
}

export function ProjectTasksTab({ project }: ProjectTabProps) {
  const { t } = useTranslation();
  const list = combineSections([
    useTaskSection(project.id, 'todo'),
    useTaskSection(project.id, 'in_progress'),
    useTaskSection(project.id, 'done'),
  ]);
  const canCreate = useHasPermission('tasks.write');

  function renderItem(item: TaskListItem) {
    if ('heading' in item) return <ListHeading>{item.heading}</ListHeading>;
    if ('loadMore' in item) {
      return <Button variant="link" label={t('common.showMore')} onPress={item.loadMore} />;
    }
    return (
      <>
        <TaskRow task={item} />
        <Divider />
      </>
    );
  }
  return (
    <ProjectTabLayout
      project={project}
      action={
        canCreate && {
          label: t('tasks.new'),
          onPress: () => router.push({ pathname: '/tasks/new', params: { projectId: project.id } }),
        }
      }
    >
      <PagedList
        list={list}
        renderItem={renderItem}
        hasDividers={false}
        empty={{ icon: RESOURCE_ICONS.tasks, message: t('tasks.emptyProject') }}
      />
    </ProjectTabLayout>
  );
}
