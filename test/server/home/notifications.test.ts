import { MINUTE_MS } from '@deskfolk/contract';
import { describe, expect } from 'vitest';
import { test } from '../../support/fixtures';
import {
  callOnRecord,
  flushMails,
  listItems,
  listValues,
  requestAccess,
  updateMember,
  waitForEvent,
} from '../../support/requests';

test('a mention notifies a chat member live', async ({ mira, jonas, chat }) => {
  const connection = await jonas.connect();
  await mira.sendMessage(chat.id, 'Ready, @jonas weber?');
  expect(await waitForEvent(connection, 'notification:new')).toMatchObject({
    kind: 'mention',
    refId: chat.id,
    senderId: mira.id,
  });
});

test('a mention does not notify someone outside the chat', async ({ admin, mira, chat }) => {
  await mira.sendMessage(chat.id, 'Ask @Ada Admin');
  expect(await listItems(admin, 'listNotifications')).toEqual([]);
});

test('direct messages from one person share one notification', async ({ mira, jonas }) => {
  const chat = await mira.callRoute('createChat', { body: { memberIds: [jonas.id] } });
  for (const text of ['One', 'Two']) await mira.sendMessage(chat.id, text);
  expect(await listValues(jonas, 'listNotifications', 'kind')).toEqual(['direct_message']);
});

test('reading a chat marks its notifications as read', async ({ mira, jonas, chat }) => {
  const { seq } = await mira.sendMessage(chat.id, '@Jonas Weber');
  await callOnRecord(jonas, 'markChatRead', chat, { seq });
  expect(await listValues(jonas, 'listNotifications', 'read')).toEqual([true]);
});

test('a muted kind creates no notification', async ({ mira, jonas, chat }) => {
  await jonas.callRoute('updateSettings', { body: { mutedNotificationKinds: ['mention'] } });
  await mira.sendMessage(chat.id, '@Jonas Weber');
  expect(await listItems(jonas, 'listNotifications')).toEqual([]);
});

test('a lost permission hides its notifications', async ({ admin, mira, jonas, chat }) => {
  await mira.sendMessage(chat.id, '@Jonas Weber');
  await updateMember(admin, jonas, { permissions: [] });
  expect(await listItems(jonas, 'listNotifications')).toEqual([]);
});

describe('mail', () => {
  test('goes to a connected reader only after two unread minutes', async ({
    server,
    portal,
    admin,
    outsider,
  }) => {
    await admin.connect();
    await requestAccess(outsider, portal);
    expect(await flushMails(server, admin)).toEqual([]);
    server.advanceClock(2 * MINUTE_MS);
    expect(await flushMails(server, admin)).toHaveLength(1);
  });

  test('is not sent for a notification that was read', async ({
    server,
    portal,
    admin,
    outsider,
  }) => {
    await admin.connect();
    await requestAccess(outsider, portal);
    await admin.callRoute('markNotificationsRead', { body: {} });
    server.advanceClock(2 * MINUTE_MS);
    expect(await flushMails(server, admin)).toEqual([]);
  });

  test.for([{ mailWhenAway: false }, { mutedNotificationKinds: ['access_request'] }])(
    'is not sent with the setting %j',
    async (body, { server, portal, admin, outsider }) => {
      await admin.callRoute('updateSettings', { body });
      await requestAccess(outsider, portal);
      expect(await flushMails(server, admin)).toEqual([]);
    },
  );
});
