import { Box, Inline } from '@/components/Box';
import { SIZES } from '@/constants/theme';
import { useIsWide } from '@/hooks/use-is-wide';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { TabButton } from './TabButton';
import { TABS, useVisibleTabs } from './tabs';

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const tabs = useVisibleTabs();
  // The side rail has the buttons. The tab screens still rely on this bar for the bottom inset.
  if (useIsWide()) return <Box height={insets.bottom} />;
  return (
    <Inline
      role="tablist"
      gap={0}
      paddingBottom={insets.bottom}
      borderTopWidth={SIZES.hairline}
      borderColor="fill"
      backgroundColor="page"
    >
      {tabs.map((tab) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={state.routes[state.index]?.name === tab.name}
          onPress={() => navigation.navigate(tab.name)}
        />
      ))}
    </Inline>
  );
}

export function TabsLayout() {
  const visibleTabs = useVisibleTabs();
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map((tab) => (
        <Tabs.Protected key={tab.name} guard={visibleTabs.includes(tab)}>
          <Tabs.Screen name={tab.name} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
