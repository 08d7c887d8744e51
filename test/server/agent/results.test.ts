import { LIMITS } from '@deskfolk/contract';
import { expect } from 'vitest';
import { createAgentTest } from '../../support/agent-fixture';
import { replyWithText } from '../../support/scripted-model';

const test = createAgentTest();
const LONG_ANSWER = 'a'.repeat(LIMITS.messageLength + 1000);

const saveResult = (user, { id }, run) =>
  user.callRoute('saveResult', { params: { id }, body: { runId: run.id } });
const previewResult = (user, { id }, run) =>
  user.callRoute('previewResult', { params: { id }, query: { runId: run.id } });

test('the message of a long answer is a preview, and the run holds it all', async ({
  fixture,
  model,
  mira,
  chat,
}) => {
  model.setReplies(replyWithText(LONG_ANSWER));
  expect((await mira.askAgent(chat.id, 'Report')).resultText).toBe(LONG_ANSWER);
  const [{ text, card }] = await fixture.listAgentMessages();
  expect([text.length, card.isTruncated]).toEqual([LIMITS.messageLength, true]);
});

test("the project's members read the whole saved answer", async ({
  model,
  mira,
  jonas,
  project,
  chat,
}) => {
  model.setReplies(replyWithText(LONG_ANSWER));
  const { id } = await saveResult(mira, project, await mira.askAgent(chat.id, 'Report'));
  expect((await jonas.callRoute('getResult', { params: { id } })).text).toBe(LONG_ANSWER);
});

test('an admin outside the project cannot read a result', async ({
  portal,
  mira,
  project,
  chat,
}) => {
  const { id } = await saveResult(mira, project, await mira.askAgent(chat.id, 'Report'));
  await expect(portal.admin.callRoute('getResult', { params: { id } })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('the preview lists the viewers and the sources that some cannot see', async ({
  fixture,
  mira,
  project,
}) => {
  const { id, name } = await fixture.createPrivateProject();
  const preview = await previewResult(
    mira,
    project,
    await fixture.runCalls(['get_project', { id }]),
  );
  expect(preview.viewerIds.sort()).toEqual(project.memberIds);
  expect(preview).toMatchObject({ isSaved: false, hiddenSources: [{ id, title: name }] });
});

test('a saved result omits hidden sources', async ({ fixture, mira, project }) => {
  const { id } = await fixture.createPrivateProject();
  const result = await saveResult(mira, project, await fixture.runCalls(['get_project', { id }]));
  expect(result.sources).toMatchObject([{ id: project.id }]);
});

test('isSaved follows saving and deleting', async ({ mira, project, chat }) => {
  const run = await mira.askAgent(chat.id, 'Report');
  const { id } = await saveResult(mira, project, run);
  expect((await previewResult(mira, project, run)).isSaved).toBe(true);
  await mira.callRoute('deleteResult', { params: { id } });
  expect((await previewResult(mira, project, run)).isSaved).toBe(false);
});

test('only the requester saves a result', async ({ fixture, mira, jonas, project }) => {
  const run = await mira.askAgent((await fixture.createTeamChat()).id, '@Analyst report');
  await expect(saveResult(jonas, project, run)).rejects.toMatchObject({
    code: 'permission_denied',
  });
});

test('a run without an answer cannot be saved', async ({ fixture, mira, project }) => {
  await expect(
    saveResult(mira, project, await fixture.proposeTasks('Print')),
  ).rejects.toMatchObject({ code: 'invalid_input' });
});

test('an archived project accepts no result', async ({ fixture, mira, project, chat }) => {
  const run = await mira.askAgent(chat.id, 'Report');
  await fixture.updateProject({ status: 'archived' });
  await expect(saveResult(mira, project, run)).rejects.toMatchObject({ code: 'project_archived' });
});
