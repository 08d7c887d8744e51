import { type IntegrationKind, MINUTE_MS } from '@deskfolk/contract';
import { and, eq, inArray, lte } from 'drizzle-orm';
import { shiftInstant } from '../../lib/clock';
import type { AppContext } from '../../lib/context';
import { type PortalTransaction, runInPortal } from '../../lib/database/transaction';
import { invalidatePortal } from '../../lib/realtime-commands';
import type { Occurrence } from '../../parsing/protocol';
import { expandCalendar, fetchCalendarText, insertFeedEvents } from './calendar-feed';
import { decryptEndpoint } from './endpoint';
import { IntegrationError } from './errors';
import { fetchMcpTools } from './mcp';
import { feedEvents, integrations } from './tables';

const SYNC_INTERVAL_MS = 15 * MINUTE_MS;
const SYNC_BATCH_SIZE = 4;

interface SyncTarget {
  kind: IntegrationKind;
  encryptedEndpoint: string;
}

interface SyncResult {
  changes: Partial<typeof integrations.$inferInsert>;
  occurrences?: Occurrence[];
}

async function fetchCurrentState(
  app: AppContext,
  { kind, encryptedEndpoint }: SyncTarget,
): Promise<SyncResult> {
  const endpoint = await decryptEndpoint(app, encryptedEndpoint);
  if (kind === 'mcp') return { changes: { tools: await fetchMcpTools(app, endpoint) } };

  const calendarText = await fetchCalendarText(app, endpoint);
  const currentYear = new Date(app.clock.getNow()).getUTCFullYear();
  const years = [currentYear - 1, currentYear, currentYear + 1];
  return {
    occurrences: await expandCalendar(app, { calendarText, years }),
    changes: {
      encryptedCalendar: await app.secrets.encryptJson(calendarText),
      expandedYears: years,
    },
  };
}

/** Makes network requests, so no transaction may be open. A failure changes only `errorCode`. */
export async function fetchSyncResult(app: AppContext, target: SyncTarget): Promise<SyncResult> {
  try {
    const { changes, occurrences } = await fetchCurrentState(app, target);
    return {
      occurrences,
      changes: { ...changes, errorCode: null, lastSyncAt: app.clock.getNow() },
    };
  } catch (error) {
    if (!(error instanceof IntegrationError)) throw error;
    return { changes: { errorCode: error.code } };
  }
}

export async function saveSyncResult(
  tx: PortalTransaction,
  id: string,
  { changes, occurrences }: SyncResult,
): Promise<void> {
  const updated = await tx.db
    .update(integrations)
    .set({ ...changes, nextSyncAt: shiftInstant(tx.now, SYNC_INTERVAL_MS) })
    .where(eq(integrations.id, id));
  // The integration may have been removed during the sync.
  if (updated.rowCount === 0) return;
  if (occurrences) {
    await tx.db.delete(feedEvents).where(eq(feedEvents.integrationId, id));
    await insertFeedEvents(tx, id, occurrences);
  }
  invalidatePortal(tx, occurrences ? ['integrations', 'events'] : ['integrations']);
}

export async function syncDueIntegrations(app: AppContext): Promise<void> {
  const { db } = app.database;
  const now = app.clock.getNow();
  const isDue = and(integrations.enabled, lte(integrations.nextSyncAt, now));
  const batch = db
    .select({ id: integrations.id })
    .from(integrations)
    .where(isDue)
    .orderBy(integrations.nextSyncAt)
    .limit(SYNC_BATCH_SIZE);
  // Moving `nextSyncAt` claims an integration, so that only one server syncs it.
  const claimed = await db
    .update(integrations)
    .set({ nextSyncAt: shiftInstant(now, SYNC_INTERVAL_MS) })
    .where(and(isDue, inArray(integrations.id, batch)))
    .returning({
      id: integrations.id,
      portalId: integrations.portalId,
      kind: integrations.kind,
      encryptedEndpoint: integrations.encryptedEndpoint,
    });
  await Promise.all(
    claimed.map(async (integration) => {
      const result = await fetchSyncResult(app, integration);
      await runInPortal(app, integration.portalId, (tx) =>
        saveSyncResult(tx, integration.id, result),
      );
    }),
  );
}
