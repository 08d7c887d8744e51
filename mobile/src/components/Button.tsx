import { type ColorName, SIZES } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { ActivityIndicator } from 'react-native';
import { Inline } from './Box';
import { Icon, type IconProps } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'ink', border: 'ink', content: 'page' },
  secondary: { background: 'fill', border: 'fill', content: 'mutedOnFill' },
  danger: { background: 'dangerTint', border: 'dangerTint', content: 'danger' },
  link: { background: 'clear', border: 'clear', content: 'review' },
  poster: { background: 'onBrand', border: 'onBrand', content: 'brand' },
  posterOutline: { background: 'clear', border: 'brandBorder', content: 'onBrand' },
} satisfies Record<string, Record<string, ColorName>>;

export interface ButtonProps {
  label: string;
  /** Tells apart buttons that share a label, for screen readers. */
  accessibleName?: string;
  onPress(): unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconProps['name'];
  isSmall?: boolean;
  /** Shares a row's width equally with its siblings. */
  isFlexible?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  accessibleName,
  onPress,
  variant = 'primary',
  icon,
  isSmall,
  isFlexible,
  isDisabled,
  isBusy,
}: ButtonProps) {
  const palette = usePalette();
  const { background, border, content } = VARIANTS[variant];
  const isLink = variant === 'link';
  return (
    <Touchable
      aria-label={accessibleName ?? label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      style={isFlexible ? { flex: 1 } : undefined}
    >
      {(isRunning) => (
        <Inline
          justifyContent="center"
          minHeight={isSmall || isLink ? SIZES.chip : SIZES.button}
          paddingHorizontal={isLink ? 'xs' : 'lg'}
          paddingVertical="xs"
          borderRadius={isSmall ? 'badge' : 'field'}
          borderWidth={SIZES.hairline}
          borderColor={border}
          backgroundColor={background}
        >
          {isRunning || isBusy ? (
            <ActivityIndicator size="small" color={palette[content]} aria-hidden />
          ) : (
            icon && <Icon name={icon} size={isSmall ? 'small' : 'medium'} color={content} />
          )}
          <Text
            variant={isSmall ? 'strong' : 'button'}
            color={content}
            textAlign="center"
            flexShrink={1}
          >
            {label}
          </Text>
        </Inline>
      )}
    </Touchable>
  );
}
