import { type Message } from '@deskfolk/contract';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { AppError, requireFound } from '../../lib/errors';
import { createEmitCommand, getChatRoom } from '../../lib/realtime-commands';
import type { Actor } from '../access/actor';
import { chats } from '../chats/tables';
import { isChatVisible } from '../chats/visibility';
import { deleteAttachments } from '../files/attachments';
import { messages } from './tables';

async function lockOwnMessage(actor: Actor, id: string): Promise<Message> {
  const rows = await actor.db
    .select()
    .from(messages)
    .where(
      and(eq(messages.id, id), isNull(messages.deletedAt), isChatVisible(actor, messages.chatId)),
    )
    .for('no key update');
  const message = requireFound(rows, `Message ${id}`);
  if (message.authorId !== actor.userId) {
    throw new AppError('permission_denied', `Only its author can change message ${id}.`);
  }
  return message;
}

async function changeMessage(
  actor: Actor,
  current: Message,
  changes: Partial<Message>,
): Promise<Message> {
  const counters = await actor.db
    .update(chats)
    .set({ lastChangeSeq: sql`${chats.lastChangeSeq} + 1` })
    .where(eq(chats.id, current.chatId))
    .returning({ changeSeq: chats.lastChangeSeq });
  const values = { ...changes, ...requireFound(counters, `Chat ${current.chatId}`) };
  await actor.db.update(messages).set(values).where(eq(messages.id, current.id));

  const message = { ...current, ...values };
  actor.commands.push(
    createEmitCommand([getChatRoom(actor.portalId, message.chatId)], 'message:update', message),
  );
  return message;
}

export async function editMessage(actor: Actor, id: string, text: string): Promise<Message> {
  const current = await lockOwnMessage(actor, id);
  return text === current.text
    ? current
    : changeMessage(actor, current, { text, editedAt: actor.now });
}

/** The row stays as a tombstone, so that other devices learn of the deletion when they catch up. */
export async function deleteMessage(actor: Actor, id: string): Promise<Message> {
  const current = await lockOwnMessage(actor, id);
  await deleteAttachments(actor, current);
  return changeMessage(actor, current, { text: '', attachmentIds: [], deletedAt: actor.now });
}
