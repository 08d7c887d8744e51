import { ServicesContext } from '@/lib/services';
import { showErrorToast } from '@/lib/toast';
import { type EventFields } from '@deskfolk/contract';
import { useContext } from 'react';

/** Returns a function that registers the `Notifier`, if there is one, when a reminder is set. */
export function useReminderRegistration() {
  const { notifier } = useContext(ServicesContext);
  return ({ reminderMinutes }: Partial<EventFields>) => {
    if (typeof reminderMinutes === 'number') notifier?.register().catch(showErrorToast);
  };
}
