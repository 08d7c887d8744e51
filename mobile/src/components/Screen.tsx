import { SIZES, SPACE } from '@/constants/theme';
import { goBack } from '@/lib/navigation';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box, ContentColumn, Divider } from './Box';
import { ConnectionStrip } from './ConnectionStrip';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from './keyboard';
import { TopBar, type TopBarProps } from './TopBar';

interface ScreenProps extends TopBarProps {
  /** `tab` and `root` have no back button. A tab's bottom inset belongs to the tab bar. */
  kind?: 'stacked' | 'tab' | 'root';
  /** Part of the top zone, under the title. */
  toolbar?: ReactNode;
  /** Stays under the thumb, above the keyboard. */
  footer?: ReactNode;
  /** Scrolls `children` in a padded column and keeps the focused field above the keyboard. */
  isScrollable?: boolean;
  children: ReactNode;
}

const SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: { flexGrow: 1, padding: SPACE.lg, gap: SPACE.xl },
} as const;

/** The three zones of every screen: context on top, work in the middle, the main action below. */
export function Screen({
  kind = 'stacked',
  toolbar,
  footer,
  isScrollable,
  children,
  onBack = goBack,
  ...topBarProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = kind === 'tab' ? 0 : insets.bottom;
  // Only one of the two views may react to the keyboard, or its height would count twice.
  const scrollsForKeyboard = isScrollable && !footer;

  function renderBody() {
    if (scrollsForKeyboard) {
      return (
        <KeyboardAwareScrollView {...SCROLL_PROPS} bottomOffset={SIZES.row}>
          {children}
        </KeyboardAwareScrollView>
      );
    }
    return isScrollable ? <ScrollView {...SCROLL_PROPS}>{children}</ScrollView> : children;
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!scrollsForKeyboard}
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1 }}
    >
      <Box
        flex={1}
        backgroundColor="page"
        paddingTop={insets.top}
        paddingBottom={bottomInset}
        paddingLeft={insets.left}
        paddingRight={insets.right}
      >
        <ContentColumn>
          <TopBar {...topBarProps} onBack={kind === 'stacked' ? onBack : undefined} />
          {toolbar && <Box paddingBottom="xs">{toolbar}</Box>}
          {topBarProps.title !== null && <Divider />}
          <ConnectionStrip />
          <Box flex={1}>{renderBody()}</Box>
          {footer}
        </ContentColumn>
      </Box>
    </KeyboardAvoidingView>
  );
}
