import { and, eq, sql } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import type { AppContext } from '../../lib/context';
import {
  type PortalTransaction,
  PreparationRequired,
  runInPortal,
} from '../../lib/database/transaction';
import type { Occurrence } from '../../parsing/protocol';
import { expandCalendar, insertFeedEvents } from './calendar-feed';
import { decryptStoredValue } from './endpoint';
import { IntegrationError } from './errors';
import { integrations } from './tables';

interface FeedYear {
  portalId: string;
  feedId: string;
  year: number;
}

interface Expansion {
  occurrences: Occurrence[];
  errorCode?: IntegrationError['code'];
}

const pendingExpansions = new Map<string, Promise<void>>();

async function expandYear(
  app: AppContext,
  encryptedCalendar: string,
  year: number,
): Promise<Expansion> {
  try {
    const calendarText = String(await decryptStoredValue(app, encryptedCalendar));
    return { occurrences: await expandCalendar(app, { calendarText, years: [year] }) };
  } catch (error) {
    if (!(error instanceof IntegrationError)) throw error;
    // One broken feed must not fail the whole calendar. The next sync clears `expandedYears`.
    return { occurrences: [], errorCode: error.code };
  }
}

/** Stores the year's occurrences from the last good copy. It makes no network request. */
async function storeYear(app: AppContext, { portalId, feedId, year }: FeedYear): Promise<void> {
  const isThisFeed = eq(integrations.id, feedId);
  const [feed] = await app.database.db.select().from(integrations).where(isThisFeed);
  const encryptedCalendar = feed?.encryptedCalendar;
  if (!encryptedCalendar || feed.expandedYears.includes(year)) return;

  const { occurrences, errorCode } = await expandYear(app, encryptedCalendar, year);
  await runInPortal(app, portalId, async (tx) => {
    const updated = await tx.db
      .update(integrations)
      .set({ errorCode, expandedYears: sql`array_append(${integrations.expandedYears}, ${year})` })
      // A sync may have replaced the copy during the expansion.
      .where(and(isThisFeed, eq(integrations.encryptedCalendar, encryptedCalendar)));
    if (updated.rowCount) await insertFeedEvents(tx, feedId, occurrences);
  });
}

/** Concurrent readers of one year share one expansion. */
function storeYearOnce(app: AppContext, feedYear: FeedYear): Promise<void> {
  const key = `${feedYear.feedId}:${feedYear.year}`;
  const pending =
    pendingExpansions.get(key) ??
    storeYear(app, feedYear).finally(() => pendingExpansions.delete(key));
  pendingExpansions.set(key, pending);
  return pending;
}

/** Restarts the transaction, after the missing years are stored, if any feed lacks one of `years`. */
export function requireExpandedYears(
  { app, portalId }: PortalTransaction,
  feeds: { id: string; expandedYears: number[] }[],
  years: number[],
): void {
  const missingYears = feeds.flatMap((feed) =>
    difference(years, feed.expandedYears).map((year) => ({ portalId, feedId: feed.id, year })),
  );
  if (missingYears.length === 0) return;
  throw new PreparationRequired(async () => {
    for (const feedYear of missingYears) await storeYearOnce(app, feedYear);
  });
}
