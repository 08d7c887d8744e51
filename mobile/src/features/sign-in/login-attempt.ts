import { createPkcePair, exchangeLoginCode, type PkcePair } from '@/lib/auth/oauth';
import { beginSession } from '@/lib/auth/session-lifecycle';
import { getDeviceLocale } from '@/lib/i18n';
import { getSessionScope } from '@/lib/session';
import { callRoute, normalizeLoginCode } from '@deskfolk/contract';

export interface LoginAttempt extends PkcePair {
  email: string;
  codeLength: number;
  sentAtMs: number;
}

/** A resend passes the earlier attempt's pair, so that the server replaces that code. */
export async function requestLoginCode(email: string, pkcePair?: PkcePair): Promise<LoginAttempt> {
  const { codeChallenge, codeVerifier } = pkcePair ?? (await createPkcePair());
  const { codeLength } = await callRoute(
    'requestLoginCode',
    { body: { email, codeChallenge, locale: getDeviceLocale() } },
    getSessionScope(),
  );
  return { email, codeChallenge, codeVerifier, codeLength, sentAtMs: Date.now() };
}

export async function completeLogin(
  { email, codeVerifier }: LoginAttempt,
  code: string,
): Promise<void> {
  const { serverUrl } = getSessionScope();
  await beginSession(serverUrl, await exchangeLoginCode(serverUrl, { email, code, codeVerifier }));
}

/** Accepts the code alone, with separators, or inside a pasted line of the mail. */
export function extractLoginCode(text: string, codeLength: number): string {
  const [wholeWord] = new RegExp(`\\b[0-9A-Z]{${codeLength}}\\b`).exec(text) ?? [];
  return wholeWord ?? normalizeLoginCode(text).slice(0, codeLength);
}
