import { HOUR_MS } from '@deskfolk/contract';
import { expect } from 'vitest';
import { createAgentTest } from '../../support/agent-fixture';
import { buildCalendar, publishFeed } from '../../support/calendar-feed';
import { callOnRecord, getOutcome, listItems, listValues } from '../../support/requests';

const test = createAgentTest();

const WEEKLY = [
  'UID:weekly',
  'SUMMARY:All hands',
  'DTSTART;TZID=Europe/Madrid:20300101T090000',
  'DURATION:PT1H',
  'RRULE:FREQ=WEEKLY',
];
const HOLIDAY = ['UID:holiday', 'SUMMARY:Día festivo', 'DTSTART;VALUE=DATE:20310330'];
const RANGE = { from: '2031-03-24T00:00:00Z', to: '2031-04-07T00:00:00Z' };

test('feed events are merged, paged and counted with the others', async ({
  fixture,
  portal,
  mira,
}) => {
  await publishFeed(portal.admin, WEEKLY, HOLIDAY);
  await fixture.createEvent();
  const query = { ...RANGE, limit: 2, includeCount: true };
  const firstPage = await mira.callRoute('listEvents', { query });
  const secondPage = await mira.callRoute('listEvents', {
    query: { ...query, cursor: firstPage.nextCursor },
  });

  expect([...firstPage.items, ...secondPage.items]).toMatchObject([
    { title: 'All hands', start: '2031-03-25T08:00:00.000Z' },
    { title: 'Sync', integrationId: null },
    { title: 'Día festivo' },
    { title: 'All hands', start: '2031-04-01T07:00:00.000Z' },
  ]);
  expect(secondPage).toMatchObject({ totalCount: 4, nextCursor: null });
});

test("an all-day event spans the viewer's day, also when the clocks change", async ({
  portal,
  mira,
}) => {
  await publishFeed(portal.admin, HOLIDAY);
  await mira.callRoute('updateSettings', { body: { timeZone: 'Europe/Madrid' } });
  expect(await listItems(mira, 'listEvents')).toMatchObject([
    { isAllDay: true, start: '2031-03-29T23:00:00.000Z', end: '2031-03-30T22:00:00.000Z' },
  ]);
});

test('a distant range is expanded without another request', async ({ portal, mira }) => {
  const { requests } = await publishFeed(portal.admin, WEEKLY);
  const range = { from: '2050-01-01T00:00:00Z', to: '2050-01-08T00:00:00Z' };
  expect(await listValues(mira, 'listEvents', 'start', range)).toEqual([
    '2050-01-04T08:00:00.000Z',
  ]);
  expect(requests).toHaveLength(1);
});

test('more readers of a distant year than pooled connections all get its events', async ({
  portal,
  mira,
}) => {
  await publishFeed(portal.admin, WEEKLY);
  const range = { from: '2050-01-01T00:00:00Z', to: '2050-01-08T00:00:00Z' };
  const results = await Promise.all(
    Array.from({ length: 15 }, () => listValues(mira, 'listEvents', 'start', range)),
  );
  expect(results).toEqual(Array(15).fill(['2050-01-04T08:00:00.000Z']));
});

test('an instance moved from a distant year appears at its new time', async ({ portal, mira }) => {
  const moved = [
    'UID:weekly',
    'SUMMARY:Moved',
    'RECURRENCE-ID;TZID=Europe/Madrid:20500104T090000',
    'DTSTART:20310326T120000Z',
    'DURATION:PT1H',
  ];
  await publishFeed(portal.admin, WEEKLY, moved);
  expect(await listValues(mira, 'listEvents', 'title', RANGE)).toEqual([
    'All hands',
    'Moved',
    'All hands',
  ]);
});

test('a feed event can be opened but not changed', async ({ portal, mira }) => {
  const { integration } = await publishFeed(portal.admin, HOLIDAY);
  const [event] = await listItems(mira, 'listEvents');
  expect(await callOnRecord(mira, 'getEvent', event)).toMatchObject({
    integrationId: integration.id,
    createdBy: null,
    canEdit: false,
  });
  expect(await getOutcome(callOnRecord(mira, 'deleteEvent', event))).toBe('permission_denied');
});

test('an agent finds a feed event and cites it', async ({ fixture, portal }) => {
  await publishFeed(portal.admin, WEEKLY, HOLIDAY);
  await fixture.callTool('search_events', { search: 'dia' });
  expect((await fixture.listAgentMessages())[0].card.sources).toMatchObject([
    { type: 'project' },
    { type: 'event', title: 'Día festivo' },
  ]);
});

test('a failed sync keeps the last good copy', async ({ portal, mira }) => {
  const { integration, reply } = await publishFeed(portal.admin, HOLIDAY);
  reply.status = 500;
  expect(await callOnRecord(portal.admin, 'testIntegration', integration)).toMatchObject({
    status: 'error',
    lastSyncAt: integration.lastSyncAt,
  });
  expect(await listValues(mira, 'listEvents', 'title')).toEqual(['Día festivo']);
});

test('the schedule replaces the events', async ({ server, portal, mira }) => {
  // The feeds of earlier tests would be due too, and their servers have stopped.
  await server.queryRows('delete from integrations');
  const { reply } = await publishFeed(portal.admin, HOLIDAY);
  reply.body = buildCalendar();
  server.advanceClock(HOUR_MS);
  await server.executePeriodicTasks();
  await expect.poll(() => listItems(mira, 'listEvents'), { timeout: 20_000 }).toEqual([]);
});

test.for([
  ['updateIntegration', { enabled: false }],
  ['deleteIntegration', undefined],
])('%s with %j hides the events', async ([routeName, body], { portal, mira }) => {
  const { integration } = await publishFeed(portal.admin, HOLIDAY);
  await callOnRecord(portal.admin, routeName, integration, body);
  expect(await listItems(mira, 'listEvents')).toEqual([]);
});
