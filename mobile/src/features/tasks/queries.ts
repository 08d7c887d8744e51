import { type PendingRules, usePendingList, usePendingRecord } from '@/hooks/use-pending-records';
import { useRouteList, useRouteQuery } from '@/hooks/use-route-query';
import { updateVersionedRecord } from '@/lib/conflicts';
import type { Task, TaskQuery, TaskUpdate } from '@deskfolk/contract';

export const TASK_DEFAULTS = {
  projectId: '',
  title: '',
  description: '',
  assigneeId: null,
  dueDate: null,
  status: 'todo',
  priority: 'normal',
} as const;

const PENDING_RULES: PendingRules<Task> = {
  listRoute: 'listTasks',
  createRoute: 'createTask',
  updateRoute: 'updateTask',
  deleteRoute: 'deleteTask',
  buildDefaults: ({ queuedAt }) => ({
    ...TASK_DEFAULTS,
    id: '',
    projectName: '',
    version: 1,
    canEdit: true,
    updatedAt: new Date(queuedAt).toISOString(),
  }),
};

type TaskFilter = Pick<TaskQuery, 'projectId' | 'assigneeId' | 'status' | 'dueTo'>;

function matchesFilter(task: Task, { projectId, assigneeId, status, dueTo }: TaskFilter): boolean {
  return (
    (!projectId || task.projectId === projectId) &&
    (!assigneeId || task.assigneeId === assigneeId) &&
    (!dueTo || (task.dueDate !== null && task.dueDate <= dueTo)) &&
    (status === 'open' ? task.status !== 'done' : task.status === status)
  );
}

export function useTasks(filter: TaskFilter) {
  const list = useRouteList('listTasks', { query: { ...filter, includeCount: true } });
  return usePendingList(list, PENDING_RULES, (task) => matchesFilter(task, filter));
}

export function useTask(id: string) {
  return usePendingRecord(useRouteQuery('getTask', { params: { id } }), PENDING_RULES, id);
}

export function updateTask(task: Task, changes: TaskUpdate): Promise<void> {
  return updateVersionedRecord('updateTask', task, changes);
}
