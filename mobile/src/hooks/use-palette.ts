import { type Palette, PALETTES } from '@/constants/theme';
import { usePreferences } from '@/lib/preferences';
import { useColorScheme } from 'react-native';

export function useThemeName(): keyof typeof PALETTES {
  const systemScheme = useColorScheme();
  const preference = usePreferences((preferences) => preferences.theme);
  if (preference !== 'system') return preference;
  return systemScheme === 'dark' ? 'dark' : 'light';
}

/** Raw colours, for the native components that Tamagui does not style. */
export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}
