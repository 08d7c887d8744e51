import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/constants/time';
import type { TFunction } from 'i18next';

export const REMINDER_OPTIONS = [null, 0, 5, 10, 15, 30, MINUTES_PER_HOUR, MINUTES_PER_DAY];

export function describeDuration(t: TFunction, minutes: number): string {
  if (minutes % MINUTES_PER_DAY === 0) return t('dates.days', { count: minutes / MINUTES_PER_DAY });
  const hours = Math.floor(minutes / MINUTES_PER_HOUR);
  const remainder = minutes % MINUTES_PER_HOUR;
  return [hours > 0 && `${hours} h`, remainder > 0 && `${remainder} min`].filter(Boolean).join(' ');
}

export function describeReminder(t: TFunction, minutes: number | null): string {
  if (minutes === null) return t('common.none');
  return minutes === 0
    ? t('calendar.atStart')
    : t('calendar.before', { duration: describeDuration(t, minutes) });
}
