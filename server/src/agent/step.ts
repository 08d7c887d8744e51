import { LIMITS, type RunStep } from '@deskfolk/contract';
import { difference, uniq } from 'es-toolkit';
import { shiftInstant } from '../lib/clock';
import { createEmitCommand, getMemberRoom } from '../lib/realtime-commands';
import { notifyUsers } from '../modules/notifications/service';
import { listRunActions, updateRun } from '../modules/runs/state';
import type { ActionRow, RunRow } from '../modules/runs/tables';
import { completeRun, postAnswer } from './answer';
import type { ModelResponse } from './model/read-response';
import { formatRefusal, postRefusal } from './refusal';
import type { RunAccess } from './run-access';
import { RunFailure } from './run-failure';
import { processCalls } from './tool-calls';

const isProposed = (action: ActionRow) => action.status === 'proposed';

async function requestApproval(
  { actor, agent }: RunAccess,
  run: RunRow,
  progress: Partial<RunRow>,
  actions: ActionRow[],
): Promise<RunRow> {
  const changes: Partial<RunRow> = {
    ...progress,
    status: 'awaiting_approval',
    leaseExpiresAt: null,
    deadlineAt: shiftInstant(actor.now, LIMITS.proposalTtlMs),
  };
  const waitingRun = await updateRun(actor, run, changes, actions);
  actor.commands.push(
    createEmitCommand([getMemberRoom(actor.portalId, run.requestedBy)], 'action:proposed', {
      runId: run.id,
      actions: actions.filter(isProposed),
    }),
  );
  await notifyUsers(actor, [run.requestedBy], {
    kind: 'approval',
    refId: run.chatId,
    senderId: agent.id,
    title: agent.name,
  });
  return waitingRun;
}

/** Applies one model response. The returned run is still `running` if the model must continue. */
export async function applyModelResponse(
  access: RunAccess,
  run: RunRow,
  { text, calls }: ModelResponse,
): Promise<RunRow> {
  const { actor } = access;
  const earlierActions = await listRunActions(actor, run);
  if (calls.length === 0) {
    await postAnswer(actor, run, text, earlierActions);
    return completeRun(actor, run, text, earlierActions);
  }
  if (run.turns.length >= LIMITS.stepsPerRun) {
    throw new RunFailure(
      'step_limit',
      `The model gave no answer within ${LIMITS.stepsPerRun} steps.`,
    );
  }

  const effects = await processCalls(actor, run, calls);
  const refusedScopes = uniq(effects.refusedScopes);
  const newlyRefusedScopes = difference(
    refusedScopes,
    run.steps.flatMap((step) => (step.type === 'refusal' ? step.scope : [])),
  );
  for (const scope of newlyRefusedScopes) await postRefusal(access, run, scope);
  const progress = {
    turns: [...run.turns, { text, calls: effects.calls }],
    readRecords: effects.reads.readRecords,
    steps: [
      ...effects.reads.steps,
      ...newlyRefusedScopes.map((scope): RunStep => ({ type: 'refusal', scope, at: actor.now })),
    ],
  };

  const actions = [...earlierActions, ...effects.actions];
  if (actions.some(isProposed)) return requestApproval(access, run, progress, actions);

  const updatedRun = await updateRun(actor, run, progress, actions);
  const isWhollyRefused = effects.refusedScopes.length === effects.calls.length;
  return isWhollyRefused
    ? completeRun(actor, updatedRun, refusedScopes.map(formatRefusal).join('\n'))
    : updatedRun;
}
