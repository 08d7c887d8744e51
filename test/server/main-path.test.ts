import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { replyWithCalls, replyWithText } from '../support/scripted-model';
import { createTestPortal } from '../support/test-portal';
import { startTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait';

let server, mira, project, chat, proposedRun;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  const portal = await createTestPortal(server);
  mira = await portal.addMember('Mira Okafor');
  project = await mira.callRoute('createProject', { body: { name: 'Launch' } });
  chat = await mira.callRoute('createChat', {
    body: { agentId: portal.planner.id, projectId: project.id },
  });
  server.model.setReplies(
    replyWithCalls(['create_task', { projectId: project.id, title: 'Print brochures' }]),
    replyWithText('I created the task.'),
  );
  proposedRun = await mira.askAgent(chat.id, 'Create a task to print brochures');
});

async function listTaskTitles() {
  const { items } = await mira.callRoute('listTasks', { query: { projectId: project.id } });
  return items.map((task) => task.title);
}

test('a proposal creates no task', async () => {
  expect(proposedRun.actions).toMatchObject([{ status: 'proposed', type: 'tasks.write' }]);
  expect(await listTaskTitles()).toEqual([]);
});

test('approving creates the task', async () => {
  await mira.decideRun(proposedRun, 'approve');
  expect(await listTaskTitles()).toEqual(['Print brochures']);
});

test('rejecting cancels the run and creates nothing', async () => {
  expect((await mira.decideRun(proposedRun, 'reject')).status).toBe('cancelled');
  expect(await listTaskTitles()).toEqual([]);
});

test('the socket reports every status in order', async () => {
  await mira.decideRun(proposedRun, 'approve');
  const connection = await mira.connect();
  const listStatuses = () => connection.listPayloads('run:update').map((run) => run.status);
  await waitUntil(() => listStatuses().includes('done'));

  const statusChanges = listStatuses().filter((status, index, all) => status !== all[index - 1]);
  expect(statusChanges).toEqual(['queued', 'running', 'awaiting_approval', 'running', 'done']);
});

test('the answer is an agent message that links the new task', async () => {
  await mira.decideRun(proposedRun, 'approve');
  const { items } = await mira.callRoute('listMessages', { params: { id: chat.id } });
  expect(items[0]).toMatchObject({ authorKind: 'agent', text: 'I created the task.' });
  expect(items[0].card.sources[0]).toMatchObject({ type: 'task', title: 'Print brochures' });
});

test('saving a result twice stores it once', async () => {
  const run = await mira.decideRun(proposedRun, 'approve');
  const saveResult = () =>
    mira.callRoute('saveResult', { params: { id: project.id }, body: { runId: run.id } });
  await Promise.all([saveResult(), saveResult()]);
  const { items } = await mira.callRoute('listResults', { params: { id: project.id } });
  expect(items).toMatchObject([{ text: 'I created the task.' }]);
});

test('a proposal survives a server restart', async () => {
  await server.restart();
  expect((await mira.decideRun(proposedRun, 'approve')).status).toBe('done');
  expect(await listTaskTitles()).toEqual(['Print brochures']);
});
