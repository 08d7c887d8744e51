import { MINUTE_MS, SECOND_MS } from '@deskfolk/contract';
import { setTimeout as sleep } from 'node:timers/promises';
import type { AppContext } from '../lib/context';
import { fireDueReminders } from '../modules/events/reminders';
import { pruneIncomingFiles } from '../modules/files/storage';
import { syncDueIntegrations } from '../modules/integrations/sync';
import { mailAwayReaders } from '../modules/notifications/mailing';
import { sweepRuns } from '../modules/runs/sweep';
import type { Realtime } from '../realtime/realtime';
import { pruneExpiredRows } from './pruning';

const SWEEP_INTERVAL_MS = 5 * SECOND_MS;
const PRUNE_INTERVAL_MS = 10 * MINUTE_MS;

interface PeriodicTask {
  intervalMs: number;
  execute(): Promise<void>;
}

/** Every server runs every task. Each task claims its rows, so that an effect happens once. */
export function startSchedule(app: AppContext, realtime: Realtime) {
  const tasks: PeriodicTask[] = [
    { intervalMs: SWEEP_INTERVAL_MS, execute: () => sweepRuns(app) },
    { intervalMs: SWEEP_INTERVAL_MS, execute: realtime.detectLostServers },
    { intervalMs: SWEEP_INTERVAL_MS, execute: () => fireDueReminders(app) },
    {
      intervalMs: SWEEP_INTERVAL_MS,
      execute: () => mailAwayReaders(app, realtime.listOccupiedRooms),
    },
    { intervalMs: SWEEP_INTERVAL_MS, execute: () => syncDueIntegrations(app) },
    { intervalMs: PRUNE_INTERVAL_MS, execute: () => pruneExpiredRows(app) },
    { intervalMs: PRUNE_INTERVAL_MS, execute: () => pruneIncomingFiles(app) },
  ];
  const controller = new AbortController();

  async function repeatTask(task: PeriodicTask): Promise<void> {
    while (await sleep(task.intervalMs, true, { signal: controller.signal }).catch(() => false)) {
      await task
        .execute()
        .catch((error: unknown) => app.logger.warn({ err: error }, 'Periodic task failed'));
    }
  }
  const loops = tasks.map(repeatTask);

  return {
    async executeAllTasks(): Promise<void> {
      for (const task of tasks) await task.execute();
    },
    async stop(): Promise<void> {
      controller.abort();
      await Promise.all(loops);
    },
  };
}
