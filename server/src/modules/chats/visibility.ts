import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { requireFound } from '../../lib/errors';
import { type Actor, isVisibleToAll } from '../access/actor';
import { chatMembers, chats } from './tables';

export type ChatRow = typeof chats.$inferSelect;

export function isChatMember(chatId: SQLWrapper | string, userId: SQLWrapper | string): SQL {
  return sql`exists (select 1 from ${chatMembers}
    where ${chatMembers.chatId} = ${chatId} and ${chatMembers.userId} = ${userId})`;
}

export function isChatVisible(actor: Actor, chatId: SQLWrapper | string): SQL {
  return isVisibleToAll(actor, (userId) => isChatMember(chatId, userId));
}

function selectVisibleChat(actor: Actor, id: string) {
  return actor.db
    .select()
    .from(chats)
    .where(and(eq(chats.id, id), isChatVisible(actor, id)));
}

export async function getChatRow(actor: Actor, id: string): Promise<ChatRow> {
  return requireFound(await selectVisibleChat(actor, id), `Chat ${id}`);
}

export async function lockChatRow(actor: Actor, id: string): Promise<ChatRow> {
  return requireFound(await selectVisibleChat(actor, id).for('no key update'), `Chat ${id}`);
}
