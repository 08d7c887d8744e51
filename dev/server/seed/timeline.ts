import { MINUTE_MS } from '@deskfolk/contract';
import { shiftInstant } from '@deskfolk/server/lib/clock';
import { getLocalDate, parseInZone } from '@deskfolk/server/lib/time-zones';
import { addBusinessDays, format, parseISO } from 'date-fns';

export type Timeline = ReturnType<typeof createTimeline>;

/** Dates relative to `now`. A `workdayOffset` skips weekends, and 0 is today. */
export function createTimeline(now: string, timeZone: string) {
  const today = parseISO(getLocalDate(now, timeZone));

  function getDate(workdayOffset: number): string {
    return format(addBusinessDays(today, workdayOffset), 'yyyy-MM-dd');
  }

  function getInstant(workdayOffset: number, localTime: string): string {
    const instant = parseInZone(`${getDate(workdayOffset)}T${localTime}`, timeZone);
    if (!instant) throw new Error(`localTime "${localTime}" is not in HH:mm format.`);
    return instant;
  }

  const getInstantMinutesAgo = (minutes: number) => shiftInstant(now, -minutes * MINUTE_MS);

  return { timeZone, getDate, getInstant, getInstantMinutesAgo };
}
