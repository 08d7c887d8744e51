import { useSettings } from '@/features/account/queries';
import { usePortals } from '@/hooks/use-portal';
import { signOutOfPortal } from '@/lib/auth/session-lifecycle';
import { i18n } from '@/lib/i18n';
import { sendMutation } from '@/lib/mutation';
import { getSessionScope } from '@/lib/session';
import { showErrorToast } from '@/lib/toast';
import { useCalendars } from 'expo-localization';
import { useEffect, useEffectEvent } from 'react';

/** Applies the account's language, reports the device's time zone and leaves suspended portals. */
export function AccountSync() {
  const { locale, timeZone: savedTimeZone } = useSettings().data ?? {};
  const [{ timeZone: deviceTimeZone }] = useCalendars();
  const portals = usePortals().data;

  useEffect(() => {
    if (locale) void i18n.changeLanguage(locale);
  }, [locale]);

  // A change of the saved zone is not a trigger, or two devices would overwrite each other forever.
  const hasSettings = savedTimeZone !== undefined;
  const reportTimeZone = useEffectEvent((timeZone: string) => {
    if (timeZone !== savedTimeZone) {
      sendMutation('updateSettings', { body: { timeZone } }).catch(showErrorToast);
    }
  });
  useEffect(() => {
    if (hasSettings && deviceTimeZone) reportTimeZone(deviceTimeZone);
  }, [hasSettings, deviceTimeZone]);

  useEffect(() => {
    for (const portal of portals ?? []) {
      if (portal.membershipStatus === 'suspended') {
        signOutOfPortal({ ...getSessionScope(), portalId: portal.id });
      }
    }
  }, [portals]);

  return null;
}
