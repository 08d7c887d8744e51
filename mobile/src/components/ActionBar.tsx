import type { ReactNode } from 'react';
import { Box } from './Box';

export function ActionBar({ children, isStacked }: { children: ReactNode; isStacked?: boolean }) {
  return (
    <Box
      flexDirection={isStacked ? 'column' : 'row'}
      gap="sm"
      paddingHorizontal="lg"
      paddingVertical="md"
    >
      {children}
    </Box>
  );
}
