import { SIZES } from '@/constants/theme';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Inline } from './Box';
import { Icon, type IconProps } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): unknown;
  icon?: IconProps['name'];
  /** Makes the chip a tab. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, icon, isSelected }: ChipProps) {
  const color = isSelected ? 'page' : 'ink';
  return (
    <Touchable
      onPress={onPress}
      role={isSelected === undefined ? 'button' : 'tab'}
      aria-selected={isSelected}
    >
      <Inline
        gap="xs"
        minHeight={SIZES.chip}
        maxWidth={SIZES.chipMaxWidth}
        paddingHorizontal="md"
        borderRadius="pill"
        borderWidth={SIZES.hairline}
        borderColor={isSelected ? 'ink' : 'border'}
        backgroundColor={isSelected ? 'ink' : 'page'}
      >
        {icon && <Icon name={icon} size="small" color={color} />}
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          flexShrink={1}
          paddingHorizontal="xxs"
        >
          {label}
        </Text>
      </Inline>
    </Touchable>
  );
}

export function ChipBar({ children, role }: { children: ReactNode; role?: 'tablist' }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
    >
      <Inline role={role} paddingHorizontal="lg">
        {children}
      </Inline>
    </ScrollView>
  );
}
