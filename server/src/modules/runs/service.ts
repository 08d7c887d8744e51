import {
  type AgentRun,
  type AiSettings,
  isRunFinished,
  LIMITS,
  type Message,
} from '@deskfolk/contract';
import { and, eq, isNull } from 'drizzle-orm';
import { defineInsert } from '../../lib/database/prepared';
import { AppError, requireFound } from '../../lib/errors';
import { generateId } from '../../lib/ids';
import { truncateText } from '../../lib/text';
import { type Actor, requirePermission } from '../access/actor';
import { requireUsableAgent } from '../agents/service';
import { messages } from '../messages/tables';
import { enforceRunLimits } from './limits';
import { getRun, lockOwnRun } from './queries';
import { cancelRun, computeRunDeadline, enqueueRun, publishRun } from './state';
import { agentRuns } from './tables';

interface NewRun {
  id: string;
  agentId: string;
  message: Message;
  projectId: string | null;
  aiSettings?: Partial<AiSettings>;
  retriedRunId?: string;
}

const insertRun = defineInsert(agentRuns);

export async function startRun(
  actor: Actor,
  { message, aiSettings, ...values }: NewRun,
): Promise<void> {
  await requireUsableAgent(actor, values.agentId);
  await enforceRunLimits(actor);
  const run = await insertRun(actor, {
    ...values,
    chatId: message.chatId,
    messageId: message.id,
    request: truncateText(message.text, LIMITS.titleLength),
    requestedBy: actor.userId,
    aiSettings: { ...actor.aiSettings, ...aiSettings },
    deadlineAt: computeRunDeadline(actor.now),
    startedAt: actor.now,
    updatedAt: actor.now,
  });
  await enqueueRun(actor, values.id);
  publishRun(actor, run, []);
}

export async function cancelOwnRun(actor: Actor, id: string): Promise<AgentRun> {
  const run = await lockOwnRun(actor, id);
  if (!isRunFinished(run.status)) {
    await cancelRun(actor, run, 'cancelled');
  } else if (run.status !== 'cancelled') {
    throw new AppError('run_finished', `Run ${id} is already ${run.status}.`);
  }
  return getRun(actor, id);
}

/** A run has at most one retry, whose prompt lists the outcomes of the earlier actions. */
export async function retryRun(actor: Actor, id: string): Promise<AgentRun> {
  requirePermission(actor, 'chats.write');
  const run = await lockOwnRun(actor, id);
  if (run.status !== 'failed' && run.status !== 'cancelled') {
    throw new AppError(
      'invalid_input',
      `Run ${id} is ${run.status}; expected failed or cancelled.`,
    );
  }
  const [existingRetry] = await actor.db
    .select({ id: agentRuns.id })
    .from(agentRuns)
    .where(eq(agentRuns.retriedRunId, id));
  if (existingRetry) return getRun(actor, existingRetry.id);

  const requests = await actor.db
    .select()
    .from(messages)
    .where(and(eq(messages.id, run.messageId), isNull(messages.deletedAt)));
  const retryId = generateId('run');
  await startRun(actor, {
    id: retryId,
    retriedRunId: id,
    agentId: run.agentId,
    projectId: run.projectId,
    aiSettings: {
      ...run.aiSettings,
      confirmActions: run.aiSettings.confirmActions || actor.aiSettings.confirmActions,
    },
    message: requireFound(requests, `Message ${run.messageId}`),
  });
  return getRun(actor, retryId);
}
