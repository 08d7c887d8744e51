import { SIZES } from '@/constants/theme';
import { hideToast, useToast } from '@/lib/toast';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Text } from './Text';

const DURATION_MS = 4000;
const ERROR_DURATION_MS = 8000;

export function ToastHost() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const toast = useToast((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.isError ? ERROR_DURATION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;

  const { message, isError, action } = toast;
  function runToastAction(): void {
    hideToast();
    action?.onPress();
  }
  return (
    <Card
      role="alert"
      tone={isError ? 'danger' : 'neutral'}
      position="absolute"
      top={insets.top + SIZES.topBar}
      alignSelf="center"
      width={SIZES.toastWidth}
      maxWidth={SIZES.dialog}
      flexDirection="row"
      alignItems="center"
      paddingVertical="xs"
      paddingRight="xs"
    >
      <Text variant="strong" color={isError ? 'danger' : 'ink'} flex={1} paddingVertical="sm">
        {message}
      </Text>
      {action && <Button variant="link" isSmall label={action.label} onPress={runToastAction} />}
      <IconButton icon="close" variant="muted" label={t('common.dismiss')} onPress={hideToast} />
    </Card>
  );
}
