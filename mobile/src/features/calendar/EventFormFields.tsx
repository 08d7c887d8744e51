import { InstantField } from '@/components/form/DateFields';
import { SelectField } from '@/components/form/SelectField';
import { TitleField } from '@/components/form/TextFields';
import { Separated } from '@/components/Separated';
import { PeopleField } from '@/features/people/PeopleFields';
import { ProjectField } from '@/features/projects/ProjectField';
import { i18n } from '@/lib/i18n';
import { type EventFields, eventFieldsSchema, isEndAfterStart } from '@deskfolk/contract';
import { union } from 'es-toolkit';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeReminder, REMINDER_OPTIONS } from './reminders';

export const eventFormSchema = eventFieldsSchema.refine(isEndAfterStart, {
  path: ['end'],
  error: () => i18n.t('errors.end_before_start'),
});

export function EventFormFields() {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext<EventFields>();

  function shiftEnd(offsetMs: number): void {
    setValue('end', new Date(Date.parse(getValues('end')) + offsetMs).toISOString(), {
      shouldDirty: true,
    });
  }
  return (
    <Separated>
      <TitleField name="title" label={t('calendar.title')} />
      <InstantField name="start" label={t('calendar.start')} onShift={shiftEnd} />
      <InstantField name="end" label={t('fields.end')} />
      <PeopleField name="attendeeIds" label={t('calendar.attendees')} />
      <ProjectField isOptional />
      <SelectField
        name="reminderMinutes"
        label={t('fields.reminderMinutes')}
        options={union(REMINDER_OPTIONS, [getValues('reminderMinutes')])}
        getOptionLabel={(minutes) => describeReminder(t, minutes)}
      />
    </Separated>
  );
}
