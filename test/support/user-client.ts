import {
  buildHeaders,
  buildRouteUrl,
  callRoute,
  parseApiError,
  parseResponse,
  routes,
} from '@deskfolk/contract';
import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { waitUntil } from './wait';

/** Connects a socket and records every event that it receives as `{ name, payload }`. */
export async function connectSocket(serverUrl, auth) {
  const socket = io(serverUrl, {
    auth,
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) => {
    socket.once('connect', resolve);
    socket.once('connect_error', (error) => reject(error.data ? parseApiError(error.data) : error));
  });
  return {
    socket,
    events,
    listPayloads: (name) =>
      events.filter((event) => event.name === name).map((event) => event.payload),
    async emitEvent(name, payload) {
      const { data, error } = await socket.emitWithAck(name, payload);
      if (error) throw parseApiError(error);
      return data;
    },
  };
}

function buildFormData(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  return form;
}

/** A signed-in user who reaches the server only through HTTP and Socket.IO. */
export function createUserClient({ id, email, portalId, getServerUrl, getAccessToken }) {
  let connection;

  const user = {
    id,
    email,
    portalId,
    getAccessToken,
    /** Returns the raw response. A body is sent as a multipart form. */
    async fetchRoute(name, request = {}, options = {}) {
      return fetch(buildRouteUrl(getServerUrl(), routes[name], request), {
        method: routes[name].method.toUpperCase(),
        headers: buildHeaders({ accessToken: await getAccessToken(), portalId, ...options }),
        body: request.body && buildFormData(request.body),
      });
    },
    async callRoute(name, request = {}, options = {}) {
      if (routes[name].bodyFormat === 'multipart') {
        const response = await user.fetchRoute(name, request, options);
        return parseResponse(routes[name].response, await response.json());
      }
      return callRoute(name, request, {
        serverUrl: getServerUrl(),
        accessToken: await getAccessToken(),
        portalId,
        ...options,
      });
    },
    /** Returns the open connection, or opens a new one. */
    async connect() {
      if (!connection?.socket.connected) {
        connection = await connectSocket(getServerUrl(), {
          token: await getAccessToken(),
          portalId,
        });
      }
      return connection;
    },
    emitEvent: async (name, payload) => (await user.connect()).emitEvent(name, payload),
    sendMessage: (chatId, text, fields = {}) =>
      user.emitEvent('message:send', { chatId, text, clientId: randomUUID(), ...fields }),
    /** Returns the run once it has finished or awaits approval. */
    waitForRun: (runId, timeoutMs) =>
      waitUntil(async () => {
        const run = await user.callRoute('getRun', { params: { id: runId } });
        return !['queued', 'running'].includes(run.status) && run;
      }, timeoutMs),
    askAgent: async (chatId, text, fields) =>
      user.waitForRun((await user.sendMessage(chatId, text, fields)).runId),
    /** Gives every proposed action the same decision, and waits for the run. */
    async decideRun(run, decision) {
      const decisions = run.actions
        .filter(({ status }) => status === 'proposed')
        .map((action) => ({ actionId: action.id, decision }));
      await user.emitEvent('action:decide', { runId: run.id, decisions });
      return user.waitForRun(run.id);
    },
  };
  return user;
}
