import { LIMITS, SECOND_MS } from '@deskfolk/contract';
import { expect } from 'vitest';
import { createAgentTest } from '../../support/agent-fixture';
import {
  createDeferredReply,
  formatChunk,
  replyWithCalls,
  replyWithStatus,
  replyWithText,
  startEventStream,
} from '../../support/scripted-model';
import { waitUntil } from '../../support/wait';

const test = createAgentTest();
const CREATE_REPLY = replyWithCalls(['create_task', { title: 'Print' }]);

/** Moves the run's deadline and last update back. Its lease stays live, as under a healthy worker. */
async function backdateRun(server, runId, durationMs) {
  await server.queryRows(
    `update agent_runs set deadline_at = deadline_at - $2::interval, updated_at = updated_at - $2::interval
     where id = $1`,
    [runId, `${durationMs} milliseconds`],
  );
  await server.executePeriodicTasks();
}

async function retryRun(user, { id }) {
  return user.waitForRun((await user.callRoute('retryRun', { params: { id } })).id);
}

test('text streams to the requester before the response ends', async ({ fixture, mira }) => {
  const { runId, waitForRequest } = await fixture.startStalledRun();
  const [response, connection] = [await waitForRequest(), await mira.connect()];
  startEventStream(response);
  response.write(formatChunk({ content: 'One ' }));
  await waitUntil(() => connection.listPayloads('run:delta').length > 0);
  response.end(formatChunk({ content: 'two' }, 'stop'));
  await mira.waitForRun(runId);
  await waitUntil(() => connection.listPayloads('run:delta').length > 1);
  expect(connection.listPayloads('run:delta')).toMatchObject([
    { offset: 0, text: 'One ' },
    { offset: 4, text: 'two' },
  ]);
});

test('a first token after 45 s is accepted', async ({ fixture, server, mira }) => {
  const { runId, sendReply } = await fixture.startStalledRun();
  await backdateRun(server, runId, 45 * SECOND_MS);
  await sendReply(replyWithText('Late.'));
  expect((await mira.waitForRun(runId)).resultText).toBe('Late.');
});

test('a silent run sends heartbeats', async ({ fixture, server, mira }) => {
  const { runId } = await fixture.startStalledRun();
  const [{ revision }, connection] = [await fixture.getRun(runId), await mira.connect()];
  await backdateRun(server, runId, 10 * SECOND_MS);
  const heartbeat = await waitUntil(() =>
    connection.listPayloads('run:update').find((run) => run.revision > revision),
  );
  expect(heartbeat.status).toBe('running');
  await mira.callRoute('cancelRun', { params: { id: runId } });
});

test('a stalled run times out after 120 s and closes the connection', async ({
  fixture,
  server,
}) => {
  const { runId, isConnectionClosed } = await fixture.startStalledRun();
  server.advanceClock(LIMITS.runTimeoutMs);
  await server.executePeriodicTasks();
  expect(await fixture.getRun(runId)).toMatchObject({ status: 'failed', errorCode: 'timeout' });
  expect(await waitUntil(isConnectionClosed)).toBe(true);
});

test('the timeout starts afresh after an approval', async ({ fixture, server, model, mira }) => {
  const run = await fixture.proposeTasks('Print');
  server.advanceClock(100 * SECOND_MS);
  const deferred = createDeferredReply();
  model.setReplies(deferred.reply);
  const finishedRun = mira.decideRun(run, 'approve');
  await deferred.waitForRequest();
  await backdateRun(server, run.id, 100 * SECOND_MS);
  expect((await fixture.getRun(run.id)).status).toBe('running');
  await backdateRun(server, run.id, 20 * SECOND_MS);
  expect((await finishedRun).errorCode).toBe('timeout');
});

test("cancel closes the model's connection", async ({ fixture, mira }) => {
  const { runId, isConnectionClosed } = await fixture.startStalledRun();
  expect((await mira.callRoute('cancelRun', { params: { id: runId } })).status).toBe('cancelled');
  expect(await waitUntil(isConnectionClosed)).toBe(true);
});

test('cancel voids open proposals', async ({ fixture, mira }) => {
  const { id } = await fixture.proposeTasks('Print');
  expect((await mira.callRoute('cancelRun', { params: { id } })).actions).toMatchObject([
    { status: 'rejected', reason: 'cancelled' },
  ]);
});

test('a finished run cannot be cancelled', async ({ mira, chat }) => {
  const { id } = await mira.askAgent(chat.id, 'Hello');
  await expect(mira.callRoute('cancelRun', { params: { id } })).rejects.toMatchObject({
    code: 'run_finished',
  });
});

test('a worker whose lease was taken over writes nothing', async ({
  fixture,
  server,
  model,
  mira,
}) => {
  const { runId, sendReply } = await fixture.startStalledRun();
  const successor = createDeferredReply();
  model.setReplies(successor.reply);
  await waitUntil(async () => {
    // A renewal can follow the clock change, in which case the lease must expire again.
    server.advanceClock(16 * SECOND_MS);
    await server.executePeriodicTasks();
    return waitUntil(() => model.requests.length > 0, 3000).catch(() => false);
  });

  await sendReply(CREATE_REPLY);
  await waitUntil(() => server.getApp().runControllers.size === 1);
  await successor.sendReply(replyWithText('Second worker.'));
  expect(await mira.waitForRun(runId)).toMatchObject({ resultText: 'Second worker.', actions: [] });
});

test('a retry continues from the recorded outcomes', async ({ fixture, model, mira }) => {
  const run = await fixture.proposeTasks('Print');
  model.setReplies(replyWithStatus(400), CREATE_REPLY);
  const retry = await retryRun(mira, await mira.decideRun(run, 'approve'));
  expect(retry).toMatchObject({ status: 'done', actions: [] });
  expect(retry.prompt).toContain('"tool":"create_task","status":"executed"');
});

test('simultaneous retries start one run', async ({ model, mira, chat }) => {
  model.setReplies(replyWithStatus(400));
  const run = await mira.askAgent(chat.id, 'Hello');
  const [first, second] = await Promise.all([retryRun(mira, run), retryRun(mira, run)]);
  expect(first.id).toBe(second.id);
});

test.for([true, false])(
  'a retry asks if the request (%s) or the saved setting does',
  async (confirmActions, { model, mira, chat }) => {
    await mira.callRoute('updateSettings', { body: { confirmActions: !confirmActions } });
    model.setReplies(replyWithStatus(400), CREATE_REPLY);
    const run = await mira.askAgent(chat.id, 'Add it', { aiSettings: { confirmActions } });
    expect((await retryRun(mira, run)).status).toBe('awaiting_approval');
  },
);

test('a successful run cannot be retried', async ({ mira, chat }) => {
  await expect(retryRun(mira, await mira.askAgent(chat.id, 'Hello'))).rejects.toMatchObject({
    code: 'invalid_input',
  });
});
