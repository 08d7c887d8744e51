import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex, sortBy } from 'es-toolkit';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { deleteLocalFile } from '../files/local-files';
import { listStorageKeys } from '../persisted-store';
import { evictCache } from '../query/persistence';
import { isSameScope, useSession } from '../session';
import type { OutboxItem } from './items';

const KEY_PREFIX = 'outbox:';

/** Mirrors storage, where each item has its own key so that two browser tabs lose nothing. */
export const useOutbox = create<{ items: OutboxItem[] }>(() => ({ items: [] }));

const storageMutex = new Mutex();

/** Serialises storage changes, so that the mirror follows them in the order of the calls. */
async function changeItems(
  applyChange: (items: OutboxItem[]) => Promise<OutboxItem[]>,
): Promise<void> {
  await storageMutex.acquire();
  try {
    useOutbox.setState({
      items: sortBy(await applyChange(useOutbox.getState().items), ['queuedAt']),
    });
  } finally {
    storageMutex.release();
  }
}

export function loadOutbox(): Promise<void> {
  return changeItems(async () => {
    const entries = await AsyncStorage.multiGet(await listStorageKeys(KEY_PREFIX));
    return entries.flatMap(([, value]) => (value ? [JSON.parse(value) as OutboxItem] : []));
  });
}

export function saveOutboxItem(item: OutboxItem): Promise<void> {
  const writeItem = () => AsyncStorage.setItem(KEY_PREFIX + item.key, JSON.stringify(item));
  return changeItems(async (items) => {
    // When storage is full, the cache is evicted and the write is retried.
    await writeItem().catch(() => evictCache(0).then(writeItem));
    return [...items.filter(({ key }) => key !== item.key), item];
  });
}

export function deleteOutboxItem(item: OutboxItem): Promise<void> {
  return changeItems(async (items) => {
    await AsyncStorage.removeItem(KEY_PREFIX + item.key);
    if (item.name === 'message:send') {
      await Promise.all(item.attachments.map(({ id }) => deleteLocalFile('outbox', id)));
    }
    return items.filter(({ key }) => key !== item.key);
  });
}

/** The items of the current user and portal, oldest first. */
export function useOutboxItems(): OutboxItem[] {
  const scope = useSession();
  return useOutbox(
    useShallow(({ items }) => items.filter((item) => isSameScope(item.scope, scope))),
  );
}
