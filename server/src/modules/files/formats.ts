import { PDF_MIME_TYPE } from '@deskfolk/contract';
import { fileTypeFromFile } from 'file-type';
import { createReadStream } from 'node:fs';
import { extname } from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { DocumentFormat, DocumentInput, ParsedDocument } from '../../parsing/protocol';
import { runParser } from '../../parsing/run-parser';
import type { ReadFailure } from './tables';

export const MARKDOWN_MIME_TYPE = 'text/markdown';
export const BINARY_MIME_TYPE = 'application/octet-stream';

const OFFICE_MIME_PREFIX = 'application/vnd.openxmlformats-officedocument';
// Office wraps a password-protected document in this container instead of a zip archive.
const COMPOUND_FILE_MIME_TYPE = 'application/x-cfb';

const FORMATS_BY_MIME_TYPE: Record<string, DocumentFormat> = {
  [PDF_MIME_TYPE]: 'pdf',
  [`${OFFICE_MIME_PREFIX}.presentationml.presentation`]: 'powerpoint',
  [`${OFFICE_MIME_PREFIX}.spreadsheetml.sheet`]: 'excel',
  [`${OFFICE_MIME_PREFIX}.wordprocessingml.document`]: 'word',
  [MARKDOWN_MIME_TYPE]: 'markdown',
  'text/csv': 'csv',
  'text/plain': 'text',
  'text/tab-separated-values': 'csv',
};

const TEXT_MIME_TYPES_BY_EXTENSION: Record<string, string> = {
  '.csv': 'text/csv',
  '.markdown': MARKDOWN_MIME_TYPE,
  '.md': MARKDOWN_MIME_TYPE,
  '.tsv': 'text/tab-separated-values',
  '.txt': 'text/plain',
};

const BINARY_DOCUMENT_EXTENSIONS = ['.docx', '.pdf', '.pptx', '.xlsx'];
const UTF16_BYTE_ORDER_MARKS = ['fffe', 'feff'];
const SAMPLE_BYTES = 8192;

const getExtension = (name: string) => extname(name).toLowerCase();

async function isTextFile(path: string): Promise<boolean> {
  const sample = await buffer(createReadStream(path, { end: SAMPLE_BYTES }));
  return !sample.includes(0) || UTF16_BYTE_ORDER_MARKS.includes(sample.toString('hex', 0, 2));
}

/** The content decides. `name` only tells the kinds of plain text apart. */
export async function detectMimeType(path: string, name: string): Promise<string> {
  // file-type throws on some corrupt archives.
  const signatureType = (await fileTypeFromFile(path).catch(() => undefined))?.mime;
  const textType = TEXT_MIME_TYPES_BY_EXTENSION[getExtension(name)];
  if (signatureType === PDF_MIME_TYPE || !(await isTextFile(path))) {
    return signatureType ?? textType ?? BINARY_MIME_TYPE;
  }
  // Text can begin like a signature: "BMW,…" begins like a bitmap.
  return textType ?? signatureType ?? 'text/plain';
}

export async function parseFile(
  { name, mimeType }: { name: string; mimeType: string },
  source: DocumentInput['source'],
): Promise<{ output: ParsedDocument } | { failure: ReadFailure }> {
  const format = FORMATS_BY_MIME_TYPE[mimeType];
  const isBinaryDocumentName = BINARY_DOCUMENT_EXTENSIONS.includes(getExtension(name));
  if (isBinaryDocumentName && (!format || format === 'text')) {
    return { failure: mimeType === COMPOUND_FILE_MIME_TYPE ? 'locked' : 'damaged' };
  }
  return format ? runParser('document', { format, source }) : { failure: 'unsupported' };
}
