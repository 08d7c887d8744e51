import {
  buildRouteUrl,
  callRoute,
  OAUTH_CLIENT_ID,
  parseApiError,
  parseResponse,
  routes,
  runWithTimeout,
  type TokenResponse,
  tokenResponseSchema,
} from '@deskfolk/contract';
import * as AuthSession from 'expo-auth-session';
import { describeDevice } from './device';

// The library requires a redirect URI. The code arrives by mail, so nothing is redirected.
const CLIENT = { clientId: OAUTH_CLIENT_ID, redirectUri: 'deskfolk://sign-in' };

export interface PkcePair {
  codeChallenge: string;
  codeVerifier: string;
}

export async function createPkcePair(): Promise<PkcePair> {
  const request = new AuthSession.AuthRequest({ ...CLIENT, usePKCE: true });
  const { codeChallenge } = await request.getAuthRequestConfigAsync();
  if (!codeChallenge || !request.codeVerifier) {
    throw new Error('AuthRequest produced no PKCE pair.');
  }
  return { codeChallenge, codeVerifier: request.codeVerifier };
}

/** The library ignores the HTTP status, so its result is checked against the contract. */
function requestTokens(
  sendRequest: () => Promise<AuthSession.TokenResponse>,
): Promise<TokenResponse> {
  return runWithTimeout(async () => {
    try {
      return parseResponse(tokenResponseSchema, (await sendRequest()).rawResponse);
    } catch (error) {
      throw error instanceof AuthSession.TokenError ? parseApiError(error.params) : error;
    }
  });
}

export function exchangeLoginCode(
  serverUrl: string,
  login: { email: string; code: string; codeVerifier: string },
): Promise<TokenResponse> {
  const extraParams = {
    ...describeDevice(),
    email: login.email,
    code_verifier: login.codeVerifier,
  };
  const tokenEndpoint = buildRouteUrl(serverUrl, routes.logIn, {});
  return requestTokens(() =>
    AuthSession.exchangeCodeAsync({ ...CLIENT, code: login.code, extraParams }, { tokenEndpoint }),
  );
}

/** Without `refreshToken` the server reads the cookie. The library cannot send such a request. */
export function exchangeRefreshToken(
  serverUrl: string,
  refreshToken: string | null,
): Promise<TokenResponse> {
  if (!refreshToken) {
    return callRoute('refreshTokens', { body: { grant_type: 'refresh_token' } }, { serverUrl });
  }
  const tokenEndpoint = buildRouteUrl(serverUrl, routes.refreshTokens, {});
  return requestTokens(() =>
    AuthSession.refreshAsync({ ...CLIENT, refreshToken }, { tokenEndpoint }),
  );
}

export async function revokeRefreshToken(
  serverUrl: string,
  refreshToken: string | null,
): Promise<void> {
  const revocationEndpoint = buildRouteUrl(serverUrl, routes.revokeToken, {});
  if (refreshToken) {
    await runWithTimeout(() =>
      AuthSession.revokeAsync({ ...CLIENT, token: refreshToken }, { revocationEndpoint }),
    );
  } else {
    await callRoute('revokeToken', { body: {} }, { serverUrl });
  }
}
