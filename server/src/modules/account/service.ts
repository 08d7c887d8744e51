import {
  type Account,
  LIMITS,
  type UserSettings,
  type UserSettingsUpdate,
} from '@deskfolk/contract';
import { and, eq, isNull } from 'drizzle-orm';
import { isEmptyObject } from 'es-toolkit';
import type { Transaction } from '../../lib/database/transaction';
import { requireFound } from '../../lib/errors';
import { generateId } from '../../lib/ids';
import { getAccountRoom, getPortalRoom, invalidateRooms } from '../../lib/realtime-commands';
import type { AccountActor } from '../access/actor';
import { memberships } from '../members/tables';
import { users } from './tables';

export async function findUserId(tx: Transaction, email: string): Promise<string> {
  const rows = await tx.db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.email, email), isNull(users.deletedAt)));
  return requireFound(rows, `An account for ${email}`).id;
}

export async function findOrCreateUser(tx: Transaction, email: string): Promise<string> {
  const displayName = email.slice(0, Math.min(email.indexOf('@'), LIMITS.nameLength));
  await tx.db
    .insert(users)
    .values({ id: generateId('user'), email, displayName, createdAt: tx.now })
    .onConflictDoNothing();
  return findUserId(tx, email);
}

export async function getUserRow(tx: Transaction, userId: string) {
  return requireFound(
    await tx.db.select().from(users).where(eq(users.id, userId)),
    `User ${userId}`,
  );
}

export function listOwnMemberships(account: AccountActor) {
  return account.db
    .select()
    .from(memberships)
    .where(eq(memberships.userId, account.userId))
    .orderBy(memberships.portalId);
}

const EMPTY_CARD = {
  title: '',
  departmentId: null,
  managerId: null,
  avatarFileId: null,
  contactFields: {},
};

export async function getAccount(
  account: AccountActor,
  portalId: string | undefined,
): Promise<Account> {
  const card = (await listOwnMemberships(account)).find(
    (membership) => membership.portalId === portalId && membership.status === 'active',
  );
  return { ...(card ?? EMPTY_CARD), ...(await getUserRow(account, account.userId)) };
}

export async function renameAccount(account: AccountActor, displayName: string): Promise<void> {
  await account.db
    .update(users)
    .set({ displayName, hasName: true })
    .where(eq(users.id, account.userId));
  const portalRooms = (await listOwnMemberships(account)).map(({ portalId }) =>
    getPortalRoom(portalId),
  );
  invalidateRooms(account, [getAccountRoom(account.userId)], ['account']);
  invalidateRooms(account, portalRooms, ['people', 'members', 'chats']);
}

export async function getSettings(account: AccountActor): Promise<UserSettings> {
  return { ...(await getUserRow(account, account.userId)), userId: account.userId };
}

export async function updateSettings(
  account: AccountActor,
  update: UserSettingsUpdate,
): Promise<UserSettings> {
  if (!isEmptyObject(update)) {
    await account.db.update(users).set(update).where(eq(users.id, account.userId));
    invalidateRooms(account, [getAccountRoom(account.userId)], ['account']);
  }
  return getSettings(account);
}
