import type { PickedFile } from '@/lib/files/picking';
import { abortUpload, uploadFile } from '@/lib/files/transfers';
import { invalidateAreas } from '@/lib/query/client';
import type { SessionScope } from '@/lib/session';
import { omit } from 'es-toolkit';
import { create } from 'zustand';

export interface Upload {
  file: PickedFile;
  scope: SessionScope;
  projectId: string | undefined;
  error?: unknown;
}

/** Running and failed uploads by file id. They continue when their screen closes. */
export const useUploads = create<Record<string, Upload>>(() => ({}));

export function discardUpload({ file }: Upload): void {
  useUploads.setState((uploads) => omit(uploads, [file.id]), true);
  abortUpload(file.id);
}

export async function startUpload(upload: Upload): Promise<void> {
  const { file, scope, projectId } = upload;
  useUploads.setState({ [file.id]: { ...upload, error: undefined } });
  try {
    await uploadFile(scope, file.uri, {
      id: file.id,
      name: file.name,
      ...(projectId && { projectId }),
    });
    await invalidateAreas(['files']);
    discardUpload(upload);
  } catch (error) {
    const isDiscarded = !(file.id in useUploads.getState());
    if (!isDiscarded) useUploads.setState({ [file.id]: { ...upload, error } });
  }
}
