import { removeUnstorableCharacters } from '@deskfolk/contract';
import type { AppContext } from '../../lib/context';
import { type PortalTransaction, runInPortal } from '../../lib/database/transaction';
import { callMcpTool, type McpCall, type McpCallResult } from '../../modules/integrations/mcp';
import {
  recordActionOutcome,
  UNKNOWN_OUTCOME,
  updateActionRow,
} from '../../modules/runs/action-status';
import { lockRun, republishRun } from '../../modules/runs/state';
import type { ActionRow, RunRow } from '../../modules/runs/tables';
import { runWithLease } from '../lease';
import { computeResultByteBudget, truncateWithin } from '../prompt/tokens';
import { postRefusal } from '../refusal';
import { verifyRunAccess } from '../run-access';
import { findIntegrationTool, isToolGranted } from '../tools/integrations';

/** Commits `sentAt` before the call leaves, so that no later worker sends it again. */
async function claimCall(
  tx: PortalTransaction,
  run: RunRow,
  action: ActionRow,
): Promise<McpCall | null> {
  if (action.sentAt) {
    await recordActionOutcome(tx, run, action, 'action_failed', UNKNOWN_OUTCOME);
    return null;
  }
  const access = await verifyRunAccess(tx, run);
  const tool = await findIntegrationTool(access.actor, action.tool);
  if (!tool || !isToolGranted(access.actor, tool)) {
    await recordActionOutcome(tx, run, action, 'action_failed', {
      status: 'failed',
      reason: 'outside_access',
    });
    await postRefusal(access, run, action.type);
    return null;
  }
  await updateActionRow(tx, action.id, { sentAt: tx.now });
  return {
    encryptedEndpoint: tool.integration.encryptedEndpoint,
    toolName: tool.definition.name,
    input: action.payload,
  };
}

/** Needs no lease: a result is worth recording even if the run was cancelled during the call. */
async function recordCallResult(
  tx: PortalTransaction,
  action: ActionRow,
  { outcome, output }: McpCallResult,
): Promise<void> {
  const run = await lockRun(tx, action.runId);
  const detail = truncateWithin(
    removeUnstorableCharacters(output),
    computeResultByteBudget(tx.app.settings.AI_CONTEXT_TOKENS),
  );
  if (outcome === 'succeeded') {
    // The audit entry was written with the approval.
    await updateActionRow(tx, action.id, { status: 'executed', reason: null, detail });
  } else if (outcome === 'failed') {
    await recordActionOutcome(tx, run, action, 'action_failed', {
      status: 'failed',
      reason: 'integration_failed',
      detail,
    });
  } else {
    await recordActionOutcome(tx, run, action, 'action_failed', {
      ...UNKNOWN_OUTCOME,
      detail: `${detail}. ${UNKNOWN_OUTCOME.detail}`,
    });
  }
  await republishRun(tx, run);
}

/** Sends an approved integration call at most once, outside any transaction. */
export async function sendApprovedCall(
  app: AppContext,
  claimedRun: RunRow,
  action: ActionRow,
): Promise<void> {
  const call = await runWithLease(app, claimedRun, (tx, run) => claimCall(tx, run, action));
  if (!call) return;
  const result = await callMcpTool(app, call);
  await runInPortal(app, claimedRun.portalId, (tx) => recordCallResult(tx, action, result));
}
