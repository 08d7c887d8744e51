import type { AppContext } from '@deskfolk/server/lib/context';
import { formatInZone } from '@deskfolk/server/lib/time-zones';
import { users } from '@deskfolk/server/modules/account/tables';
import { chatMembers } from '@deskfolk/server/modules/chats/tables';
import { decisions } from '@deskfolk/server/modules/decisions/tables';
import { eventAttendees, events } from '@deskfolk/server/modules/events/tables';
import { messages } from '@deskfolk/server/modules/messages/tables';
import { projectMembers, projects } from '@deskfolk/server/modules/projects/tables';
import { tasks } from '@deskfolk/server/modules/tasks/tables';
import { isEmptyObject, mapValues, pick, pickBy } from 'es-toolkit';

export interface RecordState {
  type: 'task' | 'event' | 'decision' | 'project' | 'message';
  /** Names in place of ids, local times in place of instants, and '' in place of null. */
  fields: Record<string, string>;
}

export interface Change extends RecordState {
  operation: 'create' | 'update' | 'delete';
  /** For an update, the title before it. */
  title: string | undefined;
}

type Snapshot = Map<string, RecordState>;

/** Every record that an agent tool can write, in all portals, by id. */
export async function takeSnapshot(
  { database: { db } }: AppContext,
  timeZone: string,
): Promise<Snapshot> {
  const projectRows = await db.select().from(projects);
  const userRows = await db.select({ id: users.id, name: users.displayName }).from(users);
  const names = new Map([...projectRows, ...userRows].map(({ id, name }) => [id, name]));
  const getName = (id: string | null) => id && names.get(id);
  const joinNames = (rows: { userId: string }[]) =>
    rows
      .map(({ userId }) => getName(userId))
      .sort()
      .join(', ');
  const formatTime = (instant: string) => formatInZone(instant, timeZone, 'yyyy-MM-dd HH:mm');

  const snapshot: Snapshot = new Map();
  function addRecord(type: RecordState['type'], id: string, fields: Record<string, unknown>) {
    snapshot.set(id, { type, fields: mapValues(fields, (value) => String(value ?? '')) });
  }

  const memberRows = await db.select().from(projectMembers);
  for (const project of projectRows) {
    addRecord('project', project.id, {
      ...pick(project, ['description', 'contextNotes', 'status']),
      title: project.name,
      members: joinNames(memberRows.filter(({ projectId }) => projectId === project.id)),
    });
  }
  for (const task of await db.select().from(tasks)) {
    addRecord('task', task.id, {
      ...pick(task, ['title', 'description', 'dueDate', 'status', 'priority']),
      project: getName(task.projectId),
      assignee: getName(task.assigneeId),
    });
  }
  const attendeeRows = await db.select().from(eventAttendees);
  for (const event of await db.select().from(events)) {
    addRecord('event', event.id, {
      ...pick(event, ['title', 'reminderMinutes']),
      start: formatTime(event.start),
      end: formatTime(event.end),
      project: getName(event.projectId),
      attendees: joinNames(attendeeRows.filter(({ eventId }) => eventId === event.id)),
    });
  }
  for (const decision of await db.select().from(decisions)) {
    addRecord('decision', decision.id, {
      title: decision.statement,
      status: decision.status,
      project: getName(decision.projectId),
      participants: joinNames(decision.participantIds.map((userId) => ({ userId }))),
    });
  }
  const readerRows = await db.select().from(chatMembers);
  for (const message of await db.select().from(messages)) {
    // Only `send_message` writes delegated messages. Requests and answers are not changes.
    if (message.card?.type !== 'delegated') continue;
    addRecord('message', message.id, {
      title: message.text,
      readers: joinNames(readerRows.filter(({ chatId }) => chatId === message.chatId)),
    });
  }
  return snapshot;
}

/** An update lists only the fields that changed. */
export function diffSnapshots(before: Snapshot, after: Snapshot): Change[] {
  const changes: Change[] = [];
  for (const [id, { type, fields }] of after) {
    const previousFields = before.get(id)?.fields;
    const changedFields = pickBy(fields, (value, name) => value !== previousFields?.[name]);
    if (isEmptyObject(changedFields)) continue;
    changes.push({
      operation: previousFields ? 'update' : 'create',
      type,
      title: (previousFields ?? fields).title,
      fields: changedFields as RecordState['fields'],
    });
  }
  for (const [id, { type, fields }] of before) {
    if (!after.has(id)) {
      changes.push({ operation: 'delete', type, title: fields.title, fields: {} });
    }
  }
  return changes;
}
