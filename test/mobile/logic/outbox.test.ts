import { MINUTE_MS, SECOND_MS } from '@deskfolk/contract';
import { disconnectNetwork, restoreNetwork } from '../support/fake-socket';
import {
  enqueueMessage,
  launchApp,
  launchSignedIn,
  settlePromise,
  signIn,
} from '../support/headless-app';
import { injectFaults, listRequests } from '../support/memory-server';
import { project, SCOPE, task } from '../support/records';
import { database, listChatMessages } from '../support/server-database';

const NEW_PROJECT_ID = 'prj_000000000001';

let app;
beforeEach(async () => {
  app = await launchSignedIn();
  disconnectNetwork();
});

function enqueueWrite(name, request) {
  return app.enqueueOperation({ name, request });
}

function enqueueTask(title, projectId = project.id) {
  return enqueueWrite('createTask', { body: { title, projectId } });
}

function enqueueTextEdit(description, baseVersion = task.version) {
  return enqueueWrite('updateTask', {
    params: { id: task.id },
    body: { description, baseVersion },
  });
}

async function restoreConnection() {
  restoreNetwork();
  void app.drainOutbox();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
}

const listCreatedTitles = () => database.tasks.slice(1).map(({ title }) => title);
const listOutboxItems = () => app.useOutbox.getState().items;

test('writes that were queued before a restart are sent in order', async () => {
  const titles = ['A', 'B', 'C', 'D', 'E'];
  for (const title of titles) await enqueueTask(title);
  app = await launchApp();
  await restoreConnection();
  expect(listCreatedTitles()).toEqual(titles);
  expect(listOutboxItems()).toEqual([]);
});

test('the retry delay doubles up to 30 s', async () => {
  await enqueueTask('A');
  const retrySeconds = [];
  for (let second = 1; second <= 91; second++) {
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    if (listRequests('createTask').length > retrySeconds.length + 1) retrySeconds.push(second);
  }
  expect(retrySeconds).toEqual([1, 3, 7, 15, 31, 61, 91]);
});

test('a write whose response is lost applies once', async () => {
  injectFaults('createTask', 'lost_response');
  await enqueueTask('A');
  await restoreConnection();
  expect(listCreatedTitles()).toEqual(['A']);
  expect(listOutboxItems()).toEqual([]);
});

test('a message whose acknowledgement is lost is delivered once', async () => {
  injectFaults('message:send', 'lost_response');
  app.openSocket(SCOPE);
  await enqueueMessage(app, 'Hello');
  await restoreConnection();
  expect(listRequests('message:send')).toHaveLength(2);
  expect(listChatMessages()).toMatchObject([{ text: 'Hello' }]);
});

test('a refused item is kept and does not block later ones', async () => {
  injectFaults('createTask', 'project_archived');
  await enqueueTask('Refused');
  await enqueueTask('Accepted');
  await restoreConnection();
  expect(listCreatedTitles()).toEqual(['Accepted']);
  expect(listOutboxItems()).toMatchObject([{ errorCode: 'project_archived' }]);
});

test('a refusal that a form waits for is thrown and not kept', async () => {
  restoreNetwork();
  injectFaults('deleteTask', 'permission_denied');
  const error = await settlePromise(app.sendMutation('deleteTask', { params: { id: task.id } }));
  expect(error).toMatchObject({ code: 'permission_denied' });
  expect(listOutboxItems()).toEqual([]);
});

describe('after a refused creation', () => {
  beforeEach(async () => {
    injectFaults('createProject', 'permission_denied');
    await enqueueWrite('createProject', { body: { id: NEW_PROJECT_ID, name: 'Website' } });
    await enqueueTask('Dependent', NEW_PROJECT_ID);
    await enqueueTask('Independent');
    await restoreConnection();
  });

  test('only the dependent writes wait', () => {
    expect(listCreatedTitles()).toEqual(['Independent']);
    expect(listOutboxItems().map((item) => item.errorCode)).toEqual(['permission_denied', null]);
  });

  test('a retry sends the dependent writes too', async () => {
    await app.retryOutboxItem(listOutboxItems()[0]);
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    expect(listCreatedTitles()).toEqual(['Independent', 'Dependent']);
  });
});

test.each([
  ['portal', () => app.selectPortal('por_other')],
  ['user', () => app.endSession().then(() => signIn(app, 'usr_ben'))],
])('an item is not sent under another %s', async (_scopePart, switchScope) => {
  await settlePromise(enqueueTask('Private'));
  await switchScope();
  await restoreConnection();
  expect(listCreatedTitles()).toEqual([]);
  expect(listOutboxItems()).toHaveLength(1);
});

test('an item outlives an expired session of its user', async () => {
  await enqueueTask('A');
  Object.assign(database, { accessTokens: [], userIdsByRefreshToken: {} });
  await restoreConnection();
  expect(app.getSessionScope().userId).toBe('');

  await signIn(app);
  await restoreConnection();
  expect(listCreatedTitles()).toEqual(['A']);
});

test('two queued edits of one text do not conflict with each other', async () => {
  await enqueueTextEdit('First');
  await enqueueTextEdit('Second');
  await restoreConnection();
  expect(database.tasks[0]).toMatchObject({ description: 'Second', version: 3 });
});

test('the resend of an edit does not lower the base version of a later edit', async () => {
  restoreNetwork();
  injectFaults('updateTask', 'lost_response');
  await settlePromise(enqueueTextEdit('First'));
  Object.assign(database.tasks[0], { description: 'Theirs', version: 3 });
  await enqueueTextEdit('Based on theirs', 3);
  await restoreConnection();
  expect(database.tasks[0].description).toBe('Based on theirs');
});

test("an edit that conflicts with another user's keeps both texts", async () => {
  await enqueueTextEdit('Mine');
  Object.assign(database.tasks[0], { description: 'Theirs', version: 2 });
  await restoreConnection();
  expect(database.tasks[0].description).toBe('Theirs');
  expect(listOutboxItems()).toMatchObject([
    { errorCode: 'version_conflict', request: { body: { description: 'Mine' } } },
  ]);
});
