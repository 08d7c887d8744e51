import { MINUTE_MS } from '@deskfolk/contract';
import { expect } from 'vitest';
import { createAgentTest } from '../../support/agent-fixture';
import { startMcpServer } from '../../support/mcp-server';
import { callOnRecord } from '../../support/requests';
import { replyWithCalls } from '../../support/scripted-model';
import { waitUntil } from '../../support/wait';

const test = createAgentTest();

const TOKEN = 'secret-token';
const SUM_CALL = ['get_sum', { a: 2, b: 3 }];
const ECHO_CALL = ['echo', { message: 'Hello' }];
const SLOW_CALL = ['trigger_long_running_operation', { duration: 25, steps: 1 }];

async function connectMcpServer({ portal, model, mira, chat }) {
  const mcp = await startMcpServer({ token: TOKEN });
  const { admin, planner } = portal;
  await callOnRecord(admin, 'updateAgent', planner, {
    scopes: ['integrations.write', 'tasks.write'],
  });
  const integration = await admin.callRoute('createIntegration', {
    body: { kind: 'mcp', name: 'Everything', url: mcp.url, token: TOKEN, agentIds: [planner.id] },
  });
  return {
    ...mcp,
    integration,
    updateIntegration: (body) => callOnRecord(admin, 'updateIntegration', integration, body),
    /** Each call is `[slug, arguments]`. The model finds the full name among its tools. */
    proposeCalls(...calls) {
      model.setReplies((response, { tools }) => {
        const findName = (slug) =>
          tools.map((tool) => tool.function.name).find((name) => name.startsWith(`mcp_${slug}_`));
        replyWithCalls(...calls.map(([slug, input]) => [findName(slug), input]))(response);
      });
      return mira.askAgent(chat.id, 'Please', { aiSettings: { confirmActions: false } });
    },
  };
}

function decideAction(user, { id, runId }, decision, payload) {
  return user.emitEvent('action:decide', {
    runId,
    decisions: [{ actionId: id, decision, payload }],
  });
}

test('connecting lists the tools', async ({ fixture }) => {
  const { integration } = await connectMcpServer(fixture);
  expect(integration).toMatchObject({
    status: 'connected',
    toolNames: expect.arrayContaining(['echo', 'get-sum']),
  });
});

test('a wrong token is reported as unauthorized', async ({ portal }) => {
  const { url } = await startMcpServer({ token: TOKEN });
  const body = { kind: 'mcp', name: 'Everything', url, token: 'wrong' };
  expect(await portal.admin.callRoute('createIntegration', { body })).toMatchObject({
    errorCode: 'unauthorized',
  });
});

test('a call waits with its arguments shown, also with confirmActions off', async ({ fixture }) => {
  const mcp = await connectMcpServer(fixture);
  const { actions } = await mcp.proposeCalls(SUM_CALL);
  expect(actions[0]).toMatchObject({
    status: 'proposed',
    type: 'integrations.write',
    preview: {
      targetType: 'integration',
      title: 'Everything · get-sum',
      arguments: [
        { name: 'a', value: '2' },
        { name: 'b', value: '3' },
      ],
      isUndoable: false,
    },
  });
  expect(mcp.calls).toEqual([]);
});

test('concurrent approvals send the call once', async ({ fixture, model, mira }) => {
  const mcp = await connectMcpServer(fixture);
  const run = await mcp.proposeCalls(SUM_CALL);
  await Promise.allSettled([1, 2, 3].map(() => decideAction(mira, run.actions[0], 'approve')));

  expect(await mira.waitForRun(run.id)).toMatchObject({
    status: 'done',
    actions: [{ status: 'executed' }],
  });
  expect(mcp.calls).toEqual([{ name: 'get-sum', arguments: { a: 2, b: 3 } }]);
  expect(model.getToolResults()[0].detail).toBe('The sum of 2 and 3 is 5.');
});

test('a rejected call is never sent', async ({ fixture, mira }) => {
  const mcp = await connectMcpServer(fixture);
  const run = await mcp.proposeCalls(SUM_CALL, ECHO_CALL);
  await decideAction(mira, run.actions[0], 'reject');
  await decideAction(mira, run.actions[1], 'approve');
  await mira.waitForRun(run.id);
  expect(mcp.calls).toMatchObject([{ name: 'echo' }]);
});

test('edited arguments are the ones sent', async ({ fixture, mira }) => {
  const mcp = await connectMcpServer(fixture);
  const run = await mcp.proposeCalls(SUM_CALL);
  await decideAction(mira, run.actions[0], 'approve', { b: 4 });
  await mira.waitForRun(run.id);
  expect(mcp.calls).toMatchObject([{ arguments: { a: 2, b: 4 } }]);
});

