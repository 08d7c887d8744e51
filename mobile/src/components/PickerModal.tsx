import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { OverlayProps } from './Dialog';
import { Screen } from './Screen';

/** A full-screen choice, for the lists that are long enough to need a search field. */
export function PickerModal({
  title,
  onClose,
  footer,
  children,
}: OverlayProps & { footer?: ReactNode }) {
  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={title}
    >
      <SafeAreaProvider>
        <Screen title={title} onBack={onClose} footer={footer}>
          {children}
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}
