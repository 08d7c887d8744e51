import { LIMITS } from '@deskfolk/contract';
import { runInTransaction } from '@deskfolk/server/lib/database/transaction';
import { grantAdminRole } from '@deskfolk/server/modules/portals/provisioning';
import { expect } from 'vitest';
import { test } from '../../support/fixtures';
import {
  callOnRecord,
  countOutcomes,
  flushMails,
  getOutcome,
  listItems,
  listValues,
  requestAccess,
  runConcurrently,
  waitForInvalidation,
} from '../../support/requests';
import { createTestUser } from '../../support/test-portal';
import { connectSocket } from '../../support/user-client';

const decideRequest = (admin, request, status) =>
  callOnRecord(admin, 'decideAccessRequest', request, { status });

test('the portal code ignores case and outer spaces', async ({ portal, outsider }) => {
  await requestAccess(outsider, { code: ` ${portal.code.toLowerCase()} ` });
  expect(await listItems(outsider, 'listOwnAccessRequests')).toMatchObject([
    { portalId: portal.id, status: 'pending' },
  ]);
});

test('a note over the limit is refused', async ({ portal, outsider }) => {
  const note = 'a'.repeat(LIMITS.accessRequestNoteLength + 1);
  expect(await getOutcome(requestAccess(outsider, portal, note))).toBe('invalid_input');
});

test('guessing portal codes is rate limited', async ({ outsider }) => {
  expect(
    await countOutcomes(
      () => requestAccess(outsider, { code: 'UNKNOWN' }),
      LIMITS.accessRequestsPerHour + 1,
    ),
  ).toEqual({ portal_not_found: LIMITS.accessRequestsPerHour, rate_limited: 1 });
});

test('twenty concurrent requests leave one pending', async ({ portal, outsider }) => {
  expect(await countOutcomes(() => requestAccess(outsider, portal))).toEqual({
    ok: 1,
    request_pending: 19,
  });
});

test('a connected admin learns of a request, with the verified address', async ({
  portal,
  admin,
  outsider,
}) => {
  const connection = await admin.connect();
  await requestAccess(outsider, portal, 'New in sales');
  await waitForInvalidation(connection, 'accessRequests');
  expect(await listItems(admin, 'listAccessRequests')).toMatchObject([
    { email: outsider.email, note: 'New in sales' },
  ]);
});

test('an admin who is away gets a mail', async ({ server, portal, admin, outsider }) => {
  await requestAccess(outsider, portal);
  expect(await flushMails(server, admin)).toMatchObject([
    {
      subject: 'New request to join Acme',
      text: expect.stringContaining(`/admin/requests?portal=${admin.portalId}`),
    },
  ]);
});

test.for([
  ['approved', 'You have access to Acme', ['Acme']],
  ['rejected', 'Your request to join Acme was declined', []],
])(
  'the requester learns live and by mail that they are %s',
  async ([status, subject, portalNames], { server, portal, admin, outsider }) => {
    const request = await requestAccess(outsider, portal);
    const connection = await connectSocket(server.getUrl(), {
      token: await outsider.getAccessToken(),
    });
    await decideRequest(admin, request, status);
    await waitForInvalidation(connection, 'accessRequests');
    expect(await listValues(outsider, 'listPortals', 'name')).toEqual(portalNames);
    expect(await flushMails(server, outsider)).toMatchObject([{ subject }]);
  },
);

test('a rejection is listed until the user asks again', async ({ portal, admin, outsider }) => {
  await decideRequest(admin, await requestAccess(outsider, portal), 'rejected');
  expect(await listValues(outsider, 'listOwnAccessRequests', 'status')).toEqual(['rejected']);
  await requestAccess(outsider, portal);
  expect(await listValues(outsider, 'listOwnAccessRequests', 'status')).toEqual(['pending']);
});

test('withdrawing removes the request and its notification', async ({
  portal,
  admin,
  outsider,
}) => {
  await callOnRecord(outsider, 'withdrawAccessRequest', await requestAccess(outsider, portal));
  expect(await listItems(admin, 'listAccessRequests')).toEqual([]);
  expect(await listItems(admin, 'listNotifications')).toEqual([]);
});

test('twenty opposing decisions give one outcome', async ({ server, portal, admin, outsider }) => {
  const request = await requestAccess(outsider, portal);
  expect(
    await countOutcomes((index) =>
      decideRequest(admin, request, index % 2 ? 'approved' : 'rejected'),
    ),
  ).toEqual({ ok: 1, already_decided: 19 });
  expect(await listItems(admin, 'listActivity')).toHaveLength(1);
  expect(await flushMails(server, outsider)).toHaveLength(1);
});

test('a bulk decision skips decided requests', async ({ server, portal, admin }) => {
  const [rejected, pending] = await runConcurrently(
    async () => requestAccess(await createTestUser(server, { displayName: 'New' }), portal),
    2,
  );
  await decideRequest(admin, rejected, 'rejected');
  expect(
    await admin.callRoute('decideAccessRequests', {
      body: { ids: [rejected.id, pending.id], status: 'approved' },
    }),
  ).toEqual({ decidedIds: [pending.id] });
});

test('requests sent during the approval leave none pending', async ({
  portal,
  admin,
  outsider,
}) => {
  const request = await requestAccess(outsider, portal);
  await Promise.all([
    decideRequest(admin, request, 'approved'),
    countOutcomes(() => requestAccess(outsider, portal)),
  ]);
  expect(await listValues(admin, 'listAccessRequests', 'status')).toEqual(['approved']);
});

test('making a requester an admin settles their request', async ({
  server,
  portal,
  admin,
  outsider,
}) => {
  await requestAccess(outsider, portal);
  await runInTransaction(server.getApp(), (tx) => grantAdminRole(tx, portal.code, outsider.email));
  expect(await listItems(outsider, 'listOwnAccessRequests')).toEqual([]);
  expect(await listItems(admin, 'listAccessRequests', { status: 'pending' })).toEqual([]);
  expect(await listItems(admin, 'listNotifications')).toEqual([]);
});
