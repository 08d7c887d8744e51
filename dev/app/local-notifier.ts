import type { Notifier } from '@/lib/services';
import { subscribeToEvent } from '@/lib/socket';
import { requestReminderPermission, scheduleDeviceReminder } from './device-reminders';

/** Schedules reminders on the device and turns socket events into in-app notices. */
export function createLocalNotifier(): Notifier {
  const scheduledEventIds = new Set<string>();

  return {
    register: requestReminderPermission,

    onReceive: (handler) =>
      subscribeToEvent('notification:new', (notification) => {
        const isShownByDevice =
          notification.kind === 'reminder' && scheduledEventIds.has(notification.refId);
        if (!isShownByDevice) handler(notification);
      }),

    async schedule(reminder) {
      if (await scheduleDeviceReminder(reminder)) scheduledEventIds.add(reminder.eventId);
      else scheduledEventIds.delete(reminder.eventId);
    },
  };
}
