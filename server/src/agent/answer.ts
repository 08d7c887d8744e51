import { LIMITS } from '@deskfolk/contract';
import { truncateText } from '../lib/text';
import { appendMessage } from '../modules/messages/append';
import { classifyRecords, listRunSources } from '../modules/runs/sources';
import { notifyRunFinished, updateRun } from '../modules/runs/state';
import type { ActionRow, RunRow } from '../modules/runs/tables';
import type { AgentActor } from './run-access';

export async function postAnswer(
  actor: AgentActor,
  run: RunRow,
  text: string,
  actions: ActionRow[],
): Promise<void> {
  const { visible } = await classifyRecords(actor, listRunSources(run, actions));
  await appendMessage(actor, {
    chatId: run.chatId,
    authorId: run.agentId,
    authorKind: 'agent',
    runId: run.id,
    text: truncateText(text, LIMITS.messageLength),
    card: {
      type: 'result',
      requestedBy: run.requestedBy,
      sources: visible.slice(0, LIMITS.sourcesPerResult),
      isTruncated: text.length > LIMITS.messageLength,
    },
  });
}

export async function completeRun(
  actor: AgentActor,
  run: RunRow,
  resultText: string,
  currentActions?: ActionRow[],
): Promise<RunRow> {
  await notifyRunFinished(actor, run);
  return updateRun(actor, run, { status: 'done', resultText }, currentActions);
}
