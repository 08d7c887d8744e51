import { LIMITS, SECOND_MS } from '@deskfolk/contract';
import { device } from '../support/device';
import { disconnectNetwork } from '../support/fake-socket';
import { launchApp, launchSignedIn, settlePromise, signIn } from '../support/headless-app';
import { injectFaults, listRequests } from '../support/memory-server';
import { SCOPE, task } from '../support/records';
import { database } from '../support/server-database';

let app;
beforeEach(async () => {
  app = await launchSignedIn();
});

const requestTask = () => app.callApi(SCOPE, 'getTask', { params: { id: task.id } });

test('a token near its expiry is refreshed before the request', async () => {
  await jest.advanceTimersByTimeAsync(LIMITS.accessTokenTtlMs - SECOND_MS);
  expect(await settlePromise(requestTask())).toEqual(task);
  expect(listRequests('refreshTokens')).toHaveLength(1);
  expect(listRequests('getTask')).toHaveLength(1);
});

test('concurrent requests that get 401 share one refresh', async () => {
  database.accessTokens = [];
  const responses = await settlePromise(Promise.all([requestTask(), requestTask(), requestTask()]));
  expect(responses).toEqual([task, task, task]);
  expect(listRequests('refreshTokens')).toHaveLength(1);
});

test('the session continues after a restart', async () => {
  app = await launchApp();
  expect(await settlePromise(requestTask())).toEqual(task);
});

test('a 401 with a revoked refresh token ends the session', async () => {
  Object.assign(database, { accessTokens: [], userIdsByRefreshToken: {} });
  await settlePromise(requestTask());
  expect(app.getSessionScope().userId).toBe('');
  expect(device.keychain.size).toBe(0);
});

test('a 401 for a token that was just refreshed ends the session', async () => {
  injectFaults('getTask', 'unauthenticated', 'unauthenticated');
  await settlePromise(requestTask());
  expect(app.getSessionScope().userId).toBe('');
});

test('an expired token does not end the session while offline', async () => {
  await jest.advanceTimersByTimeAsync(LIMITS.accessTokenTtlMs);
  disconnectNetwork();
  expect(await settlePromise(requestTask())).toMatchObject({ code: 'unreachable' });
  expect(app.getSessionScope()).toEqual(SCOPE);
});

test.each([
  ['internal_error', 'internal_error'],
  ['timeout', 'lost_response'],
  ['invalid_response', { status: 502, body: '<h1>Bad Gateway</h1>' }],
])('a refresh that fails with %s keeps the session', async (expectedCode, fault) => {
  database.accessTokens = [];
  injectFaults('refreshTokens', fault);
  expect(await settlePromise(requestTask())).toMatchObject({ code: expectedCode });
  expect(app.getSessionScope()).toEqual(SCOPE);
});

test.each([
  ['success', []],
  ['refusal', ['invalid_grant']],
])(
  "the late %s of an earlier session's refresh leaves the new session alone",
  async (_outcome, faults) => {
    await jest.advanceTimersByTimeAsync(LIMITS.accessTokenTtlMs);
    injectFaults('refreshTokens', ...faults);
    const request = requestTask();
    await jest.advanceTimersByTimeAsync(0);
    await app.endSession();
    await signIn(app);
    const expectedKeychain = new Map(device.keychain);

    await settlePromise(request);
    expect(device.keychain).toEqual(expectedKeychain);
  },
);

test('membership_suspended leaves the portal and wipes only its cache', async () => {
  const otherKey = app.buildQueryKey({ ...SCOPE, portalId: 'por_other' }, 'getTask');
  app.queryClient.setQueryData(app.buildQueryKey(SCOPE, 'getTask'), task);
  app.queryClient.setQueryData(otherKey, task);
  injectFaults('getTask', 'membership_suspended');
  await settlePromise(requestTask());

  app = await launchApp();
  expect(app.getSessionScope()).toEqual({ ...SCOPE, portalId: null });
  expect(app.queryClient.getQueriesData({})).toEqual([[otherKey, task]]);
});

test.each(['permission_denied', 'not_a_member', 'outside_access'])(
  'a 403 with %s keeps the portal',
  async (code) => {
    injectFaults('getTask', code);
    expect(await settlePromise(requestTask())).toMatchObject({ code, status: 403 });
    expect(app.getSessionScope()).toEqual(SCOPE);
  },
);

test('the refresh token is stored only in the secure store, and the access token nowhere', () => {
  const [refreshToken] = Object.keys(database.userIdsByRefreshToken);
  const storedText = JSON.stringify([...device.storage]);
  expect([...device.keychain.values()]).toEqual([refreshToken]);
  expect(storedText).not.toContain(refreshToken);
  expect(storedText).not.toContain(database.accessTokens[0]);
});

test('a socket whose token is rejected connects with a refreshed one', async () => {
  database.accessTokens = [];
  app.openSocket(SCOPE);
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  expect(app.useConnection.getState().status).toBe('online');
});

test('a socket whose refreshed token is rejected too does not retry in a tight loop', async () => {
  injectFaults('handshake', ...Array(100).fill('unauthenticated'));
  app.openSocket(SCOPE);
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  expect(listRequests('handshake')).toHaveLength(2);
});
