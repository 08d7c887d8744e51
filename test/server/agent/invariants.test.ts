import { ApiError, RUN_TRANSITIONS } from '@deskfolk/contract';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { createAgentFixture, createAgentTest } from '../../support/agent-fixture';
import { blockTableWrites } from '../../support/agent-table-lock';
import { replyWithCalls } from '../../support/scripted-model';
import { waitUntil } from '../../support/wait';

const test = createAgentTest();

// The description identifies a call, since an edit changes the title.
const CREATE_REPLY = replyWithCalls(
  ...['A', 'B'].map((title) => ['create_task', { title, description: title }]),
);

function ignoreRefusal(error) {
  if (!(error instanceof ApiError && [403, 409].includes(error.status))) throw error;
}

function decideAction({ mira }, action, decision) {
  return mira.emitEvent('action:decide', {
    runId: action.runId,
    decisions: [{ actionId: action.id, decision }],
  });
}

async function setGrant(fixture, state, isGranted) {
  await fixture.updatePlanner({
    scopes: ['projects.read', isGranted ? 'tasks.write' : 'tasks.read'],
  });
  state.isGranted = isGranted;
}

const OPERATIONS = {
  approve(fixture, state, action) {
    if (action.status === 'proposed' && state.isGranted) {
      state.expectedTitles.push(action.payload.title);
    }
    return decideAction(fixture, action, 'approve');
  },
  reject: (fixture, _state, action) => decideAction(fixture, action, 'reject'),
  cancel: ({ mira }, _state, { runId }) => mira.callRoute('cancelRun', { params: { id: runId } }),
  edit: ({ mira }, _state, { id, payload }) =>
    mira.callRoute('editAction', {
      params: { id },
      body: { payload: { title: `${payload.title}+` } },
    }),
  revoke: (fixture, state) => setGrant(fixture, state, false),
  grant: (fixture, state) => setGrant(fixture, state, true),
  /** Drops an approval's database connection between the effect and the commit. */
  async crash(fixture, _state, action) {
    if (action.status !== 'proposed') return;
    const tableLock = await blockTableWrites(fixture.server, 'activity_entries');
    const approvalError = decideAction(fixture, action, 'approve').catch((error) => error);
    await fixture.server.queryRows('select pg_terminate_backend($1)', [
      await tableLock.waitForWriter(),
    ]);
    expect((await approvalError.finally(tableLock.release)).code).toBe('internal_error');
  },
};

const operationsArbitrary = fc.array(
  fc.tuple(
    fc.constantFrom('approve', 'approve', ...Object.keys(OPERATIONS)),
    fc.constantFrom(-1, -2),
  ),
  { minLength: 4, maxLength: 8 },
);

async function expectLegalTransitions(connection, run) {
  await waitUntil(() =>
    connection.listPayloads('run:update').some(({ revision }) => revision === run.revision),
  );
  const statuses = connection
    .listPayloads('run:update')
    .sort((first, second) => first.revision - second.revision)
    .map(({ status }) => status);
  for (const [index, previous] of statuses.slice(0, -1).entries()) {
    expect([previous, ...RUN_TRANSITIONS[previous]]).toContain(statuses[index + 1]);
  }
}

test('any order of operations gives legal transitions and each approved effect once', async ({
  server,
}) => {
  const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
    const fixture = await createAgentFixture(server);
    const state = { isGranted: true, expectedTitles: [] };
    server.model.setReplies(CREATE_REPLY, CREATE_REPLY, CREATE_REPLY);
    let run = await fixture.mira.askAgent(fixture.chat.id, 'Add both');

    for (const [name, actionIndex] of operations) {
      await OPERATIONS[name](fixture, state, run.actions.at(actionIndex)).catch(ignoreRefusal);
      run = await fixture.mira.waitForRun(run.id);
      expect((await fixture.listTaskTitles()).sort()).toEqual(state.expectedTitles.sort());
    }

    const { items } = await fixture.mira.callRoute('listTasks');
    expect(new Set(items.map((task) => task.description)).size).toBe(items.length);
    await expectLegalTransitions(await fixture.mira.connect(), run);
  });
  await fc.assert(property, { seed: 20310324, numRuns: 20 });
});
