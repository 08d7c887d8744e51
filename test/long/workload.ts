import { LIMITS } from '@deskfolk/contract';
import { countBy, range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import { getOutcome } from '../support/requests';
import { replyWithCalls, replyWithText } from '../support/scripted-model';
import { createTestPortal } from '../support/test-portal';
import { waitUntil } from '../support/wait';
import { createRetryingClient } from './retrying-client';

const CLIENT_COUNT = 8;
const WRITE_INTERVAL_MS = 100;
const MODEL_LATENCY_MS = 50;

export const WORKLOAD_SETTINGS = { MESSAGES_PER_MINUTE: '100000', AI_RUNS_PER_HOUR: '100000' };

/** Proposes the task that the latest request names, and answers once it has the outcome. */
export async function replyToWorkload(response, { messages }) {
  await sleep(MODEL_LATENCY_MS);
  const { role, content } = messages.at(-1);
  if (role === 'tool') return replyWithText('Done.')(response);
  const title = JSON.stringify(content)
    .match(/agent-[\da-f-]{36}/g)
    .at(-1);
  replyWithCalls(['create_task', { title }])(response);
}

/** Clients that send messages, create tasks and approve agent actions until `stop` is called. */
export async function startWorkload(deployment, serverUrls) {
  const portal = await createTestPortal(deployment);
  const users = await Promise.all(
    range(CLIENT_COUNT).map((index) => portal.addMember(`Member ${index}`)),
  );
  const memberIds = users.map((user) => user.id);
  const createRecord = (routeName, body) => portal.admin.callRoute(routeName, { body });
  const { id: projectId } = await createRecord('createProject', { name: 'Launch', memberIds });
  const { id: chatId } = await createRecord('createChat', { title: 'Team', memberIds });
  const clients = users.map((user, index) =>
    createRetryingClient(user, serverUrls[index % serverUrls.length]),
  );
  const acknowledged = { messageTexts: [], taskTitles: [], approvedTitles: [] };

  async function sendMessage(client) {
    acknowledged.messageTexts.push((await client.sendMessage(chatId, randomUUID())).text);
  }

  async function createTask(client) {
    const task = await client.callRoute('createTask', { body: { projectId, title: randomUUID() } });
    acknowledged.taskTitles.push(task.title);
  }

  async function runAgentCycle(client) {
    const title = `agent-${randomUUID()}`;
    const agentChat = await client.callRoute('openAgentChat', {
      params: { id: portal.planner.id },
      body: { projectId },
    });
    const { runId } = await client.sendMessage(agentChat.id, `Create the task ${title}`);
    const run = await client.waitForRun(runId);
    // A run may fail when the database goes away. It must then have no effect.
    if (run.status === 'failed') return;

    const decisions = [{ actionId: run.actions[0].id, decision: 'approve' }];
    const outcome = await getOutcome(client.emitEvent('action:decide', { runId, decisions }));
    expect(outcome).toBeOneOf(['ok', 'already_decided']);
    acknowledged.approvedTitles.push(title);
    await client.waitForRun(runId);
  }

  let isRunning = true;
  async function repeatOperation(operation, client) {
    while (isRunning) {
      await operation(client);
      await sleep(WRITE_INTERVAL_MS);
    }
  }
  const loops = Promise.allSettled(
    clients.flatMap((client) =>
      [sendMessage, createTask, runAgentCycle].map((operation) =>
        repeatOperation(operation, client),
      ),
    ),
  );

  return {
    acknowledged,
    chatId,
    clients,
    runAgentCycle,
    async stop() {
      isRunning = false;
      const results = await Promise.race([loops, sleep(2 * LIMITS.runTimeoutMs)]);
      expect(results, 'every client finishes its last operation').toBeDefined();
      expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
    },
  };
}

/** Checks that each acknowledged write is stored once, and returns the counts for the report. */
export async function expectConsistentRecords(deployment, { acknowledged, chatId }) {
  const { messageTexts, taskTitles, approvedTitles } = acknowledged;
  const queryValues = async (text, values) =>
    (await deployment.queryRows(text, values)).map((row) => Object.values(row)[0]);

  const messages = await deployment.queryRows(
    'select text, seq from messages where chat_id = $1 order by seq',
    [chatId],
  );
  expect(messages.map(({ text }) => text).sort()).toEqual(messageTexts.toSorted());
  expect(messages.map(({ seq }) => seq)).toEqual(range(1, messages.length + 1));
  expect((await queryValues('select title from tasks')).sort()).toEqual(
    [...taskTitles, ...approvedTitles].sort(),
  );
  expect(await queryValues('select status from agent_actions')).toEqual(
    approvedTitles.map(() => 'executed'),
  );
  expect(await queryValues('select id from agent_runs where finished_at is null')).toEqual([]);
  expect(
    await queryValues(`select run_id from messages where author_kind = 'agent' order by 1`),
  ).toEqual(await queryValues(`select id from agent_runs where status = 'done' order by 1`));

  return {
    messageCount: messageTexts.length,
    taskCount: taskTitles.length,
    approvalCount: approvedTitles.length,
    runOutcomes: countBy(
      await queryValues('select coalesce(error_code, status) from agent_runs'),
      String,
    ),
  };
}

/** Checks that every client receives live messages again, and can complete an agent cycle. */
export async function expectRecoveredClients({ acknowledged, chatId, clients, runAgentCycle }) {
  const approvalCount = acknowledged.approvedTitles.length;
  await Promise.all(clients.map(runAgentCycle));
  expect(acknowledged.approvedTitles).toHaveLength(approvalCount + clients.length);

  await clients[0].sendMessage(chatId, 'Recovered');
  await waitUntil(() => clients.every((client) => client.receivedTexts.has('Recovered')));
}
