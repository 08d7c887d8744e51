import { EditorScreen } from '@/components/form/EditorScreen';
import { useEditorForm } from '@/components/form/use-editor-form';
import { generateId } from '@/lib/ids';
import { sendMutation } from '@/lib/mutation';
import { useUserId } from '@/lib/session';
import { dateSchema, type EventFields, type TimeRange } from '@deskfolk/contract';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { startOfHour } from 'date-fns/startOfHour';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EventFormFields, eventFormSchema } from './EventFormFields';
import { useReminderRegistration } from './use-reminder-registration';

const DEFAULT_START_HOUR = 9;
const DEFAULT_DURATION_MINUTES = 30;

/** The next full hour for today, and the morning for any other day. */
function suggestRange(date: string | undefined): TimeRange {
  const now = new Date();
  const day = dateSchema.safeParse(date).success ? parseISO(String(date)) : now;
  const start = isSameDay(day, now)
    ? addHours(startOfHour(now), 1)
    : setHours(day, DEFAULT_START_HOUR);
  return {
    start: start.toISOString(),
    end: addMinutes(start, DEFAULT_DURATION_MINUTES).toISOString(),
  };
}

export function NewEventScreen() {
  const { t } = useTranslation();
  const { date } = useLocalSearchParams<{ date?: string }>();
  const registerForReminder = useReminderRegistration();
  const form = useEditorForm(eventFormSchema, {
    ...suggestRange(date),
    title: '',
    attendeeIds: [useUserId()],
    projectId: null,
    reminderMinutes: null,
  });

  function createEvent(values: EventFields): Promise<void> {
    registerForReminder(values);
    return sendMutation('createEvent', { body: { ...values, id: generateId('event') } });
  }
  return (
    <EditorScreen title={t('calendar.new')} form={form} onSave={createEvent}>
      <EventFormFields />
    </EditorScreen>
  );
}
