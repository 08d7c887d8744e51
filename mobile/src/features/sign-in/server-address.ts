import { requestConfirmation } from '@/lib/confirmation';
import { i18n } from '@/lib/i18n';
import { getSessionScope } from '@/lib/session';
import { SIGN_IN_LINK_PATH } from '@deskfolk/contract';

const LOCAL_HOSTNAME =
  /^(localhost|\[::1\]|.+\.local|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/;

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** Tokens travel unencrypted only on the local network, as with a development server. */
export function isSecureServerUrl(serverUrl: string): boolean {
  const { protocol, hostname } = new URL(serverUrl);
  return protocol === 'https:' || LOCAL_HOSTNAME.test(hostname);
}

/** Returns the origin of an address as people type or paste it, or null if it is not one. */
export function parseServerAddress(typedAddress: string): string | null {
  const address = typedAddress.trim();
  const hasScheme = address.includes('://');
  const url = parseUrl(hasScheme ? address : `https://${address}`);
  if (!url || !/^https?:$/.test(url.protocol) || url.username !== '') return null;
  const isDevelopmentAddress = !hasScheme && url.port !== '' && LOCAL_HOSTNAME.test(url.hostname);
  return (isDevelopmentAddress ? `http://${url.host}` : url.origin).toLowerCase();
}

export interface SignInLink {
  serverUrl: string;
  code: string;
}

/** Null for any QR code that a Deskfolk server did not make. */
export function parseSignInLink(text: string): SignInLink | null {
  const url = parseUrl(text);
  const serverUrl = url && parseServerAddress(text);
  if (!serverUrl || url.pathname !== SIGN_IN_LINK_PATH || !/^#[\w-]{22}$/.test(url.hash)) {
    return null;
  }
  return isSecureServerUrl(serverUrl) ? { serverUrl, code: url.hash.slice(1) } : null;
}

export function formatServerName(serverUrl: string): string {
  return new URL(serverUrl).host;
}

export async function confirmServer(serverUrl: string): Promise<boolean> {
  if (serverUrl === getSessionScope().serverUrl) return true;
  return requestConfirmation({
    title: i18n.t('signIn.otherServerTitle', { server: formatServerName(serverUrl) }),
    message: i18n.t('signIn.otherServerMessage'),
    confirmLabel: i18n.t('common.continue'),
  });
}
