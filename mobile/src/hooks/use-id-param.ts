import { useLocalSearchParams } from 'expo-router';

/** The `[id]` segment of the current route. */
export function useIdParam(): string {
  return useLocalSearchParams<{ id: string }>().id;
}
