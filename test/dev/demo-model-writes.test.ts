import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startDemoServer } from './demo-server';

let demo;

beforeAll(async () => {
  demo = await startDemoServer();
});
afterAll(() => demo.server.stop());

const requestProposals = async (text, options) =>
  demo.listProposals(await demo.askAgent(text, options));

describe('new tasks', () => {
  test.each([
    ['Create a task to print brochures', { title: 'Print brochures', projectId: 'Spring launch' }],
    ['Create a task to plan the weekend shift', { title: 'Plan the weekend shift' }],
    [
      'Add a task to prepare a 30 minute demo by end of week',
      { title: 'Prepare a 30 minute demo', dueDate: '2030-03-15' },
    ],
    ['add task: Call the bank', { title: 'Call the bank' }],
    ['Could you please add a task called Order toner?', { title: 'Order toner' }],
    [
      'Remind me to water the plants tomorrow',
      { title: 'Water the plants', assigneeId: 'Mira Okafor', dueDate: '2030-03-13' },
    ],
    [
      'new task order samples for Jonas by Friday in Launch',
      {
        title: 'Order samples',
        assigneeId: 'Jonas Berg',
        dueDate: '2030-03-15',
        projectId: 'Spring launch',
      },
    ],
    [
      'Create a task "Plan for Friday" in Website refresh',
      { title: 'Plan for Friday', projectId: 'Website refresh' },
    ],
    [
      'Add a task to Website refresh: fix the footer',
      { title: 'Fix the footer', projectId: 'Website refresh' },
    ],
    [
      'Create a task for tomas to sweep the warehouse',
      { title: 'Sweep the warehouse', assigneeId: 'Tomás Rivera', projectId: 'Warehouse move' },
    ],
    [
      'Create an urgent task to buy paper for printers',
      { title: 'Buy paper for printers', priority: 'high' },
    ],
  ])('%s', async (text, expectedFields) => {
    expect(await requestProposals(text)).toMatchObject([
      { tool: 'create_task', ...expectedFields },
    ]);
  });

  test("the chat's project is the default", async () => {
    expect(
      await requestProposals('Add a task to buy tape', { project: 'Warehouse move' }),
    ).toMatchObject([{ projectId: 'Warehouse move' }]);
  });

  test("a named project overrides the chat's", async () => {
    expect(
      await requestProposals('Add a task to buy tape in Website', { project: 'Warehouse move' }),
    ).toMatchObject([{ projectId: 'Website refresh' }]);
  });
});

describe('task changes', () => {
  test.each([
    ['Mark "Mail the brochures" as done', { status: 'done' }],
    ['Mail the brochures is done', { status: 'done' }],
    ['Start mail the brochures', { status: 'in_progress' }],
    ['Reassign mail the brochures to Lena', { assigneeId: 'Lena Fischer' }],
    ['Move the due date of Mail the brochures to 20 March', { dueDate: '2030-03-20' }],
    ['Push mail the brochures to Monday', { dueDate: '2030-03-18' }],
    ['Make mail the brochures high priority', { priority: 'high' }],
    ['Delete the task Mail the brochures', { tool: 'delete_task' }],
  ])('%s', async (text, expectedFields) => {
    expect(await requestProposals(text)).toEqual([
      { tool: 'update_task', id: 'Mail the brochures', ...expectedFields },
    ]);
  });

  test.each([
    "Hand Jonas's overdue unstarted tasks to Priya",
    "Give all of Jonas's overdue tasks that have not started to Priya",
  ])('%s', async (text) => {
    expect(await requestProposals(text)).toMatchObject([
      { id: 'Send the press kit', assigneeId: 'Priya Nair' },
      { id: 'Order the shop banners', assigneeId: 'Priya Nair' },
    ]);
  });
});

