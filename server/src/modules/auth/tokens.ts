import { LIMITS, OAUTH_CLIENT_ID, SECOND_MS, type TokenResponse } from '@deskfolk/contract';
import { jwtVerify, SignJWT } from 'jose';
import { shiftInstant } from '../../lib/clock';
import type { AppContext } from '../../lib/context';
import type { sessions } from './tables';

export type SessionRow = typeof sessions.$inferSelect;

export interface IssuedTokens {
  session: SessionRow;
  response: Required<TokenResponse>;
}

export interface SessionIdentity {
  userId: string;
  sessionId: string;
}

/**
 * Refresh tokens are derived and never stored. Any earlier generation can therefore be
 * recognised as reuse, and a retry within the grace period receives the same token again.
 */
export function deriveRefreshToken(app: AppContext, session: SessionRow, generation: number) {
  const signature = app.secrets.computeKeyedHash(
    'refresh',
    session.id,
    session.tokenSalt,
    generation,
  );
  return `${session.id}.${generation}.${signature}`;
}

export function parseRefreshToken(token: string) {
  const [, sessionId, generation] = /^(ses_\w+)\.(\d{1,9})\./.exec(token) ?? [];
  return sessionId ? { sessionId, generation: Number(generation) } : null;
}

export async function issueTokens(app: AppContext, session: SessionRow): Promise<IssuedTokens> {
  const now = app.clock.getNow();
  const accessToken = await new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(session.userId)
    .setAudience(OAUTH_CLIENT_ID)
    .setIssuedAt(new Date(now))
    .setExpirationTime(new Date(shiftInstant(now, LIMITS.accessTokenTtlMs)))
    .sign(app.secrets.accessTokenKey);
  return {
    session,
    response: {
      access_token: accessToken,
      token_type: 'Bearer',
      expires_in: LIMITS.accessTokenTtlMs / SECOND_MS,
      refresh_token: deriveRefreshToken(app, session, session.tokenGeneration),
    },
  };
}

/** Checks the signature and expiry only. Null if either is invalid. */
export async function verifyAccessToken(
  app: AppContext,
  token: string,
): Promise<SessionIdentity | null> {
  try {
    const { payload } = await jwtVerify<{ sub: string; sid: string }>(
      token,
      app.secrets.accessTokenKey,
      {
        algorithms: ['HS256'],
        audience: OAUTH_CLIENT_ID,
        currentDate: new Date(app.clock.getNow()),
      },
    );
    return { userId: payload.sub, sessionId: payload.sid };
  } catch {
    return null;
  }
}
