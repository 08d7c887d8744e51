import { isRunActive, SECOND_MS } from '@deskfolk/contract';
import { eq } from 'drizzle-orm';
import { shiftInstant } from '../lib/clock';
import type { AppContext } from '../lib/context';
import { type PortalTransaction, runInPortal } from '../lib/database/transaction';
import { enqueueRun, hasLiveLease, lockRun, updateRun } from '../modules/runs/state';
import { agentRuns, type RunRow } from '../modules/runs/tables';

const LEASE_TTL_MS = 15 * SECOND_MS;
const RENEWAL_INTERVAL_MS = 5 * SECOND_MS;

export function isClaimable(run: RunRow, now: string): boolean {
  return isRunActive(run.status) && run.deadlineAt > now && !hasLiveLease(run, now);
}

/** The changes with which a worker takes a run. The higher number fences off every earlier worker. */
export function buildClaim(run: RunRow, now: string) {
  return {
    status: 'running' as const,
    leaseNumber: run.leaseNumber + 1,
    leaseExpiresAt: shiftInstant(now, LEASE_TTL_MS),
  };
}

/** Runs `operation` on the locked run if the worker that claimed it still holds it; otherwise null. */
export function runWithLease<Result>(
  app: AppContext,
  claimedRun: RunRow,
  operation: (tx: PortalTransaction, run: RunRow) => Promise<Result>,
): Promise<Result | null> {
  return runInPortal(app, claimedRun.portalId, async (tx) => {
    const run = await lockRun(tx, claimedRun.id);
    const isHeld =
      run.status === 'running' &&
      run.leaseNumber === claimedRun.leaseNumber &&
      run.leaseExpiresAt !== null;
    return isHeld && run.deadlineAt > tx.now ? operation(tx, run) : null;
  });
}

/** Renews the lease until the returned function is called, and aborts `controller` if it is lost. */
export function startLeaseRenewal(
  app: AppContext,
  claimedRun: RunRow,
  controller: AbortController,
): () => void {
  async function renewLease(): Promise<void> {
    const renewed = await runWithLease(app, claimedRun, (tx, run) =>
      tx.db
        .update(agentRuns)
        .set({ leaseExpiresAt: shiftInstant(tx.now, LEASE_TTL_MS) })
        .where(eq(agentRuns.id, run.id)),
    );
    if (!renewed) controller.abort();
  }
  const timer = setInterval(() => {
    renewLease().catch((error: unknown) =>
      app.logger.warn({ err: error, runId: claimedRun.id }, 'Lease renewal failed'),
    );
  }, RENEWAL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Lets another worker continue the run at once, without waiting for the lease to expire. */
export async function releaseLease(tx: PortalTransaction, run: RunRow): Promise<void> {
  await updateRun(tx, run, { leaseExpiresAt: null });
  await enqueueRun(tx, run.id);
}
