import { SIZES, SPACE } from '@/constants/theme';
import { useIsWide } from '@/hooks/use-is-wide';
import { usePalette } from '@/hooks/use-palette';
import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from './Box';
import { Dialog, type OverlayProps } from './Dialog';
import { Text } from './Text';

function Scrim(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t('common.close')}
      style={[props.style, { backgroundColor: palette.scrim }]}
    />
  );
}

// The library's own handle and background announce themselves as unlabelled sliders.
function SheetHandle() {
  return (
    <Box
      alignItems="center"
      paddingVertical="md"
      borderTopLeftRadius="sheet"
      borderTopRightRadius="sheet"
      backgroundColor="page"
    >
      <Box
        width={SIZES.roundButton}
        height={SPACE.xs}
        borderRadius="pill"
        backgroundColor="border"
      />
    </Box>
  );
}

function BottomSheet({ title, onClose, children }: OverlayProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    sheet.current?.present();
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheet.current?.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  // The library also reports the dismissal that follows an unmount, when another sheet may be open.
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  return (
    <BottomSheetModal
      ref={sheet}
      onDismiss={() => isMounted.current && onClose()}
      topInset={insets.top + SIZES.touchTarget}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={Scrim}
      handleComponent={SheetHandle}
      backgroundComponent={null}
      enableOverDrag={false}
    >
      <BottomSheetScrollView style={{ backgroundColor: palette.page }}>
        <Box
          role="dialog"
          aria-modal
          aria-label={title}
          gap="md"
          paddingHorizontal="xl"
          paddingBottom={insets.bottom + SPACE.xl}
        >
          <Text variant="headline" role="heading" aria-level={2} numberOfLines={2}>
            {title}
          </Text>
          {children}
        </Box>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** Open while it is mounted. In a wide window it is a dialog. */
export function Sheet(props: OverlayProps) {
  return useIsWide() ? <Dialog {...props} /> : <BottomSheet {...props} />;
}
