import { Box } from '@/components/Box';
import { Text } from '@/components/Text';
import { SIZES } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import { isSameDay } from 'date-fns/isSameDay';

export function DayNumber({
  day,
  isSelected,
  isMuted,
}: {
  day: Date;
  isSelected: boolean;
  isMuted?: boolean;
}) {
  const isToday = isSameDay(day, useNow());
  const restingColor = isMuted ? 'muted' : 'ink';
  const unselected = isToday
    ? ({ background: 'reviewTint', color: 'review' } as const)
    : ({ background: 'clear', color: restingColor } as const);
  return (
    <Box
      minWidth={SIZES.segment}
      minHeight={SIZES.segment}
      alignItems="center"
      justifyContent="center"
      borderRadius="pill"
      backgroundColor={isSelected ? 'ink' : unselected.background}
    >
      <Text variant={isMuted ? 'body' : 'rowTitle'} color={isSelected ? 'page' : unselected.color}>
        {day.getDate()}
      </Text>
    </Box>
  );
}
