import { SIZES } from '@/constants/theme';
import { Box } from './Box';
import { FieldError } from './FieldError';
import { Input, type InputProps } from './Input';
import { Eyebrow, SupportingText } from './Text';
import { useFocusState } from './use-focus-state';

/** A framed input with its label above, and its hint or error below. */
export function Field({
  error,
  hint,
  ...props
}: InputProps & { error?: string | null; hint?: string }) {
  const { borderColor, focusHandlers } = useFocusState();
  return (
    <Box gap="sm">
      <Eyebrow>{props.label}</Eyebrow>
      <Box
        paddingHorizontal="lg"
        paddingVertical="xxs"
        borderRadius="field"
        borderWidth={SIZES.hairline}
        borderColor={error ? 'danger' : borderColor}
        backgroundColor="wash"
      >
        <Input
          {...props}
          {...focusHandlers}
          style={props.multiline && { minHeight: SIZES.textAreaMinHeight }}
        />
      </Box>
      {hint && !error ? <SupportingText>{hint}</SupportingText> : <FieldError message={error} />}
    </Box>
  );
}
