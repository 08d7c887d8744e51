import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/constants/time';
import { areRangesOverlapping, type CalendarEvent, type TimeRange } from '@deskfolk/contract';
import { sortBy } from 'es-toolkit';
import { buildDayRange } from './periods';

// Shorter events are drawn this long, so that their title fits and they can be pressed.
const MIN_DRAWN_MINUTES = 30;

export interface EventBlock {
  event: CalendarEvent;
  /** Wall-clock minutes since midnight, which match the grid on a day with a clock change too. */
  startMinute: number;
  endMinute: number;
  columnIndex: number;
  columnCount: number;
}

function getMinuteOfDay(instant: string): number {
  const date = new Date(instant);
  return date.getHours() * MINUTES_PER_HOUR + date.getMinutes();
}

function clipToDay(event: CalendarEvent, dayRange: TimeRange): EventBlock {
  const startMinute = Math.min(
    event.start < dayRange.start ? 0 : getMinuteOfDay(event.start),
    MINUTES_PER_DAY - MIN_DRAWN_MINUTES,
  );
  const endMinute = event.end >= dayRange.end ? MINUTES_PER_DAY : getMinuteOfDay(event.end);
  return {
    event,
    startMinute,
    endMinute: Math.max(endMinute, startMinute + MIN_DRAWN_MINUTES),
    columnIndex: 0,
    columnCount: 1,
  };
}

export function filterEventsOnDay<Item extends TimeRange>(events: Item[], day: Date): Item[] {
  const dayRange = buildDayRange(day);
  return events.filter((event) => areRangesOverlapping(event, dayRange));
}

/** Clips events to the day, and sets those that overlap side by side in the fewest columns. */
export function layOutDay(events: CalendarEvent[], day: Date): EventBlock[] {
  const blocks = sortBy(
    filterEventsOnDay(events, day).map((event) => clipToDay(event, buildDayRange(day))),
    ['startMinute'],
  );
  let cluster: EventBlock[] = [];
  let columnEnds: number[] = [];

  for (const block of blocks) {
    if (columnEnds.every((endMinute) => endMinute <= block.startMinute)) {
      cluster = [];
      columnEnds = [];
    }
    const freeIndex = columnEnds.findIndex((endMinute) => endMinute <= block.startMinute);
    block.columnIndex = freeIndex === -1 ? columnEnds.length : freeIndex;
    columnEnds[block.columnIndex] = block.endMinute;
    cluster.push(block);
    for (const member of cluster) member.columnCount = columnEnds.length;
  }
  return blocks;
}
