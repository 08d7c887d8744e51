import { type CalendarEvent, DAY_MS, type EventQuery, type TimeRange } from '@deskfolk/contract';
import { and, eq, gte, isNotNull, lte, not, or, type SQL } from 'drizzle-orm';
import { clamp, range } from 'es-toolkit';
import { shiftInstant } from '../../lib/clock';
import { filterWords, isAnyOf } from '../../lib/database/conditions';
import { parseInZone } from '../../lib/time-zones';
import type { Actor } from '../access/actor';
import { parseFeedEventYear } from './calendar-feed';
import { requireExpandedYears } from './feed-years';
import { feedEvents, integrations } from './tables';

const YEAR_MS = 365 * DAY_MS;
// A rule can be endless, so recurring events are listed only this far into an open or long range.
const OPEN_RANGE_HORIZON_MS = YEAR_MS;
const MAX_HORIZON_MS = 5 * YEAR_MS;

const getYear = (instant: string) => new Date(instant).getUTCFullYear();

function presentFeedEvent(
  actor: Actor,
  row: typeof feedEvents.$inferSelect,
  feedName: string,
): CalendarEvent {
  const resolveTime = (time: string) =>
    (row.isFloating ? parseInZone(time.replace('Z', ''), actor.timeZone) : null) ?? time;
  return {
    ...row,
    title: row.title || feedName,
    start: resolveTime(row.start),
    end: resolveTime(row.end),
    attendeeIds: [],
    reminderMinutes: null,
    projectId: null,
    createdBy: null,
    canEdit: false,
    canLeave: false,
  };
}

async function selectFeedEvents(
  actor: Actor,
  years: number[],
  condition: SQL | undefined,
): Promise<CalendarEvent[]> {
  if (!actor.enabledSections.includes('integrations')) return [];
  const feeds = await actor.db
    .select({ id: integrations.id, expandedYears: integrations.expandedYears })
    .from(integrations)
    .where(and(isNotNull(integrations.encryptedCalendar), integrations.enabled))
    .orderBy(integrations.id);
  if (feeds.length === 0) return [];
  requireExpandedYears(actor, feeds, years);
  const feedIds = feeds.map((feed) => feed.id);
  const rows = await actor.db
    .select({ event: feedEvents, feedName: integrations.name })
    .from(feedEvents)
    .innerJoin(integrations, eq(integrations.id, feedEvents.integrationId))
    .where(and(isAnyOf(feedEvents.integrationId, feedIds), condition));
  return rows.map(({ event, feedName }) => presentFeedEvent(actor, event, feedName));
}

/** The part of the queried range, around its instant nearest to `now`, in which rules are expanded. */
function computeRecurrenceRange(now: string, { from, to }: EventQuery): TimeRange {
  const fromMs = from ? Date.parse(from) : -Infinity;
  const toMs = to ? Date.parse(to) : Infinity;
  const anchorMs = clamp(Date.parse(now), fromMs, toMs);
  const horizonMs = from && to ? MAX_HORIZON_MS : OPEN_RANGE_HORIZON_MS;
  return {
    start: new Date(Math.max(fromMs, anchorMs - horizonMs)).toISOString(),
    end: new Date(Math.min(toMs, anchorMs + horizonMs)).toISOString(),
  };
}

/** The margin of a day covers floating times in every time zone. */
function isNearRange(from: string | undefined, to: string | undefined): SQL | undefined {
  return and(
    from ? gte(feedEvents.end, shiftInstant(from, -DAY_MS)) : undefined,
    to ? lte(feedEvents.start, shiftInstant(to, DAY_MS)) : undefined,
  );
}

/** An event without a duration is in the range that begins at its start. */
function isInRange({ start, end }: TimeRange, { from, to }: EventQuery): boolean {
  return (!from || end > from || start === from) && (!to || start < to);
}

/** Every match, unsorted. Feed events have neither attendees nor a project. */
export async function listFeedEvents(actor: Actor, query: EventQuery): Promise<CalendarEvent[]> {
  if (query.attendeeId || query.projectId) return [];
  const { start, end } = computeRecurrenceRange(actor.now, query);
  const candidates = await selectFeedEvents(
    actor,
    range(getYear(shiftInstant(start, -DAY_MS)), getYear(shiftInstant(end, DAY_MS)) + 1),
    and(
      isNearRange(query.from, query.to),
      or(not(feedEvents.isRecurring), isNearRange(start, end)),
      filterWords(feedEvents.foldedTitle, query.search),
    ),
  );
  return candidates.filter((event) => isInRange(event, query));
}

export async function findFeedEvent(actor: Actor, id: string): Promise<CalendarEvent | undefined> {
  const year = parseFeedEventYear(id);
  return year ? (await selectFeedEvents(actor, [year], eq(feedEvents.id, id)))[0] : undefined;
}
