import { OPACITIES } from '@/constants/theme';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Box } from './Box';
import { Icon } from './Icon';

const PULSE_DURATION_MS = 1100;

export function Pulse({ children }: { children: ReactNode }) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(OPACITIES.disabled, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={style}>{children}</Animated.View>;
}

export function Loader() {
  const { t } = useTranslation();
  return (
    <Box
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      padding="lg"
      role="progressbar"
      aria-label={t('common.loading')}
    >
      <Pulse>
        <Icon name="mark" size="huge" color="muted" />
      </Pulse>
    </Box>
  );
}
