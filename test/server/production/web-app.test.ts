import { createWebApp } from '@deskfolk/server/http/web-app';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { createTemporaryDirectory } from '../../support/deployment';

const PAGE = '<!DOCTYPE html>';
const SCRIPT = 'render();\n'.repeat(1000);
const SCRIPT_PATH = '/_expo/static/js/web/index-0123.js';

async function requestPath(path, headers) {
  const directory = await createTemporaryDirectory();
  await mkdir(join(directory, dirname(SCRIPT_PATH)), { recursive: true });
  await writeFile(join(directory, SCRIPT_PATH), SCRIPT);
  await writeFile(join(directory, `${SCRIPT_PATH}.gz`), gzipSync(SCRIPT));
  await writeFile(join(directory, 'index.html'), PAGE);
  const response = await createWebApp(directory).request(path, { headers });
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: Buffer.from(await response.arrayBuffer()),
  };
}

test('a script is compressed for a client that accepts gzip', async () => {
  const { headers, body } = await requestPath(SCRIPT_PATH, { 'Accept-Encoding': 'gzip' });
  expect(headers).toMatchObject({ 'content-encoding': 'gzip', vary: 'Accept-Encoding' });
  expect(String(gunzipSync(body))).toBe(SCRIPT);
});

test.for([
  ['a hashed asset', SCRIPT_PATH, 200, 'public, max-age=31536000, immutable'],
  ['a missing asset', '/assets/missing.png', 404, 'no-cache'],
  ['the page', '/', 200, 'no-cache'],
])('%s has its cache policy', async ([, path, status, cacheControl]) => {
  expect(await requestPath(path)).toMatchObject({
    status,
    headers: { 'cache-control': cacheControl },
  });
});

test.for(['/chats/cht_1', '/%00', '/..%2fpackage.json'])('%s gets the page', async (path) => {
  expect(String((await requestPath(path)).body)).toBe(PAGE);
});

test('the page has the security headers', async () => {
  expect((await requestPath('/')).headers).toMatchObject({
    'content-security-policy': expect.stringMatching(/default-src 'self'.*frame-ancestors 'none'/),
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
  });
});
