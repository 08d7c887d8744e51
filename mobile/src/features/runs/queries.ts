import { useHasPermission } from '@/hooks/use-portal';
import { useRouteList, useRouteQuery } from '@/hooks/use-route-query';
import { sendMutation } from '@/lib/mutation';
import { invalidateAreas } from '@/lib/query/client';
import { getSessionScope } from '@/lib/session';
import { emitEvent } from '@/lib/socket';
import {
  type ActionDecision,
  type AgentAction,
  type AgentRun,
  isRunActive,
} from '@deskfolk/contract';
import { sortBy, uniqBy } from 'es-toolkit';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { storeLiveRun, useLiveRuns } from './live-runs';

function keepLatestRevisions(runs: AgentRun[]): AgentRun[] {
  return uniqBy(sortBy(runs, [(run) => -run.revision]), (run) => run.id);
}

/** A chat's runs, oldest first, paged back far enough to cover the messages since `oldestInstant`. */
export function useChatRuns(chatId: string, oldestInstant: string | undefined): AgentRun[] {
  const {
    data: fetchedRuns = [],
    loadMore,
    error,
  } = useRouteList('listRuns', { query: { chatId } });
  const liveRuns = useLiveRuns(
    useShallow(({ runsById }) => Object.values(runsById).filter((run) => run.chatId === chatId)),
  );

  const oldestRun = fetchedRuns.at(-1);
  useEffect(() => {
    if (!error && oldestRun && oldestInstant && oldestRun.startedAt > oldestInstant) loadMore?.();
  }, [error, oldestRun, oldestInstant, loadMore]);

  return sortBy(keepLatestRevisions([...liveRuns, ...fetchedRuns]), ['startedAt']);
}

export function useRun(id: string) {
  return useRouteQuery('getRun', { params: { id } });
}

export function useWaitingRuns() {
  return useRouteList(
    'listRuns',
    { query: { status: 'awaiting_approval' } },
    { enabled: useHasPermission('agents.use') },
  );
}

/** Approves the actions in `approvedIds` and rejects the run's other proposals. */
export async function decideProposals(run: AgentRun, approvedIds: string[]): Promise<void> {
  const decisions = listProposedActions(run).map(({ id }): ActionDecision => ({
    actionId: id,
    decision: approvedIds.includes(id) ? 'approve' : 'reject',
  }));
  try {
    storeLiveRun(await emitEvent(getSessionScope(), 'action:decide', { runId: run.id, decisions }));
  } finally {
    void invalidateAreas(['runs']);
  }
}

export function listProposedActions(run: AgentRun): AgentAction[] {
  return run.actions.filter((action) => action.status === 'proposed');
}

export async function cancelRun(run: AgentRun): Promise<void> {
  await sendMutation('cancelRun', { params: { id: run.id } });
}

/** A run that the app shows as failed because it went silent may still be active on the server. */
export async function retryRun(run: AgentRun): Promise<void> {
  if (isRunActive(run.status)) await cancelRun(run);
  await sendMutation('retryRun', { params: { id: run.id } });
}
