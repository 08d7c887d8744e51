import { LIMITS } from '@deskfolk/contract';
import { and, eq } from 'drizzle-orm';
import { shiftInstant } from '../../lib/clock';
import type { Transaction } from '../../lib/database/transaction';
import { AppError } from '../../lib/errors';
import { computeSha256 } from '../../lib/secrets';
import { idempotencyKeys } from './tables';

/**
 * Runs `write` at most once per user and `key`, and returns the stored response to a resend.
 * The key commits with the write, and a concurrent resend waits on the key's row.
 */
export async function runIdempotently(
  caller: Transaction & { userId: string },
  key: string,
  request: unknown,
  write: () => Promise<unknown>,
): Promise<unknown> {
  const { db, userId } = caller;
  const requestHash = computeSha256(JSON.stringify(request));
  const isThisKey = and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.key, key));

  const inserted = await db
    .insert(idempotencyKeys)
    .values({ userId, key, requestHash, expiresAt: shiftInstant(caller.now, LIMITS.sessionTtlMs) })
    .onConflictDoNothing();

  if (inserted.rowCount === 0) {
    const [stored] = await db.select().from(idempotencyKeys).where(isThisKey);
    if (stored?.requestHash !== requestHash) {
      throw new AppError(
        'idempotency_key_reused',
        'Idempotency-Key was already used for a different request.',
      );
    }
    return stored.response ?? undefined;
  }

  const response = await write();
  await db
    .update(idempotencyKeys)
    .set({ response: response ?? null })
    .where(isThisKey);
  return response;
}
