import { expect } from 'vitest';
import { test } from '../../support/fixtures';
import {
  callOnRecord,
  createTask,
  getOutcome,
  listItems,
  waitForInvalidation,
} from '../../support/requests';

const updateProject = (user, project, body) => callOnRecord(user, 'updateProject', project, body);

test('a client-generated id is accepted once', async ({ mira }) => {
  const body = { id: 'prj_0123456789ab', name: 'Launch' };
  expect((await mira.callRoute('createProject', { body })).id).toBe(body.id);
  expect(await getOutcome(mira.callRoute('createProject', { body }))).toBe('id_taken');
});

test('an admin outside a project lists it without its contents', async ({
  admin,
  mira,
  project,
}) => {
  await updateProject(mira, project, { description: 'Confidential', contextNotes: 'Confidential' });
  await createTask(mira, project);
  expect(await listItems(admin, 'listProjects', { includeOthers: true })).toMatchObject([
    { name: 'Launch', description: '', contextNotes: '', canEdit: false },
  ]);
  expect(await listItems(admin, 'listTasks', { projectId: project.id })).toEqual([]);
});

test('an admin outside a project cannot edit its text', async ({ admin, project }) => {
  expect(await getOutcome(updateProject(admin, project, { contextNotes: 'New' }))).toBe(
    'permission_denied',
  );
});

test('an admin who joins a project is audited', async ({ admin, project }) => {
  await updateProject(admin, project, { memberIds: [...project.memberIds, admin.id] });
  expect(await listItems(admin, 'listActivity')).toMatchObject([
    { kind: 'project_managed', targetId: project.id },
  ]);
});

test('an ordinary member can neither archive nor remove others', async ({ jonas, project }) => {
  for (const body of [{ status: 'archived' }, { memberIds: [jonas.id] }]) {
    expect(await getOutcome(updateProject(jonas, project, body))).toBe('permission_denied');
  }
});

test('a member who leaves loses access', async ({ mira, jonas, project }) => {
  await updateProject(jonas, project, { memberIds: [mira.id] });
  expect(await getOutcome(callOnRecord(jonas, 'getProject', project))).toBe('not_found');
});

test('a removed member keeps no notification about its records', async ({
  mira,
  jonas,
  project,
}) => {
  await createTask(mira, project, { assigneeId: jonas.id });
  await mira.callRoute('createDecision', {
    body: { projectId: project.id, statement: 'Ship', participantIds: [jonas.id] },
  });
  await updateProject(mira, project, { memberIds: [mira.id] });
  expect(await listItems(jonas, 'listNotifications')).toEqual([]);
});

test('a project keeps at least one member', async ({ mira, project }) => {
  expect(await getOutcome(updateProject(mira, project, { memberIds: [] }))).toBe(
    'last_project_member',
  );
});

test('an archived project is read-only until it is restored', async ({ mira, project }) => {
  const task = await createTask(mira, project);
  const attemptWrites = () =>
    Promise.all(
      [
        updateProject(mira, project, { name: 'New' }),
        createTask(mira, project),
        callOnRecord(mira, 'deleteTask', task),
      ].map(getOutcome),
    );
  await updateProject(mira, project, { status: 'archived' });
  expect(await attemptWrites()).toEqual(Array(3).fill('project_archived'));
  await updateProject(mira, project, { status: 'active' });
  expect(await attemptWrites()).toEqual(Array(3).fill('ok'));
});

test.for([
  ['contextNotes', 'version_conflict'],
  ['name', 'ok'],
])(
  'after a change of %s, an edit of the notes on the old version gives %s',
  async ([fieldName, expected], { mira, jonas, project }) => {
    await updateProject(mira, project, { [fieldName]: 'First' });
    expect(
      await getOutcome(
        updateProject(jonas, project, { contextNotes: 'Second', baseVersion: project.version }),
      ),
    ).toBe(expected);
  },
);

test("an edit reaches a member's open app", async ({ mira, jonas, project }) => {
  const connection = await jonas.connect();
  await updateProject(mira, project, { name: 'Relaunch' });
  await waitForInvalidation(connection, 'projects');
  expect(await listItems(jonas, 'listProjects')).toMatchObject([{ name: 'Relaunch' }]);
});
