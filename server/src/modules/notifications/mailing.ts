import { MINUTE_MS } from '@deskfolk/contract';
import { and, eq } from 'drizzle-orm';
import { shiftInstant } from '../../lib/clock';
import type { AppContext } from '../../lib/context';
import { type PortalTransaction, runInPortal } from '../../lib/database/transaction';
import { requireFound } from '../../lib/errors';
import { enqueueMail } from '../../lib/job-queue';
import { MAIL_TEXTS } from '../../lib/mail-texts';
import { getMemberRoom } from '../../lib/realtime-commands';
import { events } from '../events/tables';
import { listRecipients } from './service';
import { notifications } from './tables';

// A connected reader counts as away after this long: a browser tab can stay open overnight.
const UNREAD_TIMEOUT_MS = 2 * MINUTE_MS;
const BATCH_SIZE = 1000;

type NotificationRow = typeof notifications.$inferSelect;
type Recipient = Awaited<ReturnType<typeof listRecipients>>[number];

async function composeMail(
  tx: PortalTransaction,
  { kind, refId, title }: NotificationRow,
  { locale, timeZone, portalName }: Recipient,
) {
  const texts = MAIL_TEXTS[locale];
  const buildLink = (path: string) => `${tx.app.settings.PUBLIC_URL}${path}?portal=${tx.portalId}`;
  if (kind === 'access_request') {
    return texts.accessRequested({ portalName, title, url: buildLink('/admin/requests') });
  }
  if (kind === 'approval') {
    return texts.approvalWaiting({ portalName, title, url: buildLink(`/chats/${refId}`) });
  }

  const { start, end } = requireFound(
    await tx.db.select().from(events).where(eq(events.id, refId)),
    `Event ${refId}`,
  );
  const time = new Intl.DateTimeFormat(locale, {
    dateStyle: 'full',
    timeStyle: 'short',
    timeZone,
  }).formatRange(new Date(start), new Date(end));
  return texts.eventReminder({
    portalName,
    title,
    time: `${time} (${timeZone})`,
    url: buildLink(`/events/${refId}`),
  });
}

async function mailNotification(
  tx: PortalTransaction,
  notification: NotificationRow,
): Promise<void> {
  // Clearing the flag claims the notification, so that only one server mails it.
  const claimed = await tx.db
    .update(notifications)
    .set({ isMailPending: false })
    .where(
      and(
        eq(notifications.userId, notification.userId),
        eq(notifications.id, notification.id),
        notifications.isMailPending,
      ),
    );
  if (claimed.rowCount === 0) return;

  const [recipient] = await listRecipients(tx, [notification.userId], notification.kind);
  if (recipient?.mailWhenAway) {
    await enqueueMail(tx, {
      to: recipient.email,
      ...(await composeMail(tx, notification, recipient)),
    });
  }
}

export async function mailAwayReaders(
  app: AppContext,
  listOccupiedRooms: (rooms: string[]) => Promise<Set<string>>,
): Promise<void> {
  const pending = await app.database.db
    .select()
    .from(notifications)
    .where(eq(notifications.isMailPending, true))
    .orderBy(notifications.createdAt)
    .limit(BATCH_SIZE);
  if (pending.length === 0) return;

  const getReaderRoom = ({ portalId, userId }: NotificationRow) => getMemberRoom(portalId, userId);
  const occupiedRooms = await listOccupiedRooms(pending.map(getReaderRoom));
  const unreadCutoff = shiftInstant(app.clock.getNow(), -UNREAD_TIMEOUT_MS);
  for (const notification of pending) {
    const isAway =
      !occupiedRooms.has(getReaderRoom(notification)) || notification.createdAt < unreadCutoff;
    if (isAway) {
      await runInPortal(app, notification.portalId, (tx) => mailNotification(tx, notification));
    }
  }
}
