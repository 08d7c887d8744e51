import {
  type Acknowledgement,
  ApiError,
  type ClientEventName,
  type ClientEventPayload,
  type ClientEventResponse,
  clientEvents,
  LIMITS,
  parseApiError,
  parseResponse,
  SECOND_MS,
  type ServerEventName,
  type ServerEventPayload,
  serverEvents,
} from '@deskfolk/contract';
import { io, type Socket } from 'socket.io-client';
import { create } from 'zustand';
import { handleAccessError } from './auth/session-lifecycle';
import { discardAccessToken, getAccessToken } from './auth/tokens';
import { isSameScope, type SessionScope } from './session';

const REJOIN_DELAY_MS = 2 * SECOND_MS;

export const useConnection = create<{ status: 'connecting' | 'online' | 'offline' }>(() => ({
  status: 'connecting',
}));

let activeConnection: { socket: Socket; scope: SessionScope } | null = null;
const subscribers = new Set<(name: string, payload: unknown) => void>();

/** The subscription outlives reconnections and portal switches. */
export function subscribeToEvent<Name extends ServerEventName>(
  name: Name,
  handler: (payload: ServerEventPayload<Name>) => void,
): () => void {
  function receiveEvent(receivedName: string, payload: unknown): void {
    if (receivedName !== name) return;
    // An event that this version cannot parse is skipped. The next fetch has the same data.
    const result = serverEvents[name].safeParse(payload);
    if (result.success) handler(result.data as ServerEventPayload<Name>);
  }
  subscribers.add(receiveEvent);
  return () => void subscribers.delete(receiveEvent);
}

/** Keeps a socket connected for `scope` until the returned function is called. */
export function openSocket(scope: SessionScope): () => void {
  let token = '';
  let refusalCount = 0;
  let rejoinTimer: ReturnType<typeof setTimeout> | undefined;

  const socket = io(scope.serverUrl, {
    transports: ['websocket'],
    forceNew: true,
    async auth(sendAuth) {
      token = await getAccessToken(scope).catch(async (error: unknown) => {
        await handleAccessError(scope, error);
        return '';
      });
      sendAuth({ token, portalId: scope.portalId });
    },
  });
  activeConnection = { socket, scope };
  useConnection.setState({ status: 'connecting' });

  socket.onAny((name: string, payload: unknown) =>
    subscribers.forEach((receiveEvent) => receiveEvent(name, payload)),
  );
  socket.on('connect', () => {
    refusalCount = 0;
    useConnection.setState({ status: 'online' });
  });
  socket.on('disconnect', () => {
    useConnection.setState({ status: 'connecting' });
    // The server closed the socket on purpose. Its answer to a new handshake gives the reason.
    if (!socket.active) rejoinTimer = setTimeout(() => socket.connect());
  });
  socket.on('connect_error', (error) => {
    useConnection.setState({ status: 'offline' });
    // Socket.IO retries transport failures with backoff, but never a refused handshake.
    if (socket.active) return;
    const refusal = parseApiError('data' in error ? error.data : null);
    const isTokenRejected = refusal.code === 'unauthenticated';
    refusalCount++;
    const delayMs = isTokenRejected && refusalCount === 1 ? 0 : REJOIN_DELAY_MS;
    rejoinTimer = setTimeout(() => socket.connect(), delayMs);
    if (isTokenRejected) discardAccessToken(token);
    else void handleAccessError(scope, refusal);
  });

  return () => {
    clearTimeout(rejoinTimer);
    socket.off().offAny().disconnect();
    activeConnection = null;
    useConnection.setState({ status: 'connecting' });
  };
}

/** Skips the remaining backoff, for when the network or the app has just come back. */
export function reconnectSocket(): void {
  if (activeConnection && useConnection.getState().status === 'offline') {
    activeConnection.socket.disconnect().connect();
  }
}

export function isOffline(): boolean {
  return useConnection.getState().status === 'offline';
}

/** While the socket is still connecting, Socket.IO buffers the event until the timeout. */
export async function emitEvent<Name extends ClientEventName>(
  scope: SessionScope,
  name: Name,
  payload: ClientEventPayload<Name>,
): Promise<ClientEventResponse<Name>> {
  if (!activeConnection || !isSameScope(activeConnection.scope, scope) || isOffline()) {
    throw new ApiError('unreachable', `No socket is connected for portal ${scope.portalId}.`);
  }
  const acknowledgement: Acknowledgement<unknown> = await activeConnection.socket
    .timeout(LIMITS.requestTimeoutMs)
    .emitWithAck(name as string, payload)
    .catch(() => {
      throw new ApiError('timeout', `Event "${name}" was not acknowledged.`);
    });
  if ('error' in acknowledgement) throw parseApiError(acknowledgement.error);
  return parseResponse(
    clientEvents[name].response,
    acknowledgement.data,
  ) as ClientEventResponse<Name>;
}
