import type { ButtonProps } from '@/components/Button';
import { PagedList } from '@/components/PagedList';
import { RESOURCE_ICONS } from '@/constants/icons';
import { useRouteList } from '@/hooks/use-route-query';
import { isSameScope, useSession } from '@/lib/session';
import { useTranslation } from 'react-i18next';
import { FileRow } from './FileRow';
import { UploadRow } from './UploadRow';
import { useUploads } from './uploads';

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
