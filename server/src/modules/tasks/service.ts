import { pickChangedFields, type Task, type TaskCreate, type TaskUpdate } from '@deskfolk/contract';
import { eq } from 'drizzle-orm';
import { isEmptyObject } from 'es-toolkit';
import { defineInsert } from '../../lib/database/prepared';
import { reportTakenId } from '../../lib/errors';
import { generateId } from '../../lib/ids';
import { invalidateMembers } from '../../lib/realtime-commands';
import { advanceVersions } from '../../lib/versioning';
import type { Actor } from '../access/actor';
import { deleteNotifications, notifyUsers } from '../notifications/service';
import { lockWritableProject, requireProjectMembers } from '../projects/visibility';
import { lockTask } from './queries';
import { tasks } from './tables';

function notifyAssignee(
  actor: Actor,
  assigneeId: string,
  task: Pick<Task, 'id' | 'title'>,
): Promise<void> {
  return notifyUsers(actor, [assigneeId], {
    kind: 'assignment',
    refId: task.id,
    senderId: actor.userId,
    title: task.title,
  });
}

const insertTask = defineInsert(tasks);

export async function createTask(actor: Actor, input: TaskCreate): Promise<Task> {
  const project = await lockWritableProject(actor, input.projectId);
  if (input.assigneeId) await requireProjectMembers(actor, project, [input.assigneeId]);

  const task = await insertTask(actor, {
    ...input,
    id: input.id ?? generateId('task'),
    createdAt: actor.now,
    updatedAt: actor.now,
  }).catch(reportTakenId);

  if (task.assigneeId) await notifyAssignee(actor, task.assigneeId, task);
  invalidateMembers(actor, project.memberIds, ['tasks']);
  return { ...task, projectName: project.name, canEdit: true };
}

export async function updateTask(
  actor: Actor,
  id: string,
  { baseVersion, ...update }: TaskUpdate,
): Promise<Task> {
  const current = await lockTask(actor, id);
  const project = await lockWritableProject(actor, current.projectId);
  const changes = pickChangedFields(current, update);
  if (isEmptyObject(changes)) return current;
  if (changes.assigneeId) await requireProjectMembers(actor, project, [changes.assigneeId]);

  const versions = advanceVersions(current, { changesText: 'description' in changes, baseVersion });
  const values = { ...changes, ...versions, updatedAt: actor.now };
  await actor.db.update(tasks).set(values).where(eq(tasks.id, id));
  const task = { ...current, ...values };

  if ('assigneeId' in changes) await deleteNotifications(actor, id);
  if (changes.assigneeId) await notifyAssignee(actor, changes.assigneeId, task);
  invalidateMembers(actor, project.memberIds, ['tasks']);
  return task;
}

export async function deleteTask(actor: Actor, id: string): Promise<void> {
  const task = await lockTask(actor, id);
  const project = await lockWritableProject(actor, task.projectId);
  await actor.db.delete(tasks).where(eq(tasks.id, id));
  await deleteNotifications(actor, id);
  invalidateMembers(actor, project.memberIds, ['tasks']);
}
