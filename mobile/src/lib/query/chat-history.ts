import { LIMITS, type Message } from '@deskfolk/contract';
import { sortBy } from 'es-toolkit';
import { callApi } from '../api';
import type { SessionScope } from '../session';
import { buildQueryKey, queryClient, refetchQueries } from './client';

/** The newest messages of a chat, oldest first, with every change up to `lastChangeSeq`. */
export interface ChatHistory {
  messages: Message[];
  lastChangeSeq: number;
}

export function buildHistoryKey(scope: SessionScope, chatId: string) {
  return buildQueryKey(scope, 'listMessages', chatId);
}

function getCachedHistory(scope: SessionScope, chatId: string) {
  return queryClient.getQueryData<ChatHistory>(buildHistoryKey(scope, chatId));
}

/** Keeps the latest version of each message, in whatever order the versions arrive. */
function mergeMessages(known: Message[], incoming: Message[]): Message[] {
  const messagesBySeq = new Map(known.map((message) => [message.seq, message]));
  for (const message of incoming) {
    if (message.changeSeq > (messagesBySeq.get(message.seq)?.changeSeq ?? 0)) {
      messagesBySeq.set(message.seq, message);
    }
  }
  return sortBy([...messagesBySeq.values()], ['seq']);
}

/** A change to a message older than the loaded ones is skipped, because it would leave a gap. */
function applyChanges(
  history: ChatHistory,
  changed: Message[],
  lastChangeSeq: number,
): ChatHistory {
  const oldestSeq = history.messages[0]?.seq ?? 0;
  return {
    messages: mergeMessages(
      history.messages,
      changed.filter((message) => message.seq >= oldestSeq),
    ),
    lastChangeSeq: Math.max(history.lastChangeSeq, lastChangeSeq),
  };
}

/** Fetches what the cached history has missed, or the newest page if it is too far behind. */
export async function fetchHistory(scope: SessionScope, chatId: string): Promise<ChatHistory> {
  const params = { id: chatId };
  const cached = getCachedHistory(scope, chatId);
  if (cached) {
    const changes = await callApi(scope, 'listMessages', {
      params,
      query: { changedAfter: cached.lastChangeSeq, limit: LIMITS.maxPageSize },
    });
    // The server's counter is lower than the cached one after a restore from backup.
    const canCatchUp = !changes.nextCursor && changes.lastChangeSeq >= cached.lastChangeSeq;
    if (canCatchUp) {
      return applyChanges(
        getCachedHistory(scope, chatId) ?? cached,
        changes.items,
        changes.lastChangeSeq,
      );
    }
  }
  const { items, lastChangeSeq } = await callApi(scope, 'listMessages', { params, query: {} });
  return { messages: mergeMessages([], items), lastChangeSeq };
}

export async function fetchOlderMessages(
  scope: SessionScope,
  chatId: string,
  before: number,
): Promise<void> {
  const { items, lastChangeSeq } = await callApi(scope, 'listMessages', {
    params: { id: chatId },
    query: { before },
  });
  const history = getCachedHistory(scope, chatId);
  if (history?.messages[0]?.seq !== before) return;

  // Changes to these messages were skipped while the page loaded, so they are fetched again.
  const queryKey = buildHistoryKey(scope, chatId);
  queryClient.setQueryData<ChatHistory>(queryKey, {
    messages: mergeMessages(history.messages, items),
    lastChangeSeq: Math.min(history.lastChangeSeq, lastChangeSeq),
  });
  if (lastChangeSeq < history.lastChangeSeq) await refetchQueries({ queryKey });
}

/** Applies a message from the socket. One that is out of sequence triggers a catch-up instead. */
export function storeMessage(scope: SessionScope, message: Message): void {
  const queryKey = buildHistoryKey(scope, message.chatId);
  const history = getCachedHistory(scope, message.chatId);
  if (history && message.changeSeq <= history.lastChangeSeq) return;

  const isNext = history?.lastChangeSeq === message.changeSeq - 1;
  if (history && isNext) {
    queryClient.setQueryData(queryKey, applyChanges(history, [message], message.changeSeq));
  }
  // A fetch that is under way may have started before this message existed.
  if (!isNext || queryClient.isFetching({ queryKey })) void refetchQueries({ queryKey });
}
