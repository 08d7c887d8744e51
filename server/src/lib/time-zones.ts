import { tz } from '@date-fns/tz';
import { format, isValid, parseISO } from 'date-fns';

export function formatInZone(instant: string, timeZone: string, pattern: string): string {
  return format(instant, pattern, { in: tz(timeZone) });
}

export function getLocalDate(instant: string, timeZone: string): string {
  return formatInZone(instant, timeZone, 'yyyy-MM-dd');
}

/** Reads an ISO date or date-time in `timeZone`, unless it has its own offset. Null if invalid. */
export function parseInZone(text: string, timeZone: string): string | null {
  const date = parseISO(text, { in: tz(timeZone) });
  return isValid(date) ? new Date(date.getTime()).toISOString() : null;
}
