import {
  type Area,
  type ServerEventName,
  type ServerEventPayload,
  serverEvents,
} from '@deskfolk/contract';

/** An instruction that every server process applies after a transaction commits. */
export type RealtimeCommand =
  | {
      type: 'emit';
      rooms: string[];
      exceptRooms: string[];
      event: ServerEventName;
      payload: unknown;
    }
  | { type: 'join' | 'leave'; rooms: string[]; targetRooms: string[] }
  | { type: 'disconnect'; rooms: string[] }
  | { type: 'abort_run'; runId: string };

export const getSessionRoom = (sessionId: string) => `session:${sessionId}`;
export const getAccountRoom = (userId: string) => `account:${userId}`;
export const getPortalRoom = (portalId: string) => `portal:${portalId}`;
export const getMemberRoom = (portalId: string, userId: string) => `member:${portalId}:${userId}`;
export const getChatRoom = (portalId: string, chatId: string) => `chat:${portalId}:${chatId}`;

/** Parsing the payload strips the columns that the contract does not expose. */
export function createEmitCommand<Name extends ServerEventName>(
  rooms: string[],
  event: Name,
  payload: ServerEventPayload<Name>,
  exceptRooms: string[] = [],
): RealtimeCommand {
  return { type: 'emit', rooms, exceptRooms, event, payload: serverEvents[event].parse(payload) };
}

interface CommandQueue {
  commands: RealtimeCommand[];
}

export function invalidateRooms(queue: CommandQueue, rooms: string[], areas: Area[]): void {
  queue.commands.push(createEmitCommand(rooms, 'records:changed', { areas }));
}

export function invalidateMembers(
  queue: CommandQueue & { portalId: string },
  userIds: string[],
  areas: Area[],
): void {
  const rooms = [...new Set(userIds)].map((userId) => getMemberRoom(queue.portalId, userId));
  invalidateRooms(queue, rooms, areas);
}

export function invalidatePortal(queue: CommandQueue & { portalId: string }, areas: Area[]): void {
  invalidateRooms(queue, [getPortalRoom(queue.portalId)], areas);
}
