import {
  type authRoutes,
  SECOND_MS,
  type sessionRoutes,
  type TokenResponse,
} from '@deskfolk/contract';
import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import { getClientNetwork } from '../../http/client-network';
import type { Handlers, HttpContext } from '../../http/handlers';
import type { AppContext } from '../../lib/context';
import { AppError } from '../../lib/errors';
import { logInWithCode, requestLoginCode } from './login-codes';
import { createQrCode, redeemQrCode } from './qr-codes';
import { deleteSession, listSessions, refreshSession, revokeToken } from './sessions';
import type { IssuedTokens } from './tokens';

const REFRESH_COOKIE = 'deskfolk_refresh';
const REFRESH_COOKIE_PATH = '/api/auth';

/** A browser receives its refresh token only in a cookie that scripts cannot read. */
function deliverTokens(
  app: AppContext,
  http: HttpContext,
  { session, response }: IssuedTokens,
): TokenResponse {
  if (!session.isBrowser) return response;
  setCookie(http, REFRESH_COOKIE, response.refresh_token, {
    path: REFRESH_COOKIE_PATH,
    httpOnly: true,
    sameSite: 'Strict',
    secure: app.settings.PUBLIC_URL.startsWith('https:'),
    maxAge: (Date.parse(session.expiresAt) - Date.parse(session.refreshedAt)) / SECOND_MS,
  });
  return { ...response, refresh_token: undefined };
}

async function guardSignIn(app: AppContext, http: HttpContext): Promise<void> {
  // SameSite does not stop a form on another site from setting the cookie to its own account.
  if (http.req.header('sec-fetch-site') === 'cross-site') {
    throw new AppError(
      'permission_denied',
      'Sec-Fetch-Site must not be "cross-site" for a sign-in.',
    );
  }
  await app.rateLimits.signInRequests.consumePoint(getClientNetwork(app, http));
}

export const authHandlers: Handlers<typeof authRoutes> = {
  async requestLoginCode(app, { body }, http) {
    await guardSignIn(app, http);
    // The key includes the network, so that an attacker cannot exhaust the owner's rate limit.
    await app.rateLimits.codeRequests.consumePoint(`${body.email} ${getClientNetwork(app, http)}`);
    return requestLoginCode(app, body);
  },

  async logIn(app, { body }, http) {
    await guardSignIn(app, http);
    return deliverTokens(app, http, await logInWithCode(app, body));
  },

  async refreshTokens(app, { body }, http) {
    const refreshToken = body.refresh_token ?? getCookie(http, REFRESH_COOKIE) ?? '';
    return deliverTokens(app, http, await refreshSession(app, refreshToken));
  },

  async revokeToken(app, { body }, http) {
    const cookieToken = getCookie(http, REFRESH_COOKIE);
    await revokeToken(app, body.token ?? cookieToken ?? '');
    if (cookieToken) deleteCookie(http, REFRESH_COOKIE, { path: REFRESH_COOKIE_PATH });
    return {};
  },

  createQrCode: (account) => createQrCode(account, account.userId, account.sessionId),

  async redeemQrCode(app, { body }, http) {
    await guardSignIn(app, http);
    return deliverTokens(app, http, await redeemQrCode(app, body.code, body));
  },
};

export const sessionHandlers: Handlers<typeof sessionRoutes> = {
  listSessions,
  deleteSession: (account, { params }) => deleteSession(account, params.id),
};
