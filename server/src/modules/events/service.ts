import {
  type CalendarEvent,
  type EventCreate,
  type EventFields,
  isEndAfterStart,
  MINUTE_MS,
  pickChangedFields,
} from '@deskfolk/contract';
import { and, eq } from 'drizzle-orm';
import { difference, isEmptyObject, union } from 'es-toolkit';
import { shiftInstant } from '../../lib/clock';
import { isAnyOf } from '../../lib/database/conditions';
import { AppError, reportTakenId } from '../../lib/errors';
import { generateId } from '../../lib/ids';
import { invalidateMembers } from '../../lib/realtime-commands';
import type { Actor } from '../access/actor';
import { requireActiveMembers } from '../members/queries';
import { deleteNotifications, notifyUsers } from '../notifications/service';
import { projects } from '../projects/tables';
import {
  lockWritableProject,
  projectMemberIds,
  requireActiveProject,
} from '../projects/visibility';
import { getEvent, lockEvent } from './queries';
import { eventAttendees, events } from './tables';

function requireEndAfterStart(event: Pick<EventFields, 'start' | 'end'>): void {
  if (!isEndAfterStart(event)) throw new AppError('end_before_start', 'end must be after start.');
}

function computeRemindAt(
  now: string,
  { start, reminderMinutes }: Pick<EventCreate, 'start' | 'reminderMinutes'>,
) {
  return typeof reminderMinutes === 'number' && start > now
    ? shiftInstant(start, -reminderMinutes * MINUTE_MS)
    : null;
}

async function replaceAttendees(
  actor: Actor,
  event: { id: string; title: string },
  before: string[],
  after: string[],
): Promise<void> {
  const addedIds = difference(after, before);
  if (addedIds.length > 0) {
    await requireActiveMembers(actor, addedIds);
    await actor.db
      .insert(eventAttendees)
      .values(addedIds.map((userId) => ({ eventId: event.id, userId })));
    await notifyUsers(actor, addedIds, {
      kind: 'invitation',
      refId: event.id,
      senderId: actor.userId,
      title: event.title,
    });
  }
  const removedIds = difference(before, after);
  if (removedIds.length > 0) {
    await actor.db
      .delete(eventAttendees)
      .where(and(eq(eventAttendees.eventId, event.id), isAnyOf(eventAttendees.userId, removedIds)));
    await deleteNotifications(actor, event.id, { userIds: removedIds });
  }
  invalidateMembers(actor, addedIds, ['events']);
}

async function linkProject(actor: Actor, projectId: string): Promise<void> {
  invalidateMembers(actor, (await lockWritableProject(actor, projectId)).memberIds, ['events']);
}

/** Locks an event for a change, and tells everyone who sees it now to refetch after the commit. */
async function beginEventChange(actor: Actor, id: string): Promise<CalendarEvent> {
  const event = await lockEvent(actor, id);
  if (event.integrationId) {
    throw new AppError(
      'permission_denied',
      `Event ${id} comes from a calendar feed and is read-only.`,
    );
  }
  // An attendee need not be in the event's project, so this lookup ignores project membership.
  const [project] = event.projectId
    ? await actor.db
        .select({ id: projects.id, status: projects.status, memberIds: projectMemberIds })
        .from(projects)
        .where(eq(projects.id, event.projectId))
    : [];
  if (project) requireActiveProject(project);
  invalidateMembers(actor, [...event.attendeeIds, ...(project?.memberIds ?? [])], ['events']);
  return event;
}

function requireCreator(event: CalendarEvent): void {
  if (!event.canEdit) {
    throw new AppError(
      'permission_denied',
      `Only its creator, ${event.createdBy}, can change event ${event.id}.`,
    );
  }
}

export async function createEvent(actor: Actor, input: EventCreate): Promise<CalendarEvent> {
  const { id = generateId('event'), attendeeIds = [], ...fields } = input;
  requireEndAfterStart(fields);
  if (fields.projectId) await linkProject(actor, fields.projectId);

  await actor.db
    .insert(events)
    .values({
      ...fields,
      id,
      createdBy: actor.userId,
      remindAt: computeRemindAt(actor.now, fields),
    })
    .catch(reportTakenId);
  await replaceAttendees(
    actor,
    { id, title: fields.title },
    [],
    union(attendeeIds, [actor.userId]),
  );
  return getEvent(actor, id);
}

export async function updateEvent(
  actor: Actor,
  id: string,
  update: Partial<EventFields>,
): Promise<CalendarEvent> {
  const current = await beginEventChange(actor, id);
  requireCreator(current);
  const { attendeeIds, ...changes } = pickChangedFields(current, update);
  const event = { ...current, ...changes };
  requireEndAfterStart(event);
  if (changes.projectId) await linkProject(actor, changes.projectId);

  // A reminder that has fired stays fired unless its time changes.
  const isRescheduled = 'start' in changes || 'reminderMinutes' in changes;
  if (!isEmptyObject(changes)) {
    const remindAt = isRescheduled ? computeRemindAt(actor.now, event) : undefined;
    await actor.db
      .update(events)
      .set({ ...changes, remindAt })
      .where(eq(events.id, id));
  }
  if (isRescheduled) await deleteNotifications(actor, id, { kind: 'reminder' });
  if (attendeeIds) {
    await replaceAttendees(actor, event, current.attendeeIds, union(attendeeIds, [actor.userId]));
  }
  return getEvent(actor, id);
}

export async function deleteEvent(actor: Actor, id: string): Promise<void> {
  requireCreator(await beginEventChange(actor, id));
  await actor.db.delete(events).where(eq(events.id, id));
  await deleteNotifications(actor, id);
}

export async function leaveEvent(actor: Actor, id: string): Promise<void> {
  const event = await beginEventChange(actor, id);
  if (!event.canLeave) {
    throw new AppError(
      'permission_denied',
      `Only an attendee other than its creator can leave event ${id}.`,
    );
  }
  await replaceAttendees(actor, event, [actor.userId], []);
}
