import { Button } from '@/components/Button';
import { EditorLoader } from '@/components/form/EditorLoader';
import { EditorScreen } from '@/components/form/EditorScreen';
import { FieldRow } from '@/components/form/FieldRow';
import { useEditorForm } from '@/components/form/use-editor-form';
import { Group } from '@/components/Group';
import { RecordLoader } from '@/components/RecordLoader';
import { Screen } from '@/components/Screen';
import { Separated } from '@/components/Separated';
import { SupportingText, Text } from '@/components/Text';
import { MemberRow } from '@/features/people/MemberRow';
import { useActiveProjects } from '@/features/projects/queries';
import { useDateFormat } from '@/hooks/use-date-format';
import { useIdParam } from '@/hooks/use-id-param';
import { confirmDestructiveAction } from '@/lib/confirmation';
import { sendMutation } from '@/lib/mutation';
import { goBack } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';
import { type CalendarEvent, type EventFields } from '@deskfolk/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { EventFormFields, eventFormSchema } from './EventFormFields';
import { useEvent } from './queries';
import { describeReminder } from './reminders';
import { useReminderRegistration } from './use-reminder-registration';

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

  const leaveEvent = () =>
    confirmDestructiveAction({
      title: t('common.leaveTitle', { name: event.title }),
      confirmLabel: t('common.leave'),
      onConfirm: async () => {
        goBack();
        await sendMutation('leaveEvent', { params: { id: event.id } });
      },
    });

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
  const query = useEvent(useIdParam());
  return (
    <EditorLoader query={query}>
      {(snapshot) =>
        snapshot.canEdit ? (
          <EventEditor event={snapshot} />
        ) : (
          <RecordLoader query={query}>{(event) => <ReadOnlyEvent event={event} />}</RecordLoader>
        )
      }
    </EditorLoader>
  );
}
