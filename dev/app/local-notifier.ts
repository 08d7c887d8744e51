import type { Notifier, Reminder } from '@/lib/services';
import { subscribeToEvent } from '@/lib/socket';
import {
  cancelDeviceReminders,
  requestReminderPermission,
  scheduleDeviceReminder,
} from './device-reminders';

/** Schedules reminders on the device and turns socket events into in-app notices. */
export function createLocalNotifier(): Notifier {
  const scheduledEventIds = new Set<string>();
  const remindersAwaitingPermission = new Map<string, Reminder>();
  // Events may have changed while the app was closed. The app schedules the current ones again.
  const initialCancellation = cancelDeviceReminders();

  async function scheduleReminder(reminder: Reminder): Promise<void> {
    await initialCancellation;
    const isScheduled = await scheduleDeviceReminder(reminder);
    scheduledEventIds.delete(reminder.eventId);
    remindersAwaitingPermission.delete(reminder.eventId);
    if (isScheduled) scheduledEventIds.add(reminder.eventId);
    else if (reminder.fireAt) remindersAwaitingPermission.set(reminder.eventId, reminder);
  }

  return {
    async register() {
      await requestReminderPermission();
      const futureReminders = [...remindersAwaitingPermission.values()].filter(
        ({ fireAt }) => fireAt && Date.parse(fireAt) > Date.now(),
      );
      await Promise.all(futureReminders.map(scheduleReminder));
    },

    onReceive: (handler) =>
      subscribeToEvent('notification:new', (notification) => {
        const isShownByDevice =
          notification.kind === 'reminder' && scheduledEventIds.has(notification.refId);
        if (!isShownByDevice) handler(notification);
      }),

    schedule: scheduleReminder,
  };
}
