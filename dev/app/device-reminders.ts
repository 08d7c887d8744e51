import type { Reminder } from '@/lib/services';
import * as Notifications from 'expo-notifications';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export async function requestReminderPermission(): Promise<void> {
  await Notifications.requestPermissionsAsync();
}

/** Returns whether the device will show the reminder. */
export async function scheduleDeviceReminder({
  eventId,
  title,
  fireAt,
}: Reminder): Promise<boolean> {
  await Notifications.cancelScheduledNotificationAsync(eventId);
  if (!fireAt || !(await Notifications.getPermissionsAsync()).granted) return false;
  await Notifications.scheduleNotificationAsync({
    identifier: eventId,
    content: { title },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: new Date(fireAt) },
  });
  return true;
}
