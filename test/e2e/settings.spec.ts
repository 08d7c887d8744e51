import { expect, test } from './support/fixtures';

test.beforeEach(({ app, mira }) => app.openAs(mira, '/settings'));

test('Spanish applies at once and after a reload', async ({ app, page }) => {
  await app.pressRow('Language');
  await app.getControl('checkbox', 'Español').click();
  await app.expectText('Ajustes');
  await page.reload();
  await app.expectText('Ajustes');
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
});

test('the dark theme overrides the device’s', async ({ app }) => {
  await app.pressRow('Theme');
  await app.getControl('checkbox', 'Dark').click();
  await expect(app.getControl('heading', 'Settings')).toHaveCSS('color', 'rgb(241, 245, 249)');
});

test('a notification toggle is saved on the server', async ({ app, mira }) => {
  await app.pressRow('Notifications');
  await app.getControl('switch', 'Mentions').click();
  await expect
    .poll(() => mira.callRoute('getSettings'))
    .toMatchObject({ mutedNotificationKinds: ['mention'] });
});

test('deleting the account returns to sign-in', async ({ app, monitor }) => {
  monitor.allowErrorStatus(400);
  monitor.allowErrorStatus(401);
  await app.pressRow('Account');
  await app.pressRow('Delete account');
  await app.pressDialogButton('Delete account');
  await app.expectText('Continue with email');
  await app.expectText('Your account was deleted.');
});
