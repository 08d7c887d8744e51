import { LIMITS, removeUnstorableCharacters } from '@deskfolk/contract';
import { chunk } from 'es-toolkit';
import type { AppContext } from '../../lib/context';
import type { PortalTransaction } from '../../lib/database/transaction';
import { computeSha256 } from '../../lib/secrets';
import { truncateText } from '../../lib/text';
import type { CalendarInput, Occurrence } from '../../parsing/protocol';
import { runParser } from '../../parsing/run-parser';
import { buildAuthHeaders, type Endpoint } from './endpoint';
import { createStatusError, IntegrationError } from './errors';
import { type RequestLimits, runWithGuardedFetch } from './guarded-fetch';
import { feedEvents } from './tables';

const FEED_LIMITS: RequestLimits = {
  timeoutMs: LIMITS.integrationSyncTimeoutMs,
  maxResponseBytes: LIMITS.feedBytes,
};
const INSERT_BATCH_SIZE = 500;
const ID_HASH_LENGTH = 12;
const FEED_EVENT_ID = /^fev_(19[7-9]\d|2[01]\d\d)_/;

/** The id survives a sync, and names the year that must be expanded to find the event. */
function buildFeedEventId(integrationId: string, { title, start, end }: Occurrence): string {
  const hash = computeSha256(JSON.stringify([integrationId, title, start, end]));
  return `fev_${new Date(start).getUTCFullYear()}_${hash.slice(0, ID_HASH_LENGTH)}`;
}

/** Null unless `id` is the id of a feed event. */
export function parseFeedEventYear(id: string): number | null {
  const year = FEED_EVENT_ID.exec(id)?.[1];
  return year ? Number(year) : null;
}

export function fetchCalendarText(app: AppContext, endpoint: Endpoint): Promise<string> {
  return runWithGuardedFetch(app, FEED_LIMITS, async (fetch) => {
    const response = await fetch(endpoint.url, { headers: buildAuthHeaders(endpoint) });
    if (!response.ok) throw createStatusError(response.status);
    return response.text();
  });
}

export async function expandCalendar(app: AppContext, input: CalendarInput): Promise<Occurrence[]> {
  const result = await runParser('calendar', input);
  if ('failure' in result) {
    throw new IntegrationError(result.failure === 'too_large' ? 'too_large' : 'invalid_content');
  }
  const { occurrences, invalidEventCount } = result.output;
  if (occurrences.length > LIMITS.occurrencesPerFeed) throw new IntegrationError('too_large');
  if (invalidEventCount > 0) {
    app.logger.warn({ invalidEventCount }, 'Skipped invalid events of a calendar feed');
  }
  return occurrences;
}

export async function insertFeedEvents(
  tx: PortalTransaction,
  integrationId: string,
  occurrences: Occurrence[],
): Promise<void> {
  for (const batch of chunk(occurrences, INSERT_BATCH_SIZE)) {
    const rows = batch.map((occurrence) => ({
      ...occurrence,
      id: buildFeedEventId(integrationId, occurrence),
      integrationId,
      title: truncateText(removeUnstorableCharacters(occurrence.title).trim(), LIMITS.titleLength),
    }));
    await tx.db.insert(feedEvents).values(rows).onConflictDoNothing();
  }
}
