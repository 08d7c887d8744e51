import { DAY_MS, LIMITS } from '@deskfolk/contract';
import { describe, expect } from 'vitest';
import { test } from '../../support/fixtures';
import {
  callOnRecord,
  getOutcome,
  listItems,
  runConcurrently,
  waitForDisconnect,
} from '../../support/requests';
import {
  callServer,
  getAccount,
  refreshTokens,
  requestLoginForm,
  signInByMail,
  submitLoginForm,
} from '../../support/sign-in';
import { connectSocket } from '../../support/user-client';

test('a refresh replaces an expired access token', async ({ server }) => {
  const tokens = await signInByMail(server);
  server.advanceClock(LIMITS.accessTokenTtlMs);
  expect(await getOutcome(getAccount(server, tokens))).toBe('unauthenticated');
  expect(await getOutcome(getAccount(server, await refreshTokens(server, tokens)))).toBe('ok');
});

test('twenty concurrent refreshes rotate the token once', async ({ server }) => {
  const tokens = await signInByMail(server);
  const responses = await runConcurrently(() => refreshTokens(server, tokens));
  expect(new Set(responses.map((response) => response.refresh_token)).size).toBe(1);
  expect(responses[0].refresh_token).not.toBe(tokens.refresh_token);
});

test('reusing a refresh token after the grace period ends the session', async ({ server }) => {
  const previous = await signInByMail(server);
  const current = await refreshTokens(server, previous);
  server.advanceClock(LIMITS.refreshGraceMs);
  expect(await getOutcome(refreshTokens(server, previous))).toBe('invalid_grant');
  expect(await getOutcome(getAccount(server, current))).toBe('unauthenticated');
});

test('a refresh token with a wrong signature does not end the session', async ({ server }) => {
  const tokens = await signInByMail(server);
  const altered = { refresh_token: tokens.refresh_token.replace('.1.', '.7.') };
  expect(await getOutcome(refreshTokens(server, altered))).toBe('invalid_grant');
  expect(await getOutcome(refreshTokens(server, tokens))).toBe('ok');
});

test('a phone session ends after 30 idle days', async ({ server }) => {
  const tokens = await signInByMail(server);
  server.advanceClock(30 * DAY_MS);
  expect(await getOutcome(refreshTokens(server, tokens))).toBe('invalid_grant');
});

test('a session in regular use ends after 180 days', async ({ server }) => {
  let tokens = await signInByMail(server);
  for (let ageDays = 20; ageDays < 180; ageDays += 20) {
    server.advanceClock(20 * DAY_MS);
    tokens = await refreshTokens(server, tokens);
  }
  server.advanceClock(20 * DAY_MS);
  expect(await getOutcome(refreshTokens(server, tokens))).toBe('invalid_grant');
});

test('the socket of an expired session is closed', async ({ server, mira }) => {
  const disconnection = waitForDisconnect(await mira.connect());
  server.advanceClock(LIMITS.phoneIdleTimeoutMs);
  await server.executePeriodicTasks();
  expect(await disconnection).toBe('io server disconnect');
});

test.for(['access_token', 'refresh_token'])(
  'revoking the %s ends the session',
  async (tokenName, { server }) => {
    const tokens = await signInByMail(server);
    await callServer(server, 'revokeToken', { body: { token: tokens[tokenName] } });
    expect(await getOutcome(getAccount(server, tokens))).toBe('unauthenticated');
  },
);

test('signing another device out ends its session and closes its socket', async ({
  server,
  mira,
}) => {
  const tokens = await signInByMail(server, mira.email, { device_name: 'Pixel' });
  const disconnection = waitForDisconnect(
    await connectSocket(server.getUrl(), { token: tokens.access_token }),
  );
  const session = (await listItems(mira, 'listSessions')).find(
    ({ deviceName }) => deviceName === 'Pixel',
  );
  await callOnRecord(mira, 'deleteSession', session);

  expect(await disconnection).toBe('io server disconnect');
  expect(await getOutcome(getAccount(server, tokens))).toBe('unauthenticated');
  expect(await listItems(mira, 'listSessions')).toMatchObject([{ isCurrent: true }]);
});

test('no secret is in the log or in the database in clear', async ({ server }) => {
  const form = await requestLoginForm(server);
  const tokens = await refreshTokens(server, await submitLoginForm(server, form));
  const qrCode = await callServer(server, 'createQrCode', {}, tokens.access_token);
  const openForm = await requestLoginForm(server);
  const [{ dump }] = await server.queryRows(
    `select schema_to_xml('public', false, false, '') as dump`,
  );

  const output = `${dump} ${server.logLines.join('')}`;
  expect(output).toContain(openForm.email);
  expect(output).toContain('/api/auth/login');
  for (const secret of [
    form.code_verifier,
    tokens.access_token,
    tokens.refresh_token.split('.')[2],
    qrCode.code,
  ]) {
    expect(output).not.toContain(secret);
  }
  expect(output).not.toMatch(new RegExp(`\\b(${form.code}|${openForm.code})\\b`));
});

describe('in a browser', () => {
  const postForm = (server, path, form, headers) =>
    fetch(`${server.getUrl()}/api/auth/${path}`, {
      method: 'POST',
      body: new URLSearchParams(form),
      headers,
    });
  const signInWithCookie = async (server, headers) =>
    postForm(
      server,
      'login',
      { ...(await requestLoginForm(server)), token_delivery: 'cookie' },
      headers,
    );
  const getCookieHeader = (response) => ({
    Cookie: response.headers.get('set-cookie').split(';')[0],
  });
  const refreshCookie = (server, response) =>
    postForm(server, 'refresh', { grant_type: 'refresh_token' }, getCookieHeader(response));

  test('the refresh token is only in an HttpOnly cookie', async ({ server }) => {
    const loginResponse = await signInWithCookie(server);
    for (const response of [loginResponse, await refreshCookie(server, loginResponse)]) {
      expect(response.headers.get('set-cookie')).toMatch(/HttpOnly; SameSite=Strict/);
      expect(await response.json()).not.toHaveProperty('refresh_token');
    }
  });

  test('the session ends after 7 idle days, with an OAuth error', async ({ server }) => {
    const response = await signInWithCookie(server);
    server.advanceClock(7 * DAY_MS);
    expect((await (await refreshCookie(server, response)).json()).error).toBe('invalid_grant');
  });

  test('signing out clears the cookie and ends the session', async ({ server }) => {
    const response = await signInWithCookie(server);
    const revocation = await postForm(server, 'revoke', {}, getCookieHeader(response));
    expect(revocation.headers.get('set-cookie')).toContain('Max-Age=0');
    expect((await refreshCookie(server, response)).status).toBe(400);
  });

  test('a form on another site cannot sign the browser in', async ({ server }) => {
    const response = await signInWithCookie(server, { 'Sec-Fetch-Site': 'cross-site' });
    expect(response.status).toBe(403);
    expect(response.headers.get('set-cookie')).toBeNull();
  });
});
