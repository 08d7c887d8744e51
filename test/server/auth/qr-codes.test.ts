import { DAY_MS, LIMITS } from '@deskfolk/contract';
import { expect } from 'vitest';
import { test } from '../../support/fixtures';
import { countOutcomes, getOutcome, waitForEvent } from '../../support/requests';
import { callServer, getAccount } from '../../support/sign-in';

const redeemCode = (server, { code }) =>
  callServer(server, 'redeemQrCode', { body: { code, device_name: 'Pixel' } });

test('a code signs in the user who showed it', async ({ server, mira }) => {
  const tokens = await redeemCode(server, await mira.callRoute('createQrCode'));
  expect((await getAccount(server, tokens)).id).toBe(mira.id);
});

test('one of twenty concurrent redemptions succeeds', async ({ server, mira }) => {
  const qrCode = await mira.callRoute('createQrCode');
  expect(await countOutcomes(() => redeemCode(server, qrCode))).toEqual({ ok: 1, qr_expired: 19 });
});

test('an expired code gives 410', async ({ server, mira }) => {
  const qrCode = await mira.callRoute('createQrCode');
  server.advanceClock(LIMITS.qrCodeTtlMs);
  await expect(redeemCode(server, qrCode)).rejects.toMatchObject({ status: 410 });
});

test('a new code voids the previous one', async ({ server, mira }) => {
  const previous = await mira.callRoute('createQrCode');
  await mira.callRoute('createQrCode');
  expect(await getOutcome(redeemCode(server, previous))).toBe('qr_expired');
});

test('signing out voids the code of the session', async ({ server, mira }) => {
  const qrCode = await mira.callRoute('createQrCode');
  await callServer(server, 'revokeToken', { body: { token: await mira.getAccessToken() } });
  expect(await getOutcome(redeemCode(server, qrCode))).toBe('qr_expired');
});

test('the showing session learns the name of the new device', async ({ server, mira }) => {
  const connection = await mira.connect();
  await redeemCode(server, await mira.callRoute('createQrCode'));
  expect((await waitForEvent(connection, 'device:linked')).deviceName).toBe('Pixel');
});

test('the new session inherits the absolute deadline', async ({ server, mira }) => {
  server.advanceClock(DAY_MS);
  await redeemCode(server, await mira.callRoute('createQrCode'));
  const [first, second] = await server.queryRows(
    'select absolute_expires_at from sessions where user_id = $1',
    [mira.id],
  );
  expect(second).toEqual(first);
});
