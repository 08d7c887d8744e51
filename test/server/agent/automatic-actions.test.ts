import { scopeSchema } from '@deskfolk/contract';
import { expect } from 'vitest';
import { buildTimeRange, createAgentTest } from '../../support/agent-fixture';

const test = createAgentTest();
const EVENT = { title: 'Focus', ...buildTimeRange('03-25', '09:00', '10:00') };

test.beforeEach(async ({ fixture, mira }) => {
  await fixture.updatePlanner({ scopes: scopeSchema.options });
  await mira.callRoute('updateSettings', { body: { confirmActions: false } });
});

test.for([
  ['create_task', { title: 'Print' }],
  ['create_event', EVENT],
  ['create_project', { name: 'Fair' }],
  ['create_decision', { statement: 'Ship' }],
])('a harmless %s happens at once', async (call, { fixture }) => {
  expect(await fixture.runCalls(call)).toMatchObject({
    status: 'done',
    actions: [{ status: 'executed', isAutomatic: true, preview: { isUndoable: true } }],
  });
});

test.for(
  Object.entries({
    'a change': ({ id }) => ['update_task', { id, status: 'done' }],
    'a deletion': ({ id }) => ['delete_task', { id }],
    'an assignment': ({ userId }) => ['create_task', { title: 'Mail', assigneeId: userId }],
    'an invitation': ({ userId }) => ['create_event', { ...EVENT, attendeeIds: [userId] }],
    'a shared project': ({ userId }) => ['create_project', { name: 'Fair', memberIds: [userId] }],
    'a message': ({ userId }) => ['send_message', { recipientId: userId, text: 'Hi' }],
  }),
)('%s still waits', async ([, buildCall], { fixture, jonas }) => {
  const { id } = await fixture.createTask();
  expect((await fixture.runCalls(buildCall({ id, userId: jonas.id }))).status).toBe(
    'awaiting_approval',
  );
});

test('a creation in a shared project waits once the chat has read outside it', async ({
  fixture,
}) => {
  const { id } = await fixture.createPrivateProject();
  await fixture.callTool('get_project', { id });
  expect((await fixture.proposeTasks('Print')).status).toBe('awaiting_approval');
});

test('a creation that only the requester sees is harmless after any read', async ({ fixture }) => {
  const { id: projectId } = await fixture.createPrivateProject();
  await fixture.callTool('search_projects', {});
  const run = await fixture.runCalls(['create_task', { projectId, title: 'Print' }]);
  expect(run.actions).toMatchObject([{ status: 'executed' }]);
});
