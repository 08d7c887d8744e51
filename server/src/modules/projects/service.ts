import {
  pickChangedFields,
  type Project,
  type ProjectCreate,
  type ProjectUpdate,
} from '@deskfolk/contract';
import { and, eq, inArray } from 'drizzle-orm';
import { difference, isEmptyObject, omit, union } from 'es-toolkit';
import { isAnyOf } from '../../lib/database/conditions';
import { AppError, reportRecordInUse, reportTakenId } from '../../lib/errors';
import { generateId } from '../../lib/ids';
import { invalidateMembers } from '../../lib/realtime-commands';
import { advanceVersions } from '../../lib/versioning';
import type { Actor } from '../access/actor';
import { recordActivity } from '../activity/service';
import { decisions } from '../decisions/tables';
import { requireActiveMembers } from '../members/queries';
import { notifications } from '../notifications/tables';
import { tasks } from '../tasks/tables';
import { getProject, lockProject } from './queries';
import { projectMembers, projects } from './tables';
import { requireActiveProject } from './visibility';

function announceChange(actor: Actor, memberIds: string[]): void {
  invalidateMembers(
    actor,
    [actor.userId, ...memberIds],
    ['projects', 'tasks', 'decisions', 'events', 'results', 'people', 'chats'],
  );
}

/** These notifications quote records that `userIds` can no longer open. */
async function deleteProjectNotifications(
  actor: Actor,
  projectId: string,
  userIds: string[],
): Promise<void> {
  for (const table of [tasks, decisions]) {
    const recordIds = actor.db
      .select({ id: table.id })
      .from(table)
      .where(eq(table.projectId, projectId));
    await actor.db
      .delete(notifications)
      .where(and(isAnyOf(notifications.userId, userIds), inArray(notifications.refId, recordIds)));
  }
  invalidateMembers(actor, userIds, ['notifications']);
}

async function replaceMembers(
  actor: Actor,
  projectId: string,
  before: string[],
  after: string[],
): Promise<void> {
  if (after.length === 0) {
    throw new AppError('last_project_member', 'memberIds must keep at least one member.');
  }
  const addedIds = difference(after, before);
  await requireActiveMembers(actor, addedIds);
  if (addedIds.length > 0) {
    await actor.db.insert(projectMembers).values(addedIds.map((userId) => ({ projectId, userId })));
  }
  const removedIds = difference(before, after);
  if (removedIds.length === 0) return;
  await actor.db
    .delete(projectMembers)
    .where(
      and(eq(projectMembers.projectId, projectId), isAnyOf(projectMembers.userId, removedIds)),
    );
  await deleteProjectNotifications(actor, projectId, removedIds);
}

export async function createProject(actor: Actor, input: ProjectCreate): Promise<Project> {
  const { id = generateId('project'), memberIds = [], ...fields } = input;
  await actor.db
    .insert(projects)
    .values({ ...fields, id, createdBy: actor.userId })
    .catch(reportTakenId);
  await replaceMembers(actor, id, [], union(memberIds, [actor.userId]));
  announceChange(actor, memberIds);
  return getProject(actor, id);
}

/** Any member edits, adds members and leaves. Every other change is a management change. */
function isManagementChange(actor: Actor, current: Project, changes: ProjectUpdate): boolean {
  const removedIds = difference(current.memberIds, changes.memberIds ?? current.memberIds);
  return (
    !current.isMember ||
    changes.status !== undefined ||
    removedIds.some((userId) => userId !== actor.userId)
  );
}

function authorizeChanges(actor: Actor, current: Project, changes: ProjectUpdate): void {
  if (changes.status !== 'active') requireActiveProject(current);
  if (isManagementChange(actor, current, changes) && !current.canManage) {
    throw new AppError(
      'permission_denied',
      "Only the project's creator or an admin changes status or removes members.",
    );
  }
  if (!current.isMember && !isEmptyObject(omit(changes, ['status', 'memberIds']))) {
    throw new AppError(
      'permission_denied',
      "Only the project's members edit name, description and contextNotes.",
    );
  }
}

export async function updateProject(
  actor: Actor,
  id: string,
  { baseVersion, ...update }: ProjectUpdate,
): Promise<Project> {
  const current = await lockProject(actor, id);
  const changes = pickChangedFields(current, update);
  if (isEmptyObject(changes)) return current;
  authorizeChanges(actor, current, changes);

  const { memberIds, ...columnChanges } = changes;
  const changesText = 'description' in changes || 'contextNotes' in changes;
  await actor.db
    .update(projects)
    .set({ ...columnChanges, ...advanceVersions(current, { changesText, baseVersion }) })
    .where(eq(projects.id, id));
  if (memberIds) await replaceMembers(actor, id, current.memberIds, memberIds);

  const isCreator = current.isMember && current.createdBy === actor.userId;
  if (isManagementChange(actor, current, changes) && !isCreator) {
    await recordActivity(actor, {
      kind: 'project_managed',
      targetId: id,
      details: { fieldNames: Object.keys(changes) },
    });
  }
  announceChange(actor, [...current.memberIds, ...(memberIds ?? [])]);

  const hasLeft = current.isMember && memberIds && !memberIds.includes(actor.userId);
  return hasLeft
    ? { ...current, ...changes, isMember: false, canEdit: false, canManage: false }
    : getProject(actor, id);
}

/** Reverses a creation. Foreign keys refuse it once any other record refers to the project. */
export async function deleteEmptyProject(actor: Actor, id: string): Promise<void> {
  const project = await lockProject(actor, id);
  await actor.db.delete(projects).where(eq(projects.id, id)).catch(reportRecordInUse);
  announceChange(actor, project.memberIds);
}
