import { and, eq } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import { isAnyOf } from '../../lib/database/conditions';
import type { PortalTransaction } from '../../lib/database/transaction';
import { AppError } from '../../lib/errors';
import { memberships } from './tables';

export const isActiveMember = eq(memberships.status, 'active');

export async function requireActiveMembers(
  tx: PortalTransaction,
  userIds: string[],
): Promise<void> {
  if (userIds.length === 0) return;
  const rows = await tx.db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(isAnyOf(memberships.userId, userIds), isActiveMember));
  const [unknownId] = difference(
    userIds,
    rows.map((row) => row.userId),
  );
  if (unknownId) {
    throw new AppError(
      'unknown_person',
      `User ${unknownId} is not an active member of the portal.`,
    );
  }
}

export async function listAdminIds(tx: PortalTransaction): Promise<string[]> {
  const rows = await tx.db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.role, 'admin'), isActiveMember));
  return rows.map((row) => row.userId);
}
