import { QueryObserver } from '@tanstack/react-query';
import { range } from 'es-toolkit';
import { requestMessage, teamChat } from '../support/chat-records';
import { countFreeStorageBytes, device } from '../support/device';
import { enqueueMessage, launchApp, launchSignedIn, settlePromise } from '../support/headless-app';
import { portal, SCOPE } from '../support/records';
import { editMessage, insertMessage } from '../support/server-database';

const CHAT_COUNT = 200;
const MESSAGES_PER_CHAT = 100;

let app;
beforeEach(async () => {
  app = await launchSignedIn();
});

async function cacheChats(chatCount) {
  const messages = range(MESSAGES_PER_CHAT).map((index) => ({
    ...requestMessage,
    seq: index + 1,
    text: 'é'.repeat(100),
  }));
  for (const index of range(chatCount)) {
    app.queryClient.setQueryData(app.buildHistoryKey(SCOPE, `cht_${index}`), { messages });
  }
  await app.flushCache();
}

const getHistory = (chatId) => app.queryClient.getQueryData(app.buildHistoryKey(SCOPE, chatId));

test('20,000 cached messages evict the oldest chats and never the outbox', async () => {
  await enqueueMessage(app, 'Unsent');
  await cacheChats(CHAT_COUNT);

  app = await launchApp();
  expect(getHistory('cht_0')).toBeUndefined();
  expect(getHistory(`cht_${CHAT_COUNT - 1}`).messages).toHaveLength(MESSAGES_PER_CHAT);
  expect(app.useOutbox.getState().items).toMatchObject([{ request: { text: 'Unsent' } }]);
});

test('eviction spares the portal list, which an offline launch needs', async () => {
  const queryKey = app.buildQueryKey(SCOPE, 'listPortals');
  app.queryClient.setQueryData(queryKey, [portal]);
  new QueryObserver(app.queryClient, { queryKey, enabled: false }).subscribe(jest.fn());
  await cacheChats(CHAT_COUNT);

  app = await launchApp();
  expect(app.queryClient.getQueryData(queryKey)).toEqual([portal]);
});

test('an outbox item evicts the cache when storage is full', async () => {
  await cacheChats(1);
  device.storage.set('filler', 'x'.repeat(countFreeStorageBytes()));
  await enqueueMessage(app, 'Unsent');

  app = await launchApp();
  expect(app.useOutbox.getState().items).toHaveLength(1);
});

test('the end of a session wipes the stored cache', async () => {
  await cacheChats(1);
  await app.endSession();
  expect([...device.storage.keys()]).toEqual(['session']);
});

test('an edit that arrives while its older page loads is applied by the next catch-up', async () => {
  const [oldest] = range(60).map(() => insertMessage({ text: 'Original' }));
  const queryKey = app.buildHistoryKey(SCOPE, teamChat.id);
  const queryFn = () => app.fetchHistory(SCOPE, teamChat.id);
  const observer = new QueryObserver(app.queryClient, { queryKey, queryFn });
  observer.subscribe(jest.fn());
  await settlePromise(observer.refetch());

  const olderPage = app.fetchOlderMessages(
    SCOPE,
    teamChat.id,
    getHistory(teamChat.id).messages[0].seq,
  );
  await jest.advanceTimersByTimeAsync(0);
  app.storeMessage(SCOPE, editMessage(oldest, 'Edited'));
  await settlePromise(olderPage);
  expect(getHistory(teamChat.id).messages[0].text).toBe('Edited');
});
