import { LIMITS } from '@deskfolk/contract';
import { runInPortal } from '@deskfolk/server/lib/database/transaction';
import { expect } from 'vitest';
import { createAgentTest } from '../../support/agent-fixture';

const test = createAgentTest();
const INSUFFICIENT_PRIVILEGE = '42501';

const listEntries = async (portal, query) =>
  (await portal.admin.callRoute('listActivity', { query })).items;

test('approvals, undos, rejections, refusals and scope changes are logged', async ({
  fixture,
  portal,
  mira,
}) => {
  const run = await fixture.approveCalls(['create_task', { title: 'Print' }]);
  await mira.callRoute('undoAction', { params: { id: run.actions[0].id } });
  await mira.decideRun(await fixture.proposeTasks('Mail'), 'reject');
  await fixture.runCalls(['create_project', { name: 'Fair' }]);
  await fixture.updatePlanner({ scopes: [] });
  const entries = await listEntries(portal, { agentId: portal.planner.id });
  expect(entries.map(({ kind }) => kind).reverse()).toEqual([
    'action_approved',
    'action_undone',
    'action_rejected',
    'action_refused',
    'agent_updated',
  ]);
});

test('an entry holds field names but no contents', async ({ fixture, portal, mira }) => {
  await fixture.approveCalls(['create_task', { title: 'Confidential' }]);
  const entries = await listEntries(portal, { userId: mira.id });
  expect(entries).toMatchObject([
    { details: { tool: 'create_task', fieldNames: ['title', 'projectId'] } },
  ]);
  expect(JSON.stringify(entries)).not.toMatch(/Confidential|Launch/);
});

test('an expiry is not attributed to the requester', async ({ fixture, server, portal }) => {
  await fixture.proposeTasks('Print');
  server.advanceClock(LIMITS.proposalTtlMs);
  await server.executePeriodicTasks();
  expect(await listEntries(portal, { kinds: ['action_rejected'] })).toMatchObject([
    { userId: null, details: { reason: 'expired' } },
  ]);
});

test('only admins read the log', async ({ mira }) => {
  await expect(mira.callRoute('listActivity')).rejects.toMatchObject({ code: 'permission_denied' });
});

test.for(['delete from activity_entries', 'update activity_entries set user_id = null'])(
  'the portal role cannot %s',
  async (statement, { server, portal }) => {
    await expect(
      runInPortal(server.getApp(), portal.id, async (tx) => tx.db.execute(statement)),
    ).rejects.toMatchObject({ cause: { code: INSUFFICIENT_PRIVILEGE } });
  },
);
