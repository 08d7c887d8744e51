import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { uploadFile } from '../support/files';
import { startDemoServer } from './demo-server';

let demo;

beforeAll(async () => {
  demo = await startDemoServer();
});
afterAll(() => demo.server.stop());

test.each([
  ['Plan my day', 'Supplier call · Tue 12 Mar, 14:30'],
  ['What is overdue?', 'Send the press kit · Jonas Berg · Fri 8 Mar'],
  ['Write a status report', 'Tasks done: 4 of 21. Overdue: 5.'],
  ['Draft a plan for next week', 'Depot visit · Wed 20 Mar, 10:00'],
  ['What did we decide recently?', 'Ship to Europe first · accepted · Spring launch'],
  ['Catch me up on my chats', 'Jonas Berg: Proofs are back from the printer'],
  ['Planifica mi día', '**Para hoy**\n\n- Brief the support team'],
  ['¿Qué está atrasado?', 'Send the press kit · Jonas Berg · vie 8 mar'],
  ['Escribe un informe de estado', 'Tareas hechas: 4 de 21. Atrasadas: 5.'],
  ['Prepara un plan para la próxima semana', 'Plan para lun 18 mar – dom 24 mar'],
  ['¿Qué decidimos hace poco?', 'Ship to Europe first · aceptada'],
  ['Ponme al día con mis chats', 'Jonas Berg: Proofs are back from the printer'],
  ['Summarise the website project', 'Tasks done: 1 of 4. Overdue: 0.'],
  ['Draft a plan for the warehouse move', 'Get quotes from movers'],
  ['Draft a plan for the summer party', 'A general outline for the summer party'],
  ['What does the travel policy say about the hotel?', 'says:\n\n- The hotel limit is €140'],
  ['Read the printer quote', 'Total: EUR 1,840'],
  ['Write me a poem', 'I am a demo model and did not understand that'],
  ['Create a project called Foo', 'I am a demo model and did not understand that'],
  ['What meetings do I have tomorrow?', 'Product page review'],
  ['approve', 'I am a demo model and did not understand that'],
  ['Create a task', 'What is the task?'],
  ['Create a task to buy tape in project Atlantis', 'I found no project with that name'],
  ['Delete launch', 'Which task?'],
  ['Book a meeting with Zelda', 'I found no colleague called "Zelda"'],
])('"%s" is answered without a proposal', async (text, expectedText) => {
  expect(await demo.askAgent(text)).toMatchObject({
    status: 'done',
    actions: [],
    resultText: expect.stringContaining(expectedText),
  });
});

test.each([
  ['Plan my day', 'Demo model'],
  ['Planifica mi día', 'Modelo de demostración'],
])('the answer to "%s" says that it is a demo', async (text, expectedNotice) => {
  expect((await demo.askAgent(text)).resultText).toContain(expectedNotice);
});

test.each([
  ['Analyst', 'Create a task to buy tape', 'tasks.write'],
  ['Analyst', 'Book a check-in tomorrow', 'calendar.write'],
  ['Planner', 'Record that as a decision.', 'decisions.write'],
  ['Scribe', 'What is overdue?', 'tasks.read'],
])('%s reports the scope that "%s" lacks', async (agent, text, expectedScope) => {
  expect((await demo.askAgent(text, { agent })).resultText).toBe(
    `Outside granted access: ${expectedScope}`,
  );
});

describe('outcomes', () => {
  async function submitDecisions(run, decisions) {
    await demo.mira.emitEvent('action:decide', {
      runId: run.id,
      decisions: decisions.map((decision, index) => ({
        ...decision,
        actionId: run.actions[index].id,
      })),
    });
    return (await demo.mira.waitForRun(run.id)).resultText;
  }

  test('an executed action is reported as made', async () => {
    const run = await demo.askAgent('Book a call on 2 May at 10');
    expect(await submitDecisions(run, [{ decision: 'approve' }])).toContain(
      'Booked **Call** (Thu 2 May, 10:00).',
    );
  });

  test('an edited action is reported without the proposed values', async () => {
    const run = await demo.askAgent('Book a call on 3 May at 10');
    expect(
      await submitDecisions(run, [{ decision: 'approve', payload: { title: 'Audit' } }]),
    ).toContain('Booked **Audit** with your edits.');
  });

  test('a sent message is reported with its recipient', async () => {
    const run = await demo.askAgent('Tell Sam that lunch is here', { agent: 'Scribe' });
    expect(await submitDecisions(run, [{ decision: 'approve' }])).toContain(
      'Sent your message to **Sam Whitlock**.',
    );
  });

  test('a rejected action is reported as not done', async () => {
    const run = await demo.askAgent("Give Sam's tasks to me");
    expect(await submitDecisions(run, [{ decision: 'approve' }, { decision: 'reject' }])).toContain(
      'Not done: **Label the shelves** (rejected',
    );
  });

  test('a call that the server refuses is reported as not done, without ids', async () => {
    const { resultText } = await demo.askAgent('Assign mail the brochures to Sam');
    expect(resultText).toMatch(/^Not done: /);
    expect(resultText).not.toContain(demo.idsByName['Sam Whitlock']);
  });
});

test('a request with an attachment is answered from that file', async () => {
  const { mira, idsByName } = demo;
  const chat = await mira.callRoute('createChat', { body: { agentId: idsByName.Analyst } });
  const file = await uploadFile(mira, 'Lease.txt', 'Rent: 900\nDeposit: 1800', { chatId: chat.id });
  const run = await mira.askAgent(chat.id, 'What is the deposit?', { attachmentIds: [file.id] });
  expect(run.resultText).toContain('**Lease.txt** says:\n\n- Deposit: 1800');
});
