import { escape, maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import type { Content } from './documents';

const MAX_PREVIEW_ROWS = 1000;
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_ROW_COUNT = 100;
const EXCEL_DELIMITER_LINE = /^sep=(.)\n/i;
const EXCEL_SIGNIFICANT_DIGITS = 15;

interface Sheet {
  name: string;
  rows: string[][];
}

function splitRows(text: string, delimiter: string | undefined, maxRowCount = 0): string[][] {
  return Papa.parse<string[]>(text, { delimiter, preview: maxRowCount }).data;
}

/** Papa Parse's own guess fails when a title or a note stands above the header. */
function findDelimiter(text: string): string | undefined {
  const countSplitRows = (delimiter: string) =>
    splitRows(text, delimiter, SAMPLE_ROW_COUNT).filter((row) => row.length > 1).length;
  return maxBy(DELIMITERS, countSplitRows);
}

export function parseCsvRows(text: string): string[][] {
  const delimiter = EXCEL_DELIMITER_LINE.exec(text)?.[1] ?? findDelimiter(text);
  return splitRows(text.replace(EXCEL_DELIMITER_LINE, ''), delimiter).map((row) =>
    row.map((cell) => cell.trim()),
  );
}

/** Excel stores a time without a date on day zero, 30 December 1899. */
function formatDate(date: Date): string {
  const nearestSecond = new Date(Math.round(date.getTime() / 1000) * 1000);
  const [day = '', time = ''] = nearestSecond.toISOString().split(/[T.]/);
  if (day === '1899-12-30') return time;
  return time === '00:00:00' ? day : `${day} ${time}`;
}

export function formatCell(value: unknown): string {
  if (value instanceof Date) return formatDate(value);
  if (typeof value === 'number') return String(Number(value.toPrecision(EXCEL_SIGNIFICANT_DIGITS)));
  return String(value ?? '');
}

function formatSheetText({ name, rows }: Sheet): string {
  const csv = Papa.unparse(rows, { newline: '\n' });
  return name ? `Sheet: ${name}\n${csv}` : csv;
}

function formatSheetHtml({ name, rows }: Sheet): string {
  const formatRow = (row: string[]) =>
    `<tr>${row.map((cell) => `<td><div>${escape(cell)}</div></td>`).join('')}</tr>`;
  const table = `<table class="sheet">${rows.slice(0, MAX_PREVIEW_ROWS).map(formatRow).join('')}</table>`;
  return name ? `<h2>${escape(name)}</h2>${table}` : table;
}

/** Spreadsheets also export the empty rows and trailing columns that were once formatted. */
function removeEmptyCells(rows: string[][]): string[][] {
  const columnCount = rows.reduce(
    (count, row) => Math.max(count, row.findLastIndex(Boolean) + 1),
    0,
  );
  return rows.filter((row) => row.some(Boolean)).map((row) => row.slice(0, columnCount));
}

export function formatSheets(allSheets: Sheet[]): Content {
  const sheets = allSheets
    .map(({ name, rows }) => ({ name, rows: removeEmptyCells(rows) }))
    .filter(({ rows }) => rows.length > 0);
  return {
    text: sheets.map(formatSheetText).join('\n\n'),
    html: sheets.map(formatSheetHtml).join(''),
    isHtmlTruncated: sheets.some(({ rows }) => rows.length > MAX_PREVIEW_ROWS),
  };
}
