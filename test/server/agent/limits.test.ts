import { HOUR_MS } from '@deskfolk/contract';
import { expect } from 'vitest';
import { createAgentTest } from '../../support/agent-fixture';
import { replyWithText } from '../../support/scripted-model';

const test = createAgentTest({ AI_CONCURRENT_RUNS: '2', AI_RUNS_PER_HOUR: '3' });
const ANSWER = replyWithText('Done.');

test('one user cannot start runs on more than half of the workers', async ({
  fixture,
  mira,
  chat,
}) => {
  const { sendReply } = await fixture.startStalledRun();
  await expect(mira.sendMessage(chat.id, 'Another')).rejects.toMatchObject({
    code: 'too_many_runs',
  });
  await sendReply(ANSWER);
});

test('a run stays queued while all workers are busy', async ({ fixture, portal, jonas }) => {
  const { id: chatId } = await fixture.createTeamChat({ memberIds: [jonas.id, portal.admin.id] });
  const stalledRuns = [
    await fixture.startStalledRun(),
    await fixture.startStalledRun({ user: jonas, chatId }),
  ];
  const { runId } = await portal.admin.sendMessage(chatId, '@Planner hello');
  expect((await fixture.getRun(runId)).status).toBe('queued');
  for (const { sendReply } of stalledRuns) await sendReply(ANSWER);
  expect((await portal.admin.waitForRun(runId)).status).toBe('done');
});

test("an approved run waits for its requester's quota while others proceed", async ({
  fixture,
  model,
  mira,
  jonas,
}) => {
  const run = await fixture.proposeTasks('Print');
  const { sendReply } = await fixture.startStalledRun();
  model.setReplies();
  const decisions = [{ actionId: run.actions[0].id, decision: 'approve' }];
  await mira.emitEvent('action:decide', { runId: run.id, decisions });
  await jonas.askAgent((await fixture.createTeamChat()).id, '@Planner hello');
  expect(model.requests).toHaveLength(1);

  await sendReply(ANSWER);
  expect((await mira.waitForRun(run.id)).status).toBe('done');
});

test('AI_RUNS_PER_HOUR applies for an hour', async ({ server, mira, chat }) => {
  for (const text of ['One', 'Two', 'Three']) await mira.askAgent(chat.id, text);
  await expect(mira.sendMessage(chat.id, 'Four')).rejects.toMatchObject({
    code: 'hourly_run_limit',
  });
  server.advanceClock(HOUR_MS);
  expect((await mira.askAgent(chat.id, 'Four')).status).toBe('done');
});
