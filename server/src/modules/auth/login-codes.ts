import {
  type CodeRequest,
  DAY_MS,
  generateBase32,
  LIMITS,
  type LoginRequest,
  MINUTE_MS,
} from '@deskfolk/contract';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { randomBytes, randomInt } from 'node:crypto';
import { shiftInstant } from '../../lib/clock';
import type { AppContext } from '../../lib/context';
import { defineQuery, type Placeholders } from '../../lib/database/prepared';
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

type LoginCodeRow = typeof loginCodes.$inferSelect;
type CodeKey = Pick<LoginCodeRow, 'email' | 'codeChallenge'>;

function hasCodeKey({ email, codeChallenge }: CodeKey | Placeholders<CodeKey>) {
  return and(eq(loginCodes.email, email), eq(loginCodes.codeChallenge, codeChallenge));
}

const selectRecentFailures = defineQuery(
  (db, { email, now }: Placeholders<{ email: string; now: string }>) =>
    db
      .select()
      .from(loginFailures)
      .where(and(eq(loginFailures.email, email), gt(loginFailures.expiresAt, now)))
      .limit(LIMITS.loginFailuresPerDay),
);

const upsertCode = defineQuery(
  (
    db,
    {
      email,
      codeChallenge,
      codeHash,
      isLong,
      expiresAt,
    }: Placeholders<Omit<LoginCodeRow, 'attemptCount'>>,
  ) => {
    const values = {
      codeHash: sql`${codeHash}`,
      isLong: sql`${isLong}`,
      expiresAt: sql`${expiresAt}`,
      attemptCount: 0,
    };
    return db
      .insert(loginCodes)
      .values({ email, codeChallenge, ...values })
      .onConflictDoUpdate({ target: [loginCodes.email, loginCodes.codeChallenge], set: values });
  },
);

const selectOpenCode = defineQuery((db, values: Placeholders<CodeKey & { now: string }>) =>
  db
    .select()
    .from(loginCodes)
    .where(
      and(
        hasCodeKey(values),
        gt(loginCodes.expiresAt, values.now),
        lt(loginCodes.attemptCount, LIMITS.loginCodeAttempts),
      ),
    ),
);

const deleteCode = defineQuery((db, key: Placeholders<CodeKey>) =>
  db.delete(loginCodes).where(hasCodeKey(key)),
);

function lockEmail(tx: Transaction, email: string): Promise<void> {
  return acquireLock(tx, `login:${email}`);
}

async function hasReachedFailureLimit(tx: Transaction, email: string): Promise<boolean> {
  const failures = await selectRecentFailures(tx, { email, now: tx.now });
  return failures.length >= LIMITS.loginFailuresPerDay;
}

/** Does the same work whether or not `email` has an account, so that it reveals neither. */
export function requestLoginCode(app: AppContext, { email, codeChallenge, locale }: CodeRequest) {
  return runInTransaction(app, async (tx) => {
    await lockEmail(tx, email);
    const isLong = await hasReachedFailureLimit(tx, email);
    const code = generateLoginCode(isLong);
    await upsertCode(tx, {
      email,
      codeChallenge,
      codeHash: app.secrets.computeKeyedHash('login', email, codeChallenge, code),
      isLong,
      expiresAt: shiftInstant(tx.now, LIMITS.loginCodeTtlMs),
    });
    const minutes = LIMITS.loginCodeTtlMs / MINUTE_MS;
    await enqueueMail(tx, { to: email, ...MAIL_TEXTS[locale].loginCode({ code, minutes }) });
    return { codeLength: code.length };
  });
}

async function recordLoginFailure(tx: Transaction, email: string): Promise<void> {
  await tx.db.insert(loginFailures).values({ email, expiresAt: shiftInstant(tx.now, DAY_MS) });
  // Long codes stay valid. Voiding them would let an attacker lock the owner out.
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
  const [openCode] = await selectOpenCode(tx, { email, codeChallenge, now: tx.now });
  if (!openCode) return false;

  if (
    areSecretsEqual(
      openCode.codeHash,
      tx.app.secrets.computeKeyedHash('login', email, codeChallenge, code),
    )
  ) {
    await deleteCode(tx, openCode);
    return true;
  }
  await tx.db
    .update(loginCodes)
    .set({ attemptCount: openCode.attemptCount + 1 })
    .where(hasCodeKey(openCode));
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
