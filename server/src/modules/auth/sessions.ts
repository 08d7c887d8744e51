import { type Device, LIMITS, type Page, type Session } from '@deskfolk/contract';
import { and, desc, eq, gt, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { shiftInstant } from '../../lib/clock';
import type { AppContext } from '../../lib/context';
import { buildSinglePage } from '../../lib/database/pagination';
import { defineInsert, defineQuery, type Placeholders } from '../../lib/database/prepared';
import { runInTransaction, type Transaction } from '../../lib/database/transaction';
import { AppError, requireFound } from '../../lib/errors';
import { generateId } from '../../lib/ids';
import { getAccountRoom, getSessionRoom, invalidateRooms } from '../../lib/realtime-commands';
import { areSecretsEqual } from '../../lib/secrets';
import type { AccountActor } from '../access/actor';
import { sessions } from './tables';
import {
  deriveRefreshToken,
  type IssuedTokens,
  issueTokens,
  parseRefreshToken,
  type SessionIdentity,
  type SessionRow,
  verifyAccessToken,
} from './tokens';

function computeIdleDeadline(
  now: string,
  session: Pick<SessionRow, 'isBrowser' | 'absoluteExpiresAt'>,
) {
  const idleDeadline = shiftInstant(
    now,
    session.isBrowser ? LIMITS.browserIdleTimeoutMs : LIMITS.phoneIdleTimeoutMs,
  );
  return idleDeadline < session.absoluteExpiresAt ? idleDeadline : session.absoluteExpiresAt;
}

const insertSession = defineInsert(sessions);

export async function createSession(
  tx: Transaction,
  userId: string,
  device: Device,
  absoluteExpiresAt = shiftInstant(tx.now, LIMITS.sessionTtlMs),
): Promise<IssuedTokens> {
  const isBrowser = device.token_delivery === 'cookie';
  const session: SessionRow = {
    id: generateId('session'),
    userId,
    deviceName: device.device_name ?? '',
    isBrowser,
    tokenSalt: randomUUID(),
    tokenGeneration: 1,
    createdAt: tx.now,
    refreshedAt: tx.now,
    expiresAt: computeIdleDeadline(tx.now, { isBrowser, absoluteExpiresAt }),
    absoluteExpiresAt,
  };
  await insertSession(tx, session);
  invalidateRooms(tx, [getAccountRoom(userId)], ['sessions']);
  return issueTokens(tx.app, session);
}

/** Deletes the matching sessions and closes their sockets. */
export async function endSessions(tx: Transaction, ...conditions: [SQL, ...SQL[]]) {
  const ended = await tx.db
    .delete(sessions)
    .where(and(...conditions))
    .returning();
  tx.commands.push({
    type: 'disconnect',
    rooms: ended.map((session) => getSessionRoom(session.id)),
  });
  invalidateRooms(
    tx,
    ended.map((session) => getAccountRoom(session.userId)),
    ['sessions'],
  );
  return ended;
}

const selectLiveSession = defineQuery(
  (db, { id, now }: Placeholders<{ id: string; now: string }>) =>
    db
      .select({ id: sessions.id })
      .from(sessions)
      .where(and(eq(sessions.id, id), gt(sessions.expiresAt, now))),
);

export async function requireLiveSession(app: AppContext, id: string): Promise<void> {
  const [session] = await selectLiveSession(app.database, { id, now: app.clock.getNow() });
  if (!session) {
    throw new AppError('unauthenticated', 'The session has ended.');
  }
}

export async function authenticateToken(
  app: AppContext,
  accessToken: string,
): Promise<SessionIdentity> {
  const identity = await verifyAccessToken(app, accessToken);
  if (!identity) {
    throw new AppError('unauthenticated', 'The access token is missing, invalid or expired.');
  }
  await requireLiveSession(app, identity.sessionId);
  return identity;
}

async function lockSessionByRefreshToken(tx: Transaction, refreshToken: string) {
  const parsed = parseRefreshToken(refreshToken);
  if (!parsed) return null;
  const [session] = await tx.db
    .select()
    .from(sessions)
    .where(eq(sessions.id, parsed.sessionId))
    .for('update');
  const isAuthentic =
    session &&
    areSecretsEqual(refreshToken, deriveRefreshToken(tx.app, session, parsed.generation));
  return isAuthentic ? { session, generation: parsed.generation } : null;
}

/** Returns null for a refused token, so that ending the session on reuse still commits. */
async function rotateRefreshToken(
  tx: Transaction,
  refreshToken: string,
): Promise<SessionRow | null> {
  const match = await lockSessionByRefreshToken(tx, refreshToken);
  if (!match || match.session.expiresAt <= tx.now) return null;
  const { session, generation } = match;

  if (generation === session.tokenGeneration) {
    const rotation = {
      tokenGeneration: generation + 1,
      refreshedAt: tx.now,
      expiresAt: computeIdleDeadline(tx.now, session),
    };
    await tx.db.update(sessions).set(rotation).where(eq(sessions.id, session.id));
    return { ...session, ...rotation };
  }

  const isWithinGrace = tx.now < shiftInstant(session.refreshedAt, LIMITS.refreshGraceMs);
  if (generation === session.tokenGeneration - 1 && isWithinGrace) return session;

  await endSessions(tx, eq(sessions.id, session.id));
  return null;
}

export async function refreshSession(app: AppContext, refreshToken: string): Promise<IssuedTokens> {
  const session = await runInTransaction(app, (tx) => rotateRefreshToken(tx, refreshToken));
  if (!session) {
    throw new AppError('invalid_grant', 'refresh_token is invalid, expired or already used.');
  }
  return issueTokens(app, session);
}

/** Accepts either kind of token. As RFC 7009 requires, an unknown token is not an error. */
export function revokeToken(app: AppContext, token: string): Promise<void> {
  return runInTransaction(app, async (tx) => {
    const sessionId =
      (await lockSessionByRefreshToken(tx, token))?.session.id ??
      (await verifyAccessToken(app, token))?.sessionId;
    if (sessionId) await endSessions(tx, eq(sessions.id, sessionId));
  });
}

export async function listSessions(account: AccountActor): Promise<Page<Session>> {
  const rows = await account.db
    .select()
    .from(sessions)
    .where(and(eq(sessions.userId, account.userId), gt(sessions.expiresAt, account.now)))
    .orderBy(desc(sessions.refreshedAt));
  return buildSinglePage(rows.map((row) => ({ ...row, isCurrent: row.id === account.sessionId })));
}

export async function deleteSession(account: AccountActor, sessionId: string): Promise<void> {
  const ended = await endSessions(
    account,
    eq(sessions.id, sessionId),
    eq(sessions.userId, account.userId),
  );
  requireFound(ended, `Session ${sessionId}`);
}
