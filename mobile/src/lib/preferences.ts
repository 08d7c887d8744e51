import { createPersistedStore } from './persisted-store';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

interface Preferences {
  theme: (typeof THEME_PREFERENCES)[number];
}

/** What belongs to this device and outlives a sign-out. */
export const usePreferences = createPersistedStore<Preferences>('preferences', { theme: 'system' });
