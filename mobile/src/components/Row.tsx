import { SIZES } from '@/constants/theme';
import type { ReactNode } from 'react';
import { Box, Inline } from './Box';
import { Icon, type IconProps } from './Icon';
import { SupportingText, Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps {
  title: string;
  subtitle?: ReactNode;
  icon?: IconProps['name'];
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?(): unknown;
  hasChevron?: boolean;
  isDestructive?: boolean;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
}

export function Row({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  hasChevron,
  isDestructive,
  isChecked,
}: RowProps) {
  const color = isDestructive ? 'danger' : 'ink';
  const content = (
    <Inline gap="md" minHeight={SIZES.row} paddingVertical={leading ? 'md' : 'xs'}>
      {leading}
      {icon && <Icon name={icon} color={color} />}
      <Box flex={1} gap="xxs" paddingVertical={leading ? 0 : 'xs'}>
        <Text variant="rowTitle" color={color} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <SupportingText numberOfLines={leading ? 1 : 3}>{subtitle}</SupportingText>
        ) : null}
      </Box>
      {trailing}
      {isChecked !== undefined && (
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size="large"
          color={isChecked ? 'ink' : 'muted'}
        />
      )}
      {hasChevron && <Icon name="chevron-forward" size="small" color="muted" />}
    </Inline>
  );
  if (!onPress) return content;
  return (
    <Touchable
      onPress={onPress}
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
    >
      {content}
    </Touchable>
  );
}
