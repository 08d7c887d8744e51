import { LIMITS, type Message } from '@deskfolk/contract';
import { and, eq, isNotNull, isNull, lte } from 'drizzle-orm';
import { shiftInstant } from '../../lib/clock';
import { isAnyOf } from '../../lib/database/conditions';
import type { Transaction } from '../../lib/database/transaction';
import { AppError } from '../../lib/errors';
import { type Actor, requirePermission } from '../access/actor';
import { deleteFileRows } from './service';
import { files } from './tables';

export async function attachFiles(
  actor: Actor,
  { id, chatId, attachmentIds }: Message,
): Promise<void> {
  if (attachmentIds.length === 0) return;
  requirePermission(actor, 'files.write');
  const attached = await actor.db
    .update(files)
    .set({ messageId: id })
    .where(
      and(
        isAnyOf(files.id, attachmentIds),
        eq(files.chatId, chatId),
        eq(files.uploadedBy, actor.userId),
        isNull(files.messageId),
      ),
    );
  if (attached.rowCount !== attachmentIds.length) {
    throw new AppError(
      'invalid_attachment',
      `attachmentIds: Expected distinct, unsent files that the sender uploaded with chatId ${chatId}`,
    );
  }
}

export function deleteAttachments(actor: Actor, message: Message): Promise<void> {
  return deleteFileRows(
    actor,
    isAnyOf(files.id, message.attachmentIds),
    eq(files.messageId, message.id),
  );
}

export function pruneUnsentAttachments(tx: Transaction): Promise<void> {
  return deleteFileRows(
    tx,
    isNotNull(files.chatId),
    isNull(files.messageId),
    lte(files.createdAt, shiftInstant(tx.now, -LIMITS.unsentAttachmentTtlMs)),
  );
}
