import { screen } from '@testing-library/react-native';
import { createLocalNotifier } from '../../../dev/app/local-notifier';
import { device } from '../support/device';
import { scheduleServerEvent } from '../support/fake-socket';
import { event, notification } from '../support/records';
import { flushRequests, renderInPortal } from '../support/render-app';
import { database } from '../support/server-database';

const NOTICE_TEXT = /· Design review/;

async function renderWithPermission() {
  device.requestedPermissions = ['notifications'];
  await renderInPortal('/more', { notifier: createLocalNotifier() });
}

async function replaceEvents(events) {
  database.events = events;
  scheduleServerEvent('records:changed', { areas: ['events'] });
  await flushRequests();
}

async function sendServerReminder() {
  scheduleServerEvent('notification:new', notification);
  await flushRequests();
}

test('a reminder is scheduled under the id of its event', async () => {
  await renderWithPermission();
  expect([...device.reminderDates]).toEqual([[event.id, new Date('2027-03-10T18:50Z')]]);
});

test('a moved event replaces its reminder', async () => {
  await renderWithPermission();
  await replaceEvents([{ ...event, start: '2027-03-10T20:00:00.000Z' }]);
  expect([...device.reminderDates]).toEqual([[event.id, new Date('2027-03-10T19:50Z')]]);
});

test('a deleted event cancels its reminder', async () => {
  await renderWithPermission();
  await replaceEvents([]);
  expect(device.reminderDates.size).toBe(0);
});

test('an event that was deleted while the app was closed loses its reminder', async () => {
  device.reminderDates.set('evt_deleted', new Date(event.start));
  await renderWithPermission();
  expect([...device.reminderDates.keys()]).toEqual([event.id]);
});

test('muted reminders are not scheduled', async () => {
  database.settings.mutedNotificationKinds = ['reminder'];
  await renderWithPermission();
  expect(device.reminderDates.size).toBe(0);
});

test('a reminder that the device shows gets no in-app notice', async () => {
  await renderWithPermission();
  await sendServerReminder();
  expect(screen.queryByText(NOTICE_TEXT)).toBeNull();
});

test('without the permission a reminder is an in-app notice, and nothing prompts', async () => {
  await renderInPortal('/more', { notifier: createLocalNotifier() });
  await sendServerReminder();
  expect(screen.getByText(NOTICE_TEXT)).toBeOnTheScreen();
  expect(device.requestedPermissions).toEqual([]);
});

test('a reminder that was saved before the permission is scheduled once it is granted', async () => {
  const notifier = createLocalNotifier();
  await renderInPortal('/more', { notifier });
  await notifier.register();
  expect([...device.reminderDates.keys()]).toEqual([event.id]);
});
