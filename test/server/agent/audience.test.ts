import { expect } from 'vitest';
import { createAgentTest } from '../../support/agent-fixture';
import { replyWithCalls, replyWithStatus, replyWithText } from '../../support/scripted-model';
import { waitUntil } from '../../support/wait';

const test = createAgentTest().extend({
  teamChat: ({ fixture }, provide) =>
    fixture.createTeamChat({ projectId: fixture.project.id }).then(provide),
});

const CREATE_CALL = ['create_task', { title: 'Confidential' }];

function addAdminToChat({ mira, portal }, chat) {
  return mira.callRoute('addChatMembers', {
    params: { id: chat.id },
    body: { userIds: [portal.admin.id] },
  });
}

test('a mention calls the agent', async ({ portal, mira, teamChat }) => {
  expect(await mira.askAgent(teamChat.id, 'Any news, @analyst?')).toMatchObject({
    agentId: portal.analyst.id,
    status: 'done',
  });
});

test.for(['Ask Planner', 'Mail team@planner.example', '@Planners'])(
  '%j starts no run',
  async (text, { mira, teamChat }) => {
    expect((await mira.sendMessage(teamChat.id, text)).runId).toBeNull();
  },
);

test("a mention in an agent's message starts no run", async ({ fixture, mira, teamChat }) => {
  await fixture.updatePlanner({ scopes: ['chats.write'] });
  await fixture.approveCalls(['send_message', { chatId: teamChat.id, text: '@Analyst report' }]);
  expect(await fixture.listAgentMessages(teamChat.id)).toHaveLength(1);
  expect((await mira.callRoute('listRuns', { query: { chatId: teamChat.id } })).items).toEqual([]);
});

test('searches return only what every member may see', async ({
  fixture,
  model,
  mira,
  chat,
  teamChat,
}) => {
  const { id: projectId } = await fixture.createPrivateProject();
  await fixture.createTask();
  await fixture.createTask({ projectId, title: 'Confidential' });
  await fixture.createDecision({ projectId, statement: 'Confidential' });
  await fixture.createEvent({ title: 'Confidential' });
  await mira.askAgent(chat.id, 'Confidential');
  const recordNames = ['tasks', 'projects', 'decisions', 'events', 'messages'];
  await fixture.runCallsInChat(teamChat.id, ...recordNames.map((name) => [`search_${name}`, {}]));
  expect(model.getToolResults().map(({ totalCount }) => totalCount)).toEqual([1, 1, 0, 0, 1]);
  expect(JSON.stringify(model.requests)).not.toContain('Confidential');
});

test('project notes are omitted when a chat member is outside the project', async ({
  fixture,
  mira,
  teamChat,
}) => {
  await fixture.updateProject({ contextNotes: 'Confidential' });
  await addAdminToChat(fixture, teamChat);
  await mira.askAgent(teamChat.id, '@Planner hello');
  expect(fixture.getSystemPrompt()).not.toContain('Confidential');
});

test("a member's missing permission is refused with cause audience", async ({
  fixture,
  jonas,
  teamChat,
}) => {
  await fixture.updateMember(jonas, { permissions: ['chats.write'] });
  await fixture.runCallsInChat(teamChat.id, ['search_tasks', {}]);
  expect(await fixture.listAgentMessages(teamChat.id)).toMatchObject([
    { card: { cause: 'audience' } },
  ]);
});

test('no answer is posted if an outsider joins after a read', async ({ fixture, mira }) => {
  await fixture.createTask();
  const chat = await fixture.createTeamChat();
  const { runId, sendReply } = await fixture.startStalledRun({
    chatId: chat.id,
    earlierReplies: [replyWithCalls(['search_tasks', {}])],
  });
  await addAdminToChat(fixture, chat);
  await sendReply(replyWithText('The task is Print.'));
  expect((await mira.waitForRun(runId)).errorCode).toBe('access_changed');
  expect(await fixture.listAgentMessages(chat.id)).toEqual([]);
});

test("a run does not resume if a new member cannot see its action's target", async ({
  fixture,
  mira,
}) => {
  const { id } = await fixture.createTask();
  const chat = await fixture.createTeamChat();
  const run = await fixture.runCallsInChat(chat.id, ['update_task', { id, status: 'done' }]);
  await addAdminToChat(fixture, chat);
  expect((await mira.decideRun(run, 'approve')).errorCode).toBe('access_changed');
});

test('no answer is posted if a new member cannot see an earlier outcome in the prompt', async ({
  fixture,
  mira,
  project,
}) => {
  const chat = await fixture.createTeamChat();
  const call = ['create_task', { projectId: project.id, title: 'Confidential' }];
  await mira.decideRun(await fixture.runCallsInChat(chat.id, call), 'approve');
  const { runId, sendReply } = await fixture.startStalledRun({ chatId: chat.id });
  await addAdminToChat(fixture, chat);
  await sendReply(replyWithText('I created Confidential.'));
  expect((await mira.waitForRun(runId)).errorCode).toBe('access_changed');
});

