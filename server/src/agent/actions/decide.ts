import type { ActionDecision, AgentRun, RunDecision } from '@deskfolk/contract';
import { uniq } from 'es-toolkit';
import { AppError, requireFound } from '../../lib/errors';
import { type Actor, hasPermission } from '../../modules/access/actor';
import { recordActionOutcome } from '../../modules/runs/action-status';
import { getRun, listActions, lockOwnRun, presentOwnRun } from '../../modules/runs/queries';
import {
  cancelRun,
  clearApprovalNotification,
  computeRunDeadline,
  enqueueRun,
  republishRun,
  updateRun,
} from '../../modules/runs/state';
import type { ActionRow, RunRow } from '../../modules/runs/tables';
import { postRefusal } from '../refusal';
import { type AgentActor, loadRunAccess } from '../run-access';
import { applyEdit, requireProposed } from './edit';
import { executeAction } from './execute';

function validateDecisions(actions: ActionRow[], decisions: ActionDecision[]): void {
  const actionIds = decisions.map((decision) => decision.actionId);
  if (uniq(actionIds).length < actionIds.length) {
    throw new AppError('invalid_input', 'decisions: Expected one decision per actionId');
  }
  for (const actionId of actionIds) {
    requireProposed(
      requireFound(
        actions.filter((action) => action.id === actionId),
        `Action ${actionId}`,
      ),
    );
  }
}

async function applyDecision(
  actor: AgentActor,
  run: RunRow,
  action: ActionRow,
  { decision, payload }: ActionDecision,
): Promise<ActionRow> {
  if (decision === 'reject') {
    return recordActionOutcome(actor, run, action, 'action_rejected', { status: 'rejected' });
  }
  if (!payload || !hasPermission(actor, action.type)) return executeAction(actor, run, action);

  const edited = await applyEdit(actor, run, action, payload);
  // The requester has seen only the earlier preview, so staleness is judged against that one.
  return executeAction(actor, run, {
    ...edited,
    preview: { ...edited.preview, before: action.preview.before },
  });
}

async function continueRun(requester: Actor, run: RunRow, actions: ActionRow[]): Promise<RunRow> {
  const stepActions = actions.filter((action) => action.stepIndex === run.turns.length - 1);
  if (stepActions.some((action) => action.status === 'proposed')) {
    return republishRun(requester, run);
  }
  if (stepActions.every((action) => action.status === 'rejected')) {
    return cancelRun(requester, run, 'cancelled');
  }

  await clearApprovalNotification(requester, run);
  await enqueueRun(requester, run.id);
  const deadlineAt = computeRunDeadline(requester.now);
  return updateRun(requester, run, { status: 'running', deadlineAt }, actions);
}

/** The run's row lock serialises simultaneous decisions, so that only the first finds a proposal. */
export async function decideActions(
  requester: Actor,
  { runId, decisions }: RunDecision,
): Promise<AgentRun> {
  const run = await lockOwnRun(requester, runId);
  const proposedActions = await listActions(requester, runId);
  validateDecisions(proposedActions, decisions);
  if (run.deadlineAt <= requester.now) {
    await cancelRun(requester, run, 'expired');
    return getRun(requester, runId);
  }

  const access = await loadRunAccess(requester, run);
  const actions: ActionRow[] = [];
  const refusedScopes = new Set<ActionRow['type']>();
  for (const action of proposedActions) {
    const decision = decisions.find(({ actionId }) => actionId === action.id);
    actions.push(decision ? await applyDecision(access.actor, run, action, decision) : action);
    if (decision?.decision === 'approve' && !hasPermission(access.actor, action.type)) {
      refusedScopes.add(action.type);
    }
  }
  for (const scope of refusedScopes) await postRefusal(access, run, scope);

  return presentOwnRun(await continueRun(requester, run, actions), actions);
}
