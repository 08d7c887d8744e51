import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import { selectSubquery } from '../../lib/database/conditions';
import { defineQuery, type Placeholders } from '../../lib/database/prepared';
import { AppError, requireFound } from '../../lib/errors';
import { type Actor, isVisibleToAll, type Viewer } from '../access/actor';
import { requireActiveMembers } from '../members/queries';
import { projectMembers, projects } from './tables';

export function isProjectMember(projectId: SQLWrapper | string, userId: SQLWrapper | string): SQL {
  return sql`exists (select 1 from ${projectMembers}
    where ${projectMembers.projectId} = ${projectId} and ${projectMembers.userId} = ${userId})`;
}

export function isProjectVisible(viewer: Viewer, projectId: SQLWrapper | string): SQL {
  return isVisibleToAll(viewer, (userId) => isProjectMember(projectId, userId));
}

export const projectMemberIds = selectSubquery<string[]>(
  sql`array(select ${projectMembers.userId} from ${projectMembers}
    where ${projectMembers.projectId} = ${projects.id} order by ${projectMembers.userId} collate "C")`,
);

export function requireActiveProject(project: { id: string; status: string }): void {
  if (project.status === 'archived') {
    throw new AppError('project_archived', `Project ${project.id} is archived and read-only.`);
  }
}

const selectProjectForShare = defineQuery((db, values: Placeholders<Actor & { id: string }>) =>
  db
    .select({
      id: projects.id,
      name: projects.name,
      status: projects.status,
      memberIds: projectMemberIds,
    })
    .from(projects)
    .where(and(eq(projects.id, values.id), isProjectVisible(values, projects.id)))
    .for('share'),
);

/** Guards every write to a project's contents. The share lock blocks archiving until the commit. */
export async function lockWritableProject(actor: Actor, projectId: string) {
  const rows = await selectProjectForShare(actor, { ...actor, id: projectId });
  const project = requireFound(rows, `Project ${projectId}`);
  requireActiveProject(project);
  return project;
}

/** Only a project's members see its records, so only they can be assigned or named in one. */
export async function requireProjectMembers(
  actor: Actor,
  project: { id: string; memberIds: string[] },
  userIds: string[],
): Promise<void> {
  const [outsiderId] = difference(userIds, project.memberIds);
  if (outsiderId) {
    throw new AppError(
      'person_not_in_project',
      `User ${outsiderId} is not a member of project ${project.id}.`,
    );
  }
  await requireActiveMembers(actor, difference(userIds, [actor.userId]));
}
