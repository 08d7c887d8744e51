import { type Tone } from '@/constants/theme';
import type { ReactNode } from 'react';
import { Box, Inline } from './Box';
import { Card } from './Card';
import { Icon, type IconProps } from './Icon';
import { SupportingText, Text } from './Text';

interface NoticeProps {
  icon: IconProps['name'];
  tone: Tone;
  title: string;
  message?: string;
  /** False draws only the icon in the tone's colour. */
  isTinted?: boolean;
  trailing?: ReactNode;
  children?: ReactNode;
}

/** A card that states one fact, with an optional action at its end. */
export function Notice({
  icon,
  tone,
  title,
  message,
  isTinted = true,
  trailing,
  children,
}: NoticeProps) {
  return (
    <Card tone={isTinted ? tone : undefined} paddingVertical="md">
      <Inline gap="md">
        <Icon name={icon} size="large" color={tone} />
        <Box flex={1} gap="xxs">
          <Text variant="rowTitle">{title}</Text>
          {message ? (
            <SupportingText color={isTinted ? 'mutedOnFill' : 'muted'}>{message}</SupportingText>
          ) : null}
        </Box>
        {trailing}
      </Inline>
      {children}
    </Card>
  );
}
