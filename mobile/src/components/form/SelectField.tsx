import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform } from 'react-native';
import type { ChoiceProps } from '../SegmentedControl';
import { FieldRow } from './FieldRow';
import { OptionPicker } from './OptionPicker';
import { ValueButton } from './ValueButton';

type SelectFieldProps<Value> = Omit<ChoiceProps<Value>, 'value' | 'onChange'> & { name: string };

export function SelectField<Value>({ name, ...props }: SelectFieldProps<Value>) {
  const { field, fieldState } = useController({ name });
  const value: Value = field.value;
  // The iOS picker is a tall wheel, so it unfolds on demand, as in the system's own forms.
  const isWheel = Platform.OS === 'ios';
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <FieldRow label={props.label} error={fieldState.error?.message}>
      {isWheel && (
        <ValueButton
          label={props.label}
          value={props.getOptionLabel(value)}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {(!isWheel || isExpanded) && (
        <OptionPicker {...props} value={value} onChange={field.onChange} />
      )}
    </FieldRow>
  );
}
