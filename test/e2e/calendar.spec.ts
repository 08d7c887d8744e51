import { createTask, listItems } from '../support/requests';
import { expect, test } from './support/fixtures';

const MARCH_2031 = { from: '2031-03-01T00:00:00.000Z', to: '2031-04-01T00:00:00.000Z' };

test('a new event appears in the month, week and day views', async ({ app, page, mira }) => {
  await page.clock.setSystemTime('2031-03-25T08:30:00Z');
  await app.openAs(mira, '/calendar');
  await app.pressButton('New event');
  await app.fillField('Event title', 'Stand-up');
  await app.pressButton('Save');

  await expect(app.getButton('Tue 25 Mar, 1 event')).toBeVisible();
  for (const view of ['Week', 'Day']) {
    await app.getControl('radio', view).click();
    await expect(app.getButton('Stand-up, Tue 25 Mar, 09:00–09:30')).toBeInViewport();
  }
});

test('an end before the start is refused', async ({ app, page, mira }) => {
  await app.openAs(mira, '/events/new?date=2031-03-25');
  await app.fillField('Event title', 'Stand-up');
  await page.getByLabel('End time').fill('08:00');
  await app.pressButton('Save');
  await app.expectText('The end must come after the start.');
});

for (const { timezoneId, nineOClock, lateEvening } of [
  {
    timezoneId: 'America/Los_Angeles',
    nineOClock: '2031-03-25T16:00:00.000Z',
    lateEvening: '2031-03-25T23:30:00-07:00',
  },
  {
    timezoneId: 'Pacific/Auckland',
    nineOClock: '2031-03-24T20:00:00.000Z',
    lateEvening: '2031-03-25T23:30:00+13:00',
  },
]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('an event at 09:00 is stored as that local time', async ({ app, page, mira }) => {
      await app.openAs(mira, '/events/new');
      await app.fillField('Event title', 'Stand-up');
      await page.getByLabel('Start date').fill('2031-03-25');
      await page.getByLabel('Start time').fill('09:00');
      await app.pressButton('Save');
      await expect
        .poll(() => listItems(mira, 'listEvents', MARCH_2031))
        .toMatchObject([{ start: nineOClock }]);
    });

    test('a task is overdue only after its local due day', async ({ app, page, mira, project }) => {
      await createTask(mira, project, { title: 'Print', dueDate: '2031-03-24' });
      await createTask(mira, project, { title: 'Mail', dueDate: '2031-03-25' });
      await page.clock.setSystemTime(lateEvening);
      await app.openAs(mira, `/projects/${project.id}`);
      await expect(app.getButton('Print Overdue · Yesterday')).toBeVisible();
      await expect(app.getButton('Mail Today')).toBeVisible();
    });
  });
}
