import { Children, type ReactNode } from 'react';
import { Box } from './Box';
import { Card } from './Card';
import { Separated } from './Separated';
import { Eyebrow, SupportingText } from './Text';

/** A bordered group of rows. It draws nothing when it has none. */
export function Group({
  label,
  note,
  children,
}: {
  label?: string;
  note?: string;
  children: ReactNode;
}) {
  if (Children.toArray(children).length === 0) return null;
  return (
    <Box gap="sm">
      {label ? <Eyebrow paddingHorizontal="xs">{label}</Eyebrow> : null}
      <Card backgroundColor="wash" paddingVertical={0}>
        <Separated color="border">{children}</Separated>
      </Card>
      {note ? <SupportingText paddingHorizontal="xs">{note}</SupportingText> : null}
    </Box>
  );
}
