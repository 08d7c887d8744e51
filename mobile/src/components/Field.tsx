import { SIZES } from '@/constants/theme';
import { useState } from 'react';
import { Box } from './Box';
import { Input, type InputProps } from './Input';
import { Eyebrow, SupportingText, Text } from './Text';

export function FieldError({ message }: { message: string | null | undefined }) {
  if (!message) return null;
  return (
    <Text role="alert" variant="label" color="danger" paddingVertical="xs">
      {message}
    </Text>
  );
}

/** A framed input with its label above, and its hint or error below. */
export function Field({
  error,
  hint,
  ...props
}: InputProps & { error?: string | null; hint?: string }) {
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? 'ink' : 'border';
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
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={props.multiline && { minHeight: SIZES.textAreaMinHeight }}
        />
      </Box>
      {hint && !error ? <SupportingText>{hint}</SupportingText> : <FieldError message={error} />}
    </Box>
  );
}
