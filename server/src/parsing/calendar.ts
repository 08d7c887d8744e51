import ical, { type EventInstance, type VEvent } from 'node-ical';
import type { CalendarInput, Occurrence, ParsedCalendar } from './protocol';

const SUPPORTED_RANGE = { from: new Date('1970-01-01'), to: new Date('2199-12-31') };

// node-ical returns an empty calendar for an HTML page, and a partial one for a cut-off download.
const CALENDAR_START = /^\s*BEGIN:VCALENDAR/i;
const CALENDAR_END = /^END:VCALENDAR/im;

function convertInstance({
  summary,
  start,
  end,
  isFullDay,
  isRecurring,
}: EventInstance): Occurrence {
  return {
    title: String(typeof summary === 'object' && 'val' in summary ? summary.val : summary),
    start: start.toISOString(),
    end: (end > start ? end : start).toISOString(),
    isAllDay: isFullDay,
    isFloating: isFullDay || !start.tz,
    isRecurring,
  };
}

function listInstances(event: VEvent, years: number[]): EventInstance[] {
  const ranges = event.rrule
    ? years.map((year) => ({ from: new Date(`${year}-01-01`), to: new Date(`${year + 1}-01-01`) }))
    : [SUPPORTED_RANGE];
  const unmodified = ranges
    .flatMap((range) => ical.expandRecurringEvent(event, { ...range, expandOngoing: true }))
    .filter((instance) => !instance.isOverride);

  // An instance can be moved out of the year in which its rule puts it, so each is listed alone.
  const modified = [...new Set(Object.values(event.recurrences ?? {}))].flatMap((override) =>
    ical.expandRecurringEvent(
      { summary: event.summary, ...override, rrule: undefined } as VEvent,
      SUPPORTED_RANGE,
    ),
  );
  return [...unmodified, ...modified].filter((instance) => instance.event.status !== 'CANCELLED');
}

export function parseCalendar({ calendarText, years }: CalendarInput): ParsedCalendar {
  if (!CALENDAR_START.test(calendarText) || !CALENDAR_END.test(calendarText)) {
    throw new Error('calendarText is not a complete VCALENDAR object.');
  }

  const calendar: ParsedCalendar = { occurrences: [], invalidEventCount: 0 };
  for (const component of Object.values(ical.sync.parseICS(calendarText))) {
    if (component?.type !== 'VEVENT') continue;
    try {
      calendar.occurrences.push(...listInstances(component, years).map(convertInstance));
    } catch {
      calendar.invalidEventCount++;
    }
  }
  return calendar;
}
