export type DocumentFormat = 'csv' | 'excel' | 'markdown' | 'pdf' | 'powerpoint' | 'text' | 'word';

export interface DocumentInput {
  format: DocumentFormat;
  source: { path: string } | { text: string };
}

export interface ParsedDocument {
  text: string;
  /** Sanitized: it holds no script and refers to no remote resource. */
  html: string;
  isTextTruncated: boolean;
  isHtmlTruncated: boolean;
}

export interface CalendarInput {
  calendarText: string;
  /** The years in which recurring events are expanded. Other events are always returned. */
  years: number[];
}

export interface Occurrence {
  title: string;
  start: string;
  end: string;
  isAllDay: boolean;
  /** `start` and `end` are wall-clock times written as UTC, which apply in any time zone. */
  isFloating: boolean;
  isRecurring: boolean;
}

export interface ParsedCalendar {
  occurrences: Occurrence[];
  invalidEventCount: number;
}

export interface Parsers {
  document: { input: DocumentInput; output: ParsedDocument };
  calendar: { input: CalendarInput; output: ParsedCalendar };
}

export type ParserName = keyof Parsers;
export type ParseRequest = {
  [Name in ParserName]: { name: Name; input: Parsers[Name]['input'] };
}[ParserName];

export type ParseFailure = 'damaged' | 'locked' | 'too_large';
export type ParseResult<Output> = { output: Output } | { failure: ParseFailure };

export const PARSE_TIMEOUT_MS = 20_000;
export const PARSE_MEMORY_LIMIT_BYTES = 512 * 1024 * 1024;
export const MAX_TEXT_LENGTH = 500_000;
