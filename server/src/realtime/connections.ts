import { isGranted, socketAuthSchema } from '@deskfolk/contract';
import { difference } from 'es-toolkit';
import type { AppContext } from '../lib/context';
import { AppError, convertToProblem } from '../lib/errors';
import {
  getAccountRoom,
  getMemberRoom,
  getPortalRoom,
  getSessionRoom,
} from '../lib/realtime-commands';
import { runAsMember } from '../modules/access/actor';
import { authenticateToken, requireLiveSession } from '../modules/auth/sessions';
import { listChatRooms } from '../modules/chats/membership';
import { getMember } from '../modules/members/service';
import { listenForClientEvents } from './client-events';
import type { ClientSocket, SocketIdentity, SocketServer } from './socket-types';

async function listAllowedRooms(
  app: AppContext,
  { sessionId, userId, portalId }: SocketIdentity,
): Promise<string[]> {
  const accountRooms = [getSessionRoom(sessionId), getAccountRoom(userId)];
  if (!portalId) return accountRooms;

  return runAsMember(app, { portalId, userId }, async (actor) => {
    // The section is ignored: nothing is posted while Chats is off, and the rooms are ready after.
    const canReadChats = isGranted((await getMember(actor, userId)).permissions, 'chats.read');
    const chatRooms = canReadChats ? await listChatRooms(actor, userId) : [];
    return [
      ...accountRooms,
      getPortalRoom(portalId),
      getMemberRoom(portalId, userId),
      ...chatRooms,
    ];
  });
}

async function authenticateSocket(app: AppContext, socket: ClientSocket): Promise<void> {
  const { data: auth } = socketAuthSchema.safeParse(socket.handshake.auth);
  if (!auth) throw new AppError('unauthenticated', 'Expected auth: { token, portalId }.');
  socket.data = { ...(await authenticateToken(app, auth.token)), portalId: auth.portalId ?? null };
  await socket.join(await listAllowedRooms(app, socket.data));
}

/** Corrects the rooms of a socket that may have missed commands, and closes it if access has ended. */
export async function reconcileRooms(app: AppContext, socket: ClientSocket): Promise<void> {
  try {
    const joinedRooms = [...socket.rooms];
    await requireLiveSession(app, socket.data.sessionId);
    const allowedRooms = [socket.id, ...(await listAllowedRooms(app, socket.data))];
    for (const room of difference(joinedRooms, allowedRooms)) await socket.leave(room);
    await socket.join(difference(allowedRooms, joinedRooms));
  } catch (error) {
    // Closing the transport makes the client reconnect; `disconnect` tells it not to.
    if (error instanceof AppError) socket.disconnect(true);
    else socket.conn.close();
  }
}

export function acceptConnections(app: AppContext, io: SocketServer): void {
  io.use((socket, next) => {
    authenticateSocket(app, socket).then(
      () => next(),
      (error: unknown) => {
        const problem = convertToProblem(error, app.logger);
        next(Object.assign(new Error(problem.detail), { data: problem }));
      },
    );
  });

  io.on('connection', (socket) => {
    listenForClientEvents(app, socket);
    // Commands do not reach a socket during its handshake.
    void reconcileRooms(app, socket);
  });
}
