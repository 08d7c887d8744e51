import type { TimeRange } from '@deskfolk/contract';
import type { Day } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { getCalendars } from 'expo-localization';

export const CALENDAR_VIEWS = ['day', 'week', 'month'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

/** expo-localization counts from Sunday as 1, and date-fns from Sunday as 0. Monday if unknown. */
function getWeekOptions() {
  return { weekStartsOn: ((getCalendars()[0].firstWeekday ?? 2) - 1) as Day };
}

/** From local midnight to local midnight, which is not always a multiple of 24 hours. */
export function buildDayRange(firstDay: Date | number, dayCount = 1): TimeRange {
  const start = startOfDay(firstDay);
  return { start: start.toISOString(), end: addDays(start, dayCount).toISOString() };
}

export function listVisibleDays(view: CalendarView, date: Date): Date[] {
  if (view === 'day') return [startOfDay(date)];
  const [first, last] = view === 'week' ? [date, date] : [startOfMonth(date), endOfMonth(date)];
  return eachDayOfInterval({
    start: startOfWeek(first, getWeekOptions()),
    end: endOfWeek(last, getWeekOptions()),
  });
}

const PERIOD_SHIFTS = { day: addDays, week: addWeeks, month: addMonths };

export function shiftPeriod(view: CalendarView, date: Date, periodCount: number): Date {
  return PERIOD_SHIFTS[view](date, periodCount);
}
