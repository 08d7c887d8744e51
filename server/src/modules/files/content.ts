import type { PortalFile } from '@deskfolk/contract';
import type { DocumentInput } from '../../parsing/protocol';
import type { Actor } from '../access/actor';
import { getPhoto } from './photos';
import { getFile, getFileText } from './queries';
import { DATABASE_STORAGE_REF, getStoragePath } from './storage';

/** Everything needed to serve a file after the transaction that authorised it has ended. */
export interface FileContent extends Pick<PortalFile, 'name' | 'mimeType' | 'sizeBytes'> {
  source: DocumentInput['source'];
}

export async function getFileContent(actor: Actor, id: string): Promise<FileContent> {
  const file = await getFile(actor, id);
  const source =
    file.storageRef === DATABASE_STORAGE_REF
      ? { text: (await getFileText(actor, file)).text }
      : { path: getStoragePath(actor.app, file.storageRef) };
  return { ...file, source };
}

export async function getPhotoContent(actor: Actor, id: string): Promise<FileContent> {
  const photo = await getPhoto(actor, id);
  return { ...photo, source: { path: getStoragePath(actor.app, photo.storageRef) } };
}
