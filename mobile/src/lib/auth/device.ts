import type { Device } from '@deskfolk/contract';
import { modelName } from 'expo-device';
import * as SecureStore from 'expo-secure-store';

const REFRESH_TOKEN_KEY = 'refresh-token';
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Null on phones, where the user or the build chooses the server. */
export const FIXED_SERVER_URL: string | null = null;

export function describeDevice(): Required<Device> {
  return { device_name: modelName || 'Phone', token_delivery: 'body' };
}

export function loadRefreshToken(): Promise<string | null> {
  return SecureStore.getItemAsync(REFRESH_TOKEN_KEY, KEYCHAIN_OPTIONS);
}

export function saveRefreshToken(token: string | undefined): Promise<void> {
  return token
    ? SecureStore.setItemAsync(REFRESH_TOKEN_KEY, token, KEYCHAIN_OPTIONS)
    : SecureStore.deleteItemAsync(REFRESH_TOKEN_KEY, KEYCHAIN_OPTIONS);
}
