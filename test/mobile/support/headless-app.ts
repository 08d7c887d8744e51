import { SECOND_MS } from '@deskfolk/contract';
import { teamChat } from './chat-records';
import { resetSockets } from './fake-socket';
import { portal, SERVER_URL, user } from './records';
import { issueTokens } from './server-routes';

// These packages hold none of the app's state, so a restart reuses the loaded copies.
for (const name of [
  '@tanstack/react-query',
  'es-toolkit',
  'expo',
  'expo-crypto',
  'expo-auth-session',
  'expo-device',
  'expo-file-system',
  'expo-sharing',
  'zod',
]) {
  const loadedPackage = require(name);
  jest.doMock(name, () => loadedPackage);
}

/** Starts the app's data layer with empty memory, as a new process on the same device does. */
export async function launchApp() {
  jest.clearAllTimers();
  jest.resetModules();
  resetSockets();
  const app = {
    ...require('@/lib/api'),
    ...require('@/lib/auth/session-lifecycle'),
    ...require('@/lib/files/local-files'),
    ...require('@/lib/files/transfers'),
    ...require('@/lib/mutation'),
    ...require('@/lib/outbox/sender'),
    ...require('@/lib/outbox/store'),
    ...require('@/lib/query/chat-history'),
    ...require('@/lib/query/client'),
    ...require('@/lib/query/persistence'),
    ...require('@/lib/session'),
    ...require('@/lib/socket'),
  };
  await Promise.all([app.useSession.persist.rehydrate(), app.loadOutbox(), app.restoreCache()]);
  return app;
}

export async function signIn(app, userId = user.id) {
  await app.beginSession(SERVER_URL, issueTokens(userId));
  app.selectPortal(portal.id);
}

export async function launchSignedIn() {
  const app = await launchApp();
  await signIn(app);
  return app;
}

export function enqueueMessage(app, text, attachments = []) {
  const request = { chatId: teamChat.id, text };
  return app.enqueueOperation({ name: 'message:send', request, attachments });
}

/** Advances the clock until `promise` settles, and returns its value or its error. */
export async function settlePromise(promise) {
  let outcome;
  void Promise.allSettled([promise]).then(([result]) => (outcome = result));
  while (!outcome) await jest.advanceTimersByTimeAsync(SECOND_MS);
  return outcome.reason ?? outcome.value;
}
