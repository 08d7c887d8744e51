import { tamaguiConfig } from '@/constants/tamagui-config';
import { usePalette, useThemeName } from '@/hooks/use-palette';
import { TamaguiProvider } from '@tamagui/core';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';

export function AppTheme({ children }: { children: ReactNode }) {
  const themeName = useThemeName();
  const { page } = usePalette();
  const navigationTheme = themeName === 'dark' ? DarkTheme : DefaultTheme;
  useEffect(() => void setBackgroundColorAsync(page), [page]);

  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
      <ThemeProvider
        value={{ ...navigationTheme, colors: { ...navigationTheme.colors, background: page } }}
      >
        <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </TamaguiProvider>
  );
}
