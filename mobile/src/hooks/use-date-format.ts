import { DAYS_PER_WEEK } from '@/constants/time';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

/** A string is an instant, or a calendar date that is read in the device's zone. */
type DateValue = Date | string;

const USES_24_HOUR_CLOCK = getCalendars()[0].uses24hourClock ?? true;

function convertToDate(value: DateValue): Date {
  return typeof value === 'string' ? parseISO(value) : value;
}

export function formatCalendarDate(date: Date | number): string {
  return format(date, 'yyyy-MM-dd');
}

function countDaysFromToday(value: DateValue): number {
  return differenceInCalendarDays(convertToDate(value), new Date());
}

function isThisYear(value: DateValue): boolean {
  return convertToDate(value).getFullYear() === new Date().getFullYear();
}

function createDateFormat(t: TFunction, language: string) {
  const formatPattern = (value: DateValue, pattern: string) =>
    format(convertToDate(value), pattern, { locale: language === 'es' ? es : enUS });
  const formatTime = (value: DateValue) =>
    formatPattern(value, USES_24_HOUR_CLOCK ? 'HH:mm' : 'h:mm a');

  function formatDate(value: DateValue): string {
    return formatPattern(value, isThisYear(value) ? 'EEE d MMM' : 'd MMM yyyy');
  }

  function formatDay(value: DateValue): string {
    const dayNames: Record<number, string> = {
      [-1]: t('dates.yesterday'),
      0: t('dates.today'),
      1: t('dates.tomorrow'),
    };
    return dayNames[countDaysFromToday(value)] ?? formatDate(value);
  }

  return {
    formatPattern,
    formatTime,
    formatDate,
    formatDay,
    formatHour: (value: DateValue) => formatPattern(value, USES_24_HOUR_CLOCK ? 'HH:mm' : 'h a'),
    formatDateTime: (value: DateValue) => `${formatDay(value)}, ${formatTime(value)}`,

    formatRange(start: DateValue, end: DateValue): string {
      const isSameDay = countDaysFromToday(start) === countDaysFromToday(end);
      return `${formatDate(start)}, ${formatTime(start)}${isSameDay ? '–' : ` – ${formatDate(end)}, `}${formatTime(end)}`;
    },

    /** The shortest form that identifies a past instant, for the end of a list row. */
    formatRecent(value: DateValue): string {
      const ageInDays = -countDaysFromToday(value);
      if (ageInDays <= 0) return formatTime(value);
      if (ageInDays === 1) return formatDay(value);
      if (ageInDays < DAYS_PER_WEEK) return formatPattern(value, 'EEE');
      return formatPattern(value, isThisYear(value) ? 'd MMM' : 'd MMM yyyy');
    },
  };
}

export type DateFormat = ReturnType<typeof createDateFormat>;

export function useDateFormat(): DateFormat {
  const { t, i18n } = useTranslation();
  return createDateFormat(t, i18n.language);
}
