import { type ColorName, TEXT_STYLES } from '@/constants/theme';
import { type GetProps, styled, Text as TamaguiText } from '@tamagui/core';

// Without an alignment of its own, text inside a browser's button is centred.
const StyledText = styled(TamaguiText, { textAlign: 'left', variants: { variant: TEXT_STYLES } });

type TextProps = Omit<GetProps<typeof StyledText>, 'color'> & { color?: ColorName };

export function Text({ variant = 'body', color = 'ink', ...props }: TextProps) {
  return <StyledText variant={variant} color={color} {...props} />;
}

export function Eyebrow(props: TextProps) {
  return <Text variant="eyebrow" color="muted" {...props} />;
}

export function SupportingText(props: TextProps) {
  return <Text variant="supporting" color="muted" {...props} />;
}

export function ListHeading(props: TextProps) {
  return <Eyebrow paddingTop="xl" paddingBottom="xs" {...props} />;
}
