import { SIZES } from '@/constants/theme';
import { Box } from './Box';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

export function Counter({ count }: { count: number | undefined }) {
  if (!count) return null;
  return (
    <Box
      minWidth={SIZES.counter}
      minHeight={SIZES.counter}
      paddingHorizontal="xs"
      alignItems="center"
      justifyContent="center"
      borderRadius="pill"
      backgroundColor="review"
    >
      <Text variant="badge" color="page" numberOfLines={1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </Box>
  );
}
