import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { PortalTransaction, Transaction } from '../../lib/database/transaction';
import { requireFound } from '../../lib/errors';
import { users } from '../account/tables';
import { portals } from '../portals/tables';
import { accessRequests } from './tables';

export function selectAccessRequests(tx: Transaction, ...conditions: (SQL | undefined)[]) {
  return tx.db
    .select({
      ...getTableColumns(accessRequests),
      portalName: portals.name,
      displayName: users.displayName,
      email: users.email,
      locale: users.locale,
    })
    .from(accessRequests)
    .innerJoin(portals, eq(portals.id, accessRequests.portalId))
    .innerJoin(users, eq(users.id, accessRequests.userId))
    .where(and(...conditions));
}

export async function getAccessRequest(tx: PortalTransaction, id: string) {
  return requireFound(
    await selectAccessRequests(tx, eq(accessRequests.id, id)),
    `Access request ${id}`,
  );
}
