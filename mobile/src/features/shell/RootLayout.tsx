import { ConfirmationHost } from '@/components/ConfirmationHost';
import { ToastHost } from '@/components/ToastHost';
import { tamaguiConfig } from '@/constants/tamagui-config';
import { usePalette, useThemeName } from '@/hooks/use-palette';
import { FIXED_SERVER_URL } from '@/lib/auth/device';
import { queryClient } from '@/lib/query/client';
import { useSession } from '@/lib/session';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { TamaguiProvider } from '@tamagui/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AccountSync } from './AccountSync';
import { RealtimeSync } from './RealtimeSync';
import { useAppRestored } from './use-app-restored';

function AppTheme({ children }: { children: ReactNode }) {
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

/** When a guard closes, the router moves to the first screen that is still open. */
function RootNavigator() {
  const { userId, portalId } = useSession();
  const isSignedIn = userId !== '';
  return (
    <>
      {isSignedIn && <RealtimeSync />}
      {isSignedIn && <AccountSync />}
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn && portalId !== null}>
          <Stack.Screen name="(portal)" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn && portalId === null}>
          <Stack.Screen name="portals" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="request-access" />
          <Stack.Screen name="account/index" />
          <Stack.Screen name="account/name" />
          <Stack.Screen name="account/devices" />
          <Stack.Screen name="account/link-phone" />
          <Stack.Screen name="outbox" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in/index" />
          <Stack.Screen name="sign-in/email" />
          <Stack.Screen name="sign-in/scan" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn && FIXED_SERVER_URL === null}>
          <Stack.Screen name="sign-in/server" />
        </Stack.Protected>
      </Stack>
    </>
  );
}

/** A screen reader chooses its voice by the document's language. */
function useDocumentLanguage(): void {
  const { language } = useTranslation().i18n;
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
}

export function RootLayout() {
  useDocumentLanguage();
  if (!useAppRestored()) return null;
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <KeyboardProvider>
          <AppTheme>
            <BottomSheetModalProvider>
              <RootNavigator />
            </BottomSheetModalProvider>
            <ToastHost />
            <ConfirmationHost />
          </AppTheme>
        </KeyboardProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
