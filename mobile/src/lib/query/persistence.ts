import { MEGABYTE } from '@deskfolk/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { attempt, isPlainObject, sortBy, sum, throttle } from 'es-toolkit';
import { z } from 'zod';
import packageJson from '../../../package.json';
import { deleteCachedFiles } from '../files/file-cache';
import { listStorageKeys } from '../persisted-store';
import type { SessionScope } from '../session';
import { isAccessError, queryClient } from './client';

const KEY_PREFIX = 'cache:';
// Android's AsyncStorage holds about 2 MB a value and 6 MB in all. The rest is for the outbox.
const MAX_ENTRY_BYTES = MEGABYTE;
const MAX_TOTAL_BYTES = 2.5 * MEGABYTE;
const MAX_STORED_PAGES = 4;
const MAX_STORED_MESSAGES = 100;
const WRITE_INTERVAL_MS = 250;

const entrySchema = z.object({
  // Another version's responses may have another shape. They are dropped and fetched again.
  appVersion: z.literal(packageJson.version),
  queryKey: z.array(z.unknown()),
  updatedAt: z.number(),
  data: z.unknown(),
});

/** The size of each stored entry by query hash, least recently written first. */
const storedSizes = new Map<string, number>();
const changedHashes = new Set<string>();
let pendingFlush = Promise.resolve();

function trimForStorage(data: unknown): unknown {
  if (!isPlainObject(data)) return data;
  if (Array.isArray(data.messages)) {
    return { ...data, messages: data.messages.slice(-MAX_STORED_MESSAGES) };
  }
  if (Array.isArray(data.pages)) {
    return {
      pages: data.pages.slice(0, MAX_STORED_PAGES),
      pageParams: data.pageParams.slice(0, MAX_STORED_PAGES),
    };
  }
  return data;
}

function measureBytes(queryHash: string, value: string): number {
  return new TextEncoder().encode(queryHash + value).length;
}

async function deleteEntry(queryHash: string): Promise<void> {
  storedSizes.delete(queryHash);
  await AsyncStorage.removeItem(KEY_PREFIX + queryHash);
}

function isObserved(queryHash: string): boolean {
  return Boolean(queryClient.getQueryCache().get(queryHash)?.getObserversCount());
}

/**
 * Evicts the oldest entries. Those that a screen uses, such as the portal list that an offline
 * launch needs, leave storage last and stay in memory.
 */
export async function evictCache(maxTotalBytes: number): Promise<void> {
  let totalBytes = sum([...storedSizes.values()]);
  if (totalBytes <= maxTotalBytes) return;
  const entries = sortBy([...storedSizes], [([queryHash]) => Number(isObserved(queryHash))]);
  for (const [queryHash, byteCount] of entries) {
    if (totalBytes <= maxTotalBytes) return;
    totalBytes -= byteCount;
    await deleteEntry(queryHash);
    const query = queryClient.getQueryCache().get(queryHash);
    if (query?.getObserversCount() === 0) queryClient.getQueryCache().remove(query);
  }
}

async function writeEntry(queryHash: string): Promise<void> {
  const query = queryClient.getQueryCache().get(queryHash);
  if (query?.state.data === undefined || isAccessError(query.state.error)) {
    return deleteEntry(queryHash);
  }

  const value = JSON.stringify({
    appVersion: packageJson.version,
    queryKey: query.queryKey,
    updatedAt: query.state.dataUpdatedAt,
    data: trimForStorage(query.state.data),
  });
  const byteCount = measureBytes(queryHash, value);
  if (byteCount > MAX_ENTRY_BYTES) return deleteEntry(queryHash);

  storedSizes.delete(queryHash);
  await evictCache(MAX_TOTAL_BYTES - byteCount);
  await AsyncStorage.setItem(KEY_PREFIX + queryHash, value);
  storedSizes.set(queryHash, byteCount);
}

export function flushCache(): Promise<void> {
  pendingFlush = pendingFlush.then(async () => {
    for (const queryHash of changedHashes) {
      changedHashes.delete(queryHash);
      await writeEntry(queryHash).catch((error: unknown) =>
        console.warn('Cache write failed.', error),
      );
    }
  });
  return pendingFlush;
}

const scheduleFlush = throttle(flushCache, WRITE_INTERVAL_MS);

queryClient.getQueryCache().subscribe((event) => {
  const hasSettled =
    event.type === 'updated' && (event.action.type === 'success' || event.action.type === 'error');
  if ((!hasSettled && event.type !== 'removed') || event.query.meta?.isTransient) return;
  changedHashes.add(event.query.queryHash);
  scheduleFlush();
});

export async function restoreCache(): Promise<void> {
  const stored = (await AsyncStorage.multiGet(await listStorageKeys(KEY_PREFIX))).map(
    ([key, value]) => {
      const queryHash = key.slice(KEY_PREFIX.length);
      const [, entry] = attempt(() => entrySchema.parse(JSON.parse(value ?? '')));
      return { queryHash, entry, byteCount: measureBytes(queryHash, value ?? '') };
    },
  );
  for (const { queryHash, entry, byteCount } of sortBy(stored, [
    ({ entry }) => entry?.updatedAt ?? 0,
  ])) {
    if (!entry) {
      await deleteEntry(queryHash);
      continue;
    }
    storedSizes.set(queryHash, byteCount);
    queryClient
      .getQueryCache()
      .build(queryClient, {
        queryKey: entry.queryKey,
        initialData: entry.data,
        initialDataUpdatedAt: entry.updatedAt,
      })
      .invalidate();
  }
}

/** Wipes the data of one portal, or all of the user's when `scope.portalId` is null. */
export async function wipeCache({ serverUrl, userId, portalId }: SessionScope): Promise<void> {
  const queryKey = portalId ? [serverUrl, userId, portalId] : [serverUrl, userId];
  queryClient.removeQueries({ queryKey });
  await flushCache();
  // Another browser tab may have stored entries that this one never loaded.
  const hashPrefix = JSON.stringify(queryKey).slice(0, -1);
  await AsyncStorage.multiRemove(await listStorageKeys(KEY_PREFIX + hashPrefix));
  await deleteCachedFiles({ serverUrl, userId, portalId });
}
