import { Box, Inline } from '@/components/Box';
import { Separated } from '@/components/Separated';
import { ListHeading, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SIZES, SPACE } from '@/constants/theme';
import { DAYS_PER_WEEK } from '@/constants/time';
import { useDateFormat } from '@/hooks/use-date-format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { chunk, range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { CalendarViewProps } from './calendar-view-props';
import { filterEventsOnDay } from './day-layout';
import { DayNumber } from './DayNumber';
import { EventRow } from './EventRow';

const MAX_DOT_COUNT = 3;

function MonthCell({
  day,
  date,
  events,
  onSelectDay,
}: Omit<CalendarViewProps, 'days'> & { day: Date }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const count = filterEventsOnDay(events, day).length;
  return (
    <Touchable
      aria-label={`${formatDate(day)}, ${t('recordCounts.event', { count })}`}
      onPress={() => onSelectDay(day)}
      style={{ flex: 1, alignItems: 'center' }}
    >
      <DayNumber day={day} isSelected={isSameDay(day, date)} isMuted={!isSameMonth(day, date)} />
      <Inline gap="xxs" height={SPACE.md}>
        {range(Math.min(count, MAX_DOT_COUNT)).map((index) => (
          <Box
            key={index}
            width={SIZES.smallDot}
            height={SIZES.smallDot}
            borderRadius="pill"
            backgroundColor="review"
          />
        ))}
      </Inline>
    </Touchable>
  );
}

export function MonthView({ days, ...props }: CalendarViewProps) {
  const { t } = useTranslation();
  const { formatPattern, formatDay } = useDateFormat();
  const selectedEvents = filterEventsOnDay(props.events, props.date);
  return (
    <ScrollView contentContainerStyle={{ paddingHorizontal: SPACE.lg }}>
      <Inline gap={0} paddingVertical="sm">
        {days.slice(0, DAYS_PER_WEEK).map((day) => (
          <Text key={day.getDay()} variant="caption" color="muted" flex={1} textAlign="center">
            {formatPattern(day, 'EEE')}
          </Text>
        ))}
      </Inline>
      {chunk(days, DAYS_PER_WEEK).map((week, index) => (
        <Inline key={index} gap={0}>
          {week.map((day) => (
            <MonthCell key={day.getTime()} day={day} {...props} />
          ))}
        </Inline>
      ))}
      <ListHeading>{formatDay(props.date)}</ListHeading>
      {selectedEvents.length === 0 && (
        <Text color="muted" paddingVertical="md">
          {t('calendar.emptyDay')}
        </Text>
      )}
      <Separated>
        {selectedEvents.map((event) => (
          <EventRow key={event.id} event={event} showsDay={!isSameDay(event.start, props.date)} />
        ))}
      </Separated>
    </ScrollView>
  );
}
