import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { escape } from 'es-toolkit/string';
import {
  type DocumentFormat,
  type DocumentInput,
  MAX_TEXT_LENGTH,
  type ParsedDocument,
} from './protocol';

// A character takes at most four bytes, so a longer file always exceeds MAX_TEXT_LENGTH.
const MAX_TEXT_BYTES = 4 * (MAX_TEXT_LENGTH + 2);
const MAX_HTML_LENGTH = 10_000_000;

type Source = DocumentInput['source'];

export interface Content {
  text: string;
  /** Without it, the preview shows `text`. */
  html?: string;
  isTextTruncated?: boolean;
  isHtmlTruncated?: boolean;
}

async function readBytes(source: Source): Promise<Buffer> {
  return 'path' in source ? readFile(source.path) : Buffer.from(source.text);
}

async function readPlainText(source: Source): Promise<Content> {
  if ('text' in source) return source;
  const { chardet } = await import('jschardet');
  const { default: iconv } = await import('iconv-lite');
  const bytes = await buffer(createReadStream(source.path, { end: MAX_TEXT_BYTES - 1 }));
  const { encoding } = chardet.detect(bytes, {
    maxBytes: MAX_TEXT_BYTES,
    encodingEra: chardet.EncodingEra.MODERN_WEB,
    preferSuperset: true,
    // iconv-lite lacks this name, and removes the byte order mark from plain UTF-8 itself.
    excludeEncodings: ['utf-8-sig'],
  });
  const text = iconv.decode(bytes, encoding ?? 'utf8');
  return {
    text: text.slice(0, MAX_TEXT_LENGTH).replace(/\r\n?/g, '\n').replaceAll('\0', ''),
    isTextTruncated: text.length > MAX_TEXT_LENGTH,
  };
}

async function readMarkdown(source: Source): Promise<Content> {
  const { marked } = await import('marked');
  const { sanitizeMarkup } = await import('./sanitize');
  const content = await readPlainText(source);
  return { ...content, html: sanitizeMarkup(await marked(content.text)) };
}

async function readCsv(source: Source): Promise<Content> {
  const { formatSheets, parseCsvRows } = await import('./sheets');
  const content = await readPlainText(source);
  return { ...content, ...formatSheets([{ name: '', rows: parseCsvRows(content.text) }]) };
}

async function readExcel(source: Source): Promise<Content> {
  const { default: readWorkbook } = await import('read-excel-file/node');
  const { formatCell, formatSheets } = await import('./sheets');
  const sheets = await readWorkbook(await readBytes(source));
  return formatSheets(
    sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.map(formatCell)),
    })),
  );
}

async function readWord(source: Source): Promise<Content> {
  const { default: mammoth } = await import('mammoth');
  const { convert } = await import('html-to-text');
  const { sanitizeMarkup } = await import('./sanitize');
  const { value: html } = await mammoth.convertToHtml(
    { buffer: await readBytes(source) },
    { styleMap: ["p[style-name='Title'] => h1:fresh"] },
  );
  // mammoth's own text output omits footnotes and the layout of tables.
  const text = convert(html, {
    wordwrap: false,
    limits: { maxInputLength: html.length },
    selectors: [
      { selector: 'img', format: 'skip' },
      {
        selector: 'table',
        format: 'dataTable',
        options: { uppercaseHeaderCells: false, maxColumnWidth: MAX_TEXT_LENGTH },
      },
      ...[1, 2, 3, 4, 5, 6].map((level) => ({
        selector: `h${level}`,
        options: { uppercase: false },
      })),
    ],
  });
  return { text: text.replace(/ {3,}/g, '   '), html: sanitizeMarkup(html) };
}

async function readPowerPoint(source: Source): Promise<Content> {
  const { parseOfficeAsync } = await import('officeparser');
  return { text: await parseOfficeAsync(await readBytes(source)) };
}

async function readPdf(source: Source): Promise<Content> {
  const { extractText } = await import('unpdf');
  const { text: pageTexts } = await extractText(new Uint8Array(await readBytes(source)));
  return { text: pageTexts.join('\n\n') };
}

const READERS: Record<DocumentFormat, (source: Source) => Promise<Content>> = {
  csv: readCsv,
  excel: readExcel,
  markdown: readMarkdown,
  pdf: readPdf,
  powerpoint: readPowerPoint,
  text: readPlainText,
  word: readWord,
};

export async function parseDocument({ format, source }: DocumentInput): Promise<ParsedDocument> {
  const content = await READERS[format](source);
  const text = content.text.slice(0, MAX_TEXT_LENGTH).normalize().trimEnd();
  const isTextTruncated = content.isTextTruncated || content.text.length > MAX_TEXT_LENGTH;
  const { html } = content;
  return {
    text,
    html:
      html && html.length <= MAX_HTML_LENGTH
        ? html
        : text && `<div class="text">${escape(text)}</div>`,
    isTextTruncated,
    isHtmlTruncated: content.isHtmlTruncated || isTextTruncated,
  };
}
