import { ICON_SIZES, SIZES } from '@/constants/theme';
import { Box } from './Box';
import type { ToggleProps } from './Toggle';
import { Touchable } from './Touchable';

/** react-native-web's own switch is smaller than a touch target, and its thumb hides in dark mode. */
export function Toggle({ label, value, onChange }: ToggleProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <Box
        width={SIZES.button}
        padding="xxs"
        alignItems={value ? 'flex-end' : 'flex-start'}
        borderRadius="pill"
        backgroundColor={value ? 'ink' : 'muted'}
      >
        <Box
          width={ICON_SIZES.large}
          height={ICON_SIZES.large}
          borderRadius="pill"
          backgroundColor="page"
        />
      </Box>
    </Touchable>
  );
}
