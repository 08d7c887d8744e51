import { expect } from 'vitest';
import { test } from '../../support/fixtures';
import {
  getOutcome,
  listItems,
  listValues,
  requestAccess,
  runConcurrently,
} from '../../support/requests';
import { createTestUser } from '../../support/test-portal';

const PAGED_ROUTE_NAMES = [
  'listAccessRequests',
  'listActivity',
  'listChats',
  'listDecisions',
  'listEvents',
  'listMembers',
  'listNames',
  'listNotifications',
  'listPeople',
  'listProjects',
  'listTasks',
  'searchMessages',
];

async function collectPages(user, routeName, cursor) {
  const { items, nextCursor } = await user.callRoute(routeName, { query: { limit: 2, cursor } });
  return nextCursor ? [items, ...(await collectPages(user, routeName, nextCursor))] : [items];
}

test('every list pages through equal sort values without gaps or repeats', async ({
  server,
  portal,
  admin,
}) => {
  await runConcurrently(async () => {
    const createRecord = (routeName, body) => admin.callRoute(routeName, { body });
    const projectId = (await createRecord('createProject', { name: 'Équal' })).id;
    await createRecord('createTask', { projectId, title: 'Equal' });
    await createRecord('createDecision', { projectId, statement: 'Equal' });
    await createRecord('createEvent', {
      title: 'Equal',
      start: '2099-01-05T09:00:00Z',
      end: '2099-01-05T10:00:00Z',
    });
    await createRecord('createDepartment', { name: 'Equal' });
    await admin.sendMessage((await createRecord('createChat', { title: 'Equal' })).id, 'Equal');
    await portal.addMember('Équal');
    await requestAccess(await createTestUser(server, { displayName: 'Equal' }), portal);
  }, 5);

  for (const routeName of PAGED_ROUTE_NAMES) {
    const pages = await collectPages(admin, routeName);
    expect(pages, routeName).toHaveLength(3);
    expect(pages.flat(), routeName).toEqual(await listItems(admin, routeName));
  }
});

test('an insertion before the cursor does not shift the next page', async ({ mira }) => {
  for (const name of ['B', 'C']) await mira.callRoute('createProject', { body: { name } });
  const { nextCursor } = await mira.callRoute('listProjects', { query: { limit: 1 } });
  await mira.callRoute('createProject', { body: { name: 'A' } });
  expect(await listValues(mira, 'listProjects', 'name', { cursor: nextCursor })).toEqual(['C']);
});

test.for(['text', '[]', '["2027-02-30","now",1]'])(
  'the cursor %s is refused',
  async (cursorText, { admin }) => {
    const cursor = Buffer.from(cursorText).toString('base64url');
    expect(await getOutcome(listItems(admin, 'listTasks', { cursor }))).toBe('invalid_input');
  },
);
