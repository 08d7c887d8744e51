import { DEFAULT_PERMISSIONS, type Role } from '@deskfolk/contract';
import { eq } from 'drizzle-orm';
import { acquireLock, type PortalTransaction } from '../../lib/database/transaction';
import { AppError } from '../../lib/errors';
import { generateId } from '../../lib/ids';
import {
  getAccountRoom,
  getMemberRoom,
  invalidateMembers,
  invalidatePortal,
  invalidateRooms,
} from '../../lib/realtime-commands';
import { recordActivity } from '../activity/service';
import { joinGeneralChat } from '../chats/membership';
import { replacePhoto } from '../files/photos';
import { notifications } from '../notifications/tables';
import { cancelOpenRuns } from '../runs/state';
import { agentRuns } from '../runs/tables';
import { addDefaultWidgets } from '../widgets/service';
import { listAdminIds } from './queries';
import { memberships } from './tables';

export function announceAccessChange(tx: PortalTransaction, userId: string): void {
  invalidateRooms(tx, [getAccountRoom(userId)], ['portals', 'accessRequests', 'account']);
  invalidateMembers(
    tx,
    [userId],
    [
      'agents',
      'widgets',
      'notifications',
      'projects',
      'tasks',
      'decisions',
      'events',
      'chats',
      'files',
      'integrations',
    ],
  );
}

/** Leaves an existing membership as it is, so that no path through here lifts a suspension. */
export async function addMember(tx: PortalTransaction, userId: string, role: Role): Promise<void> {
  const inserted = await tx.db
    .insert(memberships)
    .values({ id: generateId('membership'), userId, role, permissions: DEFAULT_PERMISSIONS })
    .onConflictDoNothing();
  if (inserted.rowCount === 0) return;
  await joinGeneralChat(tx, userId);
  await addDefaultWidgets(tx, userId);
  announceAccessChange(tx, userId);
}

/** Serialises the changes whose rules span several rows: joining, the last admin and cycles. */
export function lockOrganization(tx: PortalTransaction): Promise<void> {
  return acquireLock(tx, `organization:${tx.portalId}`);
}

/** The caller must hold `lockOrganization`. */
export async function requireAnotherAdmin(tx: PortalTransaction, userId: string): Promise<void> {
  const adminIds = await listAdminIds(tx);
  if (adminIds.length === 1 && adminIds[0] === userId) {
    throw new AppError('last_admin', `User ${userId} is the portal's last active admin.`);
  }
}

export async function revokePortalAccess(tx: PortalTransaction, userId: string): Promise<void> {
  announceAccessChange(tx, userId);
  tx.commands.push({ type: 'disconnect', rooms: [getMemberRoom(tx.portalId, userId)] });
  await cancelOpenRuns(tx, eq(agentRuns.requestedBy, userId));
}

export async function eraseMember(tx: PortalTransaction, userId: string): Promise<void> {
  await lockOrganization(tx);
  await requireAnotherAdmin(tx, userId);
  await tx.db
    .update(memberships)
    .set({
      status: 'suspended',
      role: 'member',
      permissions: [],
      title: '',
      departmentId: null,
      managerId: null,
      contactFields: {},
    })
    .where(eq(memberships.userId, userId));
  await tx.db.update(memberships).set({ managerId: null }).where(eq(memberships.managerId, userId));
  await replacePhoto(tx, userId, null);
  await revokePortalAccess(tx, userId);
  await tx.db.delete(notifications).where(eq(notifications.userId, userId));
  await recordActivity(tx, { kind: 'member_deleted', targetId: userId });
  invalidatePortal(tx, ['people', 'members', 'chats']);
}
