import type { Decision, DecisionHistory, DecisionQuery, Page, PageQuery } from '@deskfolk/contract';
import { and, arrayContains, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { filterEqual, filterRange, filterWords } from '../../lib/database/conditions';
import { createPaginator, type SortOrder } from '../../lib/database/pagination';
import { requireFound } from '../../lib/errors';
import { type Actor, hasPermission } from '../access/actor';
import { projects } from '../projects/tables';
import { isProjectVisible } from '../projects/visibility';
import { decisionHistory, decisions } from './tables';

function selectDecisions(actor: Actor, ...conditions: (SQL | undefined)[]) {
  return actor.db
    .select({
      ...getTableColumns(decisions),
      projectName: projects.name,
      canEdit:
        sql<boolean>`${projects.status} = 'active' and ${hasPermission(actor, 'decisions.write')}`.as(
          'can_edit',
        ),
    })
    .from(decisions)
    .innerJoin(projects, eq(projects.id, decisions.projectId))
    .where(and(isProjectVisible(actor, decisions.projectId), ...conditions));
}

const RECENTLY_CHANGED_FIRST: SortOrder<Decision> = {
  direction: 'desc',
  keys: [
    { column: decisions.updatedAt, type: 'instant' },
    { column: decisions.id, type: 'text' },
  ],
  getValues: (decision) => [decision.updatedAt, decision.id],
};

export async function listDecisions(actor: Actor, query: DecisionQuery): Promise<Page<Decision>> {
  const filter = and(
    filterEqual(decisions.projectId, query.projectId),
    filterEqual(decisions.status, query.status),
    query.participantId
      ? arrayContains(decisions.participantIds, [query.participantId])
      : undefined,
    filterRange(decisions.updatedAt, query.from, query.to),
    filterWords(decisions.foldedStatement, query.search),
  );
  const paginator = createPaginator(query, RECENTLY_CHANGED_FIRST);
  const rows = await selectDecisions(actor, filter, paginator.condition)
    .orderBy(...paginator.orderBy)
    .limit(paginator.rowLimit);
  return paginator.buildPage(
    rows,
    query.includeCount
      ? await actor.db.$count(selectDecisions(actor, filter).as('matches'))
      : undefined,
  );
}

export async function getDecision(actor: Actor, id: string): Promise<Decision> {
  return requireFound(await selectDecisions(actor, eq(decisions.id, id)), `Decision ${id}`);
}

export async function lockDecision(actor: Actor, id: string) {
  return requireFound(
    await selectDecisions(actor, eq(decisions.id, id)).for('update', { of: decisions }),
    `Decision ${id}`,
  );
}

const LATEST_VERSION_FIRST: SortOrder<DecisionHistory> = {
  direction: 'desc',
  keys: [{ column: decisionHistory.version, type: 'integer' }],
  getValues: (entry) => [entry.version],
};

export async function listDecisionHistory(
  actor: Actor,
  decisionId: string,
  query: PageQuery,
): Promise<Page<DecisionHistory>> {
  await getDecision(actor, decisionId);
  const paginator = createPaginator(query, LATEST_VERSION_FIRST);
  const rows = await actor.db
    .select()
    .from(decisionHistory)
    .where(and(eq(decisionHistory.decisionId, decisionId), paginator.condition))
    .orderBy(...paginator.orderBy)
    .limit(paginator.rowLimit);
  return paginator.buildPage(rows);
}
