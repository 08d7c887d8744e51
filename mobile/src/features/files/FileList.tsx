import type { ButtonProps } from '@/components/Button';
import { PagedList } from '@/components/PagedList';
import { RESOURCE_ICONS } from '@/constants/icons';
import { useHasPermission } from '@/hooks/use-portal';
import { useRouteList } from '@/hooks/use-route-query';
import type { PickedFile } from '@/lib/files/picking';
import { getSessionScope, isSameScope, useSession } from '@/lib/session';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FileRow, UploadRow } from './FileRows';
import { FileSourceSheet } from './FileSourceSheet';
import { startUpload, useUploads } from './uploads';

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

export function FileList({
  projectId,
  search,
  emptyAction,
}: {
  projectId?: string;
  search?: string;
  emptyAction?: ButtonProps | false;
}) {
  const { t } = useTranslation();
  const scope = useSession();
  const list = useRouteList('listFiles', { query: { projectId, search } });
  const uploads = Object.values(useUploads()).filter(
    (upload) => isSameScope(upload.scope, scope) && (!projectId || upload.projectId === projectId),
  );
  return (
    <PagedList
      list={{
        ...list,
        data:
          list.data || uploads.length > 0
            ? [
                ...uploads.map((upload) => ({ id: `upload:${upload.file.id}`, upload })),
                ...(list.data ?? []),
              ]
            : undefined,
      }}
      search={search}
      renderItem={(item) =>
        'upload' in item ? <UploadRow upload={item.upload} /> : <FileRow file={item} />
      }
      empty={{ icon: RESOURCE_ICONS.files, message: t('files.empty'), action: emptyAction }}
    />
  );
}
