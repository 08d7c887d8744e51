import { DAY_MS } from '@deskfolk/contract';
import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { AppContext } from '../../lib/context';
import { AppError } from '../../lib/errors';

/** Marks a document whose content is its row in `file_texts`, so that it commits with its action. */
export const DATABASE_STORAGE_REF = 'database';

const INCOMING_DIRECTORY = 'incoming';
const STORAGE_FULL_CODES = ['ENOSPC', 'EDQUOT'];

/** Bytes on disk that no row refers to yet. */
export interface IncomingFile {
  name: string;
  path: string;
  sizeBytes: number;
}

export function getStoragePath(app: AppContext, storageRef: string): string {
  return join(app.settings.FILES_DIR, storageRef);
}

function reportStorageFull(error: NodeJS.ErrnoException): never {
  if (!STORAGE_FULL_CODES.includes(error.code ?? '')) throw error;
  throw new AppError('storage_full', 'The volume of FILES_DIR is full.');
}

async function createIncomingDirectory(app: AppContext): Promise<string> {
  const directory = getStoragePath(app, INCOMING_DIRECTORY);
  await mkdir(directory, { recursive: true, mode: 0o700 }).catch(reportStorageFull);
  return directory;
}

/** Streams `content` to disk. If that fails, nothing is left behind. */
export async function writeIncomingFile(
  app: AppContext,
  name: string,
  content: Readable,
): Promise<IncomingFile> {
  const path = join(await createIncomingDirectory(app), randomUUID());
  const handle = await open(path, 'wx').catch(reportStorageFull);
  const output = handle.createWriteStream({ flush: true });
  await pipeline(content, output).catch(async (error: Error) => {
    await rm(path, { force: true });
    reportStorageFull(error);
  });
  return { name, path, sizeBytes: output.bytesWritten };
}

/** Returns the new `storageRef`. It never contains anything that a client chose. */
export async function moveToStorage(
  app: AppContext,
  portalId: string,
  file: IncomingFile,
): Promise<string> {
  const storageRef = `${portalId}/${randomUUID()}`;
  const path = getStoragePath(app, storageRef);
  await mkdir(dirname(path), { recursive: true, mode: 0o700 }).catch(reportStorageFull);
  await rename(file.path, path).catch(reportStorageFull);
  return storageRef;
}

export function deleteStoredFile(app: AppContext, storageRef: string): Promise<void> {
  return rm(getStoragePath(app, storageRef), { force: true });
}

/** Deletes the partial uploads of servers that crashed. */
export async function pruneIncomingFiles(app: AppContext): Promise<void> {
  const directory = await createIncomingDirectory(app);
  const cutoffMs = Date.parse(app.clock.getNow()) - DAY_MS;
  for (const name of await readdir(directory)) {
    const path = join(directory, name);
    // An upload that finishes during this loop is no longer there.
    const stats = await stat(path).catch(() => null);
    if (stats && stats.mtimeMs < cutoffMs) await rm(path, { force: true });
  }
}
