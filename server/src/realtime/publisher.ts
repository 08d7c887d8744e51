import { throttle } from 'es-toolkit';
import type { RealtimeCommand } from '../lib/realtime-commands';
import type { SocketServer } from './socket-types';

const PUBLISH_INTERVAL_MS = 20;
// A message too large for NOTIFY goes through a table, and a later one could overtake it.
const MAX_BATCH_BYTES = 7500;

/** Sends commands to the other servers, in order. Those of a burst share one message. */
export function createCommandPublisher(io: SocketServer) {
  let batch: RealtimeCommand[] = [];
  let batchBytes = 0;

  function flushCommands(): void {
    if (batch.length > 0) io.serverSideEmit('commands', batch);
    batch = [];
    batchBytes = 0;
  }
  const scheduleFlush = throttle(flushCommands, PUBLISH_INTERVAL_MS);

  function publishCommands(commands: RealtimeCommand[]): void {
    const commandBytes = Buffer.byteLength(JSON.stringify(commands));
    if (batchBytes + commandBytes > MAX_BATCH_BYTES) flushCommands();
    batch = batch.concat(commands);
    batchBytes += commandBytes;
    scheduleFlush();
  }

  return { publishCommands, flushCommands };
}
