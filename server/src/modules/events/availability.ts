import { TZDate } from '@date-fns/tz';
import {
  DAY_MS,
  type FreeTimeQuery,
  isEndAfterStart,
  LIMITS,
  MINUTE_MS,
  type TimeRange,
} from '@deskfolk/contract';
import { eachDayOfInterval, isWeekend, setHours } from 'date-fns';
import { and, eq, ne } from 'drizzle-orm';
import { union, uniq } from 'es-toolkit';
import { shiftInstant } from '../../lib/clock';
import { isAnyOf } from '../../lib/database/conditions';
import { AppError } from '../../lib/errors';
import type { Actor } from '../access/actor';
import { users } from '../account/tables';
import { requireActiveMembers } from '../members/queries';
import { overlapsRange } from './queries';
import { eventAttendees, events } from './tables';
import { intersectRanges, subtractRange } from './time-ranges';

const WORKDAY_START_HOUR = 9;
const WORKDAY_END_HOUR = 17;
const DEFAULT_SEARCH_DAYS = 14;
const START_GRANULARITY_MS = 15 * MINUTE_MS;

/** Times only: any member may learn that a colleague is busy, but not with what. */
export function listBusyRanges(
  actor: Actor,
  userIds: string[],
  range: TimeRange,
  ignoredEventId?: string,
) {
  return actor.db
    .select({ userId: eventAttendees.userId, start: events.start, end: events.end })
    .from(eventAttendees)
    .innerJoin(events, eq(events.id, eventAttendees.eventId))
    .where(
      and(
        isAnyOf(eventAttendees.userId, userIds),
        overlapsRange(range.start, range.end),
        ignoredEventId ? ne(events.id, ignoredEventId) : undefined,
      ),
    )
    .orderBy(events.start, eventAttendees.userId);
}

function listWorkingHours(range: TimeRange, timeZone: string): TimeRange[] {
  const getInstantAt = (day: Date, hour: number) =>
    new Date(setHours(day, hour).getTime()).toISOString();
  return eachDayOfInterval({
    start: new TZDate(range.start, timeZone),
    end: new TZDate(range.end, timeZone),
  })
    .filter((day) => !isWeekend(day))
    .map((day) => ({
      start: getInstantAt(day, WORKDAY_START_HOUR),
      end: getInstantAt(day, WORKDAY_END_HOUR),
    }));
}

function resolveSearchRange(now: string, query: FreeTimeQuery): TimeRange {
  const earliestStart = new Date(
    Math.ceil(Date.parse(now) / START_GRANULARITY_MS) * START_GRANULARITY_MS,
  ).toISOString();
  const start = query.from && query.from > earliestStart ? query.from : earliestStart;
  const end = query.to ?? shiftInstant(start, DEFAULT_SEARCH_DAYS * DAY_MS);
  if (end > shiftInstant(start, LIMITS.freeTimeSearchDays * DAY_MS)) {
    throw new AppError(
      'invalid_input',
      `to: Expected at most ${LIMITS.freeTimeSearchDays} days after from`,
    );
  }
  return { start, end };
}

/** The future ranges in which the actor and all attendees are free, each within their own workday. */
export async function findFreeTime(actor: Actor, query: FreeTimeQuery): Promise<TimeRange[]> {
  const userIds = union(query.attendeeIds ?? [], [actor.userId]);
  await requireActiveMembers(actor, userIds);
  const searchRange = resolveSearchRange(actor.now, query);
  if (!isEndAfterStart(searchRange)) return [];

  const attendees = await actor.db
    .select({ timeZone: users.timeZone })
    .from(users)
    .where(isAnyOf(users.id, userIds));
  let freeRanges = [searchRange];
  for (const timeZone of uniq(attendees.map((attendee) => attendee.timeZone))) {
    freeRanges = intersectRanges(freeRanges, listWorkingHours(searchRange, timeZone));
  }
  for (const busyRange of await listBusyRanges(actor, userIds, searchRange)) {
    freeRanges = subtractRange(freeRanges, busyRange);
  }
  return freeRanges.filter(
    ({ start, end }) => shiftInstant(start, query.durationMinutes * MINUTE_MS) <= end,
  );
}
