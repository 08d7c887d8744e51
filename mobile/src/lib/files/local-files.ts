import { ApiError, ERROR_STATUSES, type ErrorCode, UPLOAD_FIELD_NAME } from '@deskfolk/contract';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileStoreName, LocalFileEntry, UploadRequest } from './local-file-types';

function openDirectory(name: FileStoreName | 'transfers'): Directory {
  const directory = new Directory(
    name === 'outbox' ? Paths.document : Paths.cache,
    `deskfolk-${name}`,
  );
  directory.create({ idempotent: true });
  return directory;
}

export async function findLocalFileUri(store: FileStoreName, key: string): Promise<string | null> {
  const file = new File(openDirectory(store), key);
  return file.exists ? file.uri : null;
}

export async function listLocalFiles(store: FileStoreName): Promise<LocalFileEntry[]> {
  return openDirectory(store)
    .list()
    .filter((entry) => entry instanceof File)
    .map((file) => ({ key: file.name, sizeBytes: file.size, savedAtMs: file.lastModified ?? 0 }));
}

export function saveLocalFile(store: FileStoreName, key: string, sourceUri: string): Promise<void> {
  return new File(sourceUri).copy(new File(openDirectory(store), key), { overwrite: true });
}

export async function deleteLocalFile(store: FileStoreName, key: string): Promise<void> {
  for (const entry of [
    new File(openDirectory(store), key),
    new Directory(openDirectory('transfers'), key),
  ]) {
    if (entry.exists) entry.delete();
  }
}

const DOWNLOAD_ERROR_CODES: ErrorCode[] = ['unauthenticated', 'permission_denied', 'not_found'];

/** The native downloader discards an error's body and reports the status only in its message. */
function throwDownloadError(error: unknown): never {
  const status = Number(/response has status:? (\d+)/.exec(String(error))?.[1]);
  const code = DOWNLOAD_ERROR_CODES.find((candidate) => ERROR_STATUSES[candidate] === status);
  throw code ? new ApiError(code, String(error), status) : error;
}

export async function downloadToCache(
  key: string,
  url: string,
  headers: Record<string, string>,
): Promise<void> {
  // On Android a failed download leaves a partial file, which must not look like a cached one.
  const downloaded = await File.downloadFileAsync(
    url,
    new File(openDirectory('transfers'), `${key}.part`),
    { headers, idempotent: true },
  ).catch(throwDownloadError);
  await downloaded.move(new File(openDirectory('cache'), key), { overwrite: true });
}

export async function getFileSize(uri: string): Promise<number> {
  return new File(uri).size;
}

export function readFileText(uri: string): Promise<string> {
  return new File(uri).text();
}

/** Streams the file from disk, and returns the response body. */
export async function sendMultipart(
  uri: string,
  { url, method, headers, fields, signal, onProgress }: UploadRequest,
): Promise<string> {
  const { body, status } = await new File(uri).upload(url, {
    httpMethod: method,
    uploadType: UploadType.MULTIPART,
    fieldName: UPLOAD_FIELD_NAME,
    parameters: fields,
    headers,
    signal,
    // A background session would wait for a connection and never report the failure.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
  });
  // A proxy's 413 has no problem body. Unless it counts as a refusal, the outbox retries forever.
  if (status === ERROR_STATUSES.payload_too_large && !body.includes('file_too_large')) {
    throw new ApiError('payload_too_large', 'The upload was refused with status 413.', status);
  }
  return body;
}

/** The receiving app takes the name from the path, so a copy under the real name is shared. */
export async function exportLocalFile(
  uri: string,
  { name, mimeType }: { name: string; mimeType: string },
): Promise<void> {
  const source = new File(uri);
  const directory = new Directory(openDirectory('transfers'), source.name);
  directory.create({ idempotent: true });
  const copy = new File(directory, name);
  await source.copy(copy, { overwrite: true });
  await shareAsync(copy.uri, { mimeType });
}
