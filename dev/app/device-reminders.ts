import { i18n } from '@/lib/i18n';
import type { Reminder } from '@/lib/services';
import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'reminders';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export async function requestReminderPermission(): Promise<void> {
  // Android 13 and later show the prompt only once a channel exists. iOS ignores this call.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('notificationKinds.reminder'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.requestPermissionsAsync();
}

export function cancelDeviceReminders(): Promise<void> {
  return Notifications.cancelAllScheduledNotificationsAsync();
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
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(fireAt),
      channelId: CHANNEL_ID,
    },
  });
  return true;
}
