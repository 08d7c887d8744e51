import { OPACITIES } from '@/constants/theme';
import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';

const PULSE_DURATION_MS = 1100;

export function Pulse({ children }: { children: ReactNode }) {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const animateOpacity = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        useNativeDriver: Platform.OS !== 'web',
      });
    const pulse = Animated.loop(
      Animated.sequence([animateOpacity(OPACITIES.disabled), animateOpacity(1)]),
    );
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);
  return <Animated.View style={{ opacity }}>{children}</Animated.View>;
}
