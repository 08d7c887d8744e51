import type { Device } from '@deskfolk/contract';
import Bowser from 'bowser';

/** The web app talks to the server that serves it. */
export const FIXED_SERVER_URL: string | null = window.location.origin;

export function describeDevice(): Required<Device> {
  const { browser, os } = Bowser.parse(navigator.userAgent);
  return {
    device_name: [browser.name || 'Browser', os.name].filter(Boolean).join(' · '),
    token_delivery: 'cookie',
  };
}

// A browser's refresh token is an HttpOnly cookie, which only the server reads and writes.
export async function loadRefreshToken(): Promise<string | null> {
  return null;
}

export async function saveRefreshToken(_token: string | undefined): Promise<void> {}
