import { useHasPermission, usePortal, usePortals } from '@/hooks/use-portal';
import { type QueryState, useRouteList } from '@/hooks/use-route-query';
import { LIMITS, type Portal } from '@deskfolk/contract';

export function usePendingRequests() {
  return useRouteList(
    'listAccessRequests',
    { query: { status: 'pending', includeCount: true, limit: LIMITS.maxPageSize } },
    { enabled: useHasPermission('admin') },
  );
}

export function usePortalQuery(): QueryState<Portal> {
  return { ...usePortals(), data: usePortal() };
}
