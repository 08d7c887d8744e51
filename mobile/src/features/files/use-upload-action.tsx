import { useHasPermission } from '@/hooks/use-portal';
import type { PickedFile } from '@/lib/files/picking';
import { getSessionScope } from '@/lib/session';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FileSourceSheet } from './FileSourceSheet';
import { startUpload } from './uploads';

/** The upload button's props, false without the permission, and the sheet that it opens. */
export function useUploadAction(projectId?: string) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('files.upload');
  const note = projectId ? t('files.projectVisibility') : t('files.portalVisibility');
  const uploadFiles = (files: PickedFile[]) =>
    files.forEach((file) => void startUpload({ file, projectId, scope: getSessionScope() }));

  return {
    uploadAction: useHasPermission('files.write') && { label, onPress: () => setIsOpen(true) },
    uploadSheet: isOpen && (
      <FileSourceSheet
        title={label}
        note={note}
        onPick={uploadFiles}
        onClose={() => setIsOpen(false)}
      />
    ),
  };
}
