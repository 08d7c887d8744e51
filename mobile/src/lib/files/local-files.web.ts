import {
  ApiError,
  ERROR_STATUSES,
  isRasterImage,
  parseApiError,
  PDF_MIME_TYPE,
  UPLOAD_FIELD_NAME,
} from '@deskfolk/contract';
import { memoize } from 'es-toolkit';
import * as indexedDb from 'idb-keyval';
import type { FileStoreName, LocalFileEntry, UploadRequest } from './local-file-types';

const openStore = memoize((name: FileStoreName) =>
  indexedDb.createStore(`deskfolk-${name}`, 'files'),
);
const objectUrlsByKey = new Map<string, string>();

async function fetchBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw parseApiError(await response.json());
  return response.blob();
}

/** The bytes are copied, because a picked file is only a reference to the user's disk. */
async function storeBlob(store: FileStoreName, key: string, blob: Blob): Promise<void> {
  await indexedDb.set(
    key,
    new File([await blob.arrayBuffer()], key, { type: blob.type }),
    openStore(store),
  );
}

/** An object URL has this app's origin, so only types that cannot run a script are kept. */
function chooseSafeType({ type }: Blob): string {
  return isRasterImage(type) || type === PDF_MIME_TYPE ? type : 'application/octet-stream';
}

export async function findLocalFileUri(store: FileStoreName, key: string): Promise<string | null> {
  const file = await indexedDb.get<File>(key, openStore(store));
  if (!file) return null;
  const url =
    objectUrlsByKey.get(key) ??
    URL.createObjectURL(new Blob([file], { type: chooseSafeType(file) }));
  objectUrlsByKey.set(key, url);
  return url;
}

export async function listLocalFiles(store: FileStoreName): Promise<LocalFileEntry[]> {
  const files = await indexedDb.values<File>(openStore(store));
  return files.map((file) => ({
    key: file.name,
    sizeBytes: file.size,
    savedAtMs: file.lastModified,
  }));
}

export async function saveLocalFile(
  store: FileStoreName,
  key: string,
  sourceUri: string,
): Promise<void> {
  await storeBlob(store, key, await fetchBlob(sourceUri));
}

export function deleteLocalFile(store: FileStoreName, key: string): Promise<void> {
  URL.revokeObjectURL(objectUrlsByKey.get(key) ?? '');
  objectUrlsByKey.delete(key);
  return indexedDb.del(key, openStore(store));
}

export async function downloadToCache(
  key: string,
  url: string,
  headers: Record<string, string>,
): Promise<void> {
  await storeBlob('cache', key, await fetchBlob(url, headers));
}

export async function getFileSize(uri: string): Promise<number> {
  return (await fetchBlob(uri)).size;
}

export async function readFileText(uri: string): Promise<string> {
  return (await fetchBlob(uri)).text();
}

/** Returns the response body. Unlike `fetch`, XMLHttpRequest reports upload progress. */
export async function sendMultipart(
  uri: string,
  { url, method, headers, fields, signal, onProgress }: UploadRequest,
): Promise<string> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append(UPLOAD_FIELD_NAME, await fetchBlob(uri));
  signal?.throwIfAborted();

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onload = () => {
      const { status, responseText } = request;
      // A proxy's 413 has no problem body, and must still count as a refusal.
      if (status === ERROR_STATUSES.payload_too_large && !responseText.includes('file_too_large')) {
        reject(
          new ApiError('payload_too_large', 'The upload was refused with status 413.', status),
        );
      } else {
        resolve(responseText);
      }
    };
    request.onerror = request.onabort = (event) =>
      reject(new Error(`The upload ended with "${event.type}".`));
    signal?.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}

export async function exportLocalFile(
  uri: string,
  { name }: { name: string; mimeType: string },
): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}
