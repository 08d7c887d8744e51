import type { IconName } from '@/constants/icons';
import { requestConfirmation } from '@/lib/confirmation';
import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from './Button';
import { Notice } from './Notice';

export function PermissionNotice(props: { icon: IconName; title: string; message: string }) {
  const { t } = useTranslation();

  async function openPermissionSettings(): Promise<void> {
    if (Platform.OS !== 'web') return openSettings();
    // A page cannot open the browser's settings, so it says where they are.
    const shouldReload = await requestConfirmation({
      title: t('permissions.browserTitle'),
      message: t('permissions.browserSteps'),
      confirmLabel: t('common.reload'),
    });
    if (shouldReload) window.location.reload();
  }

  return (
    <Notice {...props} tone="warning">
      <Button label={t('permissions.openSettings')} isSmall onPress={openPermissionSettings} />
    </Notice>
  );
}
