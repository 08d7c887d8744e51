import { type ChatCard, listRunCards } from '@/cards/chat-cards';
import { type AgentRun, isRunActive, type Message, MINUTE_MS } from '@deskfolk/contract';
import { isSameDay } from 'date-fns/isSameDay';
import { groupBy } from 'es-toolkit';
import type { QueuedMessageItem } from './queries';

export type TimelineItem =
  | ChatCard
  | { key: string; type: 'day'; instant: string }
  | { key: string; type: 'unread' }
  | { key: string; type: 'message'; message: Message; showsAuthor: boolean }
  | { key: string; type: 'queued'; queued: QueuedMessageItem };

interface TimelineSource {
  messages: Message[];
  runs: AgentRun[];
  queuedMessages: QueuedMessageItem[];
  /** The message above which the "New" line stands. */
  firstUnreadSeq: number | null;
  /** Messages that keep their author line when older ones load, so that the list does not shift. */
  pageStartSeqs?: number[];
  projectId: string | null;
}

const GROUPING_WINDOW_MS = 5 * MINUTE_MS;

function buildMessageItem(
  message: Message,
  previous: TimelineItem | undefined,
  projectId: string | null,
): TimelineItem {
  const { card, id: key } = message;
  if (card?.type === 'result') {
    return { key, type: 'result', props: { message, result: card, projectId } };
  }
  if (card?.type === 'refusal') {
    return { key, type: 'refusal', props: { agentId: message.authorId, refusal: card } };
  }

  const continuesGroup =
    previous?.type === 'message' &&
    !card &&
    previous.message.authorId === message.authorId &&
    Date.parse(message.createdAt) - Date.parse(previous.message.createdAt) < GROUPING_WINDOW_MS;
  return { key, type: 'message', message, showsAuthor: !continuesGroup };
}

/** The cards under a request. It has several runs if it was retried. */
function buildRunItems(runs: AgentRun[]): ChatCard[] {
  return runs.flatMap((run) => {
    const cards = listRunCards(run, { canRetry: run === runs.at(-1) });
    const hasReads = run.steps.some((step) => step.type === 'read');
    return hasReads ? [{ key: `${run.id}:reads`, type: 'reads', props: { run } }, ...cards] : cards;
  });
}

export function buildTimelineItems({
  messages,
  runs,
  queuedMessages,
  firstUnreadSeq,
  pageStartSeqs = [],
  projectId,
}: TimelineSource): TimelineItem[] {
  const runsByMessageId = groupBy(runs, (run) => run.messageId);
  const items: TimelineItem[] = [];

  messages.forEach((message, index) => {
    const previousMessage = messages[index - 1];
    // Until older messages have loaded, it is unknown whether the first one starts a day.
    const startsDay = previousMessage
      ? !isSameDay(previousMessage.createdAt, message.createdAt)
      : message.seq === 1;
    if (startsDay) {
      items.push({ key: `day:${message.id}`, type: 'day', instant: message.createdAt });
    }
    if (message.seq === firstUnreadSeq) items.push({ key: 'unread', type: 'unread' });
    const previousItem = pageStartSeqs.includes(message.seq) ? undefined : items.at(-1);
    items.push(
      buildMessageItem(message, previousItem, projectId),
      ...buildRunItems(runsByMessageId[message.id] ?? []),
    );
  });

  // A message whose acknowledgement was lost is in the history and still in the outbox.
  const deliveredKeys = new Set(messages.map((message) => message.clientId));
  return [
    ...items,
    ...runs
      .filter((run) => isRunActive(run.status))
      .map((run): TimelineItem => ({
        key: `${run.id}:progress`,
        type: 'progress',
        props: { run },
      })),
    ...queuedMessages
      .filter(({ key }) => !deliveredKeys.has(key))
      .map((queued): TimelineItem => ({ key: queued.key, type: 'queued', queued })),
  ];
}
