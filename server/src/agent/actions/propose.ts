import { LIMITS } from '@deskfolk/contract';
import { and, eq, isNull } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import { AppError, requireFound } from '../../lib/errors';
import { generateId } from '../../lib/ids';
import { computeSha256 } from '../../lib/secrets';
import { type ActionRow, agentActions, type RunRow } from '../../modules/runs/tables';
import type { AgentActor } from '../run-access';
import type { Payload, WriteTool } from '../tools/definition';
import { executeAction } from './execute';
import { isHarmlessCreation } from './harmless';
import { previewWrite } from './preview';

function requireStepCapacity(stepActions: ActionRow[], target: string, callHash: string): void {
  if (stepActions.length >= LIMITS.actionsPerStep) {
    throw new AppError(
      'invalid_input',
      `Not proposed: one response holds at most ${LIMITS.actionsPerStep} changes. Call again afterwards.`,
    );
  }
  if (stepActions.some((action) => action.target === target || action.callHash === callHash)) {
    throw new AppError(
      'invalid_input',
      'Not proposed: this response already has a change to the same record.',
    );
  }
}

/** Stops a looping model or a retried run from creating the same record twice for one request. */
async function requireNotYetCreated(actor: AgentActor, callHash: string): Promise<void> {
  const [executed] = await actor.db
    .select({ target: agentActions.target })
    .from(agentActions)
    .where(
      and(
        eq(agentActions.callHash, callHash),
        eq(agentActions.status, 'executed'),
        isNull(agentActions.undoneAt),
      ),
    );
  if (executed)
    throw new AppError(
      'invalid_input',
      `Not repeated: this call was already executed for this request, as ${executed.target}.`,
    );
}

/** Stores a write as a proposal, and executes it at once if it needs no approval. */
export async function proposeAction(
  actor: AgentActor,
  run: RunRow,
  { tool, payload }: { tool: WriteTool; payload: Payload },
  stepActions: ActionRow[],
): Promise<ActionRow> {
  const isCreation = tool.operation === 'create';
  const target = isCreation ? generateId(tool.targetType) : String(payload.id);
  const callHash = computeSha256(JSON.stringify([run.messageId, tool.name, payload]));
  requireStepCapacity(stepActions, target, callHash);
  if (isCreation) await requireNotYetCreated(actor, callHash);

  const preview = await previewWrite(actor, { tool, target, payload });
  if (isEqual(preview.before, preview.after))
    throw new AppError('invalid_input', `Not proposed: record ${target} already has these values.`);
  const isAutomatic =
    !run.aiSettings.confirmActions && (await isHarmlessCreation(actor, run, preview));

  const inserted = await actor.db
    .insert(agentActions)
    .values({
      id: generateId('action'),
      runId: run.id,
      stepIndex: run.turns.length,
      callIndex: stepActions.length,
      type: tool.scope,
      tool: tool.name,
      target,
      payload,
      callHash,
      preview,
      status: 'proposed',
      isAutomatic,
      createdAt: actor.now,
    })
    .returning();
  const action = requireFound(inserted, 'The inserted action');
  return isAutomatic ? executeAction(actor, run, action) : action;
}
