import { useHasPermission } from '@/hooks/use-portal';
import { useRouteList } from '@/hooks/use-route-query';
import { LIMITS } from '@deskfolk/contract';

export function usePendingRequests() {
  return useRouteList(
    'listAccessRequests',
    { query: { status: 'pending', includeCount: true, limit: LIMITS.maxPageSize } },
    { enabled: useHasPermission('admin') },
  );
}
