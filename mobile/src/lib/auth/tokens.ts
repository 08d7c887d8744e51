import { ApiError, SECOND_MS, type TokenResponse } from '@deskfolk/contract';
import { decodeJwt } from 'jose/jwt/decode';
import { getSessionScope, isSameUser, type SessionScope } from '../session';
import { loadRefreshToken, saveRefreshToken } from './device';
import { exchangeRefreshToken } from './oauth';

const REFRESH_MARGIN_MS = 30 * SECOND_MS;

interface AccessToken {
  value: string;
  userId: string;
  expiresAtMs: number;
}

let accessToken: AccessToken | null = null;
let pendingRefresh: Promise<AccessToken> | null = null;
/** Increases when a session ends, so that its late results cannot affect the next session. */
let sessionGeneration = 0;

function decodeAccessToken(value: string): AccessToken {
  const { sub = '', exp = 0, iat = 0 } = decodeJwt(value);
  // The lifetime is counted from now, so that a wrong device clock does not matter.
  return { value, userId: sub, expiresAtMs: Date.now() + (exp - iat) * SECOND_MS };
}

export async function storeTokens(tokens: TokenResponse): Promise<AccessToken> {
  const token = decodeAccessToken(tokens.access_token);
  accessToken = token;
  await saveRefreshToken(tokens.refresh_token);
  return token;
}

export function deleteTokens(): Promise<void> {
  accessToken = null;
  pendingRefresh = null;
  sessionGeneration++;
  return saveRefreshToken(undefined);
}

/** Makes the next request refresh, unless another request has replaced `rejectedValue` already. */
export function discardAccessToken(rejectedValue: string): void {
  if (accessToken?.value === rejectedValue) accessToken = null;
}

function requireSignedIn(scope: SessionScope): void {
  if (!scope.userId || !isSameUser(scope, getSessionScope())) {
    throw new ApiError('invalid_grant', `User ${scope.userId} is no longer signed in.`);
  }
}

async function refreshAccessToken(scope: SessionScope): Promise<AccessToken> {
  const generation = sessionGeneration;
  function requireSameSession(): void {
    if (generation !== sessionGeneration) {
      throw new ApiError('session_ended', 'The session ended during its token refresh.');
    }
  }
  const refreshToken = await loadRefreshToken();
  const tokens = await exchangeRefreshToken(scope.serverUrl, refreshToken).finally(
    requireSameSession,
  );
  // Another browser tab may have signed a different user in and replaced the cookie.
  requireSignedIn({ ...scope, userId: decodeAccessToken(tokens.access_token).userId });
  return storeTokens(tokens);
}

/** Concurrent callers share one refresh. */
export async function getAccessToken(scope: SessionScope): Promise<string> {
  requireSignedIn(scope);
  if (accessToken && accessToken.expiresAtMs - Date.now() > REFRESH_MARGIN_MS) {
    return accessToken.value;
  }
  const refresh = (pendingRefresh ??= refreshAccessToken(scope));
  try {
    return (await refresh).value;
  } finally {
    if (pendingRefresh === refresh) pendingRefresh = null;
  }
}
