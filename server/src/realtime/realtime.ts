import { AREAS, LIMITS } from '@deskfolk/contract';
import { uniqBy } from 'es-toolkit';
import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import type { AppContext } from '../lib/context';
import type { RealtimeCommand } from '../lib/realtime-commands';
import { createPostgresAdapter } from './adapter';
import { acceptConnections, reconcileRooms } from './connections';
import { createCommandPublisher } from './publisher';
import type { SocketServer } from './socket-types';

function applyCommand(app: AppContext, io: SocketServer, command: RealtimeCommand): void {
  switch (command.type) {
    case 'emit':
      io.local.to(command.rooms).except(command.exceptRooms).emit(command.event, command.payload);
      break;
    case 'join':
      io.local.in(command.rooms).socketsJoin(command.targetRooms);
      break;
    case 'leave':
      io.local.in(command.rooms).socketsLeave(command.targetRooms);
      break;
    case 'disconnect':
      io.local.in(command.rooms).disconnectSockets(true);
      break;
    case 'abort_run':
      for (const [controller, runId] of app.runControllers) {
        if (runId === command.runId) controller.abort();
      }
      break;
  }
}

function removeRedundantCommands(commands: RealtimeCommand[]): RealtimeCommand[] {
  // Socket.IO treats an empty list of rooms as every socket.
  const addressed = commands.filter((command) => !('rooms' in command) || command.rooms.length > 0);
  const isInvalidation = (command: RealtimeCommand) =>
    command.type === 'emit' && command.event === 'records:changed';
  // Of equal invalidations the last is kept, because it follows the transaction's room changes.
  return uniqBy(addressed.reverse(), (command) =>
    isInvalidation(command) ? JSON.stringify(command) : command,
  ).reverse();
}

export type Realtime = ReturnType<typeof createRealtime>;

export function createRealtime(app: AppContext) {
  const fanOut = createPostgresAdapter(app, async () => {
    // One socket at a time, so that thousands of refetching clients do not exhaust the pool.
    for (const socket of [...io.sockets.sockets.values()]) {
      if (socket.connected) await reconcileRooms(app, socket);
      socket.emit('records:changed', { areas: AREAS });
    }
  });
  const io: SocketServer = new Server({
    adapter: fanOut.adapter,
    serveClient: false,
    maxHttpBufferSize: LIMITS.requestBodyBytes,
  });
  const applyCommands = (commands: RealtimeCommand[]) =>
    commands.forEach((command) => applyCommand(app, io, command));
  io.on('commands', applyCommands);
  acceptConnections(app, io);
  const { publishCommands, flushCommands } = createCommandPublisher(io);

  return {
    listening: fanOut.listening,
    detectLostServers: fanOut.detectLostServers,
    attachServer: (httpServer: HttpServer) => io.attach(httpServer),

    /** Local sockets do not wait for the database. */
    dispatchCommands(allCommands: RealtimeCommand[]): void {
      const commands = removeRedundantCommands(allCommands);
      if (commands.length === 0) return;
      applyCommands(commands);
      publishCommands(commands);
    },

    async listOccupiedRooms(rooms: string[]): Promise<Set<string>> {
      const sockets = await io.in(rooms).fetchSockets();
      return new Set(sockets.flatMap((socket) => [...socket.rooms]));
    },

    async close(): Promise<void> {
      flushCommands();
      await io.sockets.adapter.close();
      await fanOut.close();
    },

    /** Closes the transports, so that clients reconnect to another server. */
    closeConnections: () => io.engine.close(),
  };
}
