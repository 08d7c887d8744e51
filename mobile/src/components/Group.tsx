import type { ColorName } from '@/constants/theme';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Box, Divider } from './Box';
import { Card } from './Card';
import { Eyebrow, SupportingText } from './Text';

/** Puts a hairline between each two children. */
export function Separated({
  children,
  color = 'fill',
}: {
  children: ReactNode;
  color?: ColorName;
}) {
  return (
    <Box>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider backgroundColor={color} />}
            {child}
          </Fragment>
        ))}
    </Box>
  );
}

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
