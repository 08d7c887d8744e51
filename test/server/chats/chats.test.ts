import { expect } from 'vitest';
import { test } from '../../support/fixtures';
import {
  callOnRecord,
  getOutcome,
  listItems,
  listValues,
  runConcurrently,
  updateMember,
  waitForEvent,
  waitForInvalidation,
} from '../../support/requests';

const removeMember = (user, chat, member) =>
  user.callRoute('removeChatMember', { params: { id: chat.id, userId: member.id } });

/** Packets arrive in order, so any acknowledgement follows every event emitted before it. */
const flushEvents = (connection) => connection.socket.emitWithAck('message:send', {});

test('a new member joins General and cannot edit it', async ({ mira }) => {
  expect(await listItems(mira, 'listChats')).toMatchObject([{ title: 'General', canEdit: false }]);
});

test('concurrent requests from both sides open one direct chat', async ({ mira, jonas }) => {
  const chats = await runConcurrently((index) =>
    (index % 2 ? mira : jonas).callRoute('createChat', {
      body: { memberIds: [mira.id, jonas.id] },
    }),
  );
  expect(new Set(chats.map((chat) => chat.id)).size).toBe(1);
});

test('a direct chat takes no third member', async ({ admin, mira, jonas }) => {
  const chat = await mira.callRoute('createChat', { body: { memberIds: [jonas.id] } });
  expect(
    await getOutcome(callOnRecord(mira, 'addChatMembers', chat, { userIds: [admin.id] })),
  ).toBe('permission_denied');
});

test("a direct chat is found by the other member's name", async ({ mira, jonas }) => {
  await mira.callRoute('createChat', { body: { memberIds: [jonas.id] } });
  expect(await listValues(jonas, 'listChats', 'title', { search: 'okafor' })).toEqual([
    'Mira Okafor',
  ]);
});

test('an admin cannot read a chat that they are not in', async ({ admin, chat }) => {
  expect(await getOutcome(callOnRecord(admin, 'listMessages', chat))).toBe('not_found');
});

test('an added member receives messages on an open socket', async ({ admin, mira, chat }) => {
  const connection = await admin.connect();
  await callOnRecord(mira, 'addChatMembers', chat, { userIds: [admin.id] });
  const message = await mira.sendMessage(chat.id, 'Welcome');
  expect(await waitForEvent(connection, 'message:new')).toEqual(message);
});

test('a member who is not the creator can remove only themselves', async ({
  mira,
  jonas,
  chat,
}) => {
  expect(await getOutcome(removeMember(jonas, chat, mira))).toBe('permission_denied');
  expect(await getOutcome(callOnRecord(jonas, 'updateChat', chat, { memberIds: [jonas.id] }))).toBe(
    'permission_denied',
  );
  expect(await getOutcome(removeMember(jonas, chat, jonas))).toBe('ok');
});

test('a removed member receives no further message', async ({ mira, jonas, chat }) => {
  const connection = await jonas.connect();
  const earlier = await mira.sendMessage(chat.id, 'Before');
  await removeMember(mira, chat, jonas);
  await mira.sendMessage(chat.id, 'After');
  await flushEvents(connection);
  expect(connection.listPayloads('message:new')).toEqual([earlier]);
});

test('a member who loses chats.read receives no further message', async ({
  admin,
  mira,
  jonas,
  chat,
}) => {
  const connection = await jonas.connect();
  const earlier = await mira.sendMessage(chat.id, 'Before');
  await updateMember(admin, jonas, { permissions: [] });
  await mira.sendMessage(chat.id, 'After');
  await flushEvents(connection);
  expect(connection.listPayloads('message:new')).toEqual([earlier]);
});

test('a message is unread for everyone but its author', async ({ mira, jonas, chat }) => {
  await mira.sendMessage(chat.id, 'Hello');
  expect(
    await jonas.callRoute('listChats', { query: { unread: true, includeCount: true } }),
  ).toMatchObject({
    items: [{ id: chat.id, unreadCount: 1, lastMessage: { text: 'Hello' } }],
    totalCount: 1,
  });
  expect(await listItems(mira, 'listChats', { unread: true })).toEqual([]);
});

test('reading lowers the count on all devices', async ({ mira, jonas, chat }) => {
  for (const text of ['One', 'Two', 'Three']) await mira.sendMessage(chat.id, text);
  const connection = await jonas.connect();
  await callOnRecord(jonas, 'markChatRead', chat, { seq: 2 });
  await waitForInvalidation(connection, 'chats');
  expect(await listValues(jonas, 'listPortals', 'unreadCount')).toEqual([1]);
});

test('the read position neither moves back nor passes the last message', async ({
  mira,
  jonas,
  chat,
}) => {
  await mira.sendMessage(chat.id, 'Hello');
  for (const seq of [99, 0]) await callOnRecord(jonas, 'markChatRead', chat, { seq });
  expect((await callOnRecord(jonas, 'getChat', chat)).lastReadSeq).toBe(1);
});
