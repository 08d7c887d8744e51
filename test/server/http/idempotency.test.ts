import { DAY_MS } from '@deskfolk/contract';
import { expect } from 'vitest';
import { test } from '../../support/fixtures';
import { countOutcomes, getOutcome, listItems, runConcurrently } from '../../support/requests';

const OPTIONS = { idempotencyKey: 'key-1' };

const createProject = (user, fields) =>
  user.callRoute('createProject', { body: { name: 'Launch', ...fields } }, OPTIONS);

test('twenty concurrent sends apply once and get the same response', async ({ mira }) => {
  const responses = await runConcurrently(() => createProject(mira));
  const projects = await listItems(mira, 'listProjects');
  for (const response of responses) expect([response]).toEqual(projects);
});

test('a resend weeks later returns the stored response', async ({ server, mira }) => {
  const project = await createProject(mira);
  server.advanceClock(29 * DAY_MS);
  await server.executePeriodicTasks();
  expect(await createProject(mira)).toEqual(project);
});

test('a resent deletion succeeds', async ({ mira, project }) => {
  const { id } = await mira.callRoute('createTask', {
    body: { projectId: project.id, title: 'Print' },
  });
  expect(
    await countOutcomes(() => mira.callRoute('deleteTask', { params: { id } }, OPTIONS), 2),
  ).toEqual({ ok: 2 });
});

test('a key cannot be reused for another request', async ({ mira }) => {
  await createProject(mira);
  expect(await getOutcome(createProject(mira, { name: 'Other' }))).toBe('idempotency_key_reused');
});

test('a refused write does not consume its key', async ({ mira }) => {
  expect(await getOutcome(createProject(mira, { memberIds: ['usr_unknown'] }))).toBe(
    'unknown_person',
  );
  expect(await getOutcome(createProject(mira))).toBe('ok');
});

test('each user has their own keys', async ({ mira, jonas }) => {
  await createProject(mira);
  expect((await createProject(jonas)).createdBy).toBe(jonas.id);
});
