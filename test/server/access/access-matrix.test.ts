import {
  clientEvents,
  DEFAULT_PERMISSIONS,
  isGranted,
  isPortalRoute,
  routes,
} from '@deskfolk/contract';
import { mapValues } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { getOutcome, updateMember } from '../../support/requests';
import { createTestPortal, createTestUser } from '../../support/test-portal';
import { startTestServer } from '../../support/test-server';
import { createUserClient } from '../../support/user-client';
import { buildSampleRequests, CONFIDENTIAL_TEXT, createSampleRecords } from './sample-requests';

const operations = { ...routes, ...clientEvents };
const listOperationNames = (isMatch) =>
  Object.keys(operations).filter((name) => isMatch(operations[name]));

let server, portal, records, samples, callers;

beforeAll(async () => {
  server = await startTestServer();
  portal = await createTestPortal(server);
  const foreignAdmin = (await createTestPortal(server, 'Globex')).admin;
  const createClient = (getAccessToken) =>
    createUserClient({ portalId: portal.id, getServerUrl: server.getUrl, getAccessToken });
  callers = {
    foreignAdmin,
    foreignAdminWithPortalId: createClient(foreignAdmin.getAccessToken),
    anonymous: createClient(() => ''),
    pending: await createTestUser(server, { displayName: 'Pending', portalId: portal.id }),
    suspended: await portal.addMember('Suspended'),
    restricted: await portal.addMember('Restricted'),
    colleague: await portal.addMember('Colleague'),
  };
  await updateMember(portal.admin, callers.suspended, { role: 'admin', status: 'suspended' });
  records = await createSampleRecords(server, portal, callers.pending);
  samples = buildSampleRequests(records, server.getUrl());
});
afterAll(() => server.stop());

function callOperation(caller, name) {
  const [, request] = samples[name];
  return name in routes ? caller.callRoute(name, request) : caller.emitEvent(name, request);
}

/** A request that names a hidden record must be refused, and no response may contain one. */
async function expectRecordsHidden(caller, name, hiddenRecords) {
  const hiddenIds = new RegExp(hiddenRecords.map((record) => record.id).join('|'));
  const response = callOperation(caller, name);
  // The bulk decision skips unknown ids, so only its response is checked.
  if (hiddenIds.test(JSON.stringify(samples[name])) && name !== 'decideAccessRequests') {
    expect(await getOutcome(response)).toBeOneOf(['not_found', 'unknown_person']);
    return;
  }
  const responseText = JSON.stringify((await response) ?? null);
  expect(responseText).not.toMatch(hiddenIds);
  expect(responseText).not.toContain(CONFIDENTIAL_TEXT);
}

test('every route and socket event has a sample request with its access rule', () => {
  expect(mapValues(operations, ({ access }) => access)).toEqual(
    mapValues(samples, ([access]) => access),
  );
});

test.for(Object.keys(routes))('the sample request of %s is valid', (name) => {
  const [, request = {}] = samples[name];
  for (const part of ['params', 'query', 'body']) {
    expect(routes[name][part]?.safeParse(request[part] ?? {}).error).toBeUndefined();
  }
});

test.for(listOperationNames(({ access }) => access !== 'public'))(
  '%s refuses an anonymous caller',
  async (name) => {
    expect(await getOutcome(callOperation(callers.anonymous, name))).toBe('unauthenticated');
  },
);

test.for(
  listOperationNames(
    ({ access, method, params }) =>
      access === 'account' && (method === 'get' || (method === 'delete' && params)),
  ),
)('%s hides the records of other accounts', (name) =>
  expectRecordsHidden(callers.foreignAdminWithPortalId, name, Object.values(records)),
);

describe.for(listOperationNames(isPortalRoute))('%s', (name) => {
  test.for([
    ['pending', 'not_a_member'],
    ['suspended', 'membership_suspended'],
    ['foreignAdminWithPortalId', 'not_a_member'],
  ])('refuses the caller %s with %s', async ([callerName, expectedCode]) => {
    expect(await getOutcome(callOperation(callers[callerName], name))).toBe(expectedCode);
  });

  test('hides the records from the admin of another portal', () =>
    expectRecordsHidden(callers.foreignAdmin, name, Object.values(records)));
});

test.for(
  listOperationNames((operation) => isPortalRoute(operation) && operation.access !== 'admin'),
)('%s hides the records of projects and chats from a colleague outside them', (name) => {
  const { project, task, decision, event, result, chat, message, run, action, file } = records;
  return expectRecordsHidden(callers.colleague, name, [
    project,
    task,
    decision,
    event,
    result,
    chat,
    message,
    run,
    action,
    file,
  ]);
});

test.for(
  listOperationNames((operation) => isPortalRoute(operation) && operation.access !== 'member'),
)('%s refuses a member who lacks only its permission', async (name) => {
  const permissions = DEFAULT_PERMISSIONS.filter(
    (permission) => !isGranted([permission], operations[name].access),
  );
  await updateMember(portal.admin, callers.restricted, { permissions });
  expect(await getOutcome(callOperation(callers.restricted, name))).toBe('permission_denied');
});
