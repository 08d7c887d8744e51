import { Divider, Inline } from '@/components/Box';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SIZES } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import type { CalendarViewProps } from './calendar-view-props';
import { DayNumber } from './DayNumber';
import { TimeGrid } from './TimeGrid';

export function WeekView({ days, events, onSelectDay }: CalendarViewProps) {
  const { formatPattern, formatDate } = useDateFormat();
  return (
    <>
      <Inline gap={0} paddingLeft={SIZES.hourGutter} paddingRight="xs" paddingBottom="xs">
        {days.map((day) => (
          <Touchable
            key={day.getTime()}
            aria-label={formatDate(day)}
            onPress={() => onSelectDay(day)}
            style={{ flex: 1, minWidth: 0, alignItems: 'center' }}
          >
            <Text variant="caption" color="muted">
              {formatPattern(day, 'EEE')}
            </Text>
            <DayNumber day={day} isSelected={false} />
          </Touchable>
        ))}
      </Inline>
      <Divider />
      <TimeGrid days={days} events={events} />
    </>
  );
}
