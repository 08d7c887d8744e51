import { rangeRight } from 'es-toolkit';
import { expect } from 'vitest';
import { test as baseTest } from '../../support/fixtures';
import { callOnRecord, getOutcome, listItems, runConcurrently } from '../../support/requests';

const test = baseTest.extend({
  decision: async ({ mira, project }, provide) =>
    provide(
      await mira.callRoute('createDecision', {
        body: {
          projectId: project.id,
          statement: 'Ship in May',
          participantIds: project.memberIds,
        },
      }),
    ),
});

const updateDecision = (user, decision, body) =>
  callOnRecord(user, 'updateDecision', decision, body);
const listHistory = async (user, decision) =>
  (await callOnRecord(user, 'listDecisionHistory', decision)).items;

test('the history says who changed what', async ({ jonas, decision }) => {
  await updateDecision(jonas, decision, { status: 'accepted', statement: decision.statement });
  const [latest] = await listHistory(jonas, decision);
  expect(latest).toMatchObject({ version: 2, changedBy: jonas.id });
  expect(latest.changes).toEqual({ before: { status: 'proposed' }, after: { status: 'accepted' } });
});

test('twenty concurrent edits each raise the version by one', async ({ mira, decision }) => {
  await runConcurrently((index) =>
    updateDecision(mira, decision, { statement: `Option ${index}` }),
  );
  const history = await listHistory(mira, decision);
  expect(history.map((entry) => entry.version)).toEqual(rangeRight(1, 22));
  expect(history.slice(0, -1).map(({ changes }) => changes.before.statement)).toEqual(
    history.slice(1).map(({ changes }) => changes.after.statement),
  );
});

test('a save without a change adds no version', async ({ mira, decision }) => {
  await updateDecision(mira, decision, {
    statement: ' Ship in May ',
    participantIds: decision.participantIds.toReversed(),
  });
  expect(await listHistory(mira, decision)).toHaveLength(1);
});

test('a statement based on an outdated one conflicts', async ({ mira, jonas, decision }) => {
  await updateDecision(mira, decision, { statement: 'Ship in June', baseVersion: 1 });
  expect(
    await getOutcome(
      updateDecision(jonas, decision, { statement: 'Ship in July', baseVersion: 1 }),
    ),
  ).toBe('version_conflict');
});

test('participants must be in the project', async ({ admin, mira, decision }) => {
  expect(await getOutcome(updateDecision(mira, decision, { participantIds: [admin.id] }))).toBe(
    'person_not_in_project',
  );
});

test('participants other than the author are notified', async ({ mira, jonas, decision }) => {
  expect(await listItems(jonas, 'listNotifications')).toMatchObject([
    { kind: 'decision', refId: decision.id },
  ]);
  expect(await listItems(mira, 'listNotifications')).toEqual([]);
});

test('the list filters by project', async ({ mira, project, decision }) => {
  const otherProject = await mira.callRoute('createProject', { body: { name: 'Other' } });
  await mira.callRoute('createDecision', {
    body: { projectId: otherProject.id, statement: 'Wait' },
  });
  expect(
    await mira.callRoute('listDecisions', { query: { projectId: project.id, includeCount: true } }),
  ).toMatchObject({ items: [decision], totalCount: 1 });
});
