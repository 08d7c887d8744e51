import {
  type ClientEventName,
  type ClientEventPayload,
  type ClientEventResponse,
  clientEvents,
  SECOND_MS,
  type ServerEventName,
  type ServerEventPayload,
} from '@deskfolk/contract';
import { EventEmitter } from 'node:events';
import { LATENCY_MS, requireAccessToken, runOperation, server } from './memory-server';
import { database, findRecord, insertMessage } from './server-database';

const RECONNECTION_DELAY_MS = SECOND_MS;

const eventHandlers: {
  [Name in ClientEventName]: (payload: ClientEventPayload<Name>) => ClientEventResponse<Name>;
} = {
  'message:send': insertMessage,
  'action:decide'({ runId, decisions }) {
    const run = findRecord(database.runs, runId);
    for (const { actionId, decision } of decisions) {
      findRecord(run.actions, actionId).status = decision === 'approve' ? 'executed' : 'rejected';
    }
    const isApproved = decisions.some(({ decision }) => decision === 'approve');
    return Object.assign(run, {
      status: isApproved ? 'done' : 'cancelled',
      revision: run.revision + 1,
    });
  },
};

/** The part of Socket.IO's client that the app uses. Everything arrives on a timer. */
class FakeSocket {
  active = false;
  connected = false;
  readonly events = new EventEmitter();
  private handshakeTimer;
  private pendingRejections = [];

  constructor(private auth) {}

  on(name, listener) {
    this.events.on(name, listener);
    return this;
  }

  onAny(listener) {
    return this.on('any', listener);
  }

  off() {
    this.events.removeAllListeners();
    return this;
  }

  offAny() {
    this.events.removeAllListeners('any');
    return this;
  }

  connect(delayMs = LATENCY_MS) {
    this.active = true;
    this.handshakeTimer = setTimeout(() => this.startHandshake(), delayMs);
    return this;
  }

  disconnect() {
    this.active = false;
    this.closeTransport();
    return this;
  }

  timeout(timeoutMs) {
    const emitWithAck = (name, payload) =>
      new Promise((resolve, reject) => {
        const sendEvent = () => this.sendEvent(name, payload, { resolve, reject });
        if (this.connected) sendEvent();
        else this.events.once('connect', sendEvent);
        setTimeout(() => {
          this.events.off('connect', sendEvent);
          reject(new Error('operation has timed out'));
        }, timeoutMs);
      });
    return { emitWithAck };
  }

  closeTransport() {
    clearTimeout(this.handshakeTimer);
    if (this.active) this.connect(RECONNECTION_DELAY_MS);
    if (!this.connected) return;
    this.connected = false;
    this.events.emit('disconnect');
    for (const reject of this.pendingRejections.splice(0)) {
      reject(new Error('socket has been disconnected'));
    }
  }

  private startHandshake() {
    if (server.isReachable) return this.auth(({ token }) => this.finishHandshake(token));
    this.connect(RECONNECTION_DELAY_MS);
    this.events.emit('connect_error', new Error('websocket error'));
  }

  private finishHandshake(token) {
    if (!this.active || !server.isReachable) return;
    server.requests.push({ name: 'handshake' });
    const { status, body } = runOperation('handshake', () => requireAccessToken(token));
    this.active = this.connected = status === 200;
    if (this.connected) this.events.emit('connect');
    else this.events.emit('connect_error', { data: JSON.parse(body) });
  }

  private sendEvent(name, payload, { resolve, reject }) {
    this.pendingRejections.push(reject);
    server.requests.push({ name });
    const response = runOperation(name, () =>
      JSON.stringify(eventHandlers[name](clientEvents[name].payload.parse(payload))),
    );
    if (!response) return;
    const body = JSON.parse(response.body);
    setTimeout(
      () => resolve(response.status === 200 ? { data: body } : { error: body }),
      LATENCY_MS,
    );
  }
}

let sockets: FakeSocket[] = [];

export function resetSockets() {
  sockets = [];
}

export function createFakeSocket(_serverUrl, { auth }) {
  const socket = new FakeSocket(auth);
  sockets.push(socket);
  return socket.connect();
}

export function scheduleServerEvent<Name extends ServerEventName>(
  name: Name,
  payload: ServerEventPayload<Name>,
  delayMs = LATENCY_MS,
) {
  setTimeout(() => {
    for (const socket of sockets) if (socket.connected) socket.events.emit('any', name, payload);
  }, delayMs);
}

export function disconnectNetwork() {
  server.isReachable = false;
  for (const socket of sockets) socket.closeTransport();
}

export function restoreNetwork() {
  server.isReachable = true;
}
