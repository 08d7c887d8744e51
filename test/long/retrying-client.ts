import { isRunActive, parseApiError } from '@deskfolk/contract';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

const RETRY_DELAY_MS = 100;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;

/** Repeats `operation` after a transport failure or a 5xx. A refusal is thrown. */
async function retryOperation(signal, operation) {
  for (;;) {
    try {
      return await operation();
    } catch (error) {
      const isRefusal = error.status >= 400 && error.status < 500;
      if (isRefusal || signal.aborted) throw error;
      await sleep(RETRY_DELAY_MS);
    }
  }
}

/** A client that follows the app's protocol: it reconnects, and resends a write with its key. */
export function createRetryingClient(user, serverUrl) {
  const socket = io(serverUrl, {
    auth: async (provideAuth) =>
      provideAuth({ token: await user.getAccessToken(), portalId: user.portalId }),
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: RETRY_DELAY_MS,
    reconnectionDelayMax: 2 * RETRY_DELAY_MS,
  });
  // Socket.IO does not repeat a handshake that the server refused because its database was down.
  socket.on('connect_error', (error) => {
    if (error.data?.status >= 500) setTimeout(() => socket.connect(), RETRY_DELAY_MS);
  });
  const controller = new AbortController();
  onTestFinished(() => {
    controller.abort();
    socket.close();
  });
  const receivedTexts = new Set();
  socket.on('message:new', ({ text }) => receivedTexts.add(text));

  function callRoute(name, request) {
    const options = { serverUrl, idempotencyKey: randomUUID() };
    return retryOperation(controller.signal, () => user.callRoute(name, request, options));
  }

  function emitEvent(name, payload) {
    return retryOperation(controller.signal, async () => {
      const { data, error } = await socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck(name, payload);
      if (error) throw parseApiError(error);
      return data;
    });
  }

  return {
    socket,
    receivedTexts,
    callRoute,
    emitEvent,
    sendMessage: (chatId, text) =>
      emitEvent('message:send', { chatId, text, clientId: randomUUID() }),
    async waitForRun(id) {
      for (;;) {
        const run = await callRoute('getRun', { params: { id } });
        if (!isRunActive(run.status)) return run;
        await sleep(RETRY_DELAY_MS);
      }
    },
  };
}
