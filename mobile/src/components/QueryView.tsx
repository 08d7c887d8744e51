import type { QueryState } from '@/hooks/use-route-query';
import { describeError } from '@/lib/i18n';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from './Empty';
import { Loader } from './Loader';

/** What a query without data shows: the loader, or the cause and Retry. */
export function QueryFallback({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  if (!query.error) return <Loader />;
  return (
    <Empty
      icon="alert-circle-outline"
      message={describeError(t, query.error)}
      action={{ label: t('common.retry'), variant: 'secondary', onPress: query.refetch }}
    />
  );
}

export function QueryView<Data>({
  query,
  children,
}: {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}) {
  return query.data === undefined ? <QueryFallback query={query} /> : children(query.data);
}
