import type { Page, Project, ProjectQuery } from '@deskfolk/contract';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { filterEqual, filterWords } from '../../lib/database/conditions';
import { createPaginator, type SortOrder } from '../../lib/database/pagination';
import { lockRow } from '../../lib/database/transaction';
import { requireFound } from '../../lib/errors';
import { type Actor, hasPermission } from '../access/actor';
import { projects } from './tables';
import { isProjectMember, isProjectVisible, projectMemberIds } from './visibility';

function selectProjects(actor: Actor, ...conditions: (SQL | undefined)[]) {
  return actor.db
    .select({ ...getTableColumns(projects), memberIds: projectMemberIds })
    .from(projects)
    .where(and(...conditions));
}

type ProjectRow = Awaited<ReturnType<typeof selectProjects>>[number];

function presentProject(actor: Actor, row: ProjectRow) {
  const isMember = row.memberIds.includes(actor.userId);
  const canWrite = hasPermission(actor, 'projects.write');
  return {
    ...row,
    description: isMember ? row.description : '',
    contextNotes: isMember ? row.contextNotes : '',
    isMember,
    canEdit: canWrite && isMember && row.status === 'active',
    canManage: canWrite && (row.createdBy === actor.userId || hasPermission(actor, 'admin')),
  };
}

/** Admins can list and manage every project, without seeing its contents. */
function isListable(actor: Actor) {
  return hasPermission(actor, 'admin') ? undefined : isProjectVisible(actor, projects.id);
}

const BY_NAME: SortOrder<ProjectRow> = {
  direction: 'asc',
  keys: [
    { column: projects.foldedName, type: 'text' },
    { column: projects.id, type: 'text' },
  ],
  getValues: (project) => [project.foldedName, project.id],
};

export async function listProjects(actor: Actor, query: ProjectQuery): Promise<Page<Project>> {
  const filter = and(
    query.includeOthers ? isListable(actor) : isProjectVisible(actor, projects.id),
    filterWords(projects.foldedName, query.search),
    filterEqual(projects.status, query.status),
    query.memberId ? isProjectMember(projects.id, query.memberId) : undefined,
  );
  const paginator = createPaginator(query, BY_NAME);
  const rows = await selectProjects(actor, filter, paginator.condition)
    .orderBy(...paginator.orderBy)
    .limit(paginator.rowLimit);
  return paginator.buildPage(
    rows.map((row) => presentProject(actor, row)),
    query.includeCount ? await actor.db.$count(projects, filter) : undefined,
  );
}

export async function getProject(actor: Actor, id: string) {
  return presentProject(
    actor,
    requireFound(
      await selectProjects(actor, eq(projects.id, id), isListable(actor)),
      `Project ${id}`,
    ),
  );
}

export async function lockProject(actor: Actor, id: string) {
  await lockRow(actor, projects.id, id);
  return getProject(actor, id);
}
