import { OPACITIES } from '@/constants/theme';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform } from 'react-native';
import { Box } from './Box';
import { Icon } from './Icon';

const PULSE_DURATION_MS = 1100;

export function Pulse({ children }: { children: ReactNode }) {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        useNativeDriver: Platform.OS !== 'web',
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(OPACITIES.disabled), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);
  return <Animated.View style={{ opacity }}>{children}</Animated.View>;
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
