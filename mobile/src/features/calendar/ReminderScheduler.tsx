import { useSettings } from '@/features/account/queries';
import type { Notifier, Reminder } from '@/lib/services';
import { showErrorToast } from '@/lib/toast';
import type { CalendarEvent } from '@deskfolk/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { useEffect, useRef } from 'react';
import { useUpcomingEvents } from './queries';

function listFutureReminders(events: CalendarEvent[]): Reminder[] {
  return events.flatMap(({ id, title, start, reminderMinutes }) => {
    const fireAt = reminderMinutes === null ? null : addMinutes(start, -reminderMinutes);
    return fireAt && fireAt.getTime() > Date.now()
      ? [{ eventId: id, title, fireAt: fireAt.toISOString() }]
      : [];
  });
}

/** Mirrors the user's upcoming reminders into the `Notifier`, and cancels those that are gone. */
export function ReminderScheduler({ notifier }: { notifier: Notifier }) {
  const events = useUpcomingEvents().data;
  const isMuted = useSettings().data?.mutedNotificationKinds.includes('reminder');
  const lastCall = useRef(Promise.resolve());

  useEffect(() => {
    if (!events || isMuted) return;
    // In sequence, so that a cancellation cannot overtake the call that replaces it.
    const scheduleInOrder = (reminder: Reminder) => {
      lastCall.current = lastCall.current
        .then(() => notifier.schedule(reminder))
        .catch(showErrorToast);
    };
    listFutureReminders(events).forEach(scheduleInOrder);
    return () =>
      listFutureReminders(events).forEach((reminder) =>
        scheduleInOrder({ ...reminder, fireAt: null }),
      );
  }, [events, isMuted, notifier]);

  return null;
}
