import { HOUR_MS } from '@deskfolk/contract';
import { and, count, eq, gt, isNull, sql, type SQL } from 'drizzle-orm';
import { shiftInstant } from '../../lib/clock';
import { acquireLock, type PortalTransaction } from '../../lib/database/transaction';
import { AppError, requireFound } from '../../lib/errors';
import type { Actor } from '../access/actor';
import { enqueueRun } from './state';
import { agentRuns } from './tables';

/** One user never occupies more than half of the workers. */
function getMaxActiveCount(tx: PortalTransaction): number {
  return Math.max(1, Math.floor(tx.app.settings.AI_CONCURRENT_RUNS / 2));
}

function lockUserRuns(tx: PortalTransaction, userId: string): Promise<void> {
  return acquireLock(tx, `runs:${userId}`);
}

export async function enforceRunLimits(actor: Actor): Promise<void> {
  const { AI_RUNS_PER_HOUR } = actor.app.settings;
  await lockUserRuns(actor, actor.userId);
  const counts = await actor.db
    .select({
      hourlyCount: count(),
      activeCount: sql<number>`(count(*) filter (where ${agentRuns.status} in ('queued', 'running')))::int`,
    })
    .from(agentRuns)
    .where(
      and(
        eq(agentRuns.requestedBy, actor.userId),
        gt(agentRuns.startedAt, shiftInstant(actor.now, -HOUR_MS)),
      ),
    );
  const { hourlyCount, activeCount } = requireFound(counts, 'The run count');

  if (hourlyCount >= AI_RUNS_PER_HOUR) {
    throw new AppError(
      'hourly_run_limit',
      `The user has reached AI_RUNS_PER_HOUR (${AI_RUNS_PER_HOUR}).`,
    );
  }
  if (activeCount >= getMaxActiveCount(actor)) {
    throw new AppError(
      'too_many_runs',
      `The user already has ${activeCount} queued or running runs.`,
    );
  }
}

function isRunningFor(userId: string): SQL | undefined {
  return and(
    eq(agentRuns.requestedBy, userId),
    eq(agentRuns.status, 'running'),
    isNull(agentRuns.finishedAt),
  );
}

/** An approval is never refused, so resumed runs are limited when a worker claims them. */
export async function hasWorkerQuota(tx: PortalTransaction, userId: string): Promise<boolean> {
  await lockUserRuns(tx, userId);
  const leasedCount = await tx.db.$count(
    agentRuns,
    and(isRunningFor(userId), gt(agentRuns.leaseExpiresAt, tx.now)),
  );
  return leasedCount < getMaxActiveCount(tx);
}

/** Enqueues the runs that `hasWorkerQuota` left unclaimed. */
export async function enqueueDeferredRuns(tx: PortalTransaction, userId: string): Promise<void> {
  const deferredRuns = await tx.db
    .select({ id: agentRuns.id })
    .from(agentRuns)
    .where(and(isRunningFor(userId), isNull(agentRuns.leaseExpiresAt)));
  for (const run of deferredRuns) await enqueueRun(tx, run.id);
}
