import { useDateFormat } from '@/hooks/use-date-format';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { DateInputProps } from './date-input-props';

export function DateInput({ label, mode, value, onChange }: DateInputProps) {
  const { formatDate, formatTime } = useDateFormat();
  const text = mode === 'date' ? formatDate(value) : formatTime(value);
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={() =>
        DateTimePickerAndroid.open({ mode, value, onValueChange: (_event, date) => onChange(date) })
      }
    >
      <Text variant="rowTitle">{text}</Text>
    </Touchable>
  );
}
