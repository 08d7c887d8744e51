import { startGateway } from '@deskfolk/dev/server/gateway';
import { once } from 'node:events';
import { createServer, get } from 'node:http';
import { afterEach, beforeEach, expect, test } from 'vitest';

let api, metro, gateway, options;

const getUrl = (server) => `http://127.0.0.1:${server.address().port}`;
const fetchText = async (path) => (await fetch(getUrl(gateway) + path)).text();

async function startUpstream(name) {
  const server = createServer((_request, response) => response.end(name));
  server.on('upgrade', (_request, socket) => {
    socket.on('error', () => socket.destroy());
    socket.write(
      `HTTP/1.1 101 Switching Protocols\r\nConnection: Upgrade\r\nUpgrade: websocket\r\nServer: ${name}\r\n\r\n`,
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}

async function upgradeConnection(path) {
  const request = get(getUrl(gateway) + path, {
    headers: { Connection: 'Upgrade', Upgrade: 'websocket' },
  });
  const [response, socket] = await once(request, 'upgrade');
  return { upstreamName: response.headers.server, socket };
}

beforeEach(async () => {
  api = await startUpstream('api');
  metro = await startUpstream('metro');
  options = { host: '127.0.0.1', port: 0, apiUrl: getUrl(api), metroUrl: getUrl(metro) };
  gateway = await startGateway(options);
});
afterEach(() => [gateway, api, metro].forEach((server) => server.close()));

const ROUTES = [
  ['/api/health', 'api'],
  ['/socket.io/?EIO=4', 'api'],
  ['/hot', 'metro'],
  ['/apiary', 'metro'],
];

test.each(ROUTES)('a request for %s reaches %s', async (path, expectedName) => {
  expect(await fetchText(path)).toBe(expectedName);
});

test.each(ROUTES)('a WebSocket at %s reaches %s', async (path, expectedName) => {
  const { upstreamName, socket } = await upgradeConnection(path);
  socket.destroy();
  expect(upstreamName).toBe(expectedName);
});

test('the gateway survives a WebSocket reset', async () => {
  const { socket } = await upgradeConnection('/hot');
  socket.resetAndDestroy();
  expect(await fetchText('/')).toBe('metro');
});

test('an unreachable upstream gives 502', async () => {
  await once(metro.close(), 'close');
  expect((await fetch(getUrl(gateway))).status).toBe(502);
});

test('a port in use is reported with the setting to change', async () => {
  await expect(startGateway({ ...options, port: gateway.address().port })).rejects.toThrow(
    /EADDRINUSE.*Set another PORT/,
  );
});
