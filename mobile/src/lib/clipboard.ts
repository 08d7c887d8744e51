import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';
import { i18n } from './i18n';
import { showToast } from './toast';

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  showToast({ message: i18n.t('common.copied') });
}

/** Most desktop browsers have no share sheet. */
export const CAN_SHARE_TEXT = Platform.OS !== 'web' || 'share' in navigator;

export async function shareText(message: string): Promise<void> {
  await Share.share({ message }).catch((error: unknown) => {
    const isDismissed = error instanceof Error && error.name === 'AbortError';
    if (!isDismissed) throw error;
  });
}
