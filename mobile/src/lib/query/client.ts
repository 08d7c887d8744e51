import { ApiError, type Area, listRouteNames, type RouteName, SECOND_MS } from '@deskfolk/contract';
import { QueryClient, type QueryFilters } from '@tanstack/react-query';
import type { SessionScope } from '../session';

export const queryClient = new QueryClient({
  defaultOptions: {
    // The socket reports changes and reconnections, so queries neither poll nor retry.
    // Unused queries are evicted by size in `persistence.ts` and not by age.
    queries: {
      networkMode: 'always',
      retry: false,
      staleTime: 30 * SECOND_MS,
      gcTime: Infinity,
      refetchOnWindowFocus: false,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** The scope is part of the key, so that a late response can only fill its own portal's entry. */
export function buildQueryKey(scope: SessionScope, name: RouteName, ...details: unknown[]) {
  return [scope.serverUrl, scope.userId, scope.portalId, name, ...details];
}

const ROUTE_NAME_INDEX = 3;

export async function refetchQueries(filters: QueryFilters): Promise<void> {
  // Invalidation restarts a refetch but not a first fetch, which may have begun before the change.
  const firstFetches = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' })
    .filter((query) => query.state.data === undefined);
  await queryClient.invalidateQueries(filters);
  await queryClient.invalidateQueries({ predicate: (query) => firstFetches.includes(query) });
}

export function invalidateAreas(areas: Area[]): Promise<void> {
  const routeNames: unknown[] = areas.flatMap(listRouteNames);
  return refetchQueries({
    predicate: ({ queryKey }) => routeNames.includes(queryKey[ROUTE_NAME_INDEX]),
  });
}

/** After such an error the cached copy must not be shown: the record is gone or off limits. */
export function isAccessError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}
