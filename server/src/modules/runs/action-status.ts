import type { ActivityKind } from '@deskfolk/contract';
import { without } from 'es-toolkit';
import { defineUpdate } from '../../lib/database/prepared';
import type { PortalTransaction } from '../../lib/database/transaction';
import { recordActivity } from '../activity/service';
import { type ActionRow, agentActions, type RunRow } from './tables';

export const UNKNOWN_OUTCOME = {
  status: 'failed',
  reason: 'unknown_outcome',
  detail: 'The call was sent but no result arrived. It may have taken effect, so do not repeat it.',
} as const;

export const updateActionRow = defineUpdate(agentActions);

/** Writes an action's outcome and its audit entry, in the caller's transaction. */
export async function recordActionOutcome(
  tx: PortalTransaction,
  run: RunRow,
  action: ActionRow,
  kind: ActivityKind,
  changes: Partial<ActionRow>,
): Promise<ActionRow> {
  const values = { decidedAt: action.decidedAt ?? tx.now, ...changes };
  await updateActionRow(tx, action.id, values);
  const updated = { ...action, ...values };
  await recordActivity(tx, {
    kind,
    userId: updated.reason === 'expired' ? null : run.requestedBy,
    agentId: run.agentId,
    targetId: action.target,
    details: {
      runId: run.id,
      actionId: action.id,
      tool: action.tool,
      scope: action.type,
      reason: updated.reason,
      fieldNames: without(Object.keys(updated.payload), 'id'),
      operation: action.preview.operation,
      targetType: action.preview.targetType,
    },
  });
  return updated;
}
