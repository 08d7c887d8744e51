import type { Reminder } from '@/lib/services';

const timersByEventId = new Map<string, ReturnType<typeof setTimeout>>();

export async function requestReminderPermission(): Promise<void> {
  if ('Notification' in window) await Notification.requestPermission();
}

export async function cancelDeviceReminders(): Promise<void> {
  for (const timer of timersByEventId.values()) clearTimeout(timer);
}

/** Returns whether the browser will show the reminder, which it does while this tab is open. */
export async function scheduleDeviceReminder({
  eventId,
  title,
  fireAt,
}: Reminder): Promise<boolean> {
  clearTimeout(timersByEventId.get(eventId));
  if (!fireAt || !('Notification' in window) || Notification.permission !== 'granted') return false;
  timersByEventId.set(
    eventId,
    setTimeout(() => new Notification(title, { tag: eventId }), Date.parse(fireAt) - Date.now()),
  );
  return true;
}
