import { isRasterImage, PDF_MIME_TYPE } from '@deskfolk/contract';
import contentDisposition from 'content-disposition';
import { createReadStream } from 'node:fs';
import { access } from 'node:fs/promises';
import type { FileContent } from '../modules/files/content';
import { BINARY_MIME_TYPE } from '../modules/files/formats';

const FRAMING_POLICY = "frame-ancestors 'self'";
const DOWNLOAD_POLICY = `default-src 'none'; ${FRAMING_POLICY}`;
const PREVIEW_POLICY = `${DOWNLOAD_POLICY}; style-src 'unsafe-inline'; img-src data:; base-uri 'none'; form-action 'none'`;

// A browser runs the scripts in XML, also when the app opens it from a blob: URL without headers.
const XML_MIME_TYPE = /[/+]xml$/;

/** Opens the file on the first read, so that a response that is never sent holds no descriptor. */
async function* readChunks(path: string): AsyncGenerator<Uint8Array> {
  yield* createReadStream(path);
}

export async function createContentResponse(
  { name, mimeType, sizeBytes, source }: FileContent,
  { download }: { download: boolean },
): Promise<Response> {
  // Missing bytes must fail before the status is sent.
  if ('path' in source) await access(source.path);
  const isInline = !download && (mimeType === PDF_MIME_TYPE || isRasterImage(mimeType));
  return new Response(
    'path' in source ? ReadableStream.from(readChunks(source.path)) : source.text,
    {
      headers: {
        'Cache-Control': 'no-store',
        'Content-Type': XML_MIME_TYPE.test(mimeType) ? BINARY_MIME_TYPE : mimeType,
        'Content-Length': String(sizeBytes),
        'Content-Disposition': contentDisposition(name, {
          type: isInline ? 'inline' : 'attachment',
          fallback: name.replace(/[^\x20-\x7e]/gu, '_'),
        }),
        // A stricter policy disables the browser's PDF viewer.
        'Content-Security-Policy': isInline ? FRAMING_POLICY : DOWNLOAD_POLICY,
      },
    },
  );
}

export function createPreviewResponse(html: string, status = 200): Response {
  return new Response(html, {
    status,
    headers: {
      'Cache-Control': 'no-store',
      'Content-Type': 'text/html; charset=utf-8',
      'Content-Security-Policy': PREVIEW_POLICY,
    },
  });
}
