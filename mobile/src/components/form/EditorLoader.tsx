import type { QueryState } from '@/hooks/use-route-query';
import { useConnection } from '@/lib/socket';
import { type ReactNode, useState } from 'react';
import { RecordLoader } from '../RecordLoader';

/**
 * Gives an editor the record as it was when editing began, so that a later change or deletion by
 * someone else neither unmounts the form nor moves the version that the edit is based on.
 */
export function EditorLoader<Data>({
  query,
  children,
}: {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}) {
  const [snapshot, setSnapshot] = useState<Data>();
  const isOnline = useConnection((connection) => connection.status !== 'offline');
  const isAwaitingFreshCopy = query.isOutdated && isOnline;
  if (snapshot === undefined && query.data !== undefined && !isAwaitingFreshCopy) {
    setSnapshot(query.data);
  }
  return <RecordLoader query={{ ...query, data: snapshot }}>{children}</RecordLoader>;
}
