import { lte } from 'drizzle-orm';
import type { AppContext } from '../../lib/context';
import { type PortalTransaction, runInPortal } from '../../lib/database/transaction';
import { notifyUsers } from '../notifications/service';
import { eventAttendeeIds } from './queries';
import { events } from './tables';

async function firePortalReminders(tx: PortalTransaction): Promise<void> {
  // Clearing `remindAt` claims the reminder, so that only one server fires it.
  const dueEvents = await tx.db
    .update(events)
    .set({ remindAt: null })
    .where(lte(events.remindAt, tx.now))
    .returning({
      id: events.id,
      title: events.title,
      end: events.end,
      attendeeIds: eventAttendeeIds,
    });

  for (const event of dueEvents.filter(({ end }) => end > tx.now)) {
    await notifyUsers(tx, event.attendeeIds, {
      kind: 'reminder',
      refId: event.id,
      senderId: null,
      title: event.title,
    });
  }
}

export async function fireDueReminders(app: AppContext): Promise<void> {
  const duePortals = await app.database.db
    .selectDistinct({ portalId: events.portalId })
    .from(events)
    .where(lte(events.remindAt, app.clock.getNow()));
  for (const { portalId } of duePortals) await runInPortal(app, portalId, firePortalReminders);
}
