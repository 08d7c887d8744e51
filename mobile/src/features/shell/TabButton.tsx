import { Box, Inline } from '@/components/Box';
import { Counter } from '@/components/Counter';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SIZES } from '@/constants/theme';
import { useIsWide } from '@/hooks/use-is-wide';
import { usePortal } from '@/hooks/use-portal';
import { useTranslation } from 'react-i18next';
import type { Tab } from './tabs';

export function TabButton({
  tab,
  isSelected,
  onPress,
}: {
  tab: Tab;
  isSelected: boolean;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const portal = usePortal();
  const label = t(`tabs.${tab.name}`);
  const count = tab.name === 'chats' ? portal?.unreadCount : 0;
  const color = isSelected ? 'ink' : 'muted';
  const icon = (
    <Icon name={isSelected ? tab.icon : `${tab.icon}-outline`} size="large" color={color} />
  );

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={count ? `${label}, ${count}` : label}
      onPress={onPress}
      style={isWide ? undefined : { flex: 1 }}
    >
      {isWide ? (
        <Inline
          gap="md"
          padding="md"
          borderRadius="field"
          backgroundColor={isSelected ? 'fill' : 'clear'}
        >
          {icon}
          <Text variant="rowTitle" color={color} flex={1}>
            {label}
          </Text>
          <Counter count={count} />
        </Inline>
      ) : (
        <Box alignItems="center" gap="xxs" paddingVertical="sm">
          {icon}
          <Text
            variant={isSelected ? 'badge' : 'caption'}
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={1}
          >
            {label}
          </Text>
          <Box position="absolute" top="xxs" left={SIZES.tabCounterOffset}>
            <Counter count={count} />
          </Box>
        </Box>
      )}
    </Touchable>
  );
}
