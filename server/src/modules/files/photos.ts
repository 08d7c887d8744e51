import { isRasterImage, LIMITS } from '@deskfolk/contract';
import { and, eq } from 'drizzle-orm';
import type { PortalTransaction } from '../../lib/database/transaction';
import { AppError, requireFound } from '../../lib/errors';
import { generateId } from '../../lib/ids';
import { invalidateMembers, invalidatePortal } from '../../lib/realtime-commands';
import type { Actor, StagedCaller } from '../access/actor';
import { memberships } from '../members/tables';
import { detectMimeType } from './formats';
import { deleteFileRows } from './service';
import type { IncomingFile } from './storage';
import { type FileRow, files } from './tables';
import { storeIncomingFile } from './uploads';

/** Points the employee card at `avatarFileId` and deletes the user's previous photo. */
export async function replacePhoto(
  tx: PortalTransaction,
  userId: string,
  avatarFileId: string | null,
): Promise<void> {
  // The membership's row lock serialises simultaneous uploads.
  await tx.db.update(memberships).set({ avatarFileId }).where(eq(memberships.userId, userId));
  await deleteFileRows(tx, eq(files.uploadedBy, userId), eq(files.isPhoto, true));
  invalidateMembers(tx, [userId], ['account']);
  invalidatePortal(tx, ['people', 'members']);
}

export async function setPhoto(caller: StagedCaller, file: IncomingFile) {
  const { name, sizeBytes } = file;
  if (sizeBytes > LIMITS.photoBytes) {
    throw new AppError('file_too_large', `The photo exceeds ${LIMITS.photoBytes} bytes.`);
  }
  const mimeType = await detectMimeType(file.path, name);
  if (!isRasterImage(mimeType)) {
    throw new AppError('not_an_image', `file: Expected a raster image, received ${mimeType}`);
  }

  const id = generateId('file');
  return storeIncomingFile(caller, file, (storageRef) =>
    caller.runFinalTransaction(async (actor) => {
      await replacePhoto(actor, actor.userId, id);
      await actor.db.insert(files).values({
        id,
        name,
        mimeType,
        sizeBytes,
        storageRef,
        isPhoto: true,
        uploadedBy: actor.userId,
        createdAt: actor.now,
      });
      return { avatarFileId: id };
    }),
  );
}

export async function getPhoto(actor: Actor, id: string): Promise<FileRow> {
  const rows = await actor.db
    .select()
    .from(files)
    .where(and(eq(files.id, id), files.isPhoto));
  return requireFound(rows, `Photo ${id}`);
}
