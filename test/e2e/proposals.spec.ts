import { callOnRecord, createTask, listItems, listValues } from '../support/requests';
import { replyWithCalls } from '../support/scripted-model';
import { test as baseTest, expect } from './support/fixtures';

const PRINT_CALL = ['create_task', { title: 'Print brochures' }];

const test = baseTest.extend({
  /** Opens Mira's agent chat on a card that proposes `calls`. */
  openProposal: ({ app, model, mira, agentChat }, provide) =>
    provide(async (...calls) => {
      model.setReplies(replyWithCalls(...calls));
      await mira.askAgent(agentChat.id, 'Plan the launch');
      await app.openAs(mira, `/chats/${agentChat.id}`);
      await app.expectText('Needs your approval');
    }),
});

test('Reject creates nothing', async ({ app, mira, openProposal }) => {
  await openProposal(PRINT_CALL);
  await app.pressButton('Reject');
  await app.expectText('Nothing was changed');
  expect(await listItems(mira, 'listTasks')).toEqual([]);
});

test('an edited proposal is executed with the edit', async ({ app, mira, openProposal }) => {
  await openProposal(PRINT_CALL);
  await app.pressButton('Edit Print brochures');
  await app.fillField('Task title', 'Print posters');
  await app.pressButton('Save');
  await app.expectText('New task · Edited');
  await app.pressButton('Approve');
  await app.expectText('1 change made');
  expect(await listValues(mira, 'listTasks', 'title')).toEqual(['Print posters']);
});

test('an unticked action is not executed', async ({ app, mira, openProposal }) => {
  await openProposal(PRINT_CALL, ['create_task', { title: 'Mail brochures' }]);
  await app.getControl('checkbox', 'Mail brochures').click();
  await app.pressButton('Approve 1');
  await app.expectText('New task · Rejected');
  expect(await listValues(mira, 'listTasks', 'title')).toEqual(['Print brochures']);
});

test('Undo removes the created task', async ({ app, mira, openProposal }) => {
  await openProposal(PRINT_CALL);
  await app.pressButton('Approve');
  await app.expectText('Save to project');
  await app.pressButton('Undo');
  await app.expectText('1 change undone');
  expect(await listItems(mira, 'listTasks')).toEqual([]);
});

test('a task that changed after the preview is not overwritten', async ({
  app,
  jonas,
  project,
  openProposal,
}) => {
  const task = await createTask(jonas, project);
  await openProposal(['update_task', { id: task.id, priority: 'high' }]);
  await app.expectText('Normal → High');
  await callOnRecord(jonas, 'updateTask', task, { priority: 'low' });
  await app.pressButton('Approve');
  await app.expectText('Not made, because it changed after the preview');
  expect(await listValues(jonas, 'listTasks', 'priority')).toEqual(['low']);
});

test('a proposed event warns of a clash', async ({ app, jonas, openProposal }) => {
  const timeRange = { start: '2031-03-25T10:00:00.000Z', end: '2031-03-25T11:00:00.000Z' };
  await jonas.callRoute('createEvent', { body: { title: 'Dentist', ...timeRange } });
  await openProposal(['create_event', { title: 'Sync', attendeeIds: [jonas.id], ...timeRange }]);
  await app.expectText('Jonas Weber is busy 10:00–11:00');
});

test('a proposal can be approved after the server restarts under the open app', async ({
  app,
  page,
  server,
  monitor,
  openProposal,
}) => {
  monitor.allowNetworkErrors();
  await openProposal(PRINT_CALL);
  await server.restart();
  await page.reload();
  await app.pressButton('Approve');
  await app.expectText('1 change made');
});

test('Home leads to a waiting proposal', async ({ app, openProposal }) => {
  await openProposal(PRINT_CALL);
  await app.pressButton('Back');
  await app.expectText('1 change waits for you');
  await app.pressButton('Review');
  await app.pressButton('Approve');
  await app.expectText('1 change made');
  await app.pressButton('Back');
  await app.expectText('My tasks');
  await app.expectNoText('1 change waits for you');
});

test('after an @mention a colleague sees who must approve, and then the answer', async ({
  app,
  secondApp,
  model,
  mira,
  jonas,
  project,
  teamChat,
}) => {
  model.setReplies(
    replyWithCalls(['create_task', { projectId: project.id, title: 'Print brochures' }]),
  );
  await app.openAs(mira, `/chats/${teamChat.id}`);
  await secondApp.openAs(jonas, `/chats/${teamChat.id}`);
  await app.getComposer().fill('Add a task @Pl');
  await app.pressButton('Planner');
  await app.pressButton('Send');

  await secondApp.expectText('Waiting for Mira Okafor');
  await expect(secondApp.getButton('Approve')).toBeHidden();
  await app.pressButton('Approve');
  await secondApp.expectText('Result · Planner');
});
