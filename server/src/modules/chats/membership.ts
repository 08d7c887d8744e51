import { isGranted } from '@deskfolk/contract';
import { and, eq, type Placeholder, type SQL } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { isAnyOf } from '../../lib/database/conditions';
import { defineQuery, type Placeholders } from '../../lib/database/prepared';
import type { PortalTransaction } from '../../lib/database/transaction';
import { requireFound } from '../../lib/errors';
import { getChatRoom, getMemberRoom, invalidateRooms } from '../../lib/realtime-commands';
import { users } from '../account/tables';
import { isActiveMember } from '../members/queries';
import { memberships } from '../members/tables';
import { deleteNotifications } from '../notifications/service';
import { cancelOpenRuns } from '../runs/state';
import { agentRuns } from '../runs/tables';
import { chatMembers, chats } from './tables';

export async function listChatRooms(tx: PortalTransaction, userId: string): Promise<string[]> {
  const rows = await tx.db
    .select({ chatId: chatMembers.chatId })
    .from(chatMembers)
    .where(eq(chatMembers.userId, userId));
  return rows.map(({ chatId }) => getChatRoom(tx.portalId, chatId));
}

export function buildActiveMemberQuery(
  db: NodePgDatabase,
  chatId: string | Placeholder,
  condition?: SQL,
) {
  return db
    .select({ id: users.id, displayName: users.displayName, permissions: memberships.permissions })
    .from(chatMembers)
    .innerJoin(memberships, eq(memberships.userId, chatMembers.userId))
    .innerJoin(users, eq(users.id, chatMembers.userId))
    .where(and(eq(chatMembers.chatId, chatId), isActiveMember, condition))
    .orderBy(chatMembers.userId);
}

const selectActiveMembers = defineQuery((db, { chatId }: Placeholders<{ chatId: string }>) =>
  buildActiveMemberQuery(db, chatId),
);

export function listActiveChatMembers(tx: PortalTransaction, chatId: string) {
  return selectActiveMembers(tx, { chatId });
}

/** New members see the history, and none of it counts as unread. */
export async function insertChatMembers(
  tx: PortalTransaction,
  chat: { id: string; lastSeq: number },
  userIds: string[],
): Promise<void> {
  if (userIds.length === 0) return;
  await tx.db
    .insert(chatMembers)
    .values(userIds.map((userId) => ({ chatId: chat.id, userId, lastReadSeq: chat.lastSeq })))
    .onConflictDoNothing();

  const members = await buildActiveMemberQuery(
    tx.db,
    chat.id,
    isAnyOf(chatMembers.userId, userIds),
  );
  const readers = members.filter((member) => isGranted(member.permissions, 'chats.read'));
  const chatRoom = getChatRoom(tx.portalId, chat.id);
  tx.commands.push({
    type: 'join',
    rooms: readers.map((reader) => getMemberRoom(tx.portalId, reader.id)),
    targetRooms: [chatRoom],
  });
  invalidateRooms(tx, [chatRoom], ['chats', 'people']);
}

export async function deleteChatMembers(
  tx: PortalTransaction,
  chatId: string,
  userIds: string[],
): Promise<void> {
  await tx.db
    .delete(chatMembers)
    .where(and(eq(chatMembers.chatId, chatId), isAnyOf(chatMembers.userId, userIds)));
  const chatRoom = getChatRoom(tx.portalId, chatId);
  invalidateRooms(tx, [chatRoom], ['chats', 'messages', 'people', 'portals']);
  tx.commands.push({
    type: 'leave',
    rooms: userIds.map((userId) => getMemberRoom(tx.portalId, userId)),
    targetRooms: [chatRoom],
  });
  await cancelOpenRuns(tx, eq(agentRuns.chatId, chatId), isAnyOf(agentRuns.requestedBy, userIds));
  await deleteNotifications(tx, chatId, { userIds });
}

export async function joinGeneralChat(tx: PortalTransaction, userId: string): Promise<void> {
  const general = requireFound(
    await tx.db.select().from(chats).where(eq(chats.isGeneral, true)),
    'The General chat',
  );
  await insertChatMembers(tx, general, [userId]);
}
