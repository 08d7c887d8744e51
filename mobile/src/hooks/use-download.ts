import { type Download, downloadOnce } from '@/lib/files/transfers';
import { buildQueryKey } from '@/lib/query/client';
import { useSession } from '@/lib/session';
import { useQuery } from '@tanstack/react-query';
import { presentQuery, type QueryState } from './use-route-query';

/** The URI of a local copy, downloaded on first use and readable offline afterwards. */
export function useDownload(download: Download): QueryState<string> {
  const scope = useSession();
  return presentQuery(
    useQuery({
      queryKey: buildQueryKey(scope, download.routeName, download),
      queryFn: () => downloadOnce(scope, download),
      // A local URI does not outlive the app's process.
      meta: { isTransient: true },
    }),
  );
}
