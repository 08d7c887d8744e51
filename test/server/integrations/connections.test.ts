import { integrationCreateSchema, MEGABYTE } from '@deskfolk/contract';
import {
  isPublicAddress,
  runWithGuardedFetch,
} from '@deskfolk/server/modules/integrations/guarded-fetch';
import { noop } from 'es-toolkit';
import { gzipSync } from 'node:zlib';
import { describe, expect } from 'vitest';
import { connectFeed } from '../../support/calendar-feed';
import { test } from '../../support/fixtures';
import { startLoopbackServer } from '../../support/loopback-server';
import { callOnRecord, getOutcome } from '../../support/requests';

const startNotFoundServer = () =>
  startLoopbackServer((_request, response) => response.writeHead(404).end());

describe('with only 127.0.0.1 in INTEGRATION_PRIVATE_HOSTS', () => {
  test.for([
    ['calendar_feed', 'localhost'],
    ['calendar_feed', '[::ffff:127.0.0.1]'],
    ['mcp', 'localhost'],
  ])('a %s at %s receives no request', async ([kind, host], { admin }) => {
    const { port, requests } = await startNotFoundServer();
    const body = { kind, name: 'Private', url: `http://${host}:${port}` };
    expect(await admin.callRoute('createIntegration', { body })).toMatchObject({
      errorCode: 'private_address',
    });
    expect(requests).toEqual([]);
  });

  test('a redirect to another private host is not followed', async ({ admin }) => {
    const target = await startNotFoundServer();
    const { url } = await startLoopbackServer((_request, response) =>
      response.writeHead(302, { Location: `http://localhost:${target.port}` }).end(),
    );
    expect(await connectFeed(admin, url)).toMatchObject({ errorCode: 'private_address' });
    expect(target.requests).toEqual([]);
  });
});

test.for([
  ['10.0.0.1', false],
  ['100.64.0.1', false],
  ['169.254.0.1', false],
  ['0.0.0.0', false],
  ['fd00::1', false],
  ['::7f00:1', false],
  ['64:ff9b::a00:1', false],
  ['11.0.0.1', true],
  ['2a00::1', true],
])('isPublicAddress(%s) is %s', ([address, expected]) => {
  expect(isPublicAddress(address)).toBe(expected);
});

test.for([
  ['unauthorized', (response) => response.writeHead(403).end()],
  ['not_found', (response) => response.writeHead(404).end()],
  ['http_error', (response) => response.writeHead(503).end()],
  ['unreachable', (response) => response.destroy()],
  ['invalid_content', (response) => response.end('<html>Sign in</html>')],
  [
    'too_large',
    (response) =>
      response
        .writeHead(200, { 'Content-Encoding': 'gzip' })
        .end(gzipSync(Buffer.alloc(11 * MEGABYTE))),
  ],
])('a failed feed names the cause %s', async ([errorCode, sendReply], { admin }) => {
  const { url } = await startLoopbackServer((_request, response) => sendReply(response));
  expect(await connectFeed(admin, url)).toMatchObject({
    status: 'error',
    errorCode,
    lastSyncAt: null,
  });
});

test('a server without TLS at an https address is reported as tls_failed', async ({ admin }) => {
  const { url } = await startNotFoundServer();
  expect(await connectFeed(admin, url.replace('http', 'https'))).toMatchObject({
    errorCode: 'tls_failed',
  });
});

test('a server that never responds is reported as a timeout', async ({ server }) => {
  const { url } = await startLoopbackServer(noop);
  const limits = { timeoutMs: 50, maxResponseBytes: 1 };
  expect(
    await getOutcome(runWithGuardedFetch(server.getApp(), limits, (fetch) => fetch(url))),
  ).toBe('timeout');
});

test('webcal addresses are fetched over HTTPS', () => {
  const { url } = integrationCreateSchema.parse({
    kind: 'calendar_feed',
    name: 'A',
    url: 'webcal://acme.example/a.ics',
  });
  expect(url).toBe('https://acme.example/a.ics');
});

test('the address and token reach no response, table or log', async ({ server, admin }) => {
  const { url } = await startNotFoundServer();
  const body = { kind: 'mcp', name: 'Tools', url: `${url}/secret-path`, token: 'secret-token' };
  const response = await admin.callRoute('createIntegration', { body }, { idempotencyKey: 'key' });
  const dump = await server.queryRows(`select schema_to_xml('public', false, false, '')`);
  const listText = await (await admin.fetchRoute('listIntegrations')).text();
  expect(JSON.stringify([response, listText, dump, server.logLines])).not.toMatch(
    /secret-(path|token)/,
  );
});

test('only admins list integrations while the section is off', async ({ portal, admin, mira }) => {
  await callOnRecord(admin, 'updatePortal', portal, { enabledSections: [] });
  expect(await getOutcome(admin.callRoute('listIntegrations'))).toBe('ok');
  expect(await getOutcome(mira.callRoute('listIntegrations'))).toBe('permission_denied');
});
