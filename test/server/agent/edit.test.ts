import { expect } from 'vitest';
import { createAgentTest } from '../../support/agent-fixture';

const test = createAgentTest();

function editAction(user, run, payload) {
  return user.callRoute('editAction', { params: { id: run.actions[0].id }, body: { payload } });
}

async function approveWithEdit(user, run, payload) {
  const decisions = [{ actionId: run.actions[0].id, decision: 'approve', payload }];
  await user.emitEvent('action:decide', { runId: run.id, decisions });
  return user.waitForRun(run.id);
}

const EDIT_METHODS = Object.entries({ editAction, approveWithEdit });

test('an edit renews the preview and writes nothing', async ({ fixture, mira }) => {
  const action = await editAction(mira, await fixture.proposeTasks('Print'), { priority: 'high' });
  expect(action).toMatchObject({
    isEdited: true,
    preview: { after: { title: 'Print', priority: 'high' } },
  });
  expect(await fixture.listTaskTitles()).toEqual([]);
});

test('approval writes the edited values', async ({ fixture, mira }) => {
  const run = await fixture.proposeTasks('Print');
  await editAction(mira, run, { title: 'Mail' });
  await mira.decideRun(run, 'approve');
  expect(await fixture.listTaskTitles()).toEqual(['Mail']);
});

test('the model is told the edited values', async ({ fixture, model, mira }) => {
  await approveWithEdit(mira, await fixture.proposeTasks('Print'), { title: 'Mail' });
  expect(model.getToolResults()).toMatchObject([
    { status: 'executed', editedByRequester: { title: 'Mail' } },
  ]);
});

test.for(EDIT_METHODS)(
  '%s cannot point at a project that the requester is not in',
  async ([, applyEdit], { fixture, mira, jonas }) => {
    const { id: projectId } = await fixture.createPrivateProject(jonas);
    const run = await fixture.proposeTasks('Print');
    await expect(applyEdit(mira, run, { projectId })).rejects.toMatchObject({ code: 'not_found' });
    expect(await fixture.listTaskTitles()).toEqual([]);
  },
);

test.for(EDIT_METHODS)('%s cannot change the target', async ([, applyEdit], { fixture, mira }) => {
  const [task, otherTask] = [await fixture.createTask(), await fixture.createTask()];
  const run = await fixture.runCalls(['delete_task', { id: task.id }]);
  await expect(applyEdit(mira, run, { id: otherTask.id })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('an invalid edit leaves the proposal open', async ({ fixture, mira }) => {
  const run = await fixture.proposeTasks('Print');
  await expect(approveWithEdit(mira, run, { title: '' })).rejects.toMatchObject({
    code: 'invalid_input',
  });
  expect((await fixture.getRun(run.id)).actions).toEqual(run.actions);
});

test('an edit in the approval does not hide a stale preview', async ({ fixture, mira, jonas }) => {
  const { id } = await fixture.createTask();
  const run = await fixture.runCalls(['update_task', { id, title: 'Mail' }]);
  await jonas.callRoute('updateTask', { params: { id }, body: { title: 'Fold' } });
  expect((await approveWithEdit(mira, run, { title: 'Ship' })).actions).toMatchObject([
    { reason: 'stale' },
  ]);
});

test('a decided action cannot be edited', async ({ fixture, mira }) => {
  const run = await mira.decideRun(await fixture.proposeTasks('Print'), 'approve');
  await expect(editAction(mira, run, { title: 'Mail' })).rejects.toMatchObject({
    code: 'already_decided',
  });
});