test.for([
  ['the grant is removed', (_fixture, mcp) => mcp.updateIntegration({ agentIds: [] })],
  ['the integration is turned off', (_fixture, mcp) => mcp.updateIntegration({ enabled: false })],
  ['the scope is removed', (fixture) => fixture.updatePlanner({ scopes: [] })],
])('an approved call is not sent after %s', async ([, revokeAccess], { fixture, mira }) => {
  const mcp = await connectMcpServer(fixture);
  const run = await mcp.proposeCalls(SUM_CALL, ECHO_CALL);
  expect((await decideAction(mira, run.actions[0], 'approve')).actions[0].status).toBe('approved');
  await revokeAccess(fixture, mcp);
  await decideAction(mira, run.actions[1], 'reject');

  expect((await mira.waitForRun(run.id)).actions[0]).toMatchObject({
    status: 'failed',
    reason: 'outside_access',
  });
  expect(mcp.calls).toEqual([]);
});

test('a run that holds an output fails when it loses the scope', async ({ fixture, mira }) => {
  const mcp = await connectMcpServer(fixture);
  const run = await mcp.proposeCalls(SUM_CALL);
  fixture.model.setReplies(replyWithCalls(['create_task', { title: 'Print' }]));
  await decideAction(mira, run.actions[0], 'approve');
  const task = await waitUntil(async () => (await callOnRecord(mira, 'getRun', run)).actions[1]);
  await fixture.updatePlanner({ scopes: ['tasks.write'] });
  await decideAction(mira, task, 'approve');

  expect(await mira.waitForRun(run.id)).toMatchObject({ errorCode: 'access_changed' });
});

test('a repeated call with reordered arguments gets the first result', async ({
  fixture,
  model,
  mira,
}) => {
  const mcp = await connectMcpServer(fixture);
  const run = await mcp.proposeCalls(SUM_CALL);
  model.setReplies(replyWithCalls([run.actions[0].tool, { b: 3, a: 2 }]));
  await mira.decideRun(run, 'approve');

  expect(model.getToolResults().at(-1).error).toContain('The sum of 2 and 3 is 5.');
  expect(mcp.calls).toHaveLength(1);
});

test('a tool that is not granted is neither offered nor callable', async ({ fixture, model }) => {
  const mcp = await connectMcpServer(fixture);
  const [{ tool }] = (await mcp.proposeCalls(SUM_CALL)).actions;
  await mcp.updateIntegration({ agentIds: [] });
  await fixture.runCalls([tool, {}]);

  expect(JSON.stringify(model.requests[0].tools)).not.toContain(tool);
  expect((await fixture.listAgentMessages())[0].card).toEqual({
    type: 'refusal',
    scope: 'integrations.write',
    cause: 'agent',
  });
});

test('cancelling voids an approved call that was not sent', async ({ fixture, mira }) => {
  const mcp = await connectMcpServer(fixture);
  const run = await mcp.proposeCalls(SUM_CALL, ECHO_CALL);
  await decideAction(mira, run.actions[0], 'approve');
  expect((await callOnRecord(mira, 'cancelRun', run)).actions[0]).toMatchObject({
    status: 'rejected',
    reason: 'cancelled',
  });
});

test('an error of the tool fails the action', async ({ fixture, mira }) => {
  const mcp = await connectMcpServer(fixture);
  const run = await mira.decideRun(await mcp.proposeCalls(['get_sum', { a: 'x' }]), 'approve');
  expect(run.actions).toMatchObject([{ status: 'failed', reason: 'integration_failed' }]);
});

test('an unreachable server fails the action', async ({ fixture, mira }) => {
  const mcp = await connectMcpServer(fixture);
  const run = await mcp.proposeCalls(SUM_CALL);
  mcp.stop();
  expect((await mira.decideRun(run, 'approve')).actions).toMatchObject([
    { reason: 'integration_failed' },
  ]);
});

test.for([
  ['the connection drops', (_server, mcp) => mcp.stop()],
  [
    'another worker takes over the run',
    async (server) => {
      server.advanceClock(MINUTE_MS);
      await server.executePeriodicTasks();
    },
  ],
])(
  'the outcome is unknown and the call is not resent if %s',
  async ([, interruptCall], { fixture, server, mira }) => {
    const mcp = await connectMcpServer(fixture);
    const run = await mcp.proposeCalls(SLOW_CALL);
    await decideAction(mira, run.actions[0], 'approve');
    await waitUntil(() => mcp.calls.length);
    await interruptCall(server, mcp);

    expect((await mira.waitForRun(run.id)).actions).toMatchObject([
      { status: 'failed', reason: 'unknown_outcome' },
    ]);
    expect(mcp.calls).toHaveLength(1);
  },
);

test("after an integration's output, a creation in a shared project waits", async ({
  fixture,
  model,
  mira,
  chat,
}) => {
  const mcp = await connectMcpServer(fixture);
  await mira.decideRun(await mcp.proposeCalls(ECHO_CALL), 'approve');
  model.setReplies(replyWithCalls(['create_task', { title: 'Print' }]));
  const run = await mira.askAgent(chat.id, 'Please', { aiSettings: { confirmActions: false } });
  expect(run.status).toBe('awaiting_approval');
});
