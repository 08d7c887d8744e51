import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { defineQuery, type Placeholders } from '../../lib/database/prepared';
import { requireFound } from '../../lib/errors';
import { type Actor, isVisibleToAll, type Viewer } from '../access/actor';
import { chatMembers, chats } from './tables';

export type ChatRow = typeof chats.$inferSelect;

export function isChatMember(chatId: SQLWrapper | string, userId: SQLWrapper | string): SQL {
  return sql`exists (select 1 from ${chatMembers}
    where ${chatMembers.chatId} = ${chatId} and ${chatMembers.userId} = ${userId})`;
}

export function isChatVisible(viewer: Viewer, chatId: SQLWrapper | string): SQL {
  return isVisibleToAll(viewer, (userId) => isChatMember(chatId, userId));
}

function buildChatQuery(db: NodePgDatabase, values: Placeholders<Actor & { id: string }>) {
  return db
    .select()
    .from(chats)
    .where(and(eq(chats.id, values.id), isChatVisible(values, values.id)));
}

const selectChat = defineQuery(buildChatQuery);
const selectChatForUpdate = defineQuery((db, values: Placeholders<Actor & { id: string }>) =>
  buildChatQuery(db, values).for('no key update'),
);

export async function getChatRow(actor: Actor, id: string): Promise<ChatRow> {
  return requireFound(await selectChat(actor, { ...actor, id }), `Chat ${id}`);
}

export async function lockChatRow(actor: Actor, id: string): Promise<ChatRow> {
  return requireFound(await selectChatForUpdate(actor, { ...actor, id }), `Chat ${id}`);
}
