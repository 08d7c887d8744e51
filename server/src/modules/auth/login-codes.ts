import {
  type CodeRequest,
  DAY_MS,
  generateBase32,
  LIMITS,
  type LoginRequest,
  MINUTE_MS,
} from '@deskfolk/contract';
import { and, eq, gt, lt } from 'drizzle-orm';
import { randomBytes, randomInt } from 'node:crypto';
import { shiftInstant } from '../../lib/clock';
import type { AppContext } from '../../lib/context';
import { acquireLock, runInTransaction, type Transaction } from '../../lib/database/transaction';
import { AppError } from '../../lib/errors';
import { enqueueMail } from '../../lib/job-queue';
import { MAIL_TEXTS } from '../../lib/mail-texts';
import { areSecretsEqual, computeSha256 } from '../../lib/secrets';
import { findOrCreateUser } from '../account/service';
import { createSession } from './sessions';
import { loginCodes, loginFailures } from './tables';
import type { IssuedTokens } from './tokens';

function generateLoginCode(isLong: boolean): string {
  return isLong
    ? generateBase32(LIMITS.longLoginCodeLength, randomBytes).toUpperCase()
    : Array.from({ length: LIMITS.shortLoginCodeLength }, () => randomInt(10)).join('');
}

function lockEmail(tx: Transaction, email: string): Promise<void> {
  return acquireLock(tx, `login:${email}`);
}

async function hasReachedFailureLimit(tx: Transaction, email: string): Promise<boolean> {
  const isRecent = and(eq(loginFailures.email, email), gt(loginFailures.expiresAt, tx.now));
  return (await tx.db.$count(loginFailures, isRecent)) >= LIMITS.loginFailuresPerDay;
}

/** Does the same work whether or not `email` has an account, so that it reveals neither. */
export function requestLoginCode(app: AppContext, { email, codeChallenge, locale }: CodeRequest) {
  return runInTransaction(app, async (tx) => {
    await lockEmail(tx, email);
    const isLong = await hasReachedFailureLimit(tx, email);
    const code = generateLoginCode(isLong);
    const values = {
      codeHash: app.secrets.computeKeyedHash('login', email, codeChallenge, code),
      isLong,
      attemptCount: 0,
      expiresAt: shiftInstant(tx.now, LIMITS.loginCodeTtlMs),
    };
    await tx.db
      .insert(loginCodes)
      .values({ email, codeChallenge, ...values })
      .onConflictDoUpdate({ target: [loginCodes.email, loginCodes.codeChallenge], set: values });
    const minutes = LIMITS.loginCodeTtlMs / MINUTE_MS;
    await enqueueMail(tx, { to: email, ...MAIL_TEXTS[locale].loginCode({ code, minutes }) });
    return { codeLength: code.length };
  });
}

async function recordLoginFailure(tx: Transaction, email: string): Promise<void> {
  await tx.db.insert(loginFailures).values({ email, expiresAt: shiftInstant(tx.now, DAY_MS) });
  // Long codes stay valid. Voiding them would let a stranger lock the owner out.
  if (await hasReachedFailureLimit(tx, email)) {
    await tx.db
      .delete(loginCodes)
      .where(and(eq(loginCodes.email, email), eq(loginCodes.isLong, false)));
  }
}

/** Returns false for a refused code, so that the failed attempt still commits. */
async function consumeLoginCode(
  tx: Transaction,
  { email, code, code_verifier }: LoginRequest,
): Promise<boolean> {
  await lockEmail(tx, email);
  const codeChallenge = computeSha256(code_verifier);
  const isThisCode = and(eq(loginCodes.email, email), eq(loginCodes.codeChallenge, codeChallenge));
  const [openCode] = await tx.db
    .select()
    .from(loginCodes)
    .where(
      and(
        isThisCode,
        gt(loginCodes.expiresAt, tx.now),
        lt(loginCodes.attemptCount, LIMITS.loginCodeAttempts),
      ),
    );
  if (!openCode) return false;

  if (
    areSecretsEqual(
      openCode.codeHash,
      tx.app.secrets.computeKeyedHash('login', email, codeChallenge, code),
    )
  ) {
    await tx.db.delete(loginCodes).where(isThisCode);
    return true;
  }
  await tx.db
    .update(loginCodes)
    .set({ attemptCount: openCode.attemptCount + 1 })
    .where(isThisCode);
  await recordLoginFailure(tx, email);
  return false;
}

export async function logInWithCode(app: AppContext, request: LoginRequest): Promise<IssuedTokens> {
  const tokens = await runInTransaction(app, async (tx) => {
    if (!(await consumeLoginCode(tx, request))) return null;
    return createSession(tx, await findOrCreateUser(tx, request.email), request);
  });
  if (!tokens) throw new AppError('invalid_grant', 'code is wrong, expired or already used.');
  return tokens;
}
