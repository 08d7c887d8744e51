import { Box, Inline } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SIZES } from '@/constants/theme';
import { router, usePathname, useSegments } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabButton } from './TabButton';
import { type Tab, useVisibleTabs } from './tabs';

/** The tab bar of a wide window. It stays beside the screens that are pushed over the tabs. */
export function SideRail() {
  const insets = useSafeAreaInsets();
  const tabs = useVisibleTabs();
  const isOnTab = useSegments().some((segment) => segment === '(tabs)');
  const selectedName = usePathname().split('/')[1] || 'index';

  function openTab({ name }: Tab): void {
    const href = name === 'index' ? '/' : (`/${name}` as const);
    if (isOnTab) router.navigate(href);
    else router.dismissTo(href);
  }

  return (
    <Box
      width={SIZES.sideRail}
      paddingHorizontal="md"
      paddingTop={insets.top}
      marginLeft={insets.left}
      borderRightWidth={SIZES.hairline}
      borderColor="fill"
    >
      <Inline gap="md" minHeight={SIZES.topBar} paddingHorizontal="md">
        <Icon name="mark" size="large" />
        <Text variant="headline">Deskfolk</Text>
      </Inline>
      <Box role="tablist" gap="xs">
        {tabs.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isSelected={tab.name === selectedName}
            onPress={() => openTab(tab)}
          />
        ))}
      </Box>
    </Box>
  );
}
