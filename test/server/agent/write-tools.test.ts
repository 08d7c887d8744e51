import { recordFieldsSchema, scopeSchema } from '@deskfolk/contract';
import { expect } from 'vitest';
import { buildTimeRange, createAgentTest } from '../../support/agent-fixture';

const test = createAgentTest();
test.beforeEach(async ({ fixture }) => {
  await fixture.updatePlanner({ scopes: scopeSchema.options });
});

const TIME_RANGE = buildTimeRange('03-25', '10:30', '12:00');

const undoFirstAction = (user, run) =>
  user.callRoute('undoAction', { params: { id: run.actions[0].id } });

/** Null if the record does not exist. */
function getFields(user, routeName, id) {
  return user.callRoute(routeName, { params: { id } }).then(recordFieldsSchema.parse, (error) => {
    if (error.code === 'not_found') return null;
    throw error;
  });
}

const createTask = (fixture) =>
  fixture.createTask({ assigneeId: fixture.jonas.id, dueDate: '2031-04-01' });
const createEvent = (fixture) =>
  fixture.createEvent({ attendeeIds: [fixture.jonas.id], reminderMinutes: 10 });

test.for([
  ['create_task', 'getTask', { title: 'Mail', priority: 'high' }],
  ['update_task', 'getTask', { assigneeId: null, status: 'done' }, createTask],
  ['delete_task', 'getTask', {}, createTask],
  ['create_event', 'getEvent', { title: 'Review', ...TIME_RANGE }],
  ['update_event', 'getEvent', TIME_RANGE, createEvent],
  ['delete_event', 'getEvent', {}, createEvent],
  ['create_project', 'getProject', { name: 'Fair' }],
  [
    'update_project',
    'getProject',
    { name: 'Fair', status: 'archived' },
    (fixture) => fixture.project,
  ],
  ['create_decision', 'getDecision', { statement: 'Hire' }],
  ['update_decision', 'getDecision', { status: 'rejected' }, (fixture) => fixture.createDecision()],
])(
  '%s goes from before to after, and back on undo',
  async ([toolName, routeName, fields, createTarget], { fixture, mira }) => {
    const id = (await createTarget?.(fixture))?.id;
    const before = id ? await getFields(mira, routeName, id) : null;
    const run = await fixture.approveCalls([toolName, { id, ...fields }]);
    const [{ target, preview }] = run.actions;
    const after = await getFields(mira, routeName, target);
    expect(after).toEqual(toolName.startsWith('delete') ? null : expect.objectContaining(fields));
    expect([preview.before, preview.after]).toEqual([before, after]);

    await undoFirstAction(mira, run);
    expect(await getFields(mira, routeName, target)).toEqual(before);
  },
);

test("send_message posts as the agent on the requester's behalf", async ({
  fixture,
  mira,
  jonas,
}) => {
  await fixture.approveCalls(['send_message', { recipientId: jonas.id, text: 'Hi' }]);
  expect((await jonas.callRoute('searchMessages')).items).toMatchObject([
    { text: 'Hi', authorKind: 'agent', card: { type: 'delegated', requestedBy: mira.id } },
  ]);
});

test('a message has no undo, as its proposal says', async ({ fixture, mira, jonas }) => {
  const run = await fixture.approveCalls(['send_message', { recipientId: jonas.id, text: 'Hi' }]);
  expect(run.actions[0].preview).toMatchObject({ title: 'Jonas Berg', isUndoable: false });
  await expect(undoFirstAction(mira, run)).rejects.toMatchObject({ code: 'undo_unavailable' });
});

test("an event's preview names attendees and their clashes", async ({ fixture, jonas }) => {
  const { start, end } = await fixture.createEvent({}, jonas);
  const run = await fixture.runCalls([
    'create_event',
    { title: 'Review', attendeeIds: [jonas.id], ...TIME_RANGE },
  ]);
  expect(run.actions[0].preview).toMatchObject({
    names: { [jonas.id]: 'Jonas Berg' },
    clashes: [{ userId: jonas.id, start, end }],
  });
});

test('a change that changes nothing is not proposed', async ({ fixture }) => {
  const { id, title } = await fixture.createTask();
  expect((await fixture.callTool('update_task', { id, title })).error).toContain('already has');
});

test('an action is undone once', async ({ fixture, mira }) => {
  const run = await fixture.approveCalls(['create_task', { title: 'Print' }]);
  await undoFirstAction(mira, run);
  await expect(undoFirstAction(mira, run)).rejects.toMatchObject({ code: 'undo_unavailable' });
});

test('undo keeps a record on which a new one depends', async ({ fixture, mira }) => {
  const run = await fixture.approveCalls(['create_project', { name: 'Fair' }]);
  await fixture.createTask({ projectId: run.actions[0].target });
  await expect(undoFirstAction(mira, run)).rejects.toMatchObject({ code: 'record_in_use' });
});

test("undo needs the requester's permission", async ({ fixture, mira }) => {
  const run = await fixture.approveCalls(['create_task', { title: 'Print' }]);
  await fixture.updateMember(mira, { permissions: ['chats.write', 'tasks.read'] });
  await expect(undoFirstAction(mira, run)).rejects.toMatchObject({ code: 'permission_denied' });
});

test("undo does not need the agent's scope", async ({ fixture, mira }) => {
  const run = await fixture.approveCalls(['create_task', { title: 'Print' }]);
  await fixture.updatePlanner({ scopes: [] });
  await undoFirstAction(mira, run);
  expect(await fixture.listTaskTitles()).toEqual([]);
});

const undoFirstStep = (user, { id }) =>
  user.callRoute('undoStep', { params: { id }, body: { stepIndex: 0 } });

test("a card's undo goes in reverse order", async ({ fixture, mira, project }) => {
  const run = await fixture.approveCalls(
    ['create_task', { title: 'Print' }],
    ['update_project', { id: project.id, status: 'archived' }],
  );
  expect((await undoFirstStep(mira, run)).skipped).toEqual([]);
  expect(await fixture.listTaskTitles()).toEqual([]);
});

test("a card's undo skips and names a changed record", async ({ fixture, mira, jonas }) => {
  const run = await mira.decideRun(await fixture.proposeTasks('Print', 'Mail'), 'approve');
  await jonas.callRoute('updateTask', {
    params: { id: run.actions[1].target },
    body: { status: 'done' },
  });
  expect((await undoFirstStep(mira, run)).skipped).toMatchObject([
    { title: 'Mail', code: 'record_changed' },
  ]);
  expect(await fixture.listTaskTitles()).toEqual(['Mail']);
});
