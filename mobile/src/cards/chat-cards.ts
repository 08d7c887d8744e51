import type { AgentRun, Message, MessageCard, Refusal } from '@deskfolk/contract';
import { uniq } from 'es-toolkit';

/** The data of each card that can appear in a chat. It always comes from stored records. */
export interface ChatCardProps {
  reads: { run: AgentRun };
  proposal: { run: AgentRun };
  waiting: { run: AgentRun };
  receipt: { run: AgentRun; stepIndex: number };
  progress: { run: AgentRun };
  interruption: { run: AgentRun; canRetry: boolean };
  result: {
    message: Message;
    result: Extract<MessageCard, { type: 'result' }>;
    projectId: string | null;
  };
  refusal: { agentId: string; refusal: Refusal };
}

export type ChatCard<Type extends keyof ChatCardProps = keyof ChatCardProps> = {
  [Name in Type]: { key: string; type: Name; props: ChatCardProps[Name] };
}[Type];

/** The cards of what a run has proposed and done so far, in order. */
export function listRunCards(run: AgentRun, { canRetry }: { canRetry: boolean }): ChatCard[] {
  const decidedActions = run.actions.filter((action) => action.status !== 'proposed');
  const cards = uniq(decidedActions.map((action) => action.stepIndex)).map(
    (stepIndex): ChatCard => ({
      key: `${run.id}:receipt:${stepIndex}`,
      type: 'receipt',
      props: { run, stepIndex },
    }),
  );

  if (run.status === 'awaiting_approval') {
    // Only the requester receives the actions.
    cards.push({
      key: `${run.id}:proposal:${cards.length}`,
      type: run.actions.length > 0 ? 'proposal' : 'waiting',
      props: { run },
    });
  }
  const isExplainedByReceipt =
    run.status === 'cancelled' && run.actions.at(-1)?.status === 'rejected';
  if ((run.status === 'failed' || run.status === 'cancelled') && !isExplainedByReceipt) {
    cards.push({ key: `${run.id}:interruption`, type: 'interruption', props: { run, canRetry } });
  }
  return cards;
}
