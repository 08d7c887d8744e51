import type { Page, Task, TaskQuery } from '@deskfolk/contract';
import { and, eq, getTableColumns, lt, ne, sql, type SQL } from 'drizzle-orm';
import { filterEqual, filterRange, filterWords } from '../../lib/database/conditions';
import { createPaginator, type SortOrder } from '../../lib/database/pagination';
import { requireFound } from '../../lib/errors';
import { getLocalDate } from '../../lib/time-zones';
import { type Actor, hasPermission } from '../access/actor';
import { projects } from '../projects/tables';
import { isProjectVisible } from '../projects/visibility';
import { tasks } from './tables';

function selectTasks(actor: Actor, ...conditions: (SQL | undefined)[]) {
  return actor.db
    .select({
      ...getTableColumns(tasks),
      projectName: projects.name,
      canEdit:
        sql<boolean>`${projects.status} = 'active' and ${hasPermission(actor, 'tasks.write')}`.as(
          'can_edit',
        ),
    })
    .from(tasks)
    .innerJoin(projects, eq(projects.id, tasks.projectId))
    .where(and(isProjectVisible(actor, tasks.projectId), ...conditions));
}

// Sorts the tasks without a due date last.
const LATEST_DATE = '9999-12-31';

const BY_DUE_DATE: SortOrder<typeof tasks.$inferSelect> = {
  direction: 'asc',
  keys: [
    { column: sql`coalesce(${tasks.dueDate}, ${LATEST_DATE})`, type: 'date' },
    { column: tasks.createdAt, type: 'instant' },
    { column: tasks.id, type: 'text' },
  ],
  getValues: (task) => [task.dueDate ?? LATEST_DATE, task.createdAt, task.id],
};

const isOpen = ne(tasks.status, 'done');

export async function listTasks(actor: Actor, query: TaskQuery): Promise<Page<Task>> {
  const filter = and(
    query.projectId ? eq(tasks.projectId, query.projectId) : eq(projects.status, 'active'),
    filterEqual(tasks.assigneeId, query.assigneeId),
    query.status === 'open' ? isOpen : filterEqual(tasks.status, query.status),
    filterRange(tasks.dueDate, query.dueFrom, query.dueTo),
    query.overdue
      ? and(isOpen, lt(tasks.dueDate, getLocalDate(actor.now, actor.timeZone)))
      : undefined,
    filterWords(tasks.foldedText, query.search),
  );
  const paginator = createPaginator(query, BY_DUE_DATE);
  const rows = await selectTasks(actor, filter, paginator.condition)
    .orderBy(...paginator.orderBy)
    .limit(paginator.rowLimit);
  return paginator.buildPage(
    rows,
    query.includeCount
      ? await actor.db.$count(selectTasks(actor, filter).as('matches'))
      : undefined,
  );
}

export async function getTask(actor: Actor, id: string): Promise<Task> {
  return requireFound(await selectTasks(actor, eq(tasks.id, id)), `Task ${id}`);
}

export async function lockTask(actor: Actor, id: string) {
  return requireFound(
    await selectTasks(actor, eq(tasks.id, id)).for('update', { of: tasks }),
    `Task ${id}`,
  );
}
