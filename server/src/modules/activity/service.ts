import type { ActivityEntry, ActivityQuery, Page, Permission } from '@deskfolk/contract';
import { and } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import { filterEqual, isAnyOf } from '../../lib/database/conditions';
import { createPaginator, type SortOrder } from '../../lib/database/pagination';
import { defineInsert } from '../../lib/database/prepared';
import type { PortalTransaction } from '../../lib/database/transaction';
import type { Actor } from '../access/actor';
import { activityEntries } from './tables';

type NewEntry = Omit<typeof activityEntries.$inferInsert, 'portalId' | 'createdAt'>;

const insertEntry = defineInsert(activityEntries);

/** The entry's user defaults to the acting one. Operator commands and sweeps have none. */
export async function recordActivity(
  tx: PortalTransaction & { userId?: string },
  entry: NewEntry,
): Promise<void> {
  await insertEntry(tx, { userId: tx.userId, ...entry, createdAt: tx.now });
}

export function describePermissionChange(before: Permission[], after: Permission[]) {
  return {
    grantedPermissions: difference(after, before),
    revokedPermissions: difference(before, after),
  };
}

const NEWEST_FIRST: SortOrder<ActivityEntry> = {
  direction: 'desc',
  keys: [{ column: activityEntries.id, type: 'integer' }],
  getValues: (entry) => [entry.id],
};

export async function listActivity(
  actor: Actor,
  query: ActivityQuery,
): Promise<Page<ActivityEntry>> {
  const paginator = createPaginator(query, NEWEST_FIRST);
  const rows = await actor.db
    .select()
    .from(activityEntries)
    .where(
      and(
        query.kinds && isAnyOf(activityEntries.kind, query.kinds),
        filterEqual(activityEntries.agentId, query.agentId),
        filterEqual(activityEntries.userId, query.userId),
        paginator.condition,
      ),
    )
    .orderBy(...paginator.orderBy)
    .limit(paginator.rowLimit);
  return paginator.buildPage(rows);
}
