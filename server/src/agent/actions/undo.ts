import type { AgentAction, UndoReport } from '@deskfolk/contract';
import { isEqual } from 'es-toolkit';
import { runInSavepoint } from '../../lib/database/transaction';
import { AppError } from '../../lib/errors';
import { type Actor, requirePermission } from '../../modules/access/actor';
import { recordActionOutcome } from '../../modules/runs/action-status';
import { getRun, listActions, lockOwnAction, lockOwnRun } from '../../modules/runs/queries';
import { republishRun } from '../../modules/runs/state';
import type { ActionRow, RunRow } from '../../modules/runs/tables';
import { getWriteTool } from '../tools';
import { lockTargetFields } from './preview';

/** Runs under the requester's own current permissions, whatever the agent's scopes are by now. */
async function revertAction(requester: Actor, run: RunRow, action: ActionRow): Promise<ActionRow> {
  const { target, preview } = action;
  if (action.status !== 'executed' || action.undoneAt || !preview.isUndoable) {
    throw new AppError(
      'undo_unavailable',
      `Action ${action.id} is not executed, already undone or irreversible.`,
    );
  }
  requirePermission(requester, action.type);
  const tool = getWriteTool(action.tool);
  if (preview.after && !isEqual(await lockTargetFields(requester, tool, target), preview.after)) {
    throw new AppError('record_changed', `Record ${target} changed after action ${action.id}.`);
  }
  await tool.undo?.({ ...requester, agentId: run.agentId }, target, preview.before);
  return recordActionOutcome(requester, run, action, 'action_undone', { undoneAt: requester.now });
}

export async function undoAction(requester: Actor, actionId: string): Promise<AgentAction> {
  const { run, action } = await lockOwnAction(requester, actionId);
  const undone = await revertAction(requester, run, action);
  await republishRun(requester, run);
  return undone;
}

export async function undoStep(
  requester: Actor,
  runId: string,
  stepIndex: number,
): Promise<UndoReport> {
  const run = await lockOwnRun(requester, runId);
  const executedActions = (await listActions(requester, runId)).filter(
    (action) => action.stepIndex === stepIndex && action.status === 'executed' && !action.undoneAt,
  );

  const skipped: UndoReport['skipped'] = [];
  for (const action of executedActions.reverse()) {
    try {
      await runInSavepoint(requester, () => revertAction(requester, run, action));
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      skipped.push({ actionId: action.id, title: action.preview.title, code: error.code });
    }
  }
  await republishRun(requester, run);
  return { run: await getRun(requester, runId), skipped };
}
