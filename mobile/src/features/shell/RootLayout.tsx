import { ConfirmationHost } from '@/components/ConfirmationHost';
import { KeyboardProvider } from '@/components/keyboard';
import { ToastHost } from '@/components/ToastHost';
import { FIXED_SERVER_URL } from '@/lib/auth/device';
import { queryClient } from '@/lib/query/client';
import { useSession } from '@/lib/session';
import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { AccountSync } from './AccountSync';
import { AppTheme } from './AppTheme';
import { RealtimeSync } from './RealtimeSync';
import { useAppRestored } from './use-app-restored';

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
    <QueryClientProvider client={queryClient}>
      <KeyboardProvider>
        <AppTheme>
          <RootNavigator />

          <ToastHost />
          <ConfirmationHost />
        </AppTheme>
      </KeyboardProvider>
    </QueryClientProvider>
  );
}
