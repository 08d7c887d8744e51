import type { QueryState } from '@/hooks/use-route-query';
import type { ReactNode } from 'react';
import { QueryFallback } from './QueryView';
import { Screen } from './Screen';

/** Renders the screen in `children` once the record that it is about has loaded. */
export function RecordLoader<Data>({
  query,
  children,
}: {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={null}>
      <QueryFallback query={query} />
    </Screen>
  );
}
