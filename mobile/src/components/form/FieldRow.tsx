import { SIZES } from '@/constants/theme';
import type { ReactNode } from 'react';
import { Box, Inline } from '../Box';
import { FieldError } from '../Field';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** One line of an editor: the label, then the control or value, with its error under it. */
export function FieldRow({
  label,
  error,
  children,
}: {
  label: string;
  error?: string;
  children: ReactNode;
}) {
  return (
    <Inline minHeight={SIZES.row}>
      <Text color="muted" width={SIZES.fieldLabel}>
        {label}
      </Text>
      <Box flex={1} paddingVertical="xs">
        {typeof children === 'string' ? <Text variant="rowTitle">{children}</Text> : children}
        <FieldError message={error} />
      </Box>
    </Inline>
  );
}

/** Shows a field's value, or `placeholder` without one, and opens its picker. */
export function ValueButton({
  label,
  value,
  placeholder,
  onPress,
}: {
  label: string;
  value: string | undefined;
  placeholder?: string;
  onPress(): void;
}) {
  return (
    <Touchable aria-label={`${label}: ${value || placeholder}`} onPress={onPress}>
      <Inline>
        <Text
          variant={value ? 'rowTitle' : 'body'}
          color={value ? 'ink' : 'muted'}
          flex={1}
          numberOfLines={3}
        >
          {value || placeholder}
        </Text>
        <Icon name="chevron-forward" size="small" color="muted" />
      </Inline>
    </Touchable>
  );
}
