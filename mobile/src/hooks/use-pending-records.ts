import {
  getRecordId,
  type OutboxItem,
  type QueuedRouteName,
  readRecordRequest,
} from '@/lib/outbox/items';
import { useOutboxItems } from '@/lib/outbox/store';
import { buildQueryKey, isAccessError, queryClient } from '@/lib/query/client';
import { type SessionScope, useSession } from '@/lib/session';
import type { Page, RouteName } from '@deskfolk/contract';
import type { InfiniteData } from '@tanstack/react-query';
import type { ListState, QueryState } from './use-route-query';

export interface PendingRules<Item> {
  listRoute: RouteName;
  createRoute: QueuedRouteName;
  updateRoute: QueuedRouteName;
  deleteRoute?: QueuedRouteName;
  /** What the server would fill in for the fields that a queued creation leaves out. */
  buildDefaults(item: OutboxItem): Item;
}

export type WithPending<Item> = Item & { isPending?: boolean };

/** Finds a record in any cached list, for when it has not been fetched for the one in view. */
function findListedRecord<Item extends { id: string }>(
  scope: SessionScope,
  rules: PendingRules<Item>,
  id: string | undefined,
): Item | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey: buildQueryKey(scope, rules.listRoute) })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((record) => record.id === id);
}

function applyPendingWrites<Item extends { id: string }>(
  records: Item[],
  outboxItems: OutboxItem[],
  rules: PendingRules<Item>,
): WithPending<Item>[] {
  const recordsById = new Map<string | undefined, WithPending<Item>>(
    records.map((record) => [record.id, record]),
  );
  for (const item of outboxItems.filter(({ errorCode }) => !errorCode)) {
    const id = getRecordId(item);
    const { body } = readRecordRequest(item);
    if (item.name === rules.createRoute && !recordsById.has(id)) {
      recordsById.set(id, { ...rules.buildDefaults(item), ...body, isPending: true });
    } else if (item.name === rules.updateRoute) {
      // An edit can move a record into this list from another.
      const record = recordsById.get(id) ?? findListedRecord(item.scope, rules, id);
      if (record) recordsById.set(id, { ...record, ...body, isPending: true });
    } else if (item.name === rules.deleteRoute) {
      recordsById.delete(id);
    }
  }
  return [...recordsById.values()];
}

/** Shows queued writes as if they were applied. `belongsInList` is the list's filter for them. */
export function usePendingList<Item extends { id: string }>(
  list: ListState<Item>,
  rules: PendingRules<Item>,
  belongsInList: (record: Item) => boolean,
): ListState<WithPending<Item>> {
  const fetched = list.data ?? [];
  const records = applyPendingWrites(fetched, useOutboxItems(), rules).filter(
    (record) => !record.isPending || belongsInList(record),
  );
  return {
    ...list,
    data: list.data || records.length > 0 ? records : undefined,
    totalCount: (list.totalCount ?? fetched.length) + records.length - fetched.length,
  };
}

/** Offline, a record that was never opened is taken from a list that showed it. */
export function usePendingRecord<Item extends { id: string }>(
  query: QueryState<Item>,
  rules: PendingRules<Item>,
  id: string,
): QueryState<WithPending<Item>> {
  const scope = useSession();
  const isUnreachable = query.error !== null && !isAccessError(query.error);
  const known = query.data ?? (isUnreachable ? findListedRecord(scope, rules, id) : undefined);
  const records = applyPendingWrites(known ? [known] : [], useOutboxItems(), rules);
  return { ...query, data: records.find((record) => record.id === id) };
}
