import type { AgentRun, Page, RunQuery } from '@deskfolk/contract';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { omit } from 'es-toolkit';
import { filterEqual, isAnyOf } from '../../lib/database/conditions';
import { createPaginator, type SortOrder } from '../../lib/database/pagination';
import { defineQuery, type Placeholders } from '../../lib/database/prepared';
import type { PortalTransaction } from '../../lib/database/transaction';
import { AppError, requireFound } from '../../lib/errors';
import { type Actor, requirePermission } from '../access/actor';
import { isChatVisible } from '../chats/visibility';
import { type ActionRow, agentActions, agentRuns, type RunRow } from './tables';
import { formatRunPrompt } from './transcript';

const summaryColumns = omit(getTableColumns(agentRuns), ['prompt', 'turns', 'readRecords']);
type RunSummary = Pick<RunRow, keyof typeof summaryColumns>;

export function presentOwnRun(run: RunSummary, actions: ActionRow[]): AgentRun {
  return { ...run, prompt: '', actions: actions.filter((action) => action.runId === run.id) };
}

/** What the chat's other members see: the status and the answer. */
export function presentForeignRun(run: RunSummary): AgentRun {
  return { ...run, request: '', prompt: '', steps: [], actions: [], error: run.errorCode };
}

function buildActionQuery(db: NodePgDatabase, condition: SQL) {
  return db
    .select()
    .from(agentActions)
    .where(condition)
    .orderBy(agentActions.stepIndex, agentActions.callIndex);
}

const selectActions = defineQuery((db, { runId }: Placeholders<{ runId: string }>) =>
  buildActionQuery(db, eq(agentActions.runId, runId)),
);

export function listActions(tx: PortalTransaction, runId: string): Promise<ActionRow[]> {
  return selectActions(tx, { runId });
}

const NEWEST_FIRST: SortOrder<AgentRun> = {
  direction: 'desc',
  keys: [
    { column: agentRuns.startedAt, type: 'instant' },
    { column: agentRuns.id, type: 'text' },
  ],
  getValues: (run) => [run.startedAt, run.id],
};

export async function listRuns(actor: Actor, query: RunQuery): Promise<Page<AgentRun>> {
  const paginator = createPaginator(query, NEWEST_FIRST);
  const rows = await actor.db
    .select(summaryColumns)
    .from(agentRuns)
    .where(
      and(
        isChatVisible(actor, agentRuns.chatId),
        query.chatId ? eq(agentRuns.chatId, query.chatId) : eq(agentRuns.requestedBy, actor.userId),
        filterEqual(agentRuns.status, query.status),
        paginator.condition,
      ),
    )
    .orderBy(...paginator.orderBy)
    .limit(paginator.rowLimit);
  const runIds = rows.map((run) => run.id);
  const actions = await buildActionQuery(actor.db, isAnyOf(agentActions.runId, runIds));
  return paginator.buildPage(
    rows.map((run) =>
      run.requestedBy === actor.userId ? presentOwnRun(run, actions) : presentForeignRun(run),
    ),
  );
}

function buildRunQuery(db: NodePgDatabase, values: Placeholders<Actor & { id: string }>) {
  return db
    .select()
    .from(agentRuns)
    .where(and(eq(agentRuns.id, values.id), isChatVisible(values, agentRuns.chatId)));
}

const selectRun = defineQuery(buildRunQuery);
const selectRunForUpdate = defineQuery((db, values: Placeholders<Actor & { id: string }>) =>
  buildRunQuery(db, values).for('no key update'),
);

export async function getRun(actor: Actor, id: string): Promise<AgentRun> {
  const run = requireFound(await selectRun(actor, { ...actor, id }), `Run ${id}`);
  if (run.requestedBy !== actor.userId) return presentForeignRun(run);
  return {
    ...presentOwnRun(run, await listActions(actor, id)),
    prompt: formatRunPrompt(run.prompt),
  };
}

/** Every change that a user makes to a run or its actions starts by taking this lock. */
export async function lockOwnRun(actor: Actor, id: string): Promise<RunRow> {
  requirePermission(actor, 'chats.read');
  const run = requireFound(await selectRunForUpdate(actor, { ...actor, id }), `Run ${id}`);
  if (run.requestedBy !== actor.userId) {
    throw new AppError('permission_denied', `Only its requester can act on run ${id}.`);
  }
  return run;
}

export async function lockOwnAction(actor: Actor, id: string) {
  const getAction = async () =>
    requireFound(
      await actor.db.select().from(agentActions).where(eq(agentActions.id, id)),
      `Action ${id}`,
    );
  const run = await lockOwnRun(actor, (await getAction()).runId);
  // The action may have changed while this transaction waited for the run's lock.
  return { run, action: await getAction() };
}
