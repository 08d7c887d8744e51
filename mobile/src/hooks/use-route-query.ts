import { callApi, narrowScope } from '@/lib/api';
import { buildQueryKey, isAccessError } from '@/lib/query/client';
import type { SessionScope } from '@/lib/session';
import { useSession } from '@/lib/session';
import type { Page, RouteName, RouteRequest, RouteResponse } from '@deskfolk/contract';
import { ApiError, isPortalRoute, routes } from '@deskfolk/contract';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

export interface QueryState<Data> {
  /** The cached or fetched data. Undefined while loading, and when access is refused. */
  data: Data | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
  /** Whether `data` is a stale copy that a fetch is about to replace. */
  isOutdated?: boolean;
}

export interface ListState<Item> extends QueryState<Item[]> {
  totalCount?: number;
  /** Present while there is another page. */
  loadMore?(): void;
}

/** A screen can render once more after its session or portal has ended. */
function canCallRoute(scope: SessionScope, name: RouteName): boolean {
  return scope.userId !== '' && (scope.portalId !== null || !isPortalRoute(routes[name]));
}

export function presentQuery<Data>({ data, error, refetch }: QueryState<Data>): QueryState<Data> {
  return { data: isAccessError(error) ? undefined : data, error, refetch: () => refetch() };
}

export function useRouteQuery<Name extends RouteName>(
  name: Name,
  request: RouteRequest<Name>,
  { enabled = true } = {},
): QueryState<RouteResponse<Name>> {
  const scope = narrowScope(useSession(), name);
  const query = useQuery<RouteResponse<Name>>({
    queryKey: buildQueryKey(scope, name, request),
    queryFn: () => callApi(scope, name, request),
    enabled: enabled && canCallRoute(scope, name),
  });
  return { ...presentQuery(query), isOutdated: query.isStale && query.isFetching };
}

type ListRouteName = {
  [Name in RouteName]: RouteResponse<Name> extends Page<unknown> ? Name : never;
}[RouteName];
type ItemOf<Name extends ListRouteName> =
  RouteResponse<Name> extends Page<infer Item> ? Item : never;

export function useRouteList<Name extends ListRouteName>(
  name: Name,
  request: RouteRequest<Name> & { query: object },
  { enabled = true } = {},
): ListState<ItemOf<Name>> {
  const scope = narrowScope(useSession(), name);
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: buildQueryKey(scope, name, request, 'pages'),
    queryFn: ({ pageParam }) =>
      callApi(scope, name, {
        ...request,
        query: { ...request.query, cursor: pageParam || undefined },
      }) as Promise<Page<ItemOf<Name>>>,
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    enabled: enabled && canCallRoute(scope, name),
  });
  return {
    ...presentQuery({ data: data?.pages.flatMap((page) => page.items), error, refetch }),
    totalCount: data?.pages[0]?.totalCount,
    loadMore: hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : undefined,
  };
}

/** Narrows a list to one record, for the records that have no route of their own in the app. */
export function selectRecord<Item extends { id: string }>(
  list: QueryState<Item[]>,
  id: string,
): QueryState<Item> {
  const data = list.data?.find((item) => item.id === id);
  const isMissing = list.data && !data && !list.isOutdated;
  return {
    ...list,
    data,
    error: isMissing ? new ApiError('not_found', `Record ${id} is not in the list.`) : list.error,
  };
}
