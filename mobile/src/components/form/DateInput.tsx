import { useThemeName } from '@/hooks/use-palette';
import DateTimePicker from '@react-native-community/datetimepicker';
import type { DateInputProps } from './date-input-props';

/** iOS. Android and the web have sibling files. */
export function DateInput({ label, mode, value, onChange }: DateInputProps) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      display="compact"
      mode={mode}
      value={value}
      themeVariant={useThemeName()}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}
