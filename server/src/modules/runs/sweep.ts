import { isRunFinished, LIMITS, SECOND_MS } from '@deskfolk/contract';
import { and, isNull, lte, ne, or } from 'drizzle-orm';
import { shiftInstant } from '../../lib/clock';
import type { AppContext } from '../../lib/context';
import { type PortalTransaction, runInPortal } from '../../lib/database/transaction';
import { cancelRun, enqueueRun, failRun, hasLiveLease, lockRun, republishRun } from './state';
import { agentRuns } from './tables';

const HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;

async function sweepRun(tx: PortalTransaction, id: string): Promise<void> {
  const run = await lockRun(tx, id);
  if (isRunFinished(run.status)) return;
  const isPastDeadline = run.deadlineAt <= tx.now;

  if (run.status === 'awaiting_approval') {
    if (isPastDeadline) await cancelRun(tx, run, 'expired');
  } else if (isPastDeadline) {
    await failRun(
      tx,
      run,
      'timeout',
      `The run did not finish within ${LIMITS.runTimeoutMs / SECOND_MS} s.`,
    );
  } else {
    // The queue keeps a dead worker's job locked for hours, so the job is added again.
    if (!hasLiveLease(run, tx.now)) await enqueueRun(tx, id);
    await republishRun(tx, run);
  }
}

/** Expires proposals, times runs out, requeues the runs of dead servers and sends heartbeats. */
export async function sweepRuns(app: AppContext): Promise<void> {
  const now = app.clock.getNow();
  const isSilent = or(
    lte(agentRuns.updatedAt, shiftInstant(now, -HEARTBEAT_INTERVAL_MS)),
    lte(agentRuns.leaseExpiresAt, now),
  );
  const dueRuns = await app.database.db
    .select({ id: agentRuns.id, portalId: agentRuns.portalId })
    .from(agentRuns)
    .where(
      and(
        isNull(agentRuns.finishedAt),
        or(
          lte(agentRuns.deadlineAt, now),
          and(ne(agentRuns.status, 'awaiting_approval'), isSilent),
        ),
      ),
    );
  for (const run of dueRuns) {
    await runInPortal(app, run.portalId, (tx) => sweepRun(tx, run.id)).catch((error: unknown) =>
      app.logger.warn({ err: error, runId: run.id }, 'Run sweep failed'),
    );
  }
}
