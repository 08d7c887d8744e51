import { callOnRecord, createTask, listValues } from '../support/requests';
import { expect, test } from './support/fixtures';
import { blockApi, blockSockets, disconnectApp } from './support/network';

test.beforeEach(({ monitor }) => monitor.allowNetworkErrors());

test('opened chats and tasks are readable after a reload with no API and no socket', async ({
  app,
  page,
  mira,
  jonas,
  project,
  teamChat,
}) => {
  await createTask(mira, project, { title: 'Print brochures' });
  await jonas.sendMessage(teamChat.id, 'Proofs are back');
  await jonas.sendMessage(teamChat.id, 'They look good');
  await app.openAs(mira, `/chats/${teamChat.id}`);
  await expect.poll(app.readStorage).toContain('Proofs are back');
  await page.goto(`/projects/${project.id}`);
  await app.expectText('Print brochures');
  await expect.poll(app.readStorage).toContain('Print brochures');

  await blockApi(page);
  await blockSockets(page);
  await page.reload();
  await app.expectText(/^Offline · showing what was saved/);
  await app.expectText('Print brochures');
  await page.goto(`/chats/${teamChat.id}`);
  await app.expectText('Proofs are back');
});

test('a task created offline is Pending, and is saved once on reconnect', async ({
  app,
  context,
  mira,
  project,
}) => {
  await app.openAs(mira, `/projects/${project.id}`);
  await app.expectText(/^No tasks yet/);
  await disconnectApp(app);
  await app.pressButton('New task');
  await app.fillField('Task title', 'Book the venue');
  await app.pressButton('Save');
  await expect(app.getRow('Book the venue')).toContainText('Pending');

  await context.setOffline(false);
  await expect(app.getRow('Book the venue')).not.toContainText('Pending');
  expect(await listValues(mira, 'listTasks', 'title')).toEqual(['Book the venue']);
});

test('a reconnect fetches missed messages, edits and deletions', async ({
  app,
  context,
  mira,
  jonas,
  teamChat,
}) => {
  const editedMessage = await jonas.sendMessage(teamChat.id, 'Meet at 9');
  const deletedMessage = await jonas.sendMessage(teamChat.id, 'Wrong chat');
  await app.openAs(mira, `/chats/${teamChat.id}`);
  await app.expectText('Wrong chat');
  await disconnectApp(app);
  await callOnRecord(jonas, 'editMessage', editedMessage, { text: 'Meet at 10' });
  await callOnRecord(jonas, 'deleteMessage', deletedMessage);
  await jonas.sendMessage(teamChat.id, 'Room 4');

  await context.setOffline(false);
  for (const text of ['Meet at 10', 'Message deleted', 'Room 4']) await app.expectText(text);
});

test.describe('when a colleague changes the notes during an edit', () => {
  test.beforeEach(async ({ app, monitor, mira, jonas, project }) => {
    monitor.allowErrorStatus(409);
    await app.openAs(mira, `/projects/${project.id}?tab=notes`);
    await app.pressButton('Edit notes');
    await app.fillField('Context notes', 'The budget is 40k');
    await callOnRecord(jonas, 'updateProject', project, { contextNotes: 'The budget is 30k' });
  });

  test('saving shows their text before it is overwritten', async ({ app }) => {
    await app.pressButton('Save');
    await app.expectText('It now says: The budget is 30k');
    await app.pressDialogButton('Use my text');
    await app.expectText('The budget is 40k');
  });

  test('a queued edit keeps its text until the conflict is resolved', async ({ app, context }) => {
    await disconnectApp(app);
    await app.pressButton('Save');
    await app.pressButton('Dismiss');
    await context.setOffline(false);
    await app.expectText('1 change was not sent');
    await app.pressButton('1 unsent');
    await app.pressButton('Use my text');
    await app.expectText('Everything has been sent.');
    await app.pressButton('Back');
    await app.expectText('The budget is 40k');
  });
});
