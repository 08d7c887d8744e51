import { loadScreens } from '@/features/screen-loader';
import { FIXED_SERVER_URL } from '@/lib/auth/device';
import { useDrafts } from '@/lib/drafts';
import { loadOutbox } from '@/lib/outbox/store';
import { usePreferences } from '@/lib/preferences';
import { restoreCache } from '@/lib/query/persistence';
import { ServicesContext } from '@/lib/services';
import { getSessionScope, selectPortal, useSession } from '@/lib/session';
import { showErrorToast } from '@/lib/toast';
import { idSchema } from '@deskfolk/contract';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { getLinkingURL, parse as parseUrl } from 'expo-linking';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useContext, useEffect, useState } from 'react';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...Ionicons.font,
};

/** A link in a mail names the portal of its record. */
function selectLinkedPortal(): void {
  const url = getLinkingURL();
  const { data: portalId } = idSchema.safeParse(url && parseUrl(url).queryParams?.portal);
  if (portalId && getSessionScope().userId) selectPortal(portalId);
}

async function restoreSession(): Promise<void> {
  await useSession.persist.rehydrate();
  if (getSessionScope().userId) await loadScreens();
}

async function restoreStoredState(presetServerUrl = ''): Promise<void> {
  const results = await Promise.allSettled([
    restoreSession(),
    usePreferences.persist.rehydrate(),
    useDrafts.persist.rehydrate(),
    loadOutbox(),
    restoreCache(),
  ]);
  // The app must still open when a part of the storage cannot be read.
  for (const result of results) if (result.status === 'rejected') showErrorToast(result.reason);
  useSession.setState(({ serverUrl }) => ({
    serverUrl: FIXED_SERVER_URL ?? (serverUrl || presetServerUrl),
  }));
  selectLinkedPortal();
}

/** True once the fonts and all stored state have loaded. The splash screen shows until then. */
export function useAppRestored(): boolean {
  const { presetServerUrl } = useContext(ServicesContext);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isStateRestored, setIsStateRestored] = useState(false);
  useEffect(() => {
    void restoreStoredState(presetServerUrl).then(() => setIsStateRestored(true));
  }, [presetServerUrl]);

  const isRestored = isStateRestored && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isRestored) hideSplashScreen();
  }, [isRestored]);
  return isRestored;
}
