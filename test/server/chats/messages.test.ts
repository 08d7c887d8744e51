import { LIMITS } from '@deskfolk/contract';
import { startServer } from '@deskfolk/server/app';
import { range } from 'es-toolkit';
import { expect, onTestFinished } from 'vitest';
import { test } from '../../support/fixtures';
import {
  callOnRecord,
  getOutcome,
  listItems,
  listValues,
  runConcurrently,
  waitForEvent,
} from '../../support/requests';
import { connectSocket } from '../../support/user-client';

const listMessages = (user, chat, query) =>
  user.callRoute('listMessages', { params: { id: chat.id }, query });

test('twenty sends with one clientId store one message', async ({ mira, chat }) => {
  const acknowledged = await runConcurrently(() =>
    mira.sendMessage(chat.id, 'Hello', { clientId: 'client-1' }),
  );
  const { items } = await listMessages(mira, chat);
  for (const message of acknowledged) expect([message]).toEqual(items);
});

test('concurrent messages are numbered without gaps', async ({ mira, jonas, chat }) => {
  await runConcurrently((index) => (index % 2 ? mira : jonas).sendMessage(chat.id, 'Hello'));
  const { items } = await listMessages(mira, chat, { after: 0 });
  expect(items.map((message) => message.seq)).toEqual(range(1, 21));
});

test('catching up returns new messages, edits and deletions in order', async ({
  mira,
  jonas,
  chat,
}) => {
  const edited = await mira.sendMessage(chat.id, 'One');
  const deleted = await mira.sendMessage(chat.id, 'Two');
  await mira.sendMessage(chat.id, 'Unchanged');
  const { lastChangeSeq } = await listMessages(jonas, chat);
  await callOnRecord(mira, 'deleteMessage', deleted);
  await mira.sendMessage(chat.id, 'New');
  await callOnRecord(mira, 'editMessage', edited, { text: 'Edited' });

  expect((await listMessages(jonas, chat, { changedAfter: lastChangeSeq })).items).toMatchObject([
    { seq: 2, text: '', deletedAt: expect.any(String) },
    { seq: 4, text: 'New' },
    { seq: 1, text: 'Edited', editedAt: expect.any(String) },
  ]);
});

test('an edit reaches open sockets', async ({ mira, jonas, chat }) => {
  const connection = await jonas.connect();
  const edited = await callOnRecord(mira, 'editMessage', await mira.sendMessage(chat.id, 'Helo'), {
    text: 'Hello',
  });
  expect(await waitForEvent(connection, 'message:update')).toEqual(edited);
});

test('only the author changes a message', async ({ mira, jonas, chat }) => {
  const message = await jonas.sendMessage(chat.id, 'Hello');
  expect(await getOutcome(callOnRecord(mira, 'editMessage', message, { text: 'Bye' }))).toBe(
    'permission_denied',
  );
  expect(await getOutcome(callOnRecord(mira, 'deleteMessage', message))).toBe('permission_denied');
});

test('blank and oversized messages are refused', async ({ mira, chat }) => {
  for (const text of [' ', 'a'.repeat(LIMITS.messageLength + 1)]) {
    expect(await getOutcome(mira.sendMessage(chat.id, text))).toBe('invalid_input');
  }
});

test('the rate limit refuses a new message but not a resend', async ({ server, mira, chat }) => {
  const { rateLimits, settings } = server.getApp();
  const { clientId } = await mira.sendMessage(chat.id, 'Hello');
  await runConcurrently(
    () => rateLimits.messages.consumePoint(mira.id),
    settings.MESSAGES_PER_MINUTE - 1,
  );
  expect(await getOutcome(mira.sendMessage(chat.id, 'Again'))).toBe('rate_limited');
  expect(await getOutcome(mira.sendMessage(chat.id, 'Hello', { clientId }))).toBe('ok');
});

test('a message of maximum length reaches a socket on another server', async ({
  server,
  portal,
  mira,
  jonas,
  chat,
}) => {
  const otherServer = await startServer(server.dependencies);
  onTestFinished(otherServer.stop);
  const connection = await connectSocket(`http://127.0.0.1:${otherServer.port}`, {
    token: await jonas.getAccessToken(),
    portalId: portal.id,
  });
  const message = await mira.sendMessage(chat.id, 'é'.repeat(LIMITS.messageLength));
  expect(await waitForEvent(connection, 'message:new')).toEqual(message);
});

test.for([
  ['REUNION presup', 'La reunión del presupuesto'],
  ['会议', '明天的会议取消了'],
  ["o'brien & (", "Ask O'Brien"],
])('the search %s finds %s', async ([search, text], { mira, jonas, chat }) => {
  await mira.sendMessage(chat.id, 'Unrelated');
  await mira.sendMessage(chat.id, text);
  expect(await listValues(jonas, 'searchMessages', 'text', { search, includeCount: true })).toEqual(
    [text],
  );
});

test('a deleted message is not found', async ({ mira, chat }) => {
  await callOnRecord(mira, 'deleteMessage', await mira.sendMessage(chat.id, 'Budget'));
  expect(await listItems(mira, 'searchMessages', { search: 'budget' })).toEqual([]);
});
