import type { Message } from '@deskfolk/contract';
import { and, eq, sql } from 'drizzle-orm';
import { defineQuery, type Placeholders } from '../../lib/database/prepared';
import type { PortalTransaction } from '../../lib/database/transaction';
import { requireFound } from '../../lib/errors';
import { generateId } from '../../lib/ids';
import { createEmitCommand, getChatRoom } from '../../lib/realtime-commands';
import { chatMembers, chats } from '../chats/tables';
import { messages } from './tables';

type NewMessage = Pick<Message, 'chatId' | 'authorId' | 'authorKind' | 'text'> &
  Partial<Pick<Message, 'id' | 'clientId' | 'attachmentIds' | 'voice' | 'runId' | 'card'>>;

const insertNextMessage = defineQuery(
  (db, message: Placeholders<Required<NewMessage> & { createdAt: string }>) => {
    const counters = db.$with('counters').as(
      db
        .update(chats)
        .set({
          lastSeq: sql`${chats.lastSeq} + 1`,
          lastChangeSeq: sql`${chats.lastChangeSeq} + 1`,
          lastMessageAt: sql`${message.createdAt}`,
        })
        .where(eq(chats.id, message.chatId))
        .returning({ seq: chats.lastSeq, changeSeq: chats.lastChangeSeq }),
    );
    const seq = sql`(select ${counters.seq} from ${counters})`;
    const readByAuthor = db.$with('read_by_author').as(
      db
        .update(chatMembers)
        .set({ lastReadSeq: seq })
        .where(
          and(eq(chatMembers.chatId, message.chatId), eq(chatMembers.userId, message.authorId)),
        ),
    );
    return db
      .with(counters, readByAuthor)
      .insert(messages)
      .values({
        id: message.id,
        chatId: message.chatId,
        seq,
        changeSeq: sql`(select ${counters.changeSeq} from ${counters})`,
        authorId: message.authorId,
        authorKind: message.authorKind,
        clientId: message.clientId,
        text: message.text,
        attachmentIds: message.attachmentIds,
        voice: message.voice,
        runId: message.runId,
        // As a bare placeholder, null would be stored as the JSON value `null`.
        card: sql`${message.card}`,
        createdAt: message.createdAt,
      })
      .returning();
  },
);

/**
 * Numbers, stores and broadcasts a message, and marks it read for its author. The chat's row lock
 * keeps `seq` free of gaps.
 */
export async function appendMessage(
  tx: PortalTransaction,
  {
    id = generateId('message'),
    clientId = null,
    attachmentIds = [],
    voice = false,
    runId = null,
    card = null,
    ...content
  }: NewMessage,
): Promise<Message> {
  const values = { ...content, id, clientId, attachmentIds, voice, runId, card, createdAt: tx.now };
  const message = requireFound(await insertNextMessage(tx, values), 'The inserted message');
  tx.commands.push(
    createEmitCommand([getChatRoom(tx.portalId, message.chatId)], 'message:new', message),
  );
  return message;
}
