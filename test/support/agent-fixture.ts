import { afterAll, beforeAll, beforeEach, test } from 'vitest';
import { createDeferredReply, replyWithCalls } from './scripted-model';
import { createTestPortal } from './test-portal';
import { startTestServer } from './test-server';

/** A Monday. Europe changes to summer time on the following Sunday. */
const START_INSTANT = '2031-03-24T08:00:00.000Z';

/** A new portal in which Mira and Jonas share a project, and Mira has a chat with Planner on it. */
export async function createAgentFixture(server) {
  server.model.setReplies();
  const portal = await createTestPortal(server);
  const [mira, jonas] = await Promise.all(['Mira Okafor', 'Jonas Berg'].map(portal.addMember));
  const project = await mira.callRoute('createProject', {
    body: { name: 'Launch', memberIds: [jonas.id] },
  });
  const chat = await mira.callRoute('createChat', {
    body: { agentId: portal.planner.id, projectId: project.id },
  });

  /** The model makes `calls` in one response, and then answers "Done." */
  function runCallsInChat(chatId, ...calls) {
    server.model.setReplies(replyWithCalls(...calls));
    return mira.askAgent(chatId, '@Planner please');
  }
  const runCalls = (...calls) => runCallsInChat(chat.id, ...calls);

  return {
    server,
    model: server.model,
    portal,
    mira,
    jonas,
    project,
    chat,
    runCalls,
    runCallsInChat,
    approveCalls: async (...calls) => mira.decideRun(await runCalls(...calls), 'approve'),
    proposeTasks: (...titles) => runCalls(...titles.map((title) => ['create_task', { title }])),
    /** Returns what the model was told. */
    async callTool(name, input, chatId = chat.id) {
      await runCallsInChat(chatId, [name, input]);
      return server.model.getToolResults()[0];
    },
    /** Starts a run, and returns once its model call after `earlierReplies` is pending. */
    async startStalledRun({ user = mira, chatId = chat.id, earlierReplies = [] } = {}) {
      const deferred = createDeferredReply();
      server.model.setReplies(...earlierReplies, deferred.reply);
      const { runId } = await user.sendMessage(chatId, '@Planner please');
      await deferred.waitForRequest();
      return { ...deferred, runId };
    },
    createTask: (fields) =>
      mira.callRoute('createTask', { body: { projectId: project.id, title: 'Print', ...fields } }),
    createEvent: (fields, user = mira) =>
      user.callRoute('createEvent', {
        body: { title: 'Sync', ...buildTimeRange('03-25', '10:00', '11:00'), ...fields },
      }),
    createDecision: (fields) =>
      mira.callRoute('createDecision', {
        body: { projectId: project.id, statement: 'Ship in May', ...fields },
      }),
    createPrivateProject: (user = mira) =>
      user.callRoute('createProject', { body: { name: 'Confidential project' } }),
    createTeamChat: (fields) =>
      mira.callRoute('createChat', { body: { title: 'Team', memberIds: [jonas.id], ...fields } }),
    updateProject: (body) => mira.callRoute('updateProject', { params: { id: project.id }, body }),
    updatePlanner: (body) =>
      portal.admin.callRoute('updateAgent', { params: { id: portal.planner.id }, body }),
    updateMember: (user, body) =>
      portal.admin.callRoute('updateMember', { params: { userId: user.id }, body }),
    getRun: (id, user = mira) => user.callRoute('getRun', { params: { id } }),
    getSystemPrompt: () => server.model.requests.at(-1).messages[0].content,
    /** Newest first. */
    async listAgentMessages(chatId = chat.id) {
      const { items } = await mira.callRoute('listMessages', { params: { id: chatId } });
      return items.filter((message) => message.authorKind === 'agent');
    },
    /** Reads the table itself, so that no access rule can hide a task. */
    async listTaskTitles() {
      const rows = await server.queryRows(
        'select title from tasks where portal_id = $1 order by title',
        [portal.id],
      );
      return rows.map((row) => row.title);
    },
  };
}

export function buildTimeRange(monthAndDay, startTime, endTime) {
  return {
    start: `2031-${monthAndDay}T${startTime}:00.000Z`,
    end: `2031-${monthAndDay}T${endTime}:00.000Z`,
  };
}

/** Starts one server for the calling file. Each test gets a new `fixture` on it. */
export function createAgentTest(settingOverrides) {
  let server;
  beforeAll(async () => {
    server = await startTestServer(settingOverrides);
  });
  afterAll(() => server.stop());
  beforeEach(() => void server.setClock(START_INSTANT));

  const memberNames = ['server', 'model', 'portal', 'mira', 'jonas', 'project', 'chat'];
  return test.extend({
    fixture: ({ task: _task }, provide) => createAgentFixture(server).then(provide),
    ...Object.fromEntries(
      memberNames.map((name) => [name, ({ fixture }, provide) => provide(fixture[name])]),
    ),
  });
}
