import { MINUTE_MS } from '@deskfolk/contract';
import { expect } from 'vitest';
import { test } from '../../support/fixtures';
import {
  callOnRecord,
  countOutcomes,
  createTask,
  getOutcome,
  listItems,
  listValues,
} from '../../support/requests';

test('tasks sort by due date, with undated ones last', async ({ mira, project }) => {
  for (const dueDate of [null, '2030-02-01', '2030-01-01']) {
    await createTask(mira, project, { dueDate });
  }
  expect(await listValues(mira, 'listTasks', 'dueDate')).toEqual([
    '2030-01-01',
    '2030-02-01',
    null,
  ]);
});

test.for([
  ['America/Los_Angeles', '2026-01-16T08:00:00Z'],
  ['Pacific/Auckland', '2026-01-15T11:00:00Z'],
])(
  'in %s a task is overdue from local midnight',
  async ([timeZone, midnight], { server, mira, project }) => {
    await mira.callRoute('updateSettings', { body: { timeZone } });
    await createTask(mira, project, { dueDate: '2026-01-15' });
    server.setClock(midnight);
    expect(await listValues(mira, 'listTasks', 'dueDate', { overdue: true })).toEqual([
      '2026-01-15',
    ]);
    server.advanceClock(-MINUTE_MS);
    expect(await listItems(mira, 'listTasks', { overdue: true })).toEqual([]);
  },
);

test('a finished task is not overdue', async ({ mira, project }) => {
  await createTask(mira, project, { dueDate: '2020-01-01', status: 'done' });
  expect(await listItems(mira, 'listTasks', { overdue: true })).toEqual([]);
});

test("the open count covers one assignee's unfinished tasks on all pages", async ({
  mira,
  jonas,
  project,
}) => {
  for (const status of ['todo', 'in_progress', 'done']) {
    await createTask(mira, project, { status, assigneeId: mira.id });
  }
  await createTask(mira, project, { assigneeId: jonas.id });
  const query = { assigneeId: mira.id, status: 'open', includeCount: true, limit: 1 };
  expect((await mira.callRoute('listTasks', { query })).totalCount).toBe(2);
});

test('the assignee must be in the project', async ({ admin, mira, project }) => {
  expect(await getOutcome(createTask(mira, project, { assigneeId: admin.id }))).toBe(
    'person_not_in_project',
  );
});

test('concurrent edits of different fields both apply', async ({ mira, jonas, project }) => {
  const task = await createTask(mira, project, { dueDate: '2030-01-01' });
  await Promise.all([
    callOnRecord(mira, 'updateTask', task, { dueDate: null }),
    callOnRecord(jonas, 'updateTask', task, { status: 'done' }),
  ]);
  expect(await callOnRecord(mira, 'getTask', task)).toMatchObject({
    title: 'Print',
    dueDate: null,
    status: 'done',
  });
});

test('one of twenty description edits on the same version applies', async ({ mira, project }) => {
  const task = await createTask(mira, project);
  expect(
    await countOutcomes((index) =>
      callOnRecord(mira, 'updateTask', task, { description: `Text ${index}`, baseVersion: 1 }),
    ),
  ).toEqual({ ok: 1, version_conflict: 19 });
});

test.for([
  ['deleteTask', undefined],
  ['updateTask', { assigneeId: null }],
])(
  "%s %j removes the assignee's notification",
  async ([routeName, body], { mira, jonas, project }) => {
    const task = await createTask(mira, project, { assigneeId: jonas.id });
    expect(await listItems(jonas, 'listNotifications')).toMatchObject([
      { kind: 'assignment', refId: task.id },
    ]);
    await callOnRecord(mira, routeName, task, body);
    expect(await listItems(jonas, 'listNotifications')).toEqual([]);
  },
);
