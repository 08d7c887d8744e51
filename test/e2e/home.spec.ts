import { createTask, listValues } from '../support/requests';
import { expect, test } from './support/fixtures';

const setWidgets = (user, types) => user.callRoute('replaceWidgets', { body: { types } });

test('an empty dashboard suggests the default widgets', async ({ app, page, mira }) => {
  await setWidgets(mira, []);
  await app.openAs(mira);
  await app.pressButton('Add suggested widgets');
  await expect(page.getByRole('region')).toHaveCount(5);
});

test('widgets are added, moved and removed with buttons', async ({ app, page, mira }) => {
  await setWidgets(mira, ['tasks', 'events']);
  await app.openAs(mira);
  await app.pressButton('Edit widgets');
  await app.pressRow('Agent runs');
  await app.pressButton('Move Agent runs up');
  await app.pressButton('Remove My tasks');
  await app.pressButton('Back');
  await expect(page.getByRole('region')).toHaveText([/^Agent runs/, /^Next events/]);
});

test('a widget is reordered by dragging', async ({ app, page, mira }) => {
  await setWidgets(mira, ['tasks', 'events']);
  await app.openAs(mira, '/widgets');
  await app.getText('My tasks').hover();
  const target = await app.getText('Next events').boundingBox();
  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 20 });
  await expect
    .poll(async () => (await app.getText('Next events').boundingBox()).y)
    .toBeLessThan(target.y);
  await page.mouse.up();
  await expect.poll(() => listValues(mira, 'listWidgets', 'type')).toEqual(['events', 'tasks']);
});

test('a notification arrives live, opens its record and is then read', async ({
  app,
  mira,
  jonas,
  project,
}) => {
  await app.openAs(mira);
  await app.expectText('0 open');
  await createTask(jonas, project, { title: 'Check proofs', assigneeId: mira.id });
  await app.pressButton('Notifications, 1');
  await app.pressRow('Jonas Weber assigned you a task');
  await expect(app.getField('Task title')).toHaveValue('Check proofs');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await expect(app.getButton('Notifications')).toBeVisible();
});
