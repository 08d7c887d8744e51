import { ChatCardView } from '@/cards/registry';
import { Box, Divider, Inline } from '@/components/Box';
import { Eyebrow } from '@/components/Text';
import { SIZES, SPACE } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageRow } from './MessageRow';
import { QueuedMessageRow } from './QueuedMessageRow';
import type { TimelineItem } from './timeline-items';

function DividerLine({ label, isUnread }: { label: string; isUnread?: boolean }) {
  const line = <Divider flex={1} backgroundColor={isUnread ? 'reviewBorder' : 'fill'} />;
  return (
    <Inline paddingVertical="sm">
      {line}
      <Eyebrow color={isUnread ? 'review' : 'muted'}>{label}</Eyebrow>
      {line}
    </Inline>
  );
}

function TimelineItemView({ item }: { item: TimelineItem }) {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  switch (item.type) {
    case 'day':
      return <DividerLine label={formatDay(item.instant)} />;
    case 'unread':
      return <DividerLine label={t('chats.newLine')} isUnread />;
    case 'message':
      return <MessageRow message={item.message} showsAuthor={item.showsAuthor} />;
    case 'queued':
      return <QueuedMessageRow item={item.queued} />;
    default:
      return (
        <Box paddingVertical="xs">
          <ChatCardView card={item} />
        </Box>
      );
  }
}

interface ChatTimelineProps {
  items: TimelineItem[];
  onLoadOlder?(): void;
}

export function ChatTimeline({ items, onLoadOlder }: ChatTimelineProps) {
  const list = useRef<FlashListRef<TimelineItem>>(null);
  const isAtEnd = useRef(true);
  const lastOffset = useRef(0);

  function followEnd(): void {
    if (isAtEnd.current) list.current?.scrollToEnd({ animated: false });
  }

  // Sending returns to the end, wherever the user had scrolled to.
  const lastItem = items.at(-1);
  const queuedKey = lastItem?.type === 'queued' ? lastItem.key : null;
  useEffect(() => {
    if (!queuedKey) return;
    isAtEnd.current = true;
    list.current?.scrollToEnd({ animated: false });
  }, [queuedKey]);

  return (
    <Box flex={1} paddingBottom="xs" onLayout={followEnd}>
      <FlashList
        ref={list}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={({ item }) => <TimelineItemView item={item} />}
        maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
        onStartReached={onLoadOlder}
        onStartReachedThreshold={1}
        // FlashList follows new items by itself, but not a streamed answer or an opening keyboard.
        onContentSizeChange={followEnd}
        onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
          const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
          if (distanceToEnd < SIZES.row) isAtEnd.current = true;
          else if (contentOffset.y < lastOffset.current) isAtEnd.current = false;
          lastOffset.current = contentOffset.y;
        }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={{ paddingHorizontal: SPACE.lg }}
      />
    </Box>
  );
}
