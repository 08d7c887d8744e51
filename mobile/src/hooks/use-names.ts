import { callApi } from '@/lib/api';
import { buildQueryKey } from '@/lib/query/client';
import { type SessionScope, useSession } from '@/lib/session';
import { isIdOfKind, LIMITS, type PersonName } from '@deskfolk/contract';
import { useQueries } from '@tanstack/react-query';
import DataLoader from 'dataloader';
import { memoize, uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useRouteQuery } from './use-route-query';

/** Combines the lookups of all rows that render together into one request. */
const getNameLoader = memoize(
  (scope: SessionScope) =>
    new DataLoader<string, PersonName | null>(
      async (ids) => {
        const { items } = await callApi(scope, 'listNames', {
          query: { ids: [...ids], limit: LIMITS.maxPageSize },
        });
        return ids.map((id) => items.find((person) => person.id === id) ?? null);
      },
      {
        cache: false,
        maxBatchSize: LIMITS.maxPageSize,
        batchScheduleFn: (dispatch) => setTimeout(dispatch),
      },
    ),
);

export function usePersonNames(userIds: string[]): PersonName[] {
  const scope = useSession();
  return useQueries({
    queries: uniq(userIds).map((id) => ({
      queryKey: buildQueryKey(scope, 'listNames', id),
      queryFn: () => getNameLoader(scope).load(id),
      staleTime: Infinity,
    })),
    combine: (results) => results.flatMap(({ data }) => data ?? []),
  });
}

/** Returns a lookup of display names for these user and agent ids. A name is empty while it loads. */
export function useNames(
  ids: (string | null | undefined)[],
): (id: string | null | undefined) => string {
  const { t } = useTranslation();
  const presentIds = ids.filter((id) => typeof id === 'string');
  const people = usePersonNames(presentIds.filter((id) => isIdOfKind(id, 'user')));
  const agents = useRouteQuery(
    'listAgents',
    {},
    { enabled: presentIds.some((id) => isIdOfKind(id, 'agent')) },
  );

  return (id) => {
    const person = people.find((candidate) => candidate.id === id);
    if (person) return person.isDeleted ? t('people.deletedUser') : person.displayName;
    return agents.data?.items.find((agent) => agent.id === id)?.name ?? '';
  };
}

export function useName(id: string | null | undefined): string {
  return useNames([id])(id);
}
