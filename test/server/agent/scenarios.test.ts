import { expect } from 'vitest';
import { buildTimeRange, createAgentTest } from '../../support/agent-fixture';
import { replyWithCalls, replyWithText } from '../../support/scripted-model';

const test = createAgentTest();

/** Builds a reply from the run's tool results, so that the model uses only what it was told. */
function replyFromResults(model, buildReply) {
  return (response) => buildReply(model.getToolResults().map(({ items }) => items))(response);
}

const FIND_JONAS = ['search_people', { search: 'Jonas' }];

test('cancel all my future meetings with one colleague', async ({
  fixture,
  model,
  mira,
  jonas,
  chat,
}) => {
  const attendeeIds = [jonas.id];
  await fixture.createEvent({
    title: 'Past',
    attendeeIds,
    ...buildTimeRange('03-20', '10:00', '11:00'),
  });
  await fixture.createEvent({ title: 'Alone' });
  await fixture.createEvent({ attendeeIds });
  await fixture.createEvent({ attendeeIds });
  model.setReplies(
    replyWithCalls(FIND_JONAS),
    replyFromResults(model, ([[person]]) =>
      replyWithCalls(['search_events', { attendeeId: person.id, from: '2031-03-24T08:00' }]),
    ),
    replyFromResults(model, ([, events]) =>
      replyWithCalls(...events.map(({ id }) => ['delete_event', { id }])),
    ),
  );
  await mira.decideRun(await mira.askAgent(chat.id, 'Cancel my meetings with Jonas'), 'approve');
  expect((await mira.callRoute('listEvents')).items).toMatchObject([
    { title: 'Past' },
    { title: 'Alone' },
  ]);
});

test("hand one person's overdue, unstarted tasks to another", async ({
  fixture,
  model,
  mira,
  jonas,
  chat,
}) => {
  const overdue = { assigneeId: jonas.id, dueDate: '2031-03-23' };
  const task = await fixture.createTask(overdue);
  await fixture.createTask({ ...overdue, status: 'in_progress' });
  await fixture.createTask({ ...overdue, dueDate: '2031-03-24' });
  model.setReplies(
    replyWithCalls(FIND_JONAS),
    replyFromResults(model, ([[person]]) =>
      replyWithCalls(['search_tasks', { assigneeId: person.id, overdue: true, status: 'todo' }]),
    ),
    replyFromResults(model, ([, tasks]) =>
      replyWithCalls(...tasks.map(({ id }) => ['update_task', { id, assigneeId: mira.id }])),
    ),
  );
  await mira.decideRun(await mira.askAgent(chat.id, "Give me Jonas's late tasks"), 'approve');
  expect(
    (await mira.callRoute('listTasks', { query: { assigneeId: mira.id } })).items,
  ).toMatchObject([{ id: task.id }]);
});

test('book the first free half hour if we have not met this week', async ({
  fixture,
  model,
  mira,
  jonas,
  chat,
}) => {
  await fixture.createEvent(buildTimeRange('03-24', '09:00', '11:00'), jonas);
  model.setReplies(
    replyWithCalls(FIND_JONAS),
    replyFromResults(model, ([[{ id }]]) =>
      replyWithCalls(
        ['search_events', { attendeeId: id, from: '2031-03-24', to: '2031-03-30' }],
        ['find_free_time', { attendeeIds: [id] }],
      ),
    ),
    replyFromResults(model, ([[{ id }], meetings, [{ start }]]) =>
      meetings.length > 0
        ? replyWithText('You have met.')
        : replyWithCalls([
            'create_event',
            { title: 'Catch up', attendeeIds: [id], start, end: start.replace(':00', ':30') },
          ]),
    ),
  );
  await mira.decideRun(await mira.askAgent(chat.id, 'Book time with Jonas'), 'approve');
  expect((await mira.callRoute('listEvents')).items).toMatchObject([
    buildTimeRange('03-24', '11:00', '11:30'),
  ]);
});

test('turn this chat into a plan with owners and dates', async ({
  fixture,
  mira,
  jonas,
  project,
}) => {
  const chat = await fixture.createTeamChat({ projectId: project.id });
  await jonas.sendMessage(chat.id, 'I print by Wednesday, you mail by Friday');
  const plan = [
    { title: 'Print', assigneeId: jonas.id, dueDate: '2031-03-26' },
    { title: 'Mail', assigneeId: mira.id, dueDate: '2031-03-28' },
  ];
  const run = await fixture.runCallsInChat(chat.id, ...plan.map((task) => ['create_task', task]));
  expect(run.prompt).toContain('Jonas Berg: I print by Wednesday');
  expect(run.prompt).toContain(jonas.id);
  await mira.decideRun(run, 'approve');
  expect((await mira.callRoute('listTasks')).items).toMatchObject(plan);
});

test('write a status report', async ({ fixture, model, mira, chat }) => {
  await fixture.createTask();
  await fixture.createDecision();
  model.setReplies(
    replyWithCalls(['search_tasks', {}], ['search_decisions', {}]),
    replyFromResults(model, ([[task], [decision]]) =>
      replyWithText(`${task.title}: ${task.status}. ${decision.statement}.`),
    ),
  );
  await mira.askAgent(chat.id, 'Write a status report');
  expect(await fixture.listAgentMessages()).toMatchObject([
    {
      text: 'Print: todo. Ship in May.',
      card: { sources: [{ type: 'project' }, { type: 'task' }, { type: 'decision' }] },
    },
  ]);
});
