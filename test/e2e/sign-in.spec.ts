import { callServer } from '../support/sign-in';
import { generateEmail } from '../support/test-portal';
import { expect, test } from './support/fixtures';
import { requestLoginCode, signInWithEmail } from './support/flows';
import { blockSockets } from './support/network';

test.describe('with the camera allowed', () => {
  test.use({ permissions: ['camera'] });

  async function scanQrCode(app, camera, text) {
    await camera.showQrCode(text);
    await app.page.goto('/');
    await app.pressButton('Scan QR');
  }

  test('scanning the code of Link a phone signs the device in', async ({
    app,
    secondApp,
    camera,
    mira,
  }) => {
    const qrResponse = secondApp.page.waitForResponse('**/api/auth/qr');
    await secondApp.openAs(mira, '/account/link-phone');
    await scanQrCode(app, camera, (await (await qrResponse).json()).url);

    await app.expectText('Your portals');
    await app.expectText(mira.email);
    await secondApp.expectText(/is now signed in$/);
  });

  test('a used code is reported as expired', async ({ app, camera, server, monitor, mira }) => {
    monitor.allowErrorStatus(410);
    const { code, url } = await mira.callRoute('createQrCode');
    await callServer(server, 'redeemQrCode', { body: { code } });
    await scanQrCode(app, camera, url);
    await app.expectText('Code expired, refresh on the portal.');
  });

  test('a foreign code is reported as not ours', async ({ app, camera }) => {
    await scanQrCode(app, camera, 'WIFI:S:Guest;;');
    await app.expectText('This is not a Deskfolk sign-in code.');
  });
});

test('a wrong code shows an error and can be corrected', async ({
  app,
  page,
  server,
  monitor,
  mira,
}) => {
  monitor.allowErrorStatus(400);
  await page.goto('/sign-in/email');
  const code = await requestLoginCode(app, server, mira.email);
  await app.fillField('Sign-in code', code === '000000' ? '111111' : '000000');
  await app.expectText(/^That code is wrong/);
  await app.fillField('Sign-in code', code);
  await app.expectText('Your portals');
});

test('an invitation link leads a new person through their name to a request', async ({
  app,
  page,
  server,
  portal,
}) => {
  await page.goto(`/join?code=${portal.code}`);
  await app.pressButton('Continue');
  await signInWithEmail(app, server, generateEmail());
  await app.fillField('Your name', 'Lena Fischer');
  await app.pressButton('Continue');

  await expect(app.getField('Portal code')).toHaveValue(portal.code);
  await app.pressButton('Send request');
  await app.expectText('Pending');
  expect((await portal.admin.callRoute('listAccessRequests')).items).toMatchObject([
    { displayName: 'Lena Fischer' },
  ]);
});

test('a QR code’s address opened in a browser asks before it signs in', async ({ app, mira }) => {
  await app.page.goto((await mira.callRoute('createQrCode')).url);
  await app.expectText('Sign in here?');
  await app.pressButton('Sign in');
  await app.expectText(mira.email);
});

test('the operator’s link signs a person in', async ({ app, page, server, admin }) => {
  const output = await server.runOperatorCommand('sign-in-link', '--email', admin.email);
  await page.goto(output.split('\n').at(-1));
  await app.pressButton('Sign in');
  await app.expectText('Your portals');
  await app.expectText(admin.email);
});

test('a device that is signed out from another one returns to sign-in', async ({
  app,
  secondApp,
  monitor,
  mira,
}) => {
  monitor.allowErrorStatus(400);
  monitor.allowErrorStatus(401);
  await secondApp.openAs(mira, '/more');
  await secondApp.expectText(mira.email);
  await app.openAs(mira, '/account/devices');

  await app.pressButton('Sign out · Office laptop');
  await app.pressDialogButton('Sign out');
  await secondApp.expectText('Continue with email');
  await app.expectText('This device');
});

test('signing out warns about unsent items and wipes the storage', async ({
  app,
  page,
  monitor,
  mira,
  jonas,
  teamChat,
}) => {
  monitor.allowNetworkErrors();
  await jonas.sendMessage(teamChat.id, 'Confidential message');
  await blockSockets(page);
  await app.openAs(mira, `/chats/${teamChat.id}`);
  await app.sendMessage('Confidential reply');
  await expect(app.getComposer()).toHaveValue('');
  await app.getComposer().fill('Confidential draft');
  await expect.poll(app.readStorage).toContain('Confidential message');

  await app.pressButton('Back');
  await app.selectTab('More');
  await app.pressRow('Settings');
  await app.pressRow('Sign out');
  await app.expectText('1 unsent item will be lost.');
  await app.pressDialogButton('Sign out');
  await app.expectText('Continue with email');
  await expect.poll(app.readStorage).not.toMatch(new RegExp(`Confidential|${mira.id}`));
  await expect.poll(() => page.context().cookies()).toEqual([]);
});
