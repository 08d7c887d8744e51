import { sweepRuns } from '@deskfolk/server/modules/runs/sweep';
import { openContext } from '@deskfolk/server/open-context';
import { parseSettings } from '@deskfolk/server/settings';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createAgentFixture } from '../../support/agent-fixture';
import { blockTableWrites } from '../../support/agent-table-lock';
import { createTestDatabase } from '../../support/database';
import { createDeferredReply, replyWithText } from '../../support/scripted-model';
import { startServerProcess } from '../../support/server-process';
import { startTestServer } from '../../support/test-server';
import { waitUntil } from '../../support/wait';

let testServer, database, environment, context, serverProcess, fixture;

// The process has its own database, so that no worker of this process takes over its runs.
beforeAll(async () => {
  [testServer, database] = await Promise.all([startTestServer(), createTestDatabase()]);
  environment = { ...testServer.environment, DATABASE_URL: database.url, TZ: 'Pacific/Auckland' };
  context = await openContext({ ...testServer.dependencies, settings: parseSettings(environment) });
  serverProcess = await startServerProcess(environment);
});

afterAll(async () => {
  await Promise.all([serverProcess.stop('SIGKILL'), context.closeContext(), testServer.stop()]);
  await database.drop();
});

beforeEach(async () => {
  fixture = await createAgentFixture({
    model: testServer.model,
    getApp: () => context.app,
    getUrl: () => serverProcess.url,
    queryRows: async (text, values) => (await context.app.database.pool.query(text, values)).rows,
  });
});

async function sendApproval(run) {
  const { socket } = await fixture.mira.connect();
  socket.emit('action:decide', {
    runId: run.id,
    decisions: [{ actionId: run.actions[0].id, decision: 'approve' }],
  });
}

async function crashAndRestart(tableLock) {
  const { socket } = await fixture.mira.connect();
  await serverProcess.stop('SIGKILL');
  await tableLock?.release();
  serverProcess = await startServerProcess(environment);
  await waitUntil(() => socket.disconnected);
  await fixture.server.queryRows(
    "update agent_runs set lease_expires_at = lease_expires_at - interval '20 seconds'",
  );
  await sweepRuns(context.app);
}

async function expectSingleEffect(run) {
  expect(await fixture.mira.waitForRun(run.id)).toMatchObject({
    status: 'done',
    actions: [{ status: 'executed' }],
  });
  expect(await fixture.listTaskTitles()).toEqual(['Print']);
  expect(await fixture.listAgentMessages()).toHaveLength(1);
  const { items } = await fixture.portal.admin.callRoute('listActivity', {
    query: { kinds: ['action_approved'] },
  });
  expect(items).toHaveLength(1);
}

test.for([
  ['after the effect', 'agent_actions'],
  ['after the audit entry', 'agent_runs'],
])('SIGKILL %s rolls the approval back, and it can be repeated', async ([, tableName]) => {
  const run = await fixture.proposeTasks('Print');
  const tableLock = await blockTableWrites(fixture.server, tableName);
  await sendApproval(run);
  await tableLock.waitForWriter();
  await crashAndRestart(tableLock);
  expect(await fixture.listTaskTitles()).toEqual([]);

  await fixture.mira.decideRun(run, 'approve');
  await expectSingleEffect(run);
});

async function approveUntilModelCall() {
  const run = await fixture.proposeTasks('Print');
  const deferred = createDeferredReply();
  fixture.model.setReplies(deferred.reply);
  await sendApproval(run);
  await deferred.waitForRequest();
  return { run, sendReply: deferred.sendReply };
}

test('after SIGKILL during the next model call, the run resumes', async () => {
  const { run } = await approveUntilModelCall();
  await crashAndRestart();
  await expectSingleEffect(run);
});

test('after SIGKILL between the answer and its commit, one answer is posted', async () => {
  const { run, sendReply } = await approveUntilModelCall();
  const tableLock = await blockTableWrites(fixture.server, 'agent_runs');
  await sendReply(replyWithText('Done.'));
  await tableLock.waitForWriter();
  await crashAndRestart(tableLock);
  await expectSingleEffect(run);
});

test.for([
  ['2031-03-29', '2031-03-29T08:00:00.000Z'],
  ['2031-03-30', '2031-03-30T07:00:00.000Z'],
])('on a server in Auckland, 09:00 in Berlin on %s is %s', async ([date, expectedStart]) => {
  await fixture.mira.callRoute('updateSettings', { body: { timeZone: 'Europe/Berlin' } });
  await fixture.approveCalls([
    'create_event',
    { title: 'Sync', start: `${date}T09:00`, end: `${date}T09:30` },
  ]);
  expect((await fixture.mira.callRoute('listEvents')).items).toMatchObject([
    { start: expectedStart },
  ]);
});
