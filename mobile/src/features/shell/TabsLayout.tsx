import { Counter } from '@/components/Badge';
import { Box, Inline } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SIZES } from '@/constants/theme';
import { useIsWide } from '@/hooks/use-is-wide';
import { usePermissions, usePortal } from '@/hooks/use-portal';
import type { Permission } from '@deskfolk/contract';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';

interface Tab {
  name: 'index' | 'chats' | 'projects' | 'calendar' | 'more';
  icon: 'home' | 'chatbubbles' | 'albums' | 'calendar-clear' | 'ellipsis-horizontal-circle';
  permission?: Permission;
}

const TABS: Tab[] = [
  { name: 'index', icon: 'home' },
  { name: 'chats', icon: 'chatbubbles', permission: 'chats.read' },
  { name: 'projects', icon: 'albums', permission: 'projects.read' },
  { name: 'calendar', icon: 'calendar-clear', permission: 'calendar.read' },
  { name: 'more', icon: 'ellipsis-horizontal-circle' },
];

function TabButton({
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
          <Text variant={isSelected ? 'badge' : 'caption'} color={color} numberOfLines={1}>
            {label}
          </Text>
          <Box position="absolute" top="xxs" left="55%">
            <Counter count={count} />
          </Box>
        </Box>
      )}
    </Touchable>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const isWide = useIsWide();
  const buttons = TABS.filter((tab) => state.routeNames.includes(tab.name)).map((tab) => (
    <TabButton
      key={tab.name}
      tab={tab}
      isSelected={state.routes[state.index]?.name === tab.name}
      onPress={() => navigation.navigate(tab.name)}
    />
  ));
  return isWide ? (
    <Box
      role="tablist"
      width={SIZES.sideRail}
      gap="xs"
      padding="md"
      marginTop={insets.top}
      borderRightWidth={SIZES.hairline}
      borderColor="fill"
    >
      {buttons}
    </Box>
  ) : (
    <Inline
      role="tablist"
      gap={0}
      paddingBottom={insets.bottom}
      borderTopWidth={SIZES.hairline}
      borderColor="fill"
      backgroundColor="page"
    >
      {buttons}
    </Inline>
  );
}

export function TabsLayout() {
  const permissions = usePermissions();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: useIsWide() ? 'left' : 'bottom' }}
    >
      {TABS.map(({ name, permission }) => (
        <Tabs.Protected key={name} guard={!permission || permissions.includes(permission)}>
          <Tabs.Screen name={name} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
