import type { PortalFile } from '@deskfolk/contract';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../lib/database/transaction';
import { AppError, reportTakenId } from '../../lib/errors';
import { enqueueJob } from '../../lib/job-queue';
import { invalidateMembers, invalidatePortal } from '../../lib/realtime-commands';
import type { Actor } from '../access/actor';
import { lockWritableProject } from '../projects/visibility';
import { MARKDOWN_MIME_TYPE } from './formats';
import { getFile, lockFile } from './queries';
import { buildSearchVector } from './search';
import { DATABASE_STORAGE_REF } from './storage';
import { files, type FileText, fileTexts } from './tables';

type NewFile = Omit<typeof files.$inferInsert, 'uploadedBy' | 'createdAt'>;

/** Checks the file's project, and tells everyone who lists the file to refetch after the commit. */
async function beginFileChange(
  actor: Actor,
  file: Pick<NewFile, 'projectId' | 'chatId'>,
): Promise<void> {
  if (file.projectId) {
    invalidateMembers(actor, (await lockWritableProject(actor, file.projectId)).memberIds, [
      'files',
    ]);
  } else if (!file.chatId) {
    invalidatePortal(actor, ['files']);
  }
}

export async function insertFile(
  actor: Actor,
  file: NewFile,
  fileText: FileText,
): Promise<PortalFile> {
  await beginFileChange(actor, file);
  await actor.db
    .insert(files)
    .values({ ...file, uploadedBy: actor.userId, createdAt: actor.now })
    .catch(reportTakenId);
  await actor.db
    .insert(fileTexts)
    .values({ ...fileText, fileId: file.id, searchVector: buildSearchVector(fileText.text) });
  return getFile(actor, file.id);
}

/** Writes nothing to disk, so a rollback leaves nothing behind. */
export function createDocument(
  actor: Actor,
  { name, text, ...ids }: { id: string; projectId: string; name: string; text: string },
): Promise<PortalFile> {
  return insertFile(
    actor,
    {
      ...ids,
      name: /\.md$/i.test(name) ? name : `${name}.md`,
      mimeType: MARKDOWN_MIME_TYPE,
      sizeBytes: Buffer.byteLength(text),
      storageRef: DATABASE_STORAGE_REF,
    },
    { text, isTruncated: false, failure: null },
  );
}

async function lockEditableFile(actor: Actor, id: string): Promise<PortalFile> {
  const file = await lockFile(actor, id);
  await beginFileChange(actor, file);
  if (file.canEdit) return file;
  throw new AppError(
    'permission_denied',
    file.chatId
      ? `File ${id} is a sent attachment, which is deleted with its message.`
      : `Only its uploader or an admin can change file ${id}.`,
  );
}

export async function renameFile(actor: Actor, id: string, name: string): Promise<PortalFile> {
  const file = await lockEditableFile(actor, id);
  await actor.db.update(files).set({ name }).where(eq(files.id, id));
  return { ...file, name };
}

/** A job deletes the bytes, so that they go only if `tx` commits, and also after a crash. */
export async function deleteFileRows(
  tx: Transaction,
  ...conditions: [SQL, ...SQL[]]
): Promise<void> {
  const deleted = await tx.db
    .delete(files)
    .where(and(...conditions))
    .returning({ storageRef: files.storageRef });
  for (const { storageRef } of deleted) {
    if (storageRef !== DATABASE_STORAGE_REF) {
      await enqueueJob(tx, 'delete_stored_file', { storageRef });
    }
  }
}

export async function deleteFile(actor: Actor, id: string): Promise<void> {
  await lockEditableFile(actor, id);
  await deleteFileRows(actor, eq(files.id, id));
}
