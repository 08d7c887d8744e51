import { ActionBar } from '@/components/ActionBar';
import { MemberAvatar } from '@/components/Avatar';
import { Box, Inline } from '@/components/Box';
import { Button } from '@/components/Button';
import { Markdown } from '@/components/Markdown';
import { QueryView } from '@/components/QueryView';
import { RecordLoader } from '@/components/RecordLoader';
import { Screen } from '@/components/Screen';
import { SupportingText, Text } from '@/components/Text';
import { SIZES, SPACE } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import { useName } from '@/hooks/use-names';
import { useRouteQuery } from '@/hooks/use-route-query';
import { joinDetails } from '@/lib/text';
import type { Message } from '@deskfolk/contract';
import { sortBy } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';
import { SentAttachment } from './Attachments';
import { useChat } from './queries';

const EARLIER_MESSAGE_COUNT = 10;
const LATER_MESSAGE_COUNT = 10;

function ExcerptRow({ message, isMatch }: { message: Message; isMatch: boolean }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  return (
    <Inline
      alignItems="flex-start"
      padding="sm"
      borderRadius="card"
      backgroundColor={isMatch ? 'reviewTint' : 'clear'}
    >
      <MemberAvatar id={message.authorId} size="small" />
      <Box flex={1} gap="xs">
        <Text variant="caption" color={isMatch ? 'review' : 'muted'}>
          {joinDetails(useName(message.authorId), formatDateTime(message.createdAt))}
        </Text>
        {message.deletedAt && <SupportingText>{t('chats.messageDeleted')}</SupportingText>}
        {message.attachmentIds.map((id) => (
          <SentAttachment key={id} fileId={id} />
        ))}
        {message.card?.type === 'result' ? (
          <Markdown text={message.text} />
        ) : (
          message.text !== '' && <Text userSelect="text">{message.text}</Text>
        )}
      </Box>
    </Inline>
  );
}

function Excerpt({ messages, matchSeq }: { messages: Message[]; matchSeq: number }) {
  const scrollView = useRef<ScrollView>(null);
  const scrollToMatch = ({ nativeEvent }: LayoutChangeEvent) =>
    scrollView.current?.scrollTo({ y: nativeEvent.layout.y - 2 * SIZES.row, animated: false });
  return (
    <ScrollView ref={scrollView} focusable contentContainerStyle={{ padding: SPACE.sm }}>
      {sortBy(messages, ['seq']).map((message) => (
        <View key={message.id} onLayout={message.seq === matchSeq ? scrollToMatch : undefined}>
          <ExcerptRow message={message} isMatch={message.seq === matchSeq} />
        </View>
      ))}
    </ScrollView>
  );
}

/** A search result among its neighbours. The chat itself loads only from its newest message back. */
export function ExcerptScreen() {
  const { t } = useTranslation();
  const { id, seq } = useLocalSearchParams<{ id: string; seq: string }>();
  const matchSeq = Number(seq);
  const page = useRouteQuery('listMessages', {
    params: { id },
    query: {
      before: matchSeq + LATER_MESSAGE_COUNT + 1,
      limit: EARLIER_MESSAGE_COUNT + 1 + LATER_MESSAGE_COUNT,
    },
  });
  return (
    <RecordLoader query={useChat(id)}>
      {(chat) => (
        <Screen
          title={chat.title}
          footer={
            <ActionBar isStacked>
              <Button label={t('chats.open')} onPress={() => router.replace(`/chats/${id}`)} />
            </ActionBar>
          }
        >
          <QueryView query={page}>
            {({ items }) => <Excerpt messages={items} matchSeq={matchSeq} />}
          </QueryView>
        </Screen>
      )}
    </RecordLoader>
  );
}
