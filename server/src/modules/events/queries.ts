import type { CalendarEvent, EventQuery, Page } from '@deskfolk/contract';
import { and, eq, getTableColumns, gt, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import { filterEqual, filterWords, selectSubquery } from '../../lib/database/conditions';
import { createPaginator, type SortOrder } from '../../lib/database/pagination';
import { lockRow } from '../../lib/database/transaction';
import { requireFound } from '../../lib/errors';
import { type Actor, hasPermission, isVisibleToAll, type Viewer } from '../access/actor';
import { findFeedEvent, listFeedEvents } from '../integrations/feed-events';
import { projectMembers, projects } from '../projects/tables';
import { eventAttendees, events } from './tables';

function isAttendee(userId: SQLWrapper | string): SQL {
  return sql`exists (select 1 from ${eventAttendees}
    where ${eventAttendees.eventId} = ${events.id} and ${eventAttendees.userId} = ${userId})`;
}

// Unlike an `or` of two conditions, a union lets the planner start from one user's events.
const eventViewers = sql`(
  select ${eventAttendees.eventId}, ${eventAttendees.userId} from ${eventAttendees}
  union all
  select ${events.id}, ${projectMembers.userId} from ${events}
  join ${projectMembers} on ${projectMembers.projectId} = ${events.projectId})`;

export function isEventVisible(viewer: Viewer): SQL {
  return isVisibleToAll(
    viewer,
    (userId) => sql`exists (select 1 from ${eventViewers} as viewers
      where viewers.event_id = ${events.id} and viewers.user_id = ${userId})`,
  );
}

export const eventAttendeeIds = selectSubquery<string[]>(
  sql`array(select ${eventAttendees.userId} from ${eventAttendees}
    where ${eventAttendees.eventId} = ${events.id} order by ${eventAttendees.userId} collate "C")`,
);

export function overlapsRange(from: string | undefined, to: string | undefined) {
  return and(from ? gt(events.end, from) : undefined, to ? lt(events.start, to) : undefined);
}

function selectEvents(actor: Actor, ...conditions: (SQL | undefined)[]) {
  return actor.db
    .select({
      ...getTableColumns(events),
      attendeeIds: eventAttendeeIds,
      projectStatus: projects.status,
    })
    .from(events)
    .leftJoin(projects, eq(projects.id, events.projectId))
    .where(and(...conditions));
}

function presentEvent(
  actor: Actor,
  row: Awaited<ReturnType<typeof selectEvents>>[number],
): CalendarEvent {
  const canWrite = hasPermission(actor, 'calendar.write') && row.projectStatus !== 'archived';
  const isCreator = row.createdBy === actor.userId;
  return {
    ...row,
    integrationId: null,
    isAllDay: false,
    canEdit: canWrite && isCreator,
    canLeave: canWrite && !isCreator && row.attendeeIds.includes(actor.userId),
  };
}

const BY_START: SortOrder<CalendarEvent> = {
  direction: 'asc',
  keys: [
    { column: events.start, type: 'instant' },
    { column: sql`${events.id} collate "C"`, type: 'text' },
  ],
  getValues: (event) => [event.start, event.id],
};

/** Sorts like `BY_START`, because every `start` has the same length. */
const getSortKey = (event: CalendarEvent) => BY_START.getValues(event).join();

export async function listEvents(actor: Actor, query: EventQuery): Promise<Page<CalendarEvent>> {
  const filter = and(
    isEventVisible(actor),
    overlapsRange(query.from, query.to),
    query.attendeeId ? isAttendee(query.attendeeId) : undefined,
    filterEqual(events.projectId, query.projectId),
    filterWords(events.foldedTitle, query.search),
  );
  const paginator = createPaginator(query, BY_START);
  const rows = await selectEvents(actor, filter, paginator.condition)
    .orderBy(...paginator.orderBy)
    .limit(paginator.rowLimit);
  const feedEvents = await listFeedEvents(actor, query);
  const cursorKey = paginator.cursorValues?.join() ?? '';
  const candidates = [
    ...rows.map((row) => presentEvent(actor, row)),
    ...feedEvents.filter((event) => getSortKey(event) > cursorKey),
  ];
  return paginator.buildPage(
    sortBy(candidates, ['start', 'id']),
    query.includeCount ? (await actor.db.$count(events, filter)) + feedEvents.length : undefined,
  );
}

export async function getEvent(actor: Actor, id: string): Promise<CalendarEvent> {
  const feedEvent = await findFeedEvent(actor, id);
  if (feedEvent) return feedEvent;
  return presentEvent(
    actor,
    requireFound(
      await selectEvents(actor, eq(events.id, id), isEventVisible(actor)),
      `Event ${id}`,
    ),
  );
}

export async function lockEvent(actor: Actor, id: string): Promise<CalendarEvent> {
  await lockRow(actor, events.id, id);
  return getEvent(actor, id);
}
