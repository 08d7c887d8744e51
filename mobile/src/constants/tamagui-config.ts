import { createFont, createTamagui } from '@tamagui/core';
import { mapValues } from 'es-toolkit';
import { FONT_FAMILIES, PALETTES, RADII, SPACE, TEXT_STYLES } from './theme';

export const tamaguiConfig = createTamagui({
  fonts: mapValues(FONT_FAMILIES, (family) =>
    createFont({ family, size: { body: TEXT_STYLES.body.fontSize } }),
  ),
  tokens: { space: SPACE, radius: RADII },
  themes: PALETTES,
  settings: {
    defaultFont: 'regular',
    styleCompat: 'react-native',
    defaultPosition: 'relative',
    disableSSR: true,
  },
});

type DeskfolkConfig = typeof tamaguiConfig;

declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
  interface TamaguiCustomConfig extends DeskfolkConfig {}
}
