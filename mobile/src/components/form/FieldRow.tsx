import { SIZES } from '@/constants/theme';
import type { ReactNode } from 'react';
import { Box, Inline } from '../Box';
import { FieldError } from '../FieldError';
import { Text } from '../Text';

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
