import { type FileUpload, type PortalFile, removeUnstorableCharacters } from '@deskfolk/contract';
import { eq } from 'drizzle-orm';
import { acquireLock } from '../../lib/database/transaction';
import { generateId } from '../../lib/ids';
import { requirePermission, type StagedCaller } from '../access/actor';
import { getChatRow } from '../chats/visibility';
import { detectMimeType, parseFile } from './formats';
import { findFiles } from './queries';
import { insertFile } from './service';
import { deleteStoredFile, type IncomingFile, moveToStorage } from './storage';
import { files, type FileText } from './tables';

/** Stores the bytes before their row commits, and deletes them unless a row then refers to them. */
export async function storeIncomingFile<Result>(
  { app, portalId }: StagedCaller,
  file: IncomingFile,
  commitRow: (storageRef: string) => Promise<Result>,
): Promise<Result> {
  const storageRef = await moveToStorage(app, portalId, file);
  try {
    return await commitRow(storageRef);
  } finally {
    const rowCount = await app.database.db.$count(files, eq(files.storageRef, storageRef));
    if (rowCount === 0) await deleteStoredFile(app, storageRef);
  }
}

async function extractText({ name, path }: IncomingFile, mimeType: string): Promise<FileText> {
  const result = await parseFile({ name, mimeType }, { path });
  if ('failure' in result) return { text: '', isTruncated: false, failure: result.failure };
  const { text, isTextTruncated } = result.output;
  return { text: removeUnstorableCharacters(text), isTruncated: isTextTruncated, failure: null };
}

/** The text is extracted first, so that search and agents can use a file as soon as it exists. */
export async function uploadFile(
  caller: StagedCaller,
  { id = generateId('file'), projectId, chatId }: FileUpload,
  file: IncomingFile,
): Promise<PortalFile> {
  const { name, sizeBytes } = file;
  const mimeType = await detectMimeType(file.path, name);
  const fileText = await extractText(file, mimeType);

  return storeIncomingFile(caller, file, (storageRef) =>
    caller.runFinalTransaction(async (actor) => {
      await acquireLock(actor, `file:${id}`);
      const [stored] = await findFiles(actor, [id]);
      if (stored?.uploadedBy === actor.userId && stored.sizeBytes === sizeBytes) return stored;
      if (chatId) {
        requirePermission(actor, 'chats.write');
        await getChatRow(actor, chatId);
      }
      return insertFile(
        actor,
        { id, projectId, chatId, name, mimeType, sizeBytes, storageRef },
        fileText,
      );
    }),
  );
}
