import { LIMITS, MINUTE_MS } from '@deskfolk/contract';
import { expect } from 'vitest';
import { createAgentTest } from '../../support/agent-fixture';
import { waitUntil } from '../../support/wait';

const test = createAgentTest();

function buildDecision(run, ...decisions) {
  return {
    runId: run.id,
    decisions: decisions.map((decision, index) => ({ actionId: run.actions[index].id, decision })),
  };
}

test('twenty simultaneous approvals make one record', async ({ fixture, mira }) => {
  const run = await fixture.proposeTasks('Print');
  const results = await Promise.allSettled(
    Array.from({ length: 20 }, () =>
      mira.emitEvent('action:decide', buildDecision(run, 'approve')),
    ),
  );
  await mira.waitForRun(run.id);
  expect(results.filter(({ reason }) => reason?.code === 'already_decided')).toHaveLength(19);
  expect(await fixture.listTaskTitles()).toEqual(['Print']);
  expect(await fixture.listAgentMessages()).toHaveLength(1);
});

test('an approval works after ten minutes and a restart', async ({ fixture, server, mira }) => {
  const run = await fixture.proposeTasks('Print');
  server.advanceClock(10 * MINUTE_MS);
  await server.restart();
  await server.executePeriodicTasks();
  expect((await mira.decideRun(run, 'approve')).status).toBe('done');
  expect(await fixture.listTaskTitles()).toEqual(['Print']);
});

test('action:proposed lists the actions in call order', async ({ fixture, mira }) => {
  await fixture.proposeTasks('C', 'A', 'B');
  const connection = await mira.connect();
  const { actions } = await waitUntil(() => connection.listPayloads('action:proposed')[0]);
  expect(actions.map(({ preview }) => preview.title)).toEqual(['C', 'A', 'B']);
});

test('a preview notifies nobody', async ({ fixture, jonas }) => {
  await fixture.runCalls(['create_task', { title: 'Print', assigneeId: jonas.id }]);
  expect((await jonas.callRoute('listNotifications')).items).toEqual([]);
});

test('typing "approve" approves nothing', async ({ fixture, mira, chat }) => {
  const run = await fixture.proposeTasks('Print');
  await mira.askAgent(chat.id, 'approve');
  expect((await fixture.getRun(run.id)).status).toBe('awaiting_approval');
  expect(await fixture.listTaskTitles()).toEqual([]);
});

test('an unticked action is skipped, and the model is told', async ({ fixture, model, mira }) => {
  const run = await fixture.proposeTasks('Print', 'Mail');
  await mira.emitEvent('action:decide', buildDecision(run, 'approve', 'reject'));
  await mira.waitForRun(run.id);
  expect(await fixture.listTaskTitles()).toEqual(['Print']);
  expect(model.getToolResults().map(({ status }) => status)).toEqual([
    'executed',
    'rejected: nothing was changed',
  ]);
});

test('the run waits until every action is decided', async ({ fixture, mira }) => {
  const run = await fixture.proposeTasks('Print', 'Mail');
  expect((await mira.emitEvent('action:decide', buildDecision(run, 'approve'))).status).toBe(
    'awaiting_approval',
  );
});

test('a decision cannot name the action of another run', async ({ fixture, mira }) => {
  const decision = buildDecision(await fixture.proposeTasks('Print'), 'approve');
  const otherRun = await fixture.proposeTasks('Mail');
  await expect(
    mira.emitEvent('action:decide', { ...decision, runId: otherRun.id }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('the next run knows of a rejection', async ({ fixture, mira, chat }) => {
  await mira.decideRun(await fixture.proposeTasks('Print'), 'reject');
  expect((await mira.askAgent(chat.id, 'And now?')).prompt).toContain(
    '"status":"rejected: nothing was changed","title":"Print"',
  );
});

test('the next run knows of an abandoned card', async ({ fixture, mira, chat }) => {
  await fixture.proposeTasks('Print');
  expect((await mira.askAgent(chat.id, 'And now?')).prompt).toContain('still awaiting approval');
});

test.for([
  ['updateTask', { priority: 'high' }, ['Print']],
  ['deleteTask', undefined, []],
])(
  '%s after the preview makes the action stale',
  async ([routeName, body, expectedTitles], { fixture, mira, jonas }) => {
    const { id } = await fixture.createTask();
    const run = await fixture.runCalls(['update_task', { id, title: 'Mail' }]);
    await jonas.callRoute(routeName, { params: { id }, body });
    expect((await mira.decideRun(run, 'approve')).actions).toMatchObject([
      { status: 'failed', reason: 'stale' },
    ]);
    expect(await fixture.listTaskTitles()).toEqual(expectedTitles);
  },
);

const EXPIRED_RUN = { status: 'cancelled', actions: [{ status: 'rejected', reason: 'expired' }] };

test('a proposal expires after 24 hours', async ({ fixture, server }) => {
  const run = await fixture.proposeTasks('Print');
  server.advanceClock(LIMITS.proposalTtlMs);
  await server.executePeriodicTasks();
  expect(await fixture.getRun(run.id)).toMatchObject(EXPIRED_RUN);
});

test('a late approval writes nothing', async ({ fixture, server, mira }) => {
  const run = await fixture.proposeTasks('Print');
  server.advanceClock(LIMITS.proposalTtlMs);
  // The approval is refused instead if the periodic sweep comes first.
  await Promise.allSettled([mira.decideRun(run, 'approve')]);
  expect(await fixture.getRun(run.id)).toMatchObject(EXPIRED_RUN);
  expect(await fixture.listTaskTitles()).toEqual([]);
});

test('a card holds at most 25 actions', async ({ fixture }) => {
  const run = await fixture.proposeTasks(
    ...Array.from({ length: 26 }, (_, index) => `Task ${index}`),
  );
  expect(run.actions).toHaveLength(25);
});

test('a card holds one action per record', async ({ fixture }) => {
  const { id } = await fixture.createTask();
  const run = await fixture.runCalls(
    ['update_task', { id, status: 'done' }],
    ['delete_task', { id }],
  );
  expect(run.actions).toMatchObject([{ tool: 'update_task' }]);
});

test('the approval notification stays until the last card of the chat is decided', async ({
  fixture,
  mira,
}) => {
  const runs = [await fixture.proposeTasks('Print'), await fixture.proposeTasks('Mail')];
  const listKinds = async () =>
    (await mira.callRoute('listNotifications')).items.map(({ kind }) => kind);
  await mira.decideRun(runs[0], 'reject');
  expect(await listKinds()).toContain('approval');
  await mira.decideRun(runs[1], 'reject');
  expect(await listKinds()).not.toContain('approval');
});

test('the run list shows what waits for the caller', async ({ fixture, mira, chat }) => {
  const run = await fixture.proposeTasks('Print');
  await mira.askAgent(chat.id, 'Hello');
  const { items } = await mira.callRoute('listRuns', { query: { status: 'awaiting_approval' } });
  expect(items).toMatchObject([{ id: run.id }]);
});
