import { type PendingRules, usePendingList, usePendingRecord } from '@/hooks/use-pending-records';
import { useRouteList, useRouteQuery } from '@/hooks/use-route-query';
import { updateVersionedRecord } from '@/lib/conflicts';
import type { Decision, DecisionQuery, DecisionUpdate } from '@deskfolk/contract';

const PENDING_RULES: PendingRules<Decision> = {
  listRoute: 'listDecisions',
  createRoute: 'createDecision',
  updateRoute: 'updateDecision',
  buildDefaults: ({ queuedAt }) => ({
    id: '',
    projectId: '',
    projectName: '',
    statement: '',
    status: 'proposed',
    participantIds: [],
    version: 1,
    canEdit: true,
    updatedAt: new Date(queuedAt).toISOString(),
  }),
};

export function useDecisions(query: Pick<DecisionQuery, 'projectId' | 'limit'>) {
  return usePendingList(
    useRouteList('listDecisions', { query }),
    PENDING_RULES,
    (decision) => !query.projectId || decision.projectId === query.projectId,
  );
}

export function useDecision(id: string) {
  return usePendingRecord(useRouteQuery('getDecision', { params: { id } }), PENDING_RULES, id);
}

export function updateDecision(decision: Decision, changes: DecisionUpdate): Promise<void> {
  return updateVersionedRecord('updateDecision', decision, changes);
}
