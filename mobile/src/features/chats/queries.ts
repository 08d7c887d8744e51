import { useAction } from '@/hooks/use-action';
import { type ListState, presentQuery, useRouteQuery } from '@/hooks/use-route-query';
import { saveLocalFile } from '@/lib/files/local-files';
import type { PickedFile } from '@/lib/files/picking';
import type { OutboxItem, QueuedMessage } from '@/lib/outbox/items';
import { enqueueOperation } from '@/lib/outbox/sender';
import { useOutboxItems } from '@/lib/outbox/store';
import { buildHistoryKey, fetchHistory, fetchOlderMessages } from '@/lib/query/chat-history';
import { useSession } from '@/lib/session';
import { isOffline } from '@/lib/socket';
import { ApiError, type Message } from '@deskfolk/contract';
import { useQuery } from '@tanstack/react-query';
import { omit } from 'es-toolkit';

export function useChat(id: string) {
  return useRouteQuery('getChat', { params: { id } });
}

export function useChatHistory(chatId: string): ListState<Message> {
  const scope = useSession();
  const { data, error, refetch } = useQuery({
    queryKey: buildHistoryKey(scope, chatId),
    queryFn: () => fetchHistory(scope, chatId),
    enabled: scope.portalId !== null,
  });
  const oldestSeq = data?.messages[0]?.seq ?? 1;
  const [loadOlder] = useAction(() => fetchOlderMessages(scope, chatId, oldestSeq));
  return {
    ...presentQuery({ data: data?.messages, error, refetch }),
    loadMore: oldestSeq > 1 ? loadOlder : undefined,
  };
}

export type QueuedMessageItem = OutboxItem & QueuedMessage;

export function useQueuedMessages(chatId: string): QueuedMessageItem[] {
  return useOutboxItems()
    .filter((item) => item.name === 'message:send')
    .filter((item) => item.request.chatId === chatId);
}

export interface ComposedMessage {
  text: string;
  voice?: boolean;
  files?: PickedFile[];
}

/** Resolves once the message and its files are stored on the device. */
export async function sendMessage(
  chatId: string,
  { files = [], ...content }: ComposedMessage,
): Promise<void> {
  for (const file of files) await saveLocalFile('outbox', file.id, file.uri);
  await enqueueOperation({
    name: 'message:send',
    request: { ...content, chatId },
    attachments: files.map((file) => omit(file, ['uri'])),
  });
}

/** A request to an agent is not queued offline: hours later it could act on outdated intent. */
export function requireConnectionForAgent(): void {
  if (isOffline()) {
    throw new ApiError('agent_offline', 'A message that starts a run needs a connection.');
  }
}
