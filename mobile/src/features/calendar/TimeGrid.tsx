import { Box, Divider, Inline } from '@/components/Box';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SIZES, SPACE } from '@/constants/theme';
import { HOURS_PER_DAY, MINUTES_PER_HOUR } from '@/constants/time';
import { useDateFormat } from '@/hooks/use-date-format';
import { useNow } from '@/hooks/use-now';
import { openRecord } from '@/lib/navigation';
import type { CalendarEvent } from '@deskfolk/contract';
import { isSameDay } from 'date-fns/isSameDay';
import { partition, range } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { type EventBlock, filterEventsOnDay, layOutDay } from './day-layout';

const HOURS = range(HOURS_PER_DAY);
const MINUTES_PER_TEXT_LINE = 15;
const FIRST_VISIBLE_HOUR = 7.75;
const POINTS_PER_MINUTE = SIZES.hourHeight / MINUTES_PER_HOUR;

function EventBlockView({ block, isNarrow }: { block: EventBlock; isNarrow: boolean }) {
  const { formatRange, formatTime } = useDateFormat();
  const { event, startMinute, endMinute, columnIndex, columnCount } = block;
  return (
    <Touchable
      aria-label={`${event.title}, ${formatRange(event.start, event.end)}`}
      onPress={() => openRecord('event', event.id)}
      style={{
        position: 'absolute',
        top: startMinute * POINTS_PER_MINUTE,
        height: (endMinute - startMinute) * POINTS_PER_MINUTE,
        left: `${(100 * columnIndex) / columnCount}%`,
        width: `${100 / columnCount}%`,
        minWidth: 0,
        minHeight: 0,
        padding: SIZES.hairline,
      }}
    >
      <Box
        flex={1}
        overflow="hidden"
        paddingHorizontal={isNarrow ? 'xxs' : 'sm'}
        paddingVertical="xxs"
        borderRadius={isNarrow ? 'tail' : 'badge'}
        borderWidth={SIZES.hairline}
        borderColor="reviewBorder"
        backgroundColor="reviewTint"
      >
        <Text
          variant={isNarrow ? 'caption' : 'strong'}
          color="review"
          numberOfLines={
            Math.floor((endMinute - startMinute) / MINUTES_PER_TEXT_LINE) - (isNarrow ? 0 : 1)
          }
        >
          {event.title}
        </Text>
        {!isNarrow && (
          <Text
            variant="caption"
            color="review"
            numberOfLines={1}
          >{`${formatTime(event.start)}–${formatTime(event.end)}`}</Text>
        )}
      </Box>
    </Touchable>
  );
}

function NowLine({ day }: { day: Date }) {
  const now = new Date(useNow());
  if (!isSameDay(day, now)) return null;
  return (
    <Box
      position="absolute"
      left={0}
      right={0}
      top={(now.getHours() * MINUTES_PER_HOUR + now.getMinutes()) * POINTS_PER_MINUTE}
      height={SPACE.xxs}
      backgroundColor="danger"
    />
  );
}

interface TimeGridProps {
  days: Date[];
  events: CalendarEvent[];
}

function AllDayStrip({ days, events }: TimeGridProps) {
  return (
    <Inline gap={0} alignItems="flex-start" paddingLeft={SIZES.hourGutter} paddingRight="xs">
      {days.map((day) => (
        <Box key={day.getTime()} flex={1}>
          {filterEventsOnDay(events, day).map((event) => (
            <Touchable
              key={event.id}
              onPress={() => openRecord('event', event.id)}
              style={{ minWidth: 0, padding: SIZES.hairline }}
            >
              <Box
                flexGrow={1}
                justifyContent="center"
                padding="xxs"
                borderRadius="tail"
                backgroundColor="fill"
              >
                <Text variant="caption" textAlign="center" numberOfLines={2}>
                  {event.title}
                </Text>
              </Box>
            </Touchable>
          ))}
        </Box>
      ))}
    </Inline>
  );
}

function HourGrid({ days, events }: TimeGridProps) {
  const { formatHour } = useDateFormat();
  const scrollView = useRef<ScrollView>(null);
  useEffect(
    () =>
      scrollView.current?.scrollTo({ y: FIRST_VISIBLE_HOUR * SIZES.hourHeight, animated: false }),
    [],
  );

  return (
    <ScrollView ref={scrollView} tabIndex={0}>
      {HOURS.map((hour) => (
        <Inline key={hour} height={SIZES.hourHeight} alignItems="flex-start" gap={0}>
          <Text
            variant="caption"
            color="muted"
            width={SIZES.hourGutter}
            textAlign="center"
            marginTop={hour === 0 ? 0 : -SPACE.sm}
          >
            {formatHour(new Date(2000, 0, 1, hour))}
          </Text>
          <Divider flex={1} />
        </Inline>
      ))}
      <Box
        position="absolute"
        top={0}
        bottom={0}
        left={SIZES.hourGutter}
        right="xs"
        flexDirection="row"
      >
        {days.map((day) => (
          <Box key={day.getTime()} flex={1} borderLeftWidth={SIZES.hairline} borderColor="fill">
            <NowLine day={day} />
            {layOutDay(events, day).map((block) => (
              <EventBlockView key={block.event.id} block={block} isNarrow={days.length > 1} />
            ))}
          </Box>
        ))}
      </Box>
    </ScrollView>
  );
}

/** One day, or the days of a week side by side. */
export function TimeGrid({ days, events }: TimeGridProps) {
  const [allDayEvents, timedEvents] = partition(events, (event) => event.isAllDay);
  return (
    <>
      <AllDayStrip days={days} events={allDayEvents} />
      <HourGrid days={days} events={timedEvents} />
    </>
  );
}
