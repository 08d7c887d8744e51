import type { ClientEventName, ServerEventName } from '@deskfolk/contract';
import type { Server, Socket } from 'socket.io';
import type { RealtimeCommand } from '../lib/realtime-commands';
import type { SessionIdentity } from '../modules/auth/tokens';

// A client can send anything, so payloads are unknown until they are parsed.
type ClientEvents = Record<ClientEventName, (...args: unknown[]) => void>;
type ServerEvents = Record<ServerEventName, (payload: unknown) => void>;

interface InterServerEvents {
  commands(commands: RealtimeCommand[]): void;
}

export interface SocketIdentity extends SessionIdentity {
  portalId: string | null;
}

export type SocketServer = Server<ClientEvents, ServerEvents, InterServerEvents, SocketIdentity>;
export type ClientSocket = Socket<ClientEvents, ServerEvents, InterServerEvents, SocketIdentity>;
