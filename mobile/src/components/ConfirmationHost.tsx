import { useConfirmation } from '@/lib/confirmation';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Alert } from 'react-native';

/** Shows confirmations in the platform's own alert. */
export function ConfirmationHost() {
  const { t } = useTranslation();
  const confirmation = useConfirmation((state) => state.confirmation);

  useEffect(() => {
    if (!confirmation) return;
    const {
      title,
      message,
      confirmLabel,
      cancelLabel = t('common.cancel'),
      isDestructive,
      resolve,
    } = confirmation;
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  }, [confirmation, t]);

  return null;
}
