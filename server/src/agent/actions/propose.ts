import { LIMITS } from '@deskfolk/contract';
import { and, eq, isNull, or } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import stringifySorted from 'safe-stable-stringify';
import { defineInsert, defineQuery, type Placeholders } from '../../lib/database/prepared';
import { AppError } from '../../lib/errors';
import { generateId } from '../../lib/ids';
import { computeSha256 } from '../../lib/secrets';
import { type ActionRow, agentActions, type RunRow } from '../../modules/runs/tables';
import type { AgentActor } from '../run-access';
import type { Payload, WriteTool } from '../tools/definition';
import { INTEGRATION_SCOPE, type IntegrationTool } from '../tools/integrations';
import { executeAction } from './execute';
import { isHarmlessCreation } from './harmless';
import { previewIntegrationCall } from './integration-preview';
import { previewWrite } from './preview';

type Proposal = Pick<
  ActionRow,
  'type' | 'tool' | 'target' | 'payload' | 'callHash' | 'preview' | 'isAutomatic'
>;

function hashCall(run: RunRow, toolName: string, payload: Payload): string {
  return computeSha256(stringifySorted([run.messageId, toolName, payload]));
}

function requireStepCapacity(stepActions: ActionRow[], callHash: string, target?: string): void {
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

const selectEarlierCall = defineQuery((db, { callHash }: Placeholders<{ callHash: string }>) =>
  db
    .select({
      target: agentActions.target,
      status: agentActions.status,
      detail: agentActions.detail,
    })
    .from(agentActions)
    .where(
      and(
        eq(agentActions.callHash, callHash),
        or(eq(agentActions.status, 'executed'), eq(agentActions.reason, 'unknown_outcome')),
        isNull(agentActions.undoneAt),
      ),
    ),
);

/** Stops a looping model or a retried run from creating the same record twice for one request. */
async function requireNotYetCreated(actor: AgentActor, callHash: string): Promise<void> {
  const [earlier] = await selectEarlierCall(actor, { callHash });
  if (!earlier) return;
  // A retried run needs an integration's output, because it cannot call again.
  const result = earlier.detail ? `with this result: ${earlier.detail}` : `as ${earlier.target}.`;
  throw new AppError(
    'invalid_input',
    earlier.status === 'executed'
      ? `Not repeated: this call was already executed for this request, ${result}`
      : 'Not repeated: this call was already sent for this request, and its outcome is unknown.',
  );
}

const insertAction = defineInsert(agentActions);

function insertProposal(
  actor: AgentActor,
  run: RunRow,
  callIndex: number,
  proposal: Proposal,
): Promise<ActionRow> {
  return insertAction(actor, {
    ...proposal,
    id: generateId('action'),
    runId: run.id,
    stepIndex: run.turns.length,
    callIndex,
    status: 'proposed',
    createdAt: actor.now,
  });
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
  const callHash = hashCall(run, tool.name, payload);
  requireStepCapacity(stepActions, callHash, target);
  if (isCreation) await requireNotYetCreated(actor, callHash);

  const preview = await previewWrite(actor, { tool, target, payload });
  if (isEqual(preview.before, preview.after)) {
    throw new AppError('invalid_input', `Not proposed: record ${target} already has these values.`);
  }
  const isAutomatic =
    !run.aiSettings.confirmActions && (await isHarmlessCreation(actor, run, preview));

  const action = await insertProposal(actor, run, stepActions.length, {
    type: tool.scope,
    tool: tool.name,
    target,
    payload,
    callHash,
    preview,
    isAutomatic,
  });
  return isAutomatic ? executeAction(actor, run, action) : action;
}

/** Always waits for approval, because even a read sends its arguments to another server. */
export async function proposeIntegrationCall(
  actor: AgentActor,
  run: RunRow,
  { tool, payload }: { tool: IntegrationTool; payload: Payload },
  stepActions: ActionRow[],
): Promise<ActionRow> {
  const callHash = hashCall(run, tool.name, payload);
  requireStepCapacity(stepActions, callHash);
  await requireNotYetCreated(actor, callHash);
  return insertProposal(actor, run, stepActions.length, {
    type: INTEGRATION_SCOPE,
    tool: tool.name,
    target: tool.integration.id,
    payload,
    callHash,
    preview: previewIntegrationCall(tool, payload),
    isAutomatic: false,
  });
}
