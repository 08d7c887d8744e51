import { DEMO_CALENDAR_PATH } from '@deskfolk/dev/server/demo-calendar';
import { startGateway } from '@deskfolk/dev/server/gateway';
import { seedEmptyDatabase } from '@deskfolk/dev/server/seed/index';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { connectFeed } from '../support/calendar-feed';
import { startDemoServer } from './demo-server';

let server, mira;

beforeAll(async () => {
  ({ server, mira } = await startDemoServer());
});
afterAll(() => server.stop());

const listItems = async (routeName, request = {}) =>
  (await mira.callRoute(routeName, request)).items;

test('Mira is an admin of Acme and a member of Harbour Works', async () => {
  expect(await listItems('listPortals')).toMatchObject([
    { name: 'Acme', role: 'admin' },
    { name: 'Harbour Works', role: 'member' },
  ]);
});

test('due dates are relative to today', async () => {
  expect(
    await listItems('listTasks', { query: { overdue: true, assigneeId: mira.id } }),
  ).toMatchObject([{ title: 'Sign off the price list', dueDate: '2030-03-11' }]);
});

test('event times are local to the given time zone', async () => {
  expect(await listItems('listEvents', { query: { search: 'Supplier call' } })).toMatchObject([
    { start: '2030-03-12T13:30:00.000Z' },
  ]);
});

test('some chats have unread messages', async () => {
  expect(await listItems('listChats')).toMatchObject([
    { title: 'Spring launch', unreadCount: 3 },
    { title: 'Priya Nair', unreadCount: 0 },
    { title: 'General', unreadCount: 1 },
  ]);
});

test('the sample files have their real types', async () => {
  expect((await listItems('listFiles')).map((file) => file.mimeType).sort()).toEqual([
    'application/pdf',
    'image/png',
    'text/csv',
    'text/markdown',
    'text/markdown',
  ]);
});

test('the calendar feed of the gateway has events in any month', async () => {
  const gateway = await startGateway({ host: '127.0.0.1', port: 0 });
  await connectFeed(mira, `http://127.0.0.1:${gateway.address().port}${DEMO_CALENDAR_PATH}`);
  gateway.close();
  const query = { search: 'Payday', from: '2030-03-12T00:00:00Z', limit: 1 };
  expect(await listItems('listEvents', { query })).toMatchObject([
    { start: '2030-03-24T23:00:00.000Z', isAllDay: true },
  ]);
});

test('one access request is pending', async () => {
  expect(await listItems('listAccessRequests')).toMatchObject([
    { displayName: 'Noor Haddad', status: 'pending' },
  ]);
});

test('seeding again adds nothing', async () => {
  const countTasks = () => server.queryRows('select count(*) from tasks');
  const expectedCount = await countTasks();
  await seedEmptyDatabase(server.getApp(), 'Europe/Madrid');
  expect(await countTasks()).toEqual(expectedCount);
});