describe('meetings', () => {
  test.each([
    ['Book a check-in tomorrow', { title: 'Check-in', start: '2030-03-13T08:00:00.000Z' }],
    ['Agenda una reunión mañana', { title: 'Reunión', start: '2030-03-13T08:00:00.000Z' }],
    ['Meet with Lena on Friday afternoon', { start: '2030-03-15T12:00:00.000Z' }],
    ['Book a check-in on Saturday', { start: '2030-03-16T09:00:00.000Z' }],
    [
      'Schedule a call with Priya tomorrow at 3 for 45 minutes',
      {
        attendeeIds: ['Priya Nair'],
        start: '2030-03-13T14:00:00.000Z',
        end: '2030-03-13T14:45:00.000Z',
      },
    ],
    [
      'Set up a meeting on Friday with Lena at 2pm about posters',
      { title: 'Posters', attendeeIds: ['Lena Fischer'], start: '2030-03-15T13:00:00.000Z' },
    ],
    ['Book an hour with Jonas on Friday', { start: '2030-03-15T09:00:00.000Z' }],
    [
      'Book the first free half hour with Jonas and Priya',
      {
        title: 'Meeting with Jonas Berg and Priya Nair',
        start: '2030-03-12T08:00:00.000Z',
        end: '2030-03-12T08:30:00.000Z',
      },
    ],
    [
      "Book the first free half hour with Sam if we haven't met this week",
      { attendeeIds: ['Sam Whitlock'], start: '2030-03-12T08:00:00.000Z' },
    ],
  ])('%s', async (text, expectedFields) => {
    expect(await requestProposals(text)).toMatchObject([
      { tool: 'create_event', ...expectedFields },
    ]);
  });

  test.each([
    [
      'Cancel all my future meetings with Jonas',
      ['Launch stand-up', 'Launch stand-up', 'Mira and Jonas one-to-one', 'Launch stand-up'],
    ],
    ['Cancel my meeting with Jonas on Friday', ['Mira and Jonas one-to-one']],
    ['Cancel the depot visit', ['Depot visit']],
  ])('%s', async (text, expectedTitles) => {
    const { actions } = await demo.askAgent(text);
    expect(actions).toMatchObject(
      expectedTitles.map((title) => ({ tool: 'delete_event', preview: { title } })),
    );
  });
});

describe('decisions and messages', () => {
  test.each([
    [
      'Record a decision: we ship in March',
      { tool: 'create_decision', statement: 'We ship in March' },
    ],
    [
      'We decided to drop the blog in Website refresh',
      { statement: 'Drop the blog', projectId: 'Website refresh' },
    ],
    [
      'Tell Lena that the proofs are back',
      { recipientId: 'Lena Fischer', text: 'The proofs are back' },
    ],
    [
      'Send a message to Jonas: are you in today?',
      { recipientId: 'Jonas Berg', text: 'Are you in today?' },
    ],
    ['Post in General: lunch is here', { chatId: expect.any(String), text: 'Lunch is here' }],
  ])('%s', async (text, expectedFields) => {
    expect(await requestProposals(text, { agent: 'Scribe' })).toMatchObject([expectedFields]);
  });
});

test('a team chat becomes tasks with owners and dates', async () => {
  const { items } = await demo.mira.callRoute('listChats', {
    query: { search: 'Spring launch', kind: 'team' },
  });
  const run = await demo.mira.askAgent(items[0].id, '@Planner turn this chat into a plan');
  expect(demo.listProposals(run)).toMatchObject([
    { title: 'Call the dealers', assigneeId: 'Priya Nair', dueDate: '2030-03-13' },
    { title: 'Design the window poster', assigneeId: 'Lena Fischer', dueDate: '2030-03-15' },
  ]);
});

test('a document is proposed with its name, project and text', async () => {
  const run = await demo.askAgent(
    'Create a document called Checklist in Spring launch: order samples',
    { agent: 'Scribe' },
  );
  expect(demo.listProposals(run)).toEqual([
    {
      tool: 'create_document',
      projectId: 'Spring launch',
      name: 'Checklist',
      text: '# Checklist\n\nOrder samples',
    },
  ]);
});
