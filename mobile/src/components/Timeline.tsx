import { SIZES, type Tone } from '@/constants/theme';
import type { ReactNode } from 'react';
import { Box } from './Box';
import { SupportingText, Text } from './Text';

interface TimelineEntryProps {
  title: string;
  detail: string;
  tone?: Tone;
  isLast?: boolean;
  children?: ReactNode;
}

export function TimelineEntry({
  title,
  detail,
  tone = 'neutral',
  isLast,
  children,
}: TimelineEntryProps) {
  return (
    <Box flexDirection="row" gap="md">
      <Box alignItems="center" gap="xs" paddingTop="sm">
        <Box width={SIZES.dot} height={SIZES.dot} borderRadius="pill" backgroundColor={tone} />
        {!isLast && <Box flex={1} width={SIZES.hairline} backgroundColor="border" />}
      </Box>
      <Box flex={1} gap="xxs" paddingBottom={isLast ? 0 : 'lg'}>
        <Text variant="rowTitle">{title}</Text>
        <SupportingText>{detail}</SupportingText>
        {children}
      </Box>
    </Box>
  );
}
