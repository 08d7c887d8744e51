import { callRoute, LIMITS } from '@deskfolk/contract';
import { afterEach, expect, test, vi } from 'vitest';

function getTaskWith(fetchResponse) {
  vi.stubGlobal('fetch', vi.fn(fetchResponse));
  return callRoute(
    'getTask',
    { params: { id: 'a/b' } },
    { serverUrl: 'https://acme.example' },
  ).catch((error) => error);
}

afterEach(() => {
  vi.unstubAllGlobals();
  vi.useRealTimers();
});

test('path parameters are encoded', async () => {
  await getTaskWith(async () => Response.json({}));
  expect(fetch.mock.calls[0][0]).toBe('https://acme.example/api/tasks/a%2Fb');
});

test('a problem keeps its code and status, also when the code is unknown', async () => {
  const problem = {
    type: 'about:blank',
    title: 'Conflict',
    status: 409,
    code: 'newer_code',
    detail: 'Refused.',
  };
  expect(await getTaskWith(async () => Response.json(problem, { status: 409 }))).toMatchObject({
    code: 'newer_code',
    status: 409,
  });
});

test.for([
  ['an HTML page', '<html>'],
  ['JSON outside the contract', '{"id":7}'],
])('%s is an invalid response', async ([, body]) => {
  expect((await getTaskWith(async () => new Response(body))).code).toBe('invalid_response');
});

test('a network failure is reported as unreachable', async () => {
  expect(
    (await getTaskWith(() => Promise.reject(new TypeError('Network request failed')))).code,
  ).toBe('unreachable');
});

test('a request without a response times out', async () => {
  vi.useFakeTimers();
  const failure = getTaskWith(() => new Promise(() => {}));
  await vi.advanceTimersByTimeAsync(LIMITS.requestTimeoutMs);
  expect((await failure).code).toBe('timeout');
});
