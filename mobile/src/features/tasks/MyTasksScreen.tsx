import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { FilterBar } from '@/components/SegmentedControl';
import { RESOURCE_ICONS } from '@/constants/icons';
import { useHasPermission } from '@/hooks/use-portal';
import { useUserId } from '@/lib/session';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTasks } from './queries';
import { TaskRow } from './TaskRow';

const TASK_FILTERS = ['open', 'done'] as const;

export function MyTasksScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<(typeof TASK_FILTERS)[number]>('open');
  const list = useTasks({ assigneeId: useUserId(), status });
  const newTask = useHasPermission('tasks.write') && {
    label: t('tasks.new'),
    onPress: () => router.push('/tasks/new'),
  };
  return (
    <Screen
      title={t('tasks.listTitle')}
      actions={newTask && <IconButton icon="add" {...newTask} />}
    >
      <FilterBar
        label={t('common.show')}
        value={status}
        options={TASK_FILTERS}
        getOptionLabel={(option) => t(`taskFilters.${option}`)}
        onChange={setStatus}
      />
      <PagedList
        list={list}
        renderItem={(task) => <TaskRow task={task} showsProject />}
        empty={{ icon: RESOURCE_ICONS.tasks, message: t('tasks.empty'), action: newTask }}
      />
    </Screen>
  );
}
