import { Button } from '@/components/Button';
import { EditorLoader } from '@/components/form/EditorLoader';
import { EditorScreen } from '@/components/form/EditorScreen';
import { FieldRow } from '@/components/form/FieldRow';
import { useEditorForm } from '@/components/form/use-editor-form';
import { Group, Separated } from '@/components/Group';
import { Screen } from '@/components/Screen';
import { SupportingText, Text } from '@/components/Text';
import { MemberRow } from '@/features/people/MemberRow';
import { useActiveProjects } from '@/features/projects/queries';
import { useDateFormat } from '@/hooks/use-date-format';
import { useIdParam } from '@/hooks/use-id-param';
import { requestConfirmation } from '@/lib/confirmation';
import { generateId } from '@/lib/ids';
import { sendMutation } from '@/lib/mutation';
import { goBack } from '@/lib/navigation';
import { ServicesContext } from '@/lib/services';
import { useUserId } from '@/lib/session';
import { joinDetails } from '@/lib/text';
import { showErrorToast } from '@/lib/toast';
import {
  type CalendarEvent,
  dateSchema,
  type EventFields,
  type TimeRange,
} from '@deskfolk/contract';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { startOfHour } from 'date-fns/startOfHour';
import { uniq } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { EventFormFields, eventFormSchema } from './EventFormFields';
import { useEvent } from './queries';
import { describeReminder } from './reminders';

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

/** Returns a function that registers the `Notifier`, if there is one, when a reminder is set. */
function useReminderRegistration() {
  const { notifier } = useContext(ServicesContext);
  return ({ reminderMinutes }: Partial<EventFields>) => {
    if (typeof reminderMinutes === 'number') notifier?.register().catch(showErrorToast);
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

function EventEditor({ event }: { event: CalendarEvent }) {
  const { t } = useTranslation();
  const registerForReminder = useReminderRegistration();
  const form = useEditorForm(eventFormSchema, event);
  const params = { id: event.id };

  function updateEvent(_values: EventFields, changes: Partial<EventFields>): Promise<void> {
    registerForReminder(changes);
    return sendMutation('updateEvent', { params, body: changes });
  }
  return (
    <EditorScreen
      title={t('calendar.event')}
      form={form}
      onSave={updateEvent}
      deletion={{
        label: t('calendar.delete'),
        question: t('calendar.deleteTitle'),
        onDelete: () => sendMutation('deleteEvent', { params }),
      }}
    >
      <EventFormFields />
    </EditorScreen>
  );
}

function ReadOnlyEvent({ event }: { event: CalendarEvent }) {
  const { t } = useTranslation();
  const { formatRange, formatDate } = useDateFormat();
  const allDayDates = uniq([formatDate(event.start), formatDate(addMinutes(event.end, -1))]).join(
    ' – ',
  );
  const project = useActiveProjects().data?.find(({ id }) => id === event.projectId);

  async function leaveEvent(): Promise<void> {
    if (
      !(await requestConfirmation({
        title: t('chats.leaveTitle', { name: event.title }),
        confirmLabel: t('common.leave'),
        isDestructive: true,
      }))
    )
      return;
    goBack();
    await sendMutation('leaveEvent', { params: { id: event.id } });
  }
  return (
    <Screen title={t('calendar.event')} isScrollable>
      <Text variant="topBar">{event.title}</Text>
      <Separated>
        <FieldRow label={t('fields.start')}>
          {event.isAllDay
            ? joinDetails(allDayDates, t('calendar.allDay'))
            : formatRange(event.start, event.end)}
        </FieldRow>
        {project && <FieldRow label={t('fields.projectId')}>{project.name}</FieldRow>}
        {event.reminderMinutes !== null && (
          <FieldRow label={t('fields.reminderMinutes')}>
            {describeReminder(t, event.reminderMinutes)}
          </FieldRow>
        )}
      </Separated>
      {event.integrationId && <SupportingText>{t('calendar.fromFeed')}</SupportingText>}
      <Group label={t('calendar.attendees')}>
        {event.attendeeIds.map((id) => (
          <MemberRow
            key={id}
            userId={id}
            subtitle={id === event.createdBy ? t('calendar.organizer') : undefined}
          />
        ))}
      </Group>
      {event.canLeave && (
        <Button
          variant="danger"
          icon="exit-outline"
          label={t('calendar.leave')}
          onPress={leaveEvent}
        />
      )}
    </Screen>
  );
}

export function EventScreen() {
  return (
    <EditorLoader query={useEvent(useIdParam())}>
      {(event) => (event.canEdit ? <EventEditor event={event} /> : <ReadOnlyEvent event={event} />)}
    </EditorLoader>
  );
}
