import { expect } from 'vitest';
import { buildTimeRange, createAgentTest } from '../../support/agent-fixture';

const test = createAgentTest();

/** Each case is `[filter, expectedValues]`, where the values are the items' `fieldName`, in order. */
async function expectMatches(fixture, toolName, fieldName, cases) {
  await fixture.runCalls(...cases.map(([filter]) => [toolName, filter]));
  const actualCases = fixture.model
    .getToolResults()
    .map(({ items, error }, index) => [
      cases[index][0],
      error ?? items.map((item) => item[fieldName]),
    ]);
  expect(actualCases).toEqual(cases);
}

test('search_tasks filters and sorts by due date', async ({ fixture, jonas }) => {
  const { id: projectId } = await fixture.createPrivateProject();
  await fixture.createTask({
    title: 'Ship',
    dueDate: '2031-04-01',
    status: 'in_progress',
    projectId,
  });
  await fixture.createTask({ title: 'Print', dueDate: '2031-03-01', assigneeId: jonas.id });
  await fixture.createTask({ title: 'Fold', dueDate: '2031-03-02', status: 'done' });
  await expectMatches(fixture, 'search_tasks', 'title', [
    [{}, ['Print', 'Fold', 'Ship']],
    [{ search: 'fold' }, ['Fold']],
    [{ projectId }, ['Ship']],
    [{ assigneeId: jonas.id }, ['Print']],
    [{ status: 'open' }, ['Print', 'Ship']],
    [{ overdue: true }, ['Print']],
    [{ dueFrom: '2031-03-02', dueTo: '2031-03-02' }, ['Fold']],
    [{ overdue: 'true', limit: '5', search: '', assigneeId: null }, ['Print']],
  ]);
});

test('search_events filters and sorts by start', async ({ fixture, jonas, project }) => {
  await fixture.createEvent({
    title: 'Review',
    projectId: project.id,
    ...buildTimeRange('03-27', '10:00', '11:00'),
  });
  await fixture.createEvent({ attendeeIds: [jonas.id] });
  await expectMatches(fixture, 'search_events', 'title', [
    [{}, ['Sync', 'Review']],
    [{ search: 'review' }, ['Review']],
    [{ attendeeId: jonas.id }, ['Sync']],
    [{ projectId: project.id }, ['Review']],
    [{ from: '2031-03-25T11:00' }, ['Review']],
    [{ from: '2031-03-25', to: '2031-03-25' }, ['Sync']],
  ]);
});

test('search_decisions filters and sorts newest first', async ({ fixture, jonas }) => {
  const { id: projectId } = await fixture.createPrivateProject();
  await fixture.createDecision({
    statement: 'Ship',
    status: 'accepted',
    participantIds: [jonas.id],
  });
  await fixture.createDecision({ statement: 'Hire', status: 'proposed', projectId });
  await expectMatches(fixture, 'search_decisions', 'statement', [
    [{ to: '2031-03-24' }, ['Hire', 'Ship']],
    [{ from: '2031-03-25' }, []],
    [{ search: 'hire' }, ['Hire']],
    [{ projectId }, ['Hire']],
    [{ status: 'accepted' }, ['Ship']],
    [{ participantId: jonas.id }, ['Ship']],
  ]);
});

test('search_projects filters and sorts by name', async ({ fixture, jonas }) => {
  const { name } = await fixture.createPrivateProject();
  await fixture.updateProject({ status: 'archived' });
  await expectMatches(fixture, 'search_projects', 'name', [
    [{}, [name, 'Launch']],
    [{ search: 'launch' }, ['Launch']],
    [{ status: 'active' }, [name]],
    [{ memberId: jonas.id }, ['Launch']],
  ]);
});

test('search_people filters and sorts by name', async ({ fixture, mira, jonas, project }) => {
  await fixture.updateMember(jonas, { title: 'Designer', managerId: mira.id });
  await expectMatches(fixture, 'search_people', 'displayName', [
    [{ search: 'okafor' }, ['Mira Okafor']],
    [{ search: 'designer' }, ['Jonas Berg']],
    [{ managerId: mira.id }, ['Jonas Berg']],
    [{ projectId: project.id }, ['Jonas Berg', 'Mira Okafor']],
  ]);
});