test("another member's run learns an outcome but not its details", async ({
  fixture,
  jonas,
  teamChat,
}) => {
  await fixture.runCallsInChat(teamChat.id, CREATE_CALL);
  const { prompt } = await jonas.askAgent(teamChat.id, '@Planner what is pending?');
  expect(prompt).toContain('still awaiting approval');
  expect(prompt).not.toContain('Confidential');
});

test('a chat that a member cannot see is no destination', async ({ fixture, portal, teamChat }) => {
  await fixture.updatePlanner({ scopes: ['chats.write'] });
  const { id: chatId } = await fixture.createTeamChat({ memberIds: [portal.admin.id] });
  expect(
    (await fixture.callTool('send_message', { chatId, text: 'Hi' }, teamChat.id)).error,
  ).toContain('not found');
});

test('over HTTP, others see who is waited for and no details', async ({
  fixture,
  mira,
  jonas,
  teamChat,
}) => {
  const run = await fixture.runCallsInChat(teamChat.id, CREATE_CALL);
  const expectedRun = {
    status: 'awaiting_approval',
    requestedBy: mira.id,
    prompt: '',
    steps: [],
    actions: [],
  };
  expect(await fixture.getRun(run.id, jonas)).toMatchObject(expectedRun);
  expect(
    (await jonas.callRoute('listRuns', { query: { chatId: teamChat.id } })).items,
  ).toMatchObject([expectedRun]);
});

test('the raw HTTP body holds no transcript', async ({
  fixture,
  server,
  portal,
  jonas,
  teamChat,
}) => {
  const run = await fixture.runCallsInChat(teamChat.id, CREATE_CALL);
  const response = await fetch(`${server.getUrl()}/api/runs/${run.id}`, {
    headers: { Authorization: `Bearer ${await jonas.getAccessToken()}`, 'X-Portal-Id': portal.id },
  });
  expect(response.status).toBe(200);
  expect(await response.text()).not.toContain('Confidential');
});

test('over the socket, others receive the answer and no details', async ({
  fixture,
  mira,
  jonas,
  teamChat,
}) => {
  const connection = await jonas.connect();
  const call = [
    'create_event',
    { title: 'Confidential', start: '2031-03-25T09:00', end: '2031-03-25T10:00' },
  ];
  await mira.decideRun(await fixture.runCallsInChat(teamChat.id, call), 'approve');
  await waitUntil(() =>
    connection.listPayloads('run:update').some((run) => run.resultText === 'Done.'),
  );
  expect(JSON.stringify(connection.events)).not.toMatch(/Confidential|run:delta|action:proposed/);
});

test("others see a failure's code without its detail", async ({
  fixture,
  model,
  mira,
  jonas,
  teamChat,
}) => {
  model.setReplies(replyWithStatus(400, 'Confidential'));
  const run = await mira.askAgent(teamChat.id, '@Planner hello');
  expect((await fixture.getRun(run.id, jonas)).error).toBe('model_rejected');
});

test('an admin outside the chat cannot see the run', async ({ fixture, portal }) => {
  const run = await fixture.proposeTasks('Print');
  await expect(fixture.getRun(run.id, portal.admin)).rejects.toMatchObject({ code: 'not_found' });
});

test.for(
  Object.entries({
    approve: (user, run) => user.decideRun(run, 'approve'),
    reject: (user, run) => user.decideRun(run, 'reject'),
    cancel: (user, { id }) => user.callRoute('cancelRun', { params: { id } }),
    retry: (user, { id }) => user.callRoute('retryRun', { params: { id } }),
    undo: (user, { actions: [{ id }] }) => user.callRoute('undoAction', { params: { id } }),
    edit: (user, { actions: [{ id }] }) =>
      user.callRoute('editAction', { params: { id }, body: { payload: {} } }),
  }),
)(
  'neither a member nor an admin can %s for the requester',
  async ([, changeRun], { fixture, portal, jonas, project, teamChat }) => {
    await fixture.updateProject({ memberIds: [...project.memberIds, portal.admin.id] });
    await addAdminToChat(fixture, teamChat);
    const run = await fixture.runCallsInChat(teamChat.id, CREATE_CALL);
    for (const user of [jonas, portal.admin]) {
      await expect(changeRun(user, run)).rejects.toMatchObject({ code: 'permission_denied' });
    }
    expect(await fixture.getRun(run.id)).toEqual(run);
  },
);
