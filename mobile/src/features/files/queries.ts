import { useRouteQuery } from '@/hooks/use-route-query';
import { exportLocalFile } from '@/lib/files/local-files';
import { downloadOnce } from '@/lib/files/transfers';
import { getSessionScope } from '@/lib/session';
import type { PortalFile } from '@deskfolk/contract';

export function useFile(id: string) {
  return useRouteQuery('getFile', { params: { id } });
}

export async function exportFile(file: PortalFile): Promise<void> {
  await exportLocalFile(
    await downloadOnce(getSessionScope(), { routeName: 'getFileContent', id: file.id }),
    file,
  );
}
