import { HOUR_MS, LIMITS, MINUTE_MS, SECOND_MS } from '@deskfolk/contract';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Settings } from '../settings';
import { AppError } from './errors';
import { computeSha256 } from './secrets';

export type RateLimits = ReturnType<typeof createRateLimits>;

/** `pool` must not be the transaction pool: a limit is consumed while a transaction is open. */
export function createRateLimits(pool: pg.Pool, settings: Settings) {
  function createRateLimit(name: string, points: number, windowMs: number) {
    const limiter = new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: name,
      points,
      duration: windowMs / SECOND_MS,
      inMemoryBlockOnConsumed: points + 1,
    });
    return {
      async consumePoint(key: string): Promise<void> {
        try {
          await limiter.consume(computeSha256(key));
        } catch (error) {
          if (!(error instanceof RateLimiterRes)) throw error;
          const waitSeconds = Math.ceil(error.msBeforeNext / SECOND_MS);
          throw new AppError(
            'rate_limited',
            `Rate limit "${name}" of ${points} exceeded. Retry in ${waitSeconds} s.`,
          );
        }
      },
    };
  }

  return {
    signInRequests: createRateLimit(
      'sign_in_requests',
      LIMITS.signInRequestsPerIp,
      LIMITS.signInRateWindowMs,
    ),
    codeRequests: createRateLimit(
      'code_requests',
      LIMITS.codeRequestsPerEmailAndIp,
      LIMITS.signInRateWindowMs,
    ),
    accessRequests: createRateLimit('access_requests', LIMITS.accessRequestsPerHour, HOUR_MS),
    messages: createRateLimit('messages', settings.MESSAGES_PER_MINUTE, MINUTE_MS),
  };
}
