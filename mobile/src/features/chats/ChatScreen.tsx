import { Box, Inline } from '@/components/Box';
import { Empty } from '@/components/Empty';
import { QueryView } from '@/components/QueryView';
import { RecordLoader } from '@/components/RecordLoader';
import { Screen } from '@/components/Screen';
import { SupportingText, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { AgentAccessButton } from '@/features/agents/AgentAccessButton';
import { useAgent } from '@/features/agents/queries';
import { useChatRuns } from '@/features/runs/queries';
import { useIdParam } from '@/hooks/use-id-param';
import type { ListState } from '@/hooks/use-route-query';
import { joinDetails } from '@/lib/text';
import type { Chat, Message } from '@deskfolk/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatAvatar } from './ChatAvatar';
import { ChatTimeline } from './ChatTimeline';
import { Composer } from './Composer';
import { useChat, useChatHistory, useQueuedMessages } from './queries';
import { buildTimelineItems } from './timeline-items';
import { useReadReceipt } from './use-read-receipt';

function ChatTitle({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const teamKind = chat.isDirect ? t('chats.direct') : t('chats.group');
  return (
    <Touchable
      aria-label={`${chat.title}, ${t('chats.details')}`}
      onPress={() => router.push(`/chats/${chat.id}/details`)}
    >
      <Inline>
        <ChatAvatar chat={chat} size="medium" />
        <Box flex={1}>
          <Text variant="heading" numberOfLines={1}>
            {chat.title}
          </Text>
          <SupportingText numberOfLines={1}>
            {joinDetails(chat.agentId ? t('agents.agent') : teamKind, chat.projectName)}
          </SupportingText>
        </Box>
      </Inline>
    </Touchable>
  );
}

/** Fixed when the chat opens, so that the line stays after the messages count as read. */
function useFirstUnreadSeq(chat: Chat, isChatOutdated: boolean): number | null {
  const [seq, setSeq] = useState<number | null>();
  if (seq === undefined && !isChatOutdated) {
    setSeq(chat.unreadCount > 0 ? chat.lastReadSeq + 1 : null);
  }
  return seq ?? null;
}

/** Every value that `oldestSeq` has had since the chat opened. */
function usePageStartSeqs(oldestSeq: number | undefined): number[] {
  const [seqs, setSeqs] = useState<number[]>([]);
  if (oldestSeq !== undefined && !seqs.includes(oldestSeq)) setSeqs([...seqs, oldestSeq]);
  return seqs;
}

export function ChatScreen() {
  const chatId = useIdParam();
  const chatQuery = useChat(chatId);
  const history = useChatHistory(chatId);
  return (
    <RecordLoader query={chatQuery}>
      {(chat) => (
        <Conversation
          key={chat.id}
          chat={chat}
          isChatOutdated={chatQuery.isOutdated ?? false}
          history={history}
        />
      )}
    </RecordLoader>
  );
}

function Conversation({
  chat,
  isChatOutdated,
  history,
}: {
  chat: Chat;
  isChatOutdated: boolean;
  history: ListState<Message>;
}) {
  const { t } = useTranslation();
  const agent = useAgent(chat.agentId);
  const messages = history.data ?? [];
  const runs = useChatRuns(chat.id, messages[0]?.createdAt);
  const queuedMessages = useQueuedMessages(chat.id);
  const firstUnreadSeq = useFirstUnreadSeq(chat, isChatOutdated);
  const pageStartSeqs = usePageStartSeqs(messages[0]?.seq);
  useReadReceipt(chat, isChatOutdated ? undefined : messages.at(-1)?.seq);
  const items = buildTimelineItems({
    messages,
    runs,
    queuedMessages,
    firstUnreadSeq,
    pageStartSeqs,
    projectId: chat.projectId,
  });

  return (
    <Screen
      title={<ChatTitle chat={chat} />}
      actions={agent && <AgentAccessButton agent={agent} />}
      footer={<Composer chat={chat} isEmpty={items.length === 0} />}
    >
      {items.length > 0 ? (
        <ChatTimeline items={items} onLoadOlder={history.loadMore} />
      ) : (
        <QueryView query={history}>
          {() =>
            agent ? (
              <Empty icon="mark" message={agent.description || agent.name} />
            ) : (
              <Empty icon="chatbubbles-outline" message={t('chats.noMessages')} />
            )
          }
        </QueryView>
      )}
    </Screen>
  );
}
