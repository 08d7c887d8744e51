import { goBack } from '@/lib/navigation';
import { useEffect } from 'react';
import { Platform } from 'react-native';

/** The router applies the browser's back button as a reset, which `usePreventRemove` cannot stop. */
function redirectTraversal(event: NavigateEvent): void {
  if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
  event.preventDefault();
  goBack();
}

/** Makes the browser's own back, reload and close controls ask first while `isEnabled` is true. */
export function useBrowserExitGuard(isEnabled: boolean): void {
  useEffect(() => {
    if (Platform.OS !== 'web' || !isEnabled) return;
    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    // Older browsers lack the Navigation API.
    window.navigation?.addEventListener('navigate', redirectTraversal, { signal });
    return () => controller.abort();
  }, [isEnabled]);
}
