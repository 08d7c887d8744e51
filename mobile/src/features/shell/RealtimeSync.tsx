import { clearLiveRuns, storeLiveRun, storeRunDelta } from '@/features/runs/live-runs';
import { useSocketEvent } from '@/hooks/use-socket-event';
import { drainOutbox } from '@/lib/outbox/sender';
import { loadOutbox } from '@/lib/outbox/store';
import { storeMessage } from '@/lib/query/chat-history';
import { invalidateAreas, refetchQueries } from '@/lib/query/client';
import { getSessionScope, useSession } from '@/lib/session';
import { openSocket, reconnectSocket, useConnection } from '@/lib/socket';
import { showErrorToast } from '@/lib/toast';
import { AREAS, type Message } from '@deskfolk/contract';
import NetInfo from '@react-native-community/netinfo';
import { throttle } from 'es-toolkit';
import { useEffect } from 'react';
import { AppState } from 'react-native';

// Otherwise NetInfo polls a third party's server to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

const LIST_REFRESH_INTERVAL_MS = 500;

const refreshChatLists = throttle(
  () => void invalidateAreas(['chats', 'portals']),
  LIST_REFRESH_INTERVAL_MS,
);
const refreshRunLists = throttle(
  () => void invalidateAreas(['runs', 'chats']),
  LIST_REFRESH_INTERVAL_MS,
);

function handleMessage(message: Message): void {
  storeMessage(getSessionScope(), message);
  refreshChatLists();
}

/** The socket is only a hint, so after every connection the app fetches what it may have missed. */
async function resynchronize(): Promise<void> {
  void refetchQueries({});
  // A browser tab that has since been closed may have left items behind.
  await loadOutbox();
  await drainOutbox();
}

/** Keeps the cache in step with the server while a user is signed in. */
export function RealtimeSync() {
  const { serverUrl, userId, portalId } = useSession();
  const isOnline = useConnection((connection) => connection.status === 'online');

  useSocketEvent('records:changed', ({ areas }) =>
    invalidateAreas(AREAS.filter((area) => areas.includes(area))),
  );
  useSocketEvent('notification:new', () => invalidateAreas(['notifications']));
  useSocketEvent('message:new', handleMessage);
  useSocketEvent('message:update', handleMessage);
  useSocketEvent('run:delta', storeRunDelta);
  useSocketEvent('run:update', (run) => {
    storeLiveRun(run);
    refreshRunLists();
  });

  useEffect(() => {
    clearLiveRuns();
    return openSocket({ serverUrl, userId, portalId });
  }, [serverUrl, userId, portalId]);

  useEffect(() => {
    if (isOnline) resynchronize().catch(showErrorToast);
  }, [isOnline]);

  useEffect(
    () => NetInfo.addEventListener(({ isConnected }) => isConnected && reconnectSocket()),
    [],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && reconnectSocket(),
    );
    return () => subscription.remove();
  }, []);

  return null;
}
