import { LIMITS, routes } from '@deskfolk/contract';
import { expect } from 'vitest';
import { test } from '../../support/fixtures';

test('the OpenAPI document describes every route', async ({ server }) => {
  const { paths } = await (await fetch(`${server.getUrl()}/api/openapi.json`)).json();
  for (const [name, route] of Object.entries(routes)) {
    const operation = paths[route.path.replace(/:(\w+)/g, '{$1}')][route.method];
    const parameterNames = (operation.parameters ?? [])
      .filter((parameter) => parameter.in !== 'header')
      .map((parameter) => parameter.name);

    expect(operation.operationId).toBe(name);
    expect(parameterNames).toEqual(Object.keys({ ...route.params?.shape, ...route.query?.shape }));
    expect('requestBody' in operation, name).toBe('body' in route);
    expect('content' in operation.responses[route.status ?? 200], name).toBe(route.status !== 204);
  }
});

test.for([
  ['an unknown path', '/unknown', '{}', 404, 'not_found'],
  ['malformed JSON', '/auth/code', '{', 400, 'invalid_input'],
  ['a null body', '/auth/code', 'null', 400, 'invalid_input'],
  [
    'an oversized body',
    '/auth/code',
    ' '.repeat(LIMITS.requestBodyBytes + 1),
    413,
    'payload_too_large',
  ],
])('%s gives a problem response', async ([, path, body, status, code], { server }) => {
  const response = await fetch(`${server.getUrl()}/api${path}`, { method: 'POST', body });
  expect(response.status).toBe(status);
  expect(response.headers.get('content-type')).toBe('application/problem+json');
  expect(await response.json()).toMatchObject({ status, code });
});

test('the connection stays usable after an oversized body', async ({ server }) => {
  const request = { method: 'POST', body: ' '.repeat(LIMITS.requestBodyBytes + 1) };
  for (let requestIndex = 0; requestIndex < 5; requestIndex++) {
    const response = await fetch(`${server.getUrl()}/api/auth/code`, request);
    expect((await response.json()).code).toBe('payload_too_large');
  }
});

test('a portal route requires X-Portal-Id', async ({ mira }) => {
  await expect(mira.callRoute('listProjects', {}, { portalId: null })).rejects.toThrow(
    /^x-portal-id: /,
  );
});

test.for([' ', 'a\0b', '\ud800', 'a'.repeat(LIMITS.nameLength + 1), 7])(
  'the invalid name %j is refused with its field name',
  async (name, { admin }) => {
    await expect(admin.callRoute('createProject', { body: { name } })).rejects.toThrow(/^name: /);
  },
);
