import type { ColorName } from '@/constants/theme';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Box, Divider } from './Box';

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
