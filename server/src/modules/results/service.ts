import { LIMITS, type Page, type PageQuery, type ProjectResult } from '@deskfolk/contract';
import { and, eq, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../lib/database/conditions';
import { createPaginator, type SortOrder } from '../../lib/database/pagination';
import { AppError, requireFound } from '../../lib/errors';
import { generateId } from '../../lib/ids';
import { invalidateMembers } from '../../lib/realtime-commands';
import type { Actor } from '../access/actor';
import { restrictToAudience } from '../access/audience';
import { isActiveMember } from '../members/queries';
import { memberships } from '../members/tables';
import { getProject } from '../projects/queries';
import { isProjectVisible, lockWritableProject } from '../projects/visibility';
import { listActions, lockOwnRun } from '../runs/queries';
import { classifyRecords, listRunSources } from '../runs/sources';
import { projectResults } from './tables';

function selectResults(actor: Actor, ...conditions: (SQL | undefined)[]) {
  return actor.db
    .select()
    .from(projectResults)
    .where(and(isProjectVisible(actor, projectResults.projectId), ...conditions));
}

function selectSavedRun(actor: Actor, projectId: string, runId: string) {
  return selectResults(
    actor,
    eq(projectResults.projectId, projectId),
    eq(projectResults.runId, runId),
  );
}

const NEWEST_FIRST: SortOrder<ProjectResult> = {
  direction: 'desc',
  keys: [
    { column: projectResults.savedAt, type: 'instant' },
    { column: projectResults.id, type: 'text' },
  ],
  getValues: (result) => [result.savedAt, result.id],
};

export async function listResults(
  actor: Actor,
  projectId: string,
  query: PageQuery,
): Promise<Page<ProjectResult>> {
  await getProject(actor, projectId);
  const paginator = createPaginator(query, NEWEST_FIRST);
  const rows = await selectResults(
    actor,
    eq(projectResults.projectId, projectId),
    paginator.condition,
  )
    .orderBy(...paginator.orderBy)
    .limit(paginator.rowLimit);
  return paginator.buildPage(rows);
}

export async function getResult(actor: Actor, id: string): Promise<ProjectResult> {
  return requireFound(await selectResults(actor, eq(projectResults.id, id)), `Result ${id}`);
}

async function prepareSave(actor: Actor, projectId: string, runId: string) {
  const run = await lockOwnRun(actor, runId);
  if (run.resultText === null) {
    throw new AppError('invalid_input', `runId: Run ${runId} has no result`);
  }
  const { memberIds } = await lockWritableProject(actor, projectId);
  const viewers = await actor.db
    .select({ id: memberships.userId, permissions: memberships.permissions })
    .from(memberships)
    .where(and(isAnyOf(memberships.userId, memberIds), isActiveMember));
  const sources = await classifyRecords(
    restrictToAudience(actor, viewers),
    listRunSources(run, await listActions(actor, runId)),
  );
  return {
    agentId: run.agentId,
    text: run.resultText,
    viewerIds: viewers.map((viewer) => viewer.id),
    sources,
  };
}

export async function previewResult(actor: Actor, projectId: string, runId: string) {
  const { viewerIds, sources } = await prepareSave(actor, projectId, runId);
  const saved = await selectSavedRun(actor, projectId, runId);
  return { viewerIds, hiddenSources: sources.hidden, isSaved: saved.length > 0 };
}

export async function saveResult(
  actor: Actor,
  projectId: string,
  runId: string,
): Promise<ProjectResult> {
  const { agentId, text, viewerIds, sources } = await prepareSave(actor, projectId, runId);
  await actor.db
    .insert(projectResults)
    .values({
      id: generateId('result'),
      projectId,
      runId,
      agentId,
      text,
      sources: sources.visible.slice(0, LIMITS.sourcesPerResult),
      savedBy: actor.userId,
      savedAt: actor.now,
    })
    .onConflictDoNothing();
  invalidateMembers(actor, viewerIds, ['results']);
  return requireFound(await selectSavedRun(actor, projectId, runId), `The result of run ${runId}`);
}

export async function deleteResult(actor: Actor, id: string): Promise<void> {
  const { memberIds } = await lockWritableProject(actor, (await getResult(actor, id)).projectId);
  await actor.db.delete(projectResults).where(eq(projectResults.id, id));
  invalidateMembers(actor, memberIds, ['results']);
}
