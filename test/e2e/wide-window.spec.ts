import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 800 } });

test('the tabs form a side rail', async ({ app, page, mira }) => {
  await app.openAs(mira);
  const rail = await page.getByRole('tablist').boundingBox();
  const composer = await app.getComposer().boundingBox();
  expect(rail.x + rail.width).toBeLessThan(composer.x);
  expect(rail.height).toBeGreaterThan(rail.width);
});

test('the side rail leads from a nested screen to a tab', async ({ app, page, admin }) => {
  await app.openAs(admin, '/admin');
  await app.pressRow('Sections');
  await app.selectTab('Calendar');
  await expect(page).toHaveURL('/calendar');
  await expect(app.getButton('New event')).toBeVisible();
});

test('Enter sends, and Shift+Enter adds a line', async ({ app, page, mira, teamChat }) => {
  await app.openAs(mira, `/chats/${teamChat.id}`);
  await app.getComposer().fill('First');
  await page.keyboard.press('Shift+Enter');
  await page.keyboard.type('Second');
  await expect(app.getComposer()).toHaveValue('First\nSecond');
  await page.keyboard.press('Enter');
  await expect(app.getButton('First Second')).toBeVisible();
  await expect(app.getComposer()).toHaveValue('');
  await expect(app.getComposer()).toBeFocused();
});

test('keyboard focus is visible on fields and buttons', async ({ app, page, mira }) => {
  await app.openAs(mira, '/chats');
  const field = app.getField('Search chats and messages');
  const fieldFrame = field.locator('..');
  const restingColor = await fieldFrame.evaluate(
    (element) => getComputedStyle(element).borderColor,
  );
  await field.focus();
  await expect(fieldFrame).not.toHaveCSS('border-color', restingColor);

  await page.keyboard.press('Shift+Tab');
  await expect(app.getButton('New chat')).toBeFocused();
  await expect(app.getButton('New chat')).toHaveCSS('outline-style', 'auto');
});

test('reload, back and forward keep the screen and its address together', async ({
  app,
  page,
  mira,
  project,
}) => {
  await app.openAs(mira, '/projects');
  await app.pressRow('Launch');
  await app.selectTab('Members');
  await expect(page).toHaveURL(`/projects/${project.id}?tab=members`);
  await page.reload();
  await app.expectText('Jonas Weber');
  await page.goBack();
  await expect(app.getControl('heading', 'Projects')).toBeVisible();
  await page.goForward();
  await app.expectText('Jonas Weber');
});
