import { HOUR_MS } from '@deskfolk/contract';
import { and, count, eq, gt, sql } from 'drizzle-orm';
import { shiftInstant } from '../../lib/clock';
import type { AppContext } from '../../lib/context';
import { defineQuery, type Placeholders } from '../../lib/database/prepared';
import { acquireLock, type PortalTransaction, runInPortal } from '../../lib/database/transaction';
import { AppError, requireFound } from '../../lib/errors';
import type { Actor } from '../access/actor';
import { enqueueRun, hasLiveLease, selectOpenRuns } from './state';
import { agentRuns, type RunRow } from './tables';

/** One user never occupies more than half of the workers. */
function getMaxActiveCount(tx: PortalTransaction): number {
  return Math.max(1, Math.floor(tx.app.settings.AI_CONCURRENT_RUNS / 2));
}

function lockUserRuns(tx: PortalTransaction, userId: string): Promise<void> {
  return acquireLock(tx, `runs:${userId}`);
}

const countRecentRuns = defineQuery(
  (db, { userId, since }: Placeholders<{ userId: string; since: string }>) =>
    db
      .select({
        hourlyCount: count(),
        activeCount: sql<number>`(count(*) filter (where ${agentRuns.status} in ('queued', 'running')))::int`,
      })
      .from(agentRuns)
      .where(and(eq(agentRuns.requestedBy, userId), gt(agentRuns.startedAt, since))),
);

export async function enforceRunLimits(actor: Actor): Promise<void> {
  const { AI_RUNS_PER_HOUR } = actor.app.settings;
  await lockUserRuns(actor, actor.userId);
  const counts = await countRecentRuns(actor, {
    userId: actor.userId,
    since: shiftInstant(actor.now, -HOUR_MS),
  });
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

/** An approval is never refused, so resumed runs are limited when a worker claims them. */
export async function hasWorkerQuota(
  tx: PortalTransaction,
  { portalId, requestedBy }: RunRow,
): Promise<boolean> {
  await lockUserRuns(tx, requestedBy);
  const runs = await selectOpenRuns(tx, { portalId, requestedBy });
  const activeRuns = runs.filter((run) => run.status === 'running' && hasLiveLease(run, tx.now));
  return activeRuns.length < getMaxActiveCount(tx);
}

/** Enqueues the requester's runs that `hasWorkerQuota` left unclaimed. */
export async function enqueueDeferredRuns(
  app: AppContext,
  { portalId, requestedBy }: RunRow,
): Promise<void> {
  const runs = await selectOpenRuns(app.database, { portalId, requestedBy });
  for (const run of runs) {
    if (run.status !== 'awaiting_approval' && run.leaseExpiresAt === null) {
      await runInPortal(app, portalId, (tx) => enqueueRun(tx, run.id));
    }
  }
}
