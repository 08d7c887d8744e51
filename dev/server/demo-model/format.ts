import { format, parseISO } from 'date-fns';
import { compact } from 'es-toolkit';
import type { EventItem, SearchResult, TaskItem } from './reads';
import type { Texts } from './texts';

export const escapeMarkdown = (text: string) =>
  text.replace(/[\\*_`[\]<]/g, '\\$&').replace(/\s+/g, ' ');
export const formatBold = (text: string) => `**${escapeMarkdown(text)}**`;
export const formatList = (lines: string[]) => lines.map((line) => `- ${line}`).join('\n');
export const joinParagraphs = (paragraphs: string[]) => compact(paragraphs).join('\n\n');
export const joinFields = (fields: (string | null | undefined)[]) =>
  escapeMarkdown(compact(fields).join(' · '));

export function formatDate(texts: Texts, date: string): string {
  return format(parseISO(date), 'EEE d MMM', { locale: texts.dateLocale });
}

export function formatDateTime(texts: Texts, localDateTime: string): string {
  const [date = '', time = ''] = localDateTime.split('T');
  return `${formatDate(texts, date)}, ${time.slice(0, 'HH:mm'.length)}`;
}

/** Returns an empty string when `result` has no items. */
export function formatSection<Item>(
  texts: Texts,
  heading: string,
  result: SearchResult<Item>,
  formatItem: (item: Item) => string,
): string {
  if (result.items.length === 0) return '';
  const lines = result.items.map(formatItem);
  const remainingCount = result.totalCount - result.items.length;
  if (remainingCount > 0) lines.push(texts.formatRemainder(remainingCount));
  return joinParagraphs([formatBold(heading), formatList(lines)]);
}

export function formatTasks(texts: Texts, heading: string, tasks: SearchResult<TaskItem>): string {
  return formatSection(texts, heading, tasks, ({ title, assigneeId, dueDate }) =>
    joinFields([
      title,
      assigneeId && tasks.names[assigneeId],
      dueDate && formatDate(texts, dueDate),
    ]),
  );
}

export function formatEvents(texts: Texts, events: SearchResult<EventItem>): string {
  return formatSection(texts, texts.meetings, events, ({ title, start }) =>
    joinFields([title, formatDateTime(texts, start)]),
  );
}
