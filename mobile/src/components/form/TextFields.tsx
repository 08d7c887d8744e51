import { SIZES } from '@/constants/theme';
import { useController } from 'react-hook-form';
import { Box } from '../Box';
import { Field } from '../Field';
import { FieldError } from '../FieldError';
import { Input, type InputProps } from '../Input';
import { Eyebrow } from '../Text';

type FormInputProps = InputProps & { name: string };

function useTextController(name: string) {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  return {
    inputProps: { ref: field.ref, value: field.value, onChangeText: field.onChange },
    error: fieldState.error?.message,
  };
}

/** The large first line of an editor. It wraps, and Return closes the keyboard. */
export function TitleField({ name, ...props }: FormInputProps) {
  const { inputProps, error } = useTextController(name);
  return (
    <Box>
      <Input
        variant="topBar"
        multiline
        submitBehavior="blurAndSubmit"
        blurOnSubmit
        placeholder={props.label}
        autoFocus={inputProps.value === ''}
        {...inputProps}
        {...props}
      />
      <FieldError message={error} />
    </Box>
  );
}

export function LongTextField({ name, ...props }: FormInputProps) {
  const { inputProps, error } = useTextController(name);
  return (
    <Box paddingTop="lg">
      <Eyebrow>{props.label}</Eyebrow>
      <FieldError message={error} />
      <Input multiline style={{ minHeight: SIZES.textAreaMinHeight }} {...inputProps} {...props} />
    </Box>
  );
}

export function FramedField({ name, ...props }: FormInputProps & { hint?: string }) {
  const { inputProps, error } = useTextController(name);
  return <Field {...inputProps} {...props} error={error} />;
}
