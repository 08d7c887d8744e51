import type { ActionReason } from '@deskfolk/contract';
import { isEqual } from 'es-toolkit';
import { runInSavepoint } from '../../lib/database/transaction';
import { AppError } from '../../lib/errors';
import { hasPermission } from '../../modules/access/actor';
import { recordActionOutcome } from '../../modules/runs/action-status';
import { classifyRecords, linkActionTarget } from '../../modules/runs/sources';
import type { ActionRow, RunRow } from '../../modules/runs/tables';
import { formatRefusal } from '../refusal';
import type { AgentActor } from '../run-access';
import { getWriteTool } from '../tools';
import { requireGrantedTool } from './integration-preview';
import { lockTargetFields, performWrite } from './preview';

export function requireScope(actor: AgentActor, action: ActionRow): void {
  if (!hasPermission(actor, action.type)) {
    throw new AppError('outside_access', formatRefusal(action.type));
  }
}

export function isIntegrationCall(action: ActionRow): boolean {
  return action.preview.targetType === 'integration';
}

async function applyAction(actor: AgentActor, action: ActionRow): Promise<void> {
  requireScope(actor, action);
  if (isIntegrationCall(action)) {
    await requireGrantedTool(actor, action.tool);
    return;
  }
  const tool = getWriteTool(action.tool);
  const { target, payload, preview } = action;
  if (preview.before && !isEqual(await lockTargetFields(actor, tool, target), preview.before)) {
    throw new AppError('record_changed', `Record ${target} changed after the preview.`);
  }
  await performWrite(actor, { tool, target, payload });
}

async function findFailureReason(
  actor: AgentActor,
  action: ActionRow,
  error: AppError,
): Promise<ActionReason> {
  if (error.code === 'record_changed') return 'stale';
  if (error.code === 'not_found' && action.preview.before) {
    const { deleted } = await classifyRecords(actor, linkActionTarget(action));
    if (deleted.length > 0) return 'stale';
  }
  return ['outside_access', 'permission_denied', 'not_found'].includes(error.code)
    ? 'outside_access'
    : 'invalid';
}

/**
 * The effect, the action's status and the audit entry commit together or not at all. An
 * integration call only becomes `approved`: the run's worker sends it after the commit.
 */
export async function executeAction(
  actor: AgentActor,
  run: RunRow,
  action: ActionRow,
): Promise<ActionRow> {
  try {
    await runInSavepoint(actor, () => applyAction(actor, action));
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    const reason = await findFailureReason(actor, action, error);
    return recordActionOutcome(actor, run, action, 'action_failed', {
      status: 'failed',
      reason,
      detail: error.message,
    });
  }
  return recordActionOutcome(
    actor,
    run,
    action,
    action.isAutomatic ? 'action_automatic' : 'action_approved',
    { status: isIntegrationCall(action) ? 'approved' : 'executed' },
  );
}
