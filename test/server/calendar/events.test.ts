import { describe, expect } from 'vitest';
import { test } from '../../support/fixtures';
import {
  callOnRecord,
  flushMails,
  getOutcome,
  listItems,
  runConcurrently,
} from '../../support/requests';

/** A UTC time on Monday, 5 January 2026. */
const buildInstant = (time) => `2026-01-05T${time}:00.000Z`;
const buildRange = (startTime, endTime) => ({
  start: buildInstant(startTime),
  end: buildInstant(endTime),
});
const createEvent = (user, fields) =>
  user.callRoute('createEvent', {
    body: { title: 'Review', ...buildRange('10:00', '11:00'), ...fields },
  });

test.beforeEach(({ server }) => {
  server.setClock(buildInstant('00:00'));
});

describe('an event', () => {
  test('must end after its start, also after a partial edit', async ({ mira }) => {
    expect(await getOutcome(createEvent(mira, { end: '2026-01-05T23:00:00+13:00' }))).toBe(
      'end_before_start',
    );
    expect(
      await getOutcome(
        callOnRecord(mira, 'updateEvent', await createEvent(mira), {
          start: buildInstant('11:00'),
        }),
      ),
    ).toBe('end_before_start');
  });

  test('is listed in every range that it overlaps', async ({ mira }) => {
    const overnight = await createEvent(mira, {
      start: '2026-01-04T22:00:00Z',
      end: buildInstant('02:00'),
    });
    await createEvent(mira, { start: '2026-01-04T22:00:00Z', end: buildInstant('00:00') });
    const query = { from: buildInstant('00:00'), to: buildInstant('12:00'), includeCount: true };
    expect(await mira.callRoute('listEvents', { query })).toMatchObject({
      items: [overnight],
      totalCount: 1,
    });
  });

  test("is visible but read-only to its project's members", async ({ mira, jonas, project }) => {
    const event = await createEvent(mira, { projectId: project.id });
    expect((await callOnRecord(jonas, 'getEvent', event)).canEdit).toBe(false);
    expect(await getOutcome(callOnRecord(jonas, 'deleteEvent', event))).toBe('permission_denied');
  });

  test('notifies its attendees', async ({ mira, jonas }) => {
    const event = await createEvent(mira, { attendeeIds: [jonas.id] });
    expect(await listItems(jonas, 'listNotifications')).toMatchObject([
      { kind: 'invitation', refId: event.id },
    ]);
  });

  test('can be left by an attendee', async ({ mira, jonas }) => {
    await callOnRecord(jonas, 'leaveEvent', await createEvent(mira, { attendeeIds: [jonas.id] }));
    expect(await listItems(mira, 'listEvents')).toMatchObject([{ attendeeIds: [mira.id] }]);
  });
});

describe('free time', () => {
  test("excludes colleagues' private events and gaps that are too short", async ({
    mira,
    jonas,
  }) => {
    await createEvent(mira, buildRange('10:00', '11:00'));
    await createEvent(jonas, buildRange('11:15', '15:00'));
    expect(
      await listItems(mira, 'findFreeTime', { attendeeIds: [jonas.id], to: buildInstant('23:00') }),
    ).toEqual([buildRange('09:00', '10:00'), buildRange('15:00', '17:00')]);
  });

  test('is the overlap of the workdays in Los Angeles and Auckland', async ({ mira, jonas }) => {
    await mira.callRoute('updateSettings', { body: { timeZone: 'America/Los_Angeles' } });
    await jonas.callRoute('updateSettings', { body: { timeZone: 'Pacific/Auckland' } });
    expect(
      await listItems(mira, 'findFreeTime', {
        attendeeIds: [jonas.id],
        to: '2026-01-06T12:00:00Z',
      }),
    ).toEqual([{ start: buildInstant('20:00'), end: '2026-01-06T01:00:00.000Z' }]);
  });

  test('skips the weekend and follows daylight saving time', async ({ mira }) => {
    await mira.callRoute('updateSettings', { body: { timeZone: 'America/Los_Angeles' } });
    expect(
      await listItems(mira, 'findFreeTime', {
        from: '2026-03-06T12:00:00Z',
        to: '2026-03-10T12:00:00Z',
      }),
    ).toMatchObject([{ start: '2026-03-06T17:00:00.000Z' }, { start: '2026-03-09T16:00:00.000Z' }]);
  });
});

describe('a reminder', () => {
  async function listRemindersAt(server, user, time) {
    server.setClock(buildInstant(time));
    await server.executePeriodicTasks();
    return (await listItems(user, 'listNotifications', { unread: true })).filter(
      ({ kind }) => kind === 'reminder',
    );
  }

  test('fires for attendees at its time', async ({ server, mira, jonas }) => {
    const event = await createEvent(mira, { reminderMinutes: 15, attendeeIds: [jonas.id] });
    expect(await listRemindersAt(server, jonas, '09:44')).toEqual([]);
    expect(await listRemindersAt(server, jonas, '09:45')).toMatchObject([{ refId: event.id }]);
  });

  test("is mailed once, in the reader's language and zone, under concurrent sweeps", async ({
    server,
    mira,
  }) => {
    await mira.callRoute('updateSettings', {
      body: { locale: 'es', timeZone: 'America/Los_Angeles' },
    });
    await createEvent(mira, { reminderMinutes: 0 });
    server.setClock(buildInstant('10:00'));
    await runConcurrently(server.executePeriodicTasks, 5);
    expect(await flushMails(server, mira)).toMatchObject([
      { subject: 'Recordatorio: Review', text: expect.stringMatching(/lunes.* 2:00/) },
    ]);
  });

  test('does not fire again after a rename', async ({ server, mira }) => {
    const event = await createEvent(mira, { reminderMinutes: 15 });
    await listRemindersAt(server, mira, '09:45');
    await mira.callRoute('markNotificationsRead', { body: {} });
    await callOnRecord(mira, 'updateEvent', event, { title: 'Retro', start: event.start });
    expect(await listRemindersAt(server, mira, '09:50')).toEqual([]);
  });

  test('follows a moved event', async ({ server, mira }) => {
    await callOnRecord(
      mira,
      'updateEvent',
      await createEvent(mira, { reminderMinutes: 15 }),
      buildRange('14:00', '15:00'),
    );
    expect(await listRemindersAt(server, mira, '09:45')).toEqual([]);
    expect(await listRemindersAt(server, mira, '13:45')).toHaveLength(1);
  });

  test('does not fire for a deleted event', async ({ server, mira }) => {
    await callOnRecord(mira, 'deleteEvent', await createEvent(mira, { reminderMinutes: 15 }));
    expect(await listRemindersAt(server, mira, '09:45')).toEqual([]);
  });

  test('does not fire after the event has ended', async ({ server, mira }) => {
    await createEvent(mira, { reminderMinutes: 15 });
    expect(await listRemindersAt(server, mira, '11:00')).toEqual([]);
  });
});
