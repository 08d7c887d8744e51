import type { Notifier } from '@/lib/services';
import { joinDetails } from '@/lib/text';
import { showErrorToast, showToast } from '@/lib/toast';
import type { Notification } from '@deskfolk/contract';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { openNotification } from './open-notification';

/** Shows what the entry point's `Notifier` receives, unless that record is on screen. */
export function InAppNotices({ notifier }: { notifier: Notifier }) {
  const { t } = useTranslation();
  const pathname = usePathname();

  const showNotice = useEffectEvent((notification: Notification) => {
    if (pathname.includes(notification.refId)) return;
    showToast({
      message: joinDetails(t(`notificationKinds.${notification.kind}`), notification.title),
      action: {
        label: t('common.open'),
        onPress: () => openNotification(notification).catch(showErrorToast),
      },
    });
  });
  useEffect(() => notifier.onReceive((notification) => showNotice(notification)), [notifier]);

  return null;
}
