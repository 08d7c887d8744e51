import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The app restores each persisted store before its first render. */
export function createPersistedStore<State extends object>(name: string, initialState: State) {
  return create<State>()(
    persist(() => initialState, {
      name,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
}

export async function listStorageKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
