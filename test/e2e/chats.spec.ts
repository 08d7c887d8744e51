import { LIMITS } from '@deskfolk/contract';
import { installFakeSpeech } from './support/fake-speech';
import { expect, test } from './support/fixtures';

test('two browsers see each other’s messages, edits and deletions', async ({
  app,
  secondApp,
  mira,
  jonas,
  teamChat,
}) => {
  await app.openAs(mira, `/chats/${teamChat.id}`);
  await secondApp.openAs(jonas, `/chats/${teamChat.id}`);
  await app.sendMessage('Lunch at 12?');
  await secondApp.expectText('Lunch at 12?');
  await secondApp.sendMessage('Too early');
  await app.expectText('Too early');

  await app.pressButton('Lunch at 12?');
  await app.pressDialogButton('Edit');
  await app.fillField('Text', 'Lunch at 13?');
  await app.pressButton('Save');
  await secondApp.expectText('Lunch at 13?');
  await secondApp.expectText('Edited');

  await secondApp.pressButton('Too early');
  await secondApp.pressDialogButton('Delete');
  await secondApp.confirmDialog('Delete this message for everyone?', 'Delete');
  await app.expectText('Message deleted');
  await app.expectNoText('Too early');
});

test('reading a chat on one device clears its unread count on another', async ({
  app,
  secondApp,
  mira,
  jonas,
  teamChat,
}) => {
  await app.openAs(mira, '/chats');
  await jonas.sendMessage(teamChat.id, 'Proofs are back');
  await expect(app.getRow('Design')).toContainText('Jonas: Proofs are back');
  await expect(app.getControl('tab', 'Chats, 1')).toBeVisible();

  await secondApp.openAs(mira, `/chats/${teamChat.id}`);
  await secondApp.expectText('New');
  await expect(app.getControl('tab', 'Chats')).toBeVisible();
});

test('a new group opens with the chosen people', async ({ app, mira, jonas }) => {
  await app.openAs(mira, '/chats');
  await app.pressButton('New chat');
  await app.pressRow('New group');
  await app.fillField('Chat name', 'Print run');
  await app.pressButton(/^Members:/);
  await app.getControl('checkbox', 'Jonas Weber').click();
  await app.pressButton('Done');
  await app.pressButton('Create');

  await expect(app.getField('Message Print run')).toBeVisible();
  expect((await jonas.callRoute('listChats')).items.map(({ title }) => title)).toContain(
    'Print run',
  );
});

test('search shows a message among its neighbours, then its chat', async ({
  app,
  page,
  mira,
  jonas,
  teamChat,
}) => {
  for (let index = 0; index < 10; index++) {
    await jonas.sendMessage(teamChat.id, 'Earlier\n\n\nnote');
  }
  await jonas.sendMessage(teamChat.id, 'The invoice is paid');
  await mira.sendMessage(teamChat.id, 'Thank you');
  await app.openAs(mira, '/chats');
  await app.fillField('Search chats and messages', 'invoice');
  await app.pressRow('Design · Jonas Weber');
  await expect(page.getByText('Thank you', { exact: true })).toBeInViewport();
  await app.pressButton('Open chat');
  await expect(app.getField('Message Design')).toBeVisible();
});

test('loading older messages keeps the visible ones in position', async ({
  app,
  page,
  mira,
  jonas,
  teamChat,
}) => {
  const olderCount = 20;
  const messageCount = LIMITS.defaultPageSize + olderCount;
  for (let seq = 1; seq <= messageCount; seq++) await jonas.sendMessage(teamChat.id, `Note ${seq}`);
  const heldRoutes = [];
  await page.route(/\/messages\?.*(before|cursor)=/, (route) => heldRoutes.push(route));
  await app.openAs(mira, `/chats/${teamChat.id}`);
  await expect(app.getText(`Note ${messageCount}`)).toBeInViewport();

  const oldestLoadedMessage = app.getText(`Note ${olderCount + 1}`);
  async function scrollUpTo(locator) {
    await expect(async () => {
      await page.mouse.wheel(0, -5000);
      await expect(locator).toBeInViewport({ ratio: 1, timeout: 500 });
    }).toPass();
  }
  await app.getText(`Note ${messageCount}`).hover();
  await scrollUpTo(oldestLoadedMessage);
  await oldestLoadedMessage.hover();
  const initialBox = await oldestLoadedMessage.boundingBox();

  await expect.poll(() => heldRoutes.length).toBe(1);
  await heldRoutes[0].continue();
  await app.expectText(`Note ${olderCount}`);
  await expect
    .poll(async () => Math.abs((await oldestLoadedMessage.boundingBox()).y - initialBox.y))
    .toBeLessThan(2);
  await scrollUpTo(app.getText('Note 1'));
});

test('a draft survives leaving the chat and reloading', async ({ app, page, mira, teamChat }) => {
  await app.openAs(mira, `/chats/${teamChat.id}`);
  await app.getComposer().fill('Half a thought');
  await page.goto('/chats');
  await app.pressRow('Design');
  await expect(app.getComposer()).toHaveValue('Half a thought');
});

test('text past 8,000 characters is refused and kept', async ({ app, mira, teamChat }) => {
  const text = 'a'.repeat(LIMITS.messageLength + 1);
  await app.openAs(mira, `/chats/${teamChat.id}`);
  await app.getComposer().fill(text);
  await app.expectText('A message can have up to 8,000 characters. Remove 1.');
  await expect(app.getButton('Send')).toBeDisabled();
  await expect(app.getComposer()).toHaveValue(text);
});

test('a denied microphone offers Open settings', async ({ app, page, mira, teamChat }) => {
  const speech = await installFakeSpeech(page);
  await app.openAs(mira, `/chats/${teamChat.id}`);
  await app.pressButton('Dictate');
  await speech.denyPermission();
  await app.expectText('Microphone access is off');
  await app.pressButton('Open settings');
  await app.expectText('Allow it in your browser');
});
