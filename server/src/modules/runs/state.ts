import { isRunFinished, LIMITS, RUN_TRANSITIONS, type RunErrorCode } from '@deskfolk/contract';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { shiftInstant } from '../../lib/clock';
import { defineQuery, defineUpdate, type Placeholders } from '../../lib/database/prepared';
import type { PortalTransaction } from '../../lib/database/transaction';
import { requireFound } from '../../lib/errors';
import { enqueueJob } from '../../lib/job-queue';
import { createEmitCommand, getChatRoom, getMemberRoom } from '../../lib/realtime-commands';
import { deleteNotifications, notifyUsers } from '../notifications/service';
import { recordActionOutcome, UNKNOWN_OUTCOME } from './action-status';
import { listActions, presentForeignRun, presentOwnRun } from './queries';
import { type ActionRow, agentRuns, type RunRow } from './tables';

const selectRunForUpdate = defineQuery((db, { id }: Placeholders<{ id: string }>) =>
  db.select().from(agentRuns).where(eq(agentRuns.id, id)).for('no key update'),
);

/** Names the portal, so that it is also correct outside a portal transaction. */
export const selectOpenRuns = defineQuery(
  (db, filter: Placeholders<Pick<RunRow, 'portalId' | 'requestedBy'>>) =>
    db
      .select({
        id: agentRuns.id,
        chatId: agentRuns.chatId,
        status: agentRuns.status,
        leaseExpiresAt: agentRuns.leaseExpiresAt,
      })
      .from(agentRuns)
      .where(
        and(
          eq(agentRuns.portalId, filter.portalId),
          eq(agentRuns.requestedBy, filter.requestedBy),
          isNull(agentRuns.finishedAt),
        ),
      ),
);

const updateRunRow = defineUpdate(agentRuns);

export async function listRunActions(tx: PortalTransaction, run: RunRow): Promise<ActionRow[]> {
  return run.turns.length > 0 ? listActions(tx, run.id) : [];
}

export function publishRun(tx: PortalTransaction, run: RunRow, actions: ActionRow[]): void {
  const requesterRoom = getMemberRoom(tx.portalId, run.requestedBy);
  tx.commands.push(
    createEmitCommand([requesterRoom], 'run:update', presentOwnRun(run, actions)),
    createEmitCommand(
      [getChatRoom(tx.portalId, run.chatId)],
      'run:update',
      presentForeignRun(run),
      [requesterRoom],
    ),
  );
}

export async function lockRun(tx: PortalTransaction, id: string): Promise<RunRow> {
  return requireFound(await selectRunForUpdate(tx, { id }), `Run ${id}`);
}

/**
 * The only way in which a run changes. The caller must hold its row lock, and passes
 * `currentActions` if it has already loaded them.
 */
export async function updateRun(
  tx: PortalTransaction,
  run: RunRow,
  changes: Partial<RunRow>,
  currentActions?: ActionRow[],
): Promise<RunRow> {
  const status = changes.status ?? run.status;
  if (status !== run.status && !RUN_TRANSITIONS[run.status].includes(status)) {
    throw new Error(`Run ${run.id} cannot change from status "${run.status}" to "${status}".`);
  }
  const values = {
    ...changes,
    revision: run.revision + 1,
    updatedAt: tx.now,
    finishedAt: isRunFinished(status) ? (run.finishedAt ?? tx.now) : null,
  };
  await updateRunRow(tx, run.id, values);
  const updated = { ...run, ...values };
  publishRun(tx, updated, currentActions ?? (await listRunActions(tx, updated)));
  return updated;
}

/** Sends the run again under a new revision: after a change to its actions, or as a heartbeat. */
export function republishRun(tx: PortalTransaction, run: RunRow): Promise<RunRow> {
  return updateRun(tx, run, {});
}

export function hasLiveLease(run: Pick<RunRow, 'leaseExpiresAt'>, now: string): boolean {
  return run.leaseExpiresAt !== null && run.leaseExpiresAt > now;
}

export function enqueueRun(tx: PortalTransaction, runId: string): Promise<void> {
  return enqueueJob(tx, 'execute_run', { portalId: tx.portalId, runId }, runId);
}

export function computeRunDeadline(now: string): string {
  return shiftInstant(now, LIMITS.runTimeoutMs);
}

export function notifyRunFinished(tx: PortalTransaction, run: RunRow): Promise<void> {
  return notifyUsers(tx, [run.requestedBy], {
    kind: 'run_finished',
    refId: run.chatId,
    senderId: run.agentId,
    title: run.request,
  });
}

/** The requester's waiting runs in one chat share a notification, which stays until the last ends. */
export async function clearApprovalNotification(tx: PortalTransaction, run: RunRow): Promise<void> {
  const openRuns = await selectOpenRuns(tx, run);
  const waitingRuns = openRuns.filter(({ status }) => status === 'awaiting_approval');
  if (!waitingRuns.some(({ id, chatId }) => chatId === run.chatId && id !== run.id)) {
    await deleteNotifications(tx, run.chatId, { userIds: [run.requestedBy], kind: 'approval' });
  }
}

/** An approved action is an integration call that is either waiting to be sent or in flight. */
async function voidOpenActions(
  tx: PortalTransaction,
  run: RunRow,
  reason: 'cancelled' | 'expired',
): Promise<void> {
  for (const action of await listActions(tx, run.id)) {
    if (action.status !== 'proposed' && action.status !== 'approved') continue;
    if (action.sentAt) {
      await recordActionOutcome(tx, run, action, 'action_failed', UNKNOWN_OUTCOME);
    } else {
      await recordActionOutcome(tx, run, action, 'action_rejected', { status: 'rejected', reason });
    }
  }
}

export async function failRun(
  tx: PortalTransaction,
  run: RunRow,
  errorCode: RunErrorCode,
  error: string,
): Promise<void> {
  await voidOpenActions(tx, run, 'cancelled');
  await updateRun(tx, run, { status: 'failed', errorCode, error });
  await notifyRunFinished(tx, run);
  tx.commands.push({ type: 'abort_run', runId: run.id });
}

export async function cancelRun(
  tx: PortalTransaction,
  run: RunRow,
  reason: 'cancelled' | 'expired',
): Promise<RunRow> {
  await voidOpenActions(tx, run, reason);
  if (run.status === 'awaiting_approval') await clearApprovalNotification(tx, run);
  tx.commands.push({ type: 'abort_run', runId: run.id });
  return updateRun(tx, run, { status: 'cancelled' });
}

export async function cancelOpenRuns(
  tx: PortalTransaction,
  ...conditions: [SQL, ...SQL[]]
): Promise<void> {
  const openRuns = await tx.db
    .select()
    .from(agentRuns)
    .where(and(isNull(agentRuns.finishedAt), ...conditions))
    .for('no key update');
  for (const run of openRuns) await cancelRun(tx, run, 'cancelled');
}
