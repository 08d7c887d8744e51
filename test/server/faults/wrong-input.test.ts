import {
  acceptsIdempotencyKey,
  buildHeaders,
  clientEvents,
  isPortalRoute,
  LIMITS,
  routes,
} from '@deskfolk/contract';
import { randomUUID } from 'node:crypto';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { getOutcome, waitForDisconnect } from '../../support/requests';
import { createTestPortal, createTestUser } from '../../support/test-portal';
import { startTestServer } from '../../support/test-server';
import { connectSocket } from '../../support/user-client';
import { buildSampleRequests, createSampleRecords } from '../access/sample-requests';
import { emitRawEvent, sendRawRequest } from './raw-requests';
import { generateMutations, UNSTORABLE_VALUES } from './wrong-values';

const WRONG_HEADER_VALUES = ['\u00ed\u00a0\u0080', 'a'.repeat(5000)];
const MALFORMED_BODY = Buffer.from('{"\xff\0', 'latin1');

let server, admin, records, samples;

beforeAll(async () => {
  server = await startTestServer();
  const portal = await createTestPortal(server);
  admin = portal.admin;
  const requester = await createTestUser(server, { displayName: 'Pending' });
  records = await createSampleRecords(server, portal, requester);
  samples = buildSampleRequests(records, `${server.getUrl()}/api/missing`);
});
afterAll(() => server.stop());

async function sendRequest(name, changes) {
  const headers = buildHeaders({
    accessToken: await admin.getAccessToken(),
    portalId: admin.portalId,
    idempotencyKey: randomUUID(),
  });
  const [, sample] = samples[name];
  return sendRawRequest(server.getUrl(), routes[name], {
    ...sample,
    ...changes,
    headers: { ...headers, ...changes.headers },
  });
}

function expectHandled({ status, detail }, { description, mustBeRefused = true }) {
  expect.soft(status, description).toBeLessThan(500);
  if (!mustBeRefused) return;
  expect.soft(status, description).toBeGreaterThanOrEqual(400);
  expect.soft(detail, description).toBeTruthy();
}

function listHeaderNames(route) {
  return [
    'Authorization',
    ...(isPortalRoute(route) ? ['X-Portal-Id'] : []),
    ...(acceptsIdempotencyKey(route) ? ['Idempotency-Key'] : []),
  ];
}

const listRouteNames = (isMatch) => Object.keys(routes).filter((name) => isMatch(routes[name]));

const ROUTE_PARTS = ['params', 'query', 'body'].flatMap((part) =>
  listRouteNames((route) => route[part]).map((name) => [name, part]),
);

test.for(ROUTE_PARTS)('%s handles wrong values in its %s', async ([name, part]) => {
  const route = routes[name];
  const [, sample = {}] = samples[name];
  const isJson = part === 'body' && !route.bodyFormat;
  for (const mutation of generateMutations(route[part], sample[part] ?? {}, { isJson })) {
    expectHandled(await sendRequest(name, { [part]: mutation.input }), mutation);
  }
});

test.for(listRouteNames((route) => route.access !== 'public'))(
  '%s refuses wrong headers',
  async (name) => {
    for (const headerName of listHeaderNames(routes[name])) {
      for (const value of WRONG_HEADER_VALUES) {
        const outcome = await sendRequest(name, { headers: { [headerName]: value } });
        expectHandled(outcome, { description: headerName });
      }
    }
  },
);

test.for(listRouteNames((route) => route.body && route.bodyFormat !== 'form'))(
  '%s refuses a malformed body',
  async (name) => {
    expect(await sendRequest(name, { rawBody: MALFORMED_BODY })).toMatchObject({
      code: 'invalid_input',
    });
  },
);

test.for([
  ['NUL', 'a\0b', 400],
  ['more than 16 kB', 'a'.repeat(17_000), 431],
])('a header with %s is refused', async ([, value, expectedStatus]) => {
  const connection = connect(new URL(server.getUrl()).port, '127.0.0.1');
  connection.end(`GET /api/me HTTP/1.1\r\nHost: 127.0.0.1\r\nX-Portal-Id: ${value}\r\n\r\n`);
  expect(await text(connection)).toContain(`HTTP/1.1 ${expectedStatus}`);
});

test.for(Object.entries(UNSTORABLE_VALUES))(
  'an edit of a proposal with %s is refused',
  async ([description, value]) => {
    const payload = { title: value };
    const decisions = [{ actionId: records.action.id, decision: 'approve', payload }];
    const { socket } = await admin.connect();

    expectHandled(await sendRequest('editAction', { body: { payload } }), { description });
    expectHandled(
      await emitRawEvent(socket, 'action:decide', { runId: records.run.id, decisions }),
      { description },
    );
  },
);

test.for(Object.keys(clientEvents))('%s handles wrong values in its payload', async (name) => {
  const { socket } = await admin.connect();
  const [, sample] = samples[name];
  for (const mutation of generateMutations(clientEvents[name].payload, sample, { isJson: true })) {
    expectHandled(await emitRawEvent(socket, name, mutation.input), mutation);
  }
});

test.for(['token', 'portalId'])('a handshake with a wrong %s is refused', async (fieldName) => {
  const auth = { token: await admin.getAccessToken(), portalId: admin.portalId };
  for (const value of [...Object.values(UNSTORABLE_VALUES), 7, {}]) {
    const connecting = connectSocket(server.getUrl(), { ...auth, [fieldName]: value });
    expect(await getOutcome(connecting)).toBe('unauthenticated');
  }
});

test('unknown events and events without a callback leave the socket usable', async () => {
  const { socket } = await admin.connect();
  for (const name of ['error', 'commands', '__proto__', ...Object.keys(clientEvents)]) {
    socket.emit(name);
  }
  expect(await emitRawEvent(socket, 'message:send', {})).toMatchObject({ code: 'invalid_input' });
});

test.for([
  ['malformed', '2{'],
  ['oversized', `2["message:send","${'a'.repeat(LIMITS.requestBodyBytes)}"]`],
])('a packet that is %s closes only its own socket', async ([, packet]) => {
  const otherConnection = await admin.connect();
  const connection = await connectSocket(server.getUrl(), { token: await admin.getAccessToken() });
  connection.socket.io.engine.send(packet);
  await waitForDisconnect(connection);

  await admin.sendMessage(records.chat.id, 'Still here');
  expect(otherConnection.socket.connected).toBe(true);
});
