import { describe, expect } from 'vitest';
import { test } from '../../support/fixtures';
import {
  callOnRecord,
  flushMails,
  getOutcome,
  listItems,
  listValues,
  requestAccess,
  runConcurrently,
  waitForDisconnect,
  waitForInvalidation,
} from '../../support/requests';
import { getAccount, requestLoginForm, signInByMail, submitLoginForm } from '../../support/sign-in';
import { createTestUser } from '../../support/test-portal';

test('a settings update keeps the other settings', async ({ mira }) => {
  await mira.callRoute('updateSettings', { body: { tone: 'formal' } });
  await mira.callRoute('updateSettings', { body: { locale: 'es' } });
  expect(await mira.callRoute('getSettings')).toMatchObject({
    tone: 'formal',
    locale: 'es',
    confirmActions: true,
  });
});

test('an unknown time zone is refused', async ({ mira }) => {
  expect(
    await getOutcome(mira.callRoute('updateSettings', { body: { timeZone: 'Mars/Base' } })),
  ).toBe('invalid_input');
});

test("a new name reaches a colleague's open chat list", async ({ mira, jonas }) => {
  const chat = await mira.callRoute('createChat', { body: { memberIds: [jonas.id] } });
  const connection = await jonas.connect();
  await mira.callRoute('updateAccount', { body: { displayName: 'Mira Lind' } });
  await waitForInvalidation(connection, 'chats');
  expect((await callOnRecord(jonas, 'getChat', chat)).title).toBe('Mira Lind');
});

describe('deleting an account', () => {
  test('ends its sessions', async ({ mira }) => {
    const disconnection = waitForDisconnect(await mira.connect());
    await mira.callRoute('deleteAccount', {}, { idempotencyKey: 'key-1' });
    expect(await disconnection).toBe('io server disconnect');
    expect(await getOutcome(mira.callRoute('getAccount'))).toBe('unauthenticated');
  });

  test('keeps its work under "Deleted user"', async ({ mira, jonas, project }) => {
    await mira.callRoute('deleteAccount');
    const { createdBy } = await callOnRecord(jonas, 'getProject', project);
    expect(await listItems(jonas, 'listNames', { ids: [createdBy] })).toMatchObject([
      { displayName: 'Deleted user', isDeleted: true },
    ]);
  });

  test('leaves no personal detail in any table', async ({ server, portal, admin }) => {
    const user = await createTestUser(server, { displayName: 'Zora Quint' });
    await callOnRecord(admin, 'decideAccessRequest', await requestAccess(user, portal), {
      status: 'approved',
    });
    const request = {
      params: { userId: user.id },
      body: { contactFields: { Phone: '+1 555 0100' } },
    };
    await admin.callRoute('updateMember', request, { idempotencyKey: 'key-1' });
    await getOutcome(
      submitLoginForm(server, { ...(await requestLoginForm(server, user.email)), code: 'WRONG' }),
    );
    await flushMails(server, user);
    await user.callRoute('deleteAccount');

    const [{ dump }] = await server.queryRows(
      `select schema_to_xml('public', false, false, '') as dump`,
    );
    expect([user.id, user.email, 'Zora', '555 0100'].filter((text) => dump.includes(text))).toEqual(
      [user.id],
    );
  });

  test("removes its pending request from an admin's open app", async ({
    portal,
    admin,
    outsider,
  }) => {
    await requestAccess(outsider, portal);
    const connection = await admin.connect();
    await outsider.callRoute('deleteAccount');
    await waitForInvalidation(connection, 'accessRequests');
    expect(await listItems(admin, 'listAccessRequests')).toEqual([]);
    expect(await listItems(admin, 'listNotifications')).toEqual([]);
  });

  test('during its approval leaves no active member', async ({ server, portal, admin }) => {
    await runConcurrently(async () => {
      const user = await createTestUser(server, { displayName: 'New' });
      const request = await requestAccess(user, portal);
      await Promise.all([
        getOutcome(callOnRecord(admin, 'decideAccessRequest', request, { status: 'approved' })),
        user.callRoute('deleteAccount'),
      ]);
    }, 5);
    expect(await listValues(admin, 'listPeople', 'displayName')).toEqual(['Ada Admin']);
  });

  test('frees the address for a new account', async ({ server, mira }) => {
    await mira.callRoute('deleteAccount');
    expect((await getAccount(server, await signInByMail(server, mira.email))).id).not.toBe(mira.id);
  });
});
