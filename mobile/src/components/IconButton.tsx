import { type ColorName, SIZES } from '@/constants/theme';
import { Box } from './Box';
import { Counter } from './Counter';
import { Icon, type IconProps } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  outlined: { background: 'wash', border: 'border', content: 'ink' },
  plain: { background: 'clear', border: 'clear', content: 'ink' },
  muted: { background: 'clear', border: 'clear', content: 'muted' },
  filled: { background: 'border', border: 'border', content: 'ink' },
  primary: { background: 'ink', border: 'ink', content: 'page' },
  danger: { background: 'dangerTint', border: 'dangerBorder', content: 'danger' },
} satisfies Record<string, Record<string, ColorName>>;

interface IconButtonProps {
  icon: IconProps['name'];
  label: string;
  onPress(): unknown;
  variant?: keyof typeof VARIANTS;
  count?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  count,
  isDisabled,
}: IconButtonProps) {
  const { background, border, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={count ? `${label}, ${count}` : label}
      onPress={onPress}
      disabled={isDisabled}
      style={{ alignItems: 'center' }}
    >
      <Box
        width={SIZES.roundButton}
        height={SIZES.roundButton}
        alignItems="center"
        justifyContent="center"
        borderRadius="pill"
        borderWidth={SIZES.hairline}
        borderColor={border}
        backgroundColor={background}
      >
        <Icon name={icon} size={variant === 'plain' ? 'large' : 'medium'} color={content} />
      </Box>
      <Box position="absolute" top={0} right={0}>
        <Counter count={count} />
      </Box>
    </Touchable>
  );
}
