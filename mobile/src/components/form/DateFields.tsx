import { formatCalendarDate } from '@/hooks/use-date-format';
import { parseISO } from 'date-fns/parseISO';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Inline } from '../Box';
import { IconButton } from '../IconButton';
import { DateInput } from './DateInput';
import { FieldRow } from './FieldRow';
import { ValueButton } from './ValueButton';

/** An optional calendar date. */
export function DateField({ name, label }: { name: string; label: string }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController<Record<string, string | null>>({ name });
  const selectDate = (date: Date) => field.onChange(formatCalendarDate(date));
  return (
    <FieldRow label={label} error={fieldState.error?.message}>
      {field.value ? (
        <Inline justifyContent="space-between">
          <DateInput
            label={label}
            mode="date"
            value={parseISO(field.value)}
            onChange={selectDate}
          />
          <IconButton
            icon="close-circle"
            variant="muted"
            label={t('forms.clearDate')}
            onPress={() => field.onChange(null)}
          />
        </Inline>
      ) : (
        <ValueButton
          label={label}
          value={undefined}
          placeholder={t('forms.addDate')}
          onPress={() => selectDate(new Date())}
        />
      )}
    </FieldRow>
  );
}

export function InstantField({
  name,
  label,
  onShift,
}: {
  name: string;
  label: string;
  onShift?(offsetMs: number): void;
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController<Record<string, string>>({ name });
  const value = new Date(field.value);

  function selectInstant(date: Date): void {
    onShift?.(date.getTime() - value.getTime());
    field.onChange(date.toISOString());
  }
  return (
    <FieldRow label={label} error={fieldState.error?.message}>
      <Inline flexWrap="wrap" rowGap={0}>
        <DateInput
          label={t('forms.dateOf', { label })}
          mode="date"
          value={value}
          onChange={selectInstant}
        />
        <DateInput
          label={t('forms.timeOf', { label })}
          mode="time"
          value={value}
          onChange={selectInstant}
        />
      </Inline>
    </FieldRow>
  );
}
