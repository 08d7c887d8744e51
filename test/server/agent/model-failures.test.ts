import { LIMITS } from '@deskfolk/contract';
import { expect } from 'vitest';
import { createAgentTest } from '../../support/agent-fixture';
import {
  formatChunk,
  replyWithCalls,
  replyWithDeltas,
  replyWithStatus,
  replyWithText,
  startEventStream,
} from '../../support/scripted-model';

const API_KEY = 'sk-test-0123456789abcdef';
const test = createAgentTest({ AI_API_KEY: API_KEY });

function replyWithDisconnect(response) {
  startEventStream(response);
  response.write(formatChunk({ content: 'Half an ans' }), () => response.destroy());
}

test.for([
  ['model_unauthorized', replyWithStatus(401), 1],
  ['model_rejected', replyWithStatus(404), 1],
  ['model_truncated', replyWithDeltas([{ content: 'Half' }], 'length'), 1],
  ['model_rate_limited', replyWithStatus(429), 3],
  ['model_unavailable', replyWithStatus(500), 3],
  ['model_empty', replyWithText(''), 3],
])(
  'a lasting fault fails the run as %s',
  async ([errorCode, reply, attemptCount], { model, mira, chat }) => {
    model.setReplies(reply, reply, reply);
    expect(await mira.askAgent(chat.id, 'Hello')).toMatchObject({
      status: 'failed',
      errorCode,
      resultText: null,
    });
    expect(model.requests).toHaveLength(attemptCount);
  },
);

test.for([
  ['429', replyWithStatus(429)],
  ['500', replyWithStatus(500)],
  ['empty response', replyWithText('')],
  ['dropped connection', replyWithDisconnect],
])('the run recovers from one %s', async ([, reply], { model, mira, chat }) => {
  model.setReplies(reply, replyWithText('Recovered.'));
  expect(await mira.askAgent(chat.id, 'Hello')).toMatchObject({
    status: 'done',
    resultText: 'Recovered.',
  });
});

test.for([
  ['create_task', '{"title": "Pri', 'not a valid JSON object'],
  ['create_task', '[]', 'not a valid JSON object'],
  ['create_task', {}, 'title'],
  ['create_task', { title: 'Print', dueDate: 'Friday' }, 'dueDate'],
  ['create_task', { title: 'Print', dueDate: '0000-01-01' }, 'dueDate'],
  ['search_tasks', { owner: 'Mira' }, 'owner'],
  ['search_tasks', { cursor: 'page 2' }, 'cursor'],
  ['search_events', { from: 'next week' }, 'from'],
  ['make_coffee', {}, 'does not exist'],
])(
  'the call %s(%j) gets an error that the model can correct',
  async ([name, input, expectedText], { fixture }) => {
    expect((await fixture.callTool(name, input)).error).toContain(expectedText);
  },
);

test('a corrected call is proposed', async ({ model, mira, chat }) => {
  model.setReplies(
    replyWithCalls(['create_task', '{"ti']),
    replyWithCalls(['create_task', { title: 'Print' }]),
  );
  expect((await mira.askAgent(chat.id, 'Add it')).actions).toMatchObject([{ status: 'proposed' }]);
});

test('a looping model reaches the step limit', async ({ model, mira, chat }) => {
  model.setReplies(...Array(50).fill(replyWithCalls(['search_tasks', {}])));
  expect((await mira.askAgent(chat.id, 'Hello')).errorCode).toBe('step_limit');
  expect(model.requests).toHaveLength(LIMITS.stepsPerRun + 1);
});

test('a repeated creation is not proposed again', async ({ fixture, model, mira }) => {
  const run = await fixture.proposeTasks('Print');
  model.setReplies(replyWithCalls(['create_task', { title: 'Print' }]));
  expect(await mira.decideRun(run, 'approve')).toMatchObject({
    status: 'done',
    actions: [{ status: 'executed' }],
  });
});

test('claimed work makes no record and no receipt', async ({ fixture, model, mira, chat }) => {
  model.setReplies(replyWithText('I created the task "Print".'));
  expect((await mira.askAgent(chat.id, 'Add it')).actions).toEqual([]);
  expect(await fixture.listTaskTitles()).toEqual([]);
});

test.for([400, 401])(
  'a %i that quotes the key does not disclose it',
  async (status, { server, model, mira, chat }) => {
    model.setReplies(replyWithStatus(status, `Invalid key ${API_KEY}`));
    const run = await mira.askAgent(chat.id, 'Hello');
    expect(run.error).toContain(String(status));
    expect(JSON.stringify([run, server.logLines])).not.toContain(API_KEY);
  },
);

test('an error that quotes the prompt is logged by its code only', async ({
  server,
  model,
  mira,
  chat,
}) => {
  model.setReplies(replyWithStatus(400, 'Cannot process "Confidential merger"'));
  const run = await mira.askAgent(chat.id, 'Confidential merger');
  expect(server.logLines.find((line) => line.includes(run.id))).toContain('model_rejected');
  expect(server.logLines.join()).not.toContain('Confidential');
});
