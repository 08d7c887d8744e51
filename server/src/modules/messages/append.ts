import type { Message } from '@deskfolk/contract';
import { eq, sql } from 'drizzle-orm';
import { defineInsert, defineQuery, type Placeholders } from '../../lib/database/prepared';
import type { PortalTransaction } from '../../lib/database/transaction';
import { requireFound } from '../../lib/errors';
import { generateId } from '../../lib/ids';
import { createEmitCommand, getChatRoom } from '../../lib/realtime-commands';
import { chats } from '../chats/tables';
import { messages } from './tables';

type NewMessage = Pick<Message, 'chatId' | 'authorId' | 'authorKind' | 'text'> &
  Partial<Pick<Message, 'id' | 'clientId' | 'attachmentIds' | 'voice' | 'runId' | 'card'>>;

const incrementCounters = defineQuery(
  (db, { chatId, now }: Placeholders<{ chatId: string; now: string }>) =>
    db
      .update(chats)
      .set({
        lastSeq: sql`${chats.lastSeq} + 1`,
        lastChangeSeq: sql`${chats.lastChangeSeq} + 1`,
        lastMessageAt: sql`${now}`,
      })
      .where(eq(chats.id, chatId))
      .returning({ seq: chats.lastSeq, changeSeq: chats.lastChangeSeq }),
);

const insertMessage = defineInsert(messages);

/** Numbers, stores and broadcasts a message. The chat's row lock keeps `seq` free of gaps. */
export async function appendMessage(tx: PortalTransaction, values: NewMessage): Promise<Message> {
  const counters = await incrementCounters(tx, { chatId: values.chatId, now: tx.now });
  const message = await insertMessage(tx, {
    id: generateId('message'),
    ...values,
    ...requireFound(counters, `Chat ${values.chatId}`),
    createdAt: tx.now,
  });
  tx.commands.push(
    createEmitCommand([getChatRoom(tx.portalId, message.chatId)], 'message:new', message),
  );
  return message;
}
