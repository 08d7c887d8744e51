import { MEGABYTE } from '@deskfolk/contract';
import { sortBy } from 'es-toolkit';
import type { SessionScope } from '../session';
import { deleteLocalFile, listLocalFiles } from './local-files';

const MAX_CACHE_BYTES = 300 * MEGABYTE;

export function buildFileCacheKey({ userId, portalId }: SessionScope, name = ''): string {
  return portalId ? `${userId}-${portalId}-${name}` : `${userId}-`;
}

/** Deletes the oldest downloads until the rest fit the limit. */
export async function evictCachedFiles(): Promise<void> {
  let totalBytes = 0;
  for (const { key, sizeBytes } of sortBy(await listLocalFiles('cache'), ['savedAtMs']).reverse()) {
    totalBytes += sizeBytes;
    if (totalBytes > MAX_CACHE_BYTES) await deleteLocalFile('cache', key);
  }
}

/** Deletes the downloads of one portal, or all of the user's when `scope.portalId` is null. */
export async function deleteCachedFiles(scope: SessionScope): Promise<void> {
  for (const { key } of await listLocalFiles('cache')) {
    if (key.startsWith(buildFileCacheKey(scope))) await deleteLocalFile('cache', key);
  }
}