test('search_messages filters and sorts newest first', async ({
  fixture,
  mira,
  jonas,
  project,
}) => {
  const { id: chatId } = await fixture.createTeamChat();
  await mira.sendMessage(chatId, 'Budget');
  await jonas.sendMessage(chatId, 'Venue');
  await expectMatches(fixture, 'search_messages', 'text', [
    [{ chatId }, ['Venue', 'Budget']],
    [{ search: 'budget' }, ['Budget']],
    [{ authorId: jonas.id }, ['Venue']],
    [{ projectId: project.id }, ['@Planner please']],
    [{ to: '2031-03-23' }, []],
  ]);
});

test('search_chats filters by title', async ({ fixture }) => {
  await expectMatches(fixture, 'search_chats', 'title', [[{ search: 'general' }, ['General']]]);
});

test.for([
  ['search_tasks', 2, ({ createTask }) => [createTask(), createTask()]],
  ['search_events', 2, ({ createEvent }) => [createEvent(), createEvent()]],
  ['search_decisions', 2, ({ createDecision }) => [createDecision(), createDecision()]],
  ['search_projects', 2, ({ createPrivateProject }) => [createPrivateProject()]],
  ['search_messages', 3, ({ mira, chat }) => [mira.askAgent(chat.id, 'Hello')]],
  ['search_chats', 2, () => []],
  ['search_people', 3, () => []],
])('%s pages and counts', async ([toolName, totalCount, createRecords], { fixture }) => {
  await Promise.all(createRecords(fixture));
  const firstPage = await fixture.callTool(toolName, { limit: 1 });
  const lastPage = await fixture.callTool(toolName, { cursor: firstPage.nextCursor });
  expect(firstPage.totalCount).toBe(totalCount);
  expect(lastPage).toMatchObject({ nextCursor: null, items: { length: totalCount - 1 } });
  expect(lastPage.items).not.toContainEqual(firstPage.items[0]);
});

test('get_project returns notes and member names', async ({ fixture, jonas, project }) => {
  await fixture.updateProject({ contextNotes: 'Budget is fixed' });
  expect(await fixture.callTool('get_project', { id: project.id })).toMatchObject({
    contextNotes: 'Budget is fixed',
    names: { [jonas.id]: 'Jonas Berg' },
  });
});

test("find_free_time respects each attendee's zone and private events", async ({
  fixture,
  mira,
  jonas,
}) => {
  await mira.callRoute('updateSettings', { body: { timeZone: 'Europe/Berlin' } });
  await jonas.callRoute('updateSettings', { body: { timeZone: 'America/New_York' } });
  await fixture.createEvent(buildTimeRange('03-25', '14:00', '15:00'), jonas);
  const { items } = await fixture.callTool('find_free_time', {
    attendeeIds: [jonas.id],
    from: '2031-03-25',
    to: '2031-03-25',
  });
  expect(items).toEqual([
    { start: '2031-03-25T14:00+01:00', end: '2031-03-25T15:00+01:00' },
    { start: '2031-03-25T16:00+01:00', end: '2031-03-25T17:00+01:00' },
  ]);
});

test('reads appear in the timeline and need no approval', async ({ fixture }) => {
  await fixture.createTask();
  expect(await fixture.runCalls(['search_tasks', {}])).toMatchObject({
    status: 'done',
    steps: [{ recordType: 'project' }, { type: 'read', recordType: 'task', recordCount: 1 }],
  });
});

test('a read step counts only the records that no earlier step read', async ({ fixture }) => {
  const { id: projectId } = await fixture.createPrivateProject();
  for (const title of ['Pack', 'Ship', 'Invoice']) await fixture.createTask({ projectId, title });
  const { steps } = await fixture.runCalls(
    ['search_tasks', { projectId, search: 'Pack' }],
    ['search_tasks', { projectId }],
  );
  expect(steps.filter((step) => step.recordType === 'task')).toMatchObject([
    { recordCount: 1 },
    { recordCount: 2 },
  ]);
});

test('a read of only known records adds no step', async ({ fixture }) => {
  await fixture.createTask();
  const { steps } = await fixture.runCalls(['search_tasks', {}], ['search_tasks', {}]);
  expect(steps.map((step) => step.recordType)).toEqual(['project', 'task']);
});
