import { DAY_MS, MINUTE_MS } from '@deskfolk/contract';
import { shiftInstant } from '@deskfolk/server/lib/clock';
import { en, es, type ParsedComponents, type ParsedResult } from 'chrono-node';
import { differenceInMinutes, format, parseISO, startOfISOWeek } from 'date-fns';
import type { DemoRequest } from '../request';

const DATE_PREPOSITION = /\b(?:due(?: date)?(?: by| on)?|by|on|for|before|until)[\s:]*$/i;
const END_OF_WEEK = /\b(?:the )?end of (?:the |this )?week\b/i;
const EARLIEST_MORNING_HOUR = 7;

const formatIsoDate = (date: Date) => format(date, 'yyyy-MM-dd');

export function shiftDate(date: string, dayCount: number): string {
  return shiftInstant(date, dayCount * DAY_MS).slice(0, 'YYYY-MM-DD'.length);
}

export function removeOffset(dateTime: string): string {
  return dateTime.slice(0, 'YYYY-MM-DDTHH:mm'.length);
}

export function shiftLocalTime(localDateTime: string, minutes: number): string {
  return removeOffset(shiftInstant(`${localDateTime}Z`, minutes * MINUTE_MS));
}

export function getWeekStart(date: string): string {
  return formatIsoDate(startOfISOWeek(parseISO(date)));
}

/** "At 3" means 15:00 in an office. */
function formatTime(components: ParsedComponents): string {
  const hour = components.get('hour') ?? 0;
  const isAfternoon = !components.isCertain('meridiem') && hour < EARLIEST_MORNING_HOUR;
  return [isAfternoon ? hour + 12 : hour, components.get('minute') ?? 0]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}

/** "The weekend shift" and "a 30 minute demo" name no date, but "by the weekend" does. */
function isPartOfNounPhrase(text: string, match: ParsedResult): boolean {
  return /(?<!\b(?:by|on|until|before) |^)\b(?:an?|the) $/i.test(text.slice(0, match.index));
}

/** Takes the last date and the last time of day out of `originalText`, in local time. */
export function extractDate({ texts, localNow }: DemoRequest, originalText: string) {
  const text = originalText.replace(END_OF_WEEK, 'Friday');
  const parser = texts.dateLocale.code === 'es' ? es : en;
  const matches = parser
    .parse(text, parseISO(localNow), { forwardDate: true })
    .filter((match) => !isPartOfNounPhrase(text, match));
  const timeMatch = matches.findLast(({ start }) => start.isCertain('hour'));
  const dateMatch =
    matches.findLast(({ start }) => start.isCertain('day') || start.isCertain('weekday')) ??
    timeMatch;
  if (!dateMatch) return { rest: text };

  const before = text.slice(0, dateMatch.index).replace(DATE_PREPOSITION, '');
  const rest = `${before} ${text.slice(dateMatch.index + dateMatch.text.length)}`;
  return {
    date: formatIsoDate(dateMatch.date()),
    time: timeMatch && formatTime(timeMatch.start),
    isAfternoon: /afternoon/i.test(dateMatch.text),
    durationMinutes: timeMatch?.end && differenceInMinutes(timeMatch.end.date(), timeMatch.date()),
    rest: timeMatch ? rest.replace(timeMatch.text, ' ') : rest,
  };
}
