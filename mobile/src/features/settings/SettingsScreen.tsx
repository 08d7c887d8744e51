import { ChoiceRow } from '@/components/ChoiceRow';
import { Group } from '@/components/Group';
import { LinkRow } from '@/components/LinkRow';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { DeviceGroup } from '@/features/account/DeviceGroup';
import { updateSettings } from '@/features/account/queries';
import { confirmAndSignOut } from '@/features/account/sign-out';
import { useHasPermission } from '@/hooks/use-portal';
import { THEME_PREFERENCES, usePreferences } from '@/lib/preferences';
import { selectPortal } from '@/lib/session';
import { type Locale, localeSchema } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';

// Each language is named in itself, so that it can be found from any other.
const LOCALE_NAMES: Record<Locale, string> = { en: 'English', es: 'Español' };

export function SettingsScreen() {
  const { t, i18n } = useTranslation();
  const theme = usePreferences((preferences) => preferences.theme);
  const canUseAgents = useHasPermission('agents.use');

  return (
    <Screen title={t('settings.title')} isScrollable>
      <Group label={t('settings.preferences')}>
        {canUseAgents && <LinkRow icon="mark" title={t('settings.ai')} href="/settings/ai" />}
        <LinkRow
          icon="notifications-outline"
          title={t('notifications.title')}
          href="/settings/notifications"
        />
        <ChoiceRow
          icon="language-outline"
          label={t('settings.language')}
          value={localeSchema.parse(i18n.language)}
          options={localeSchema.options}
          getOptionLabel={(locale) => LOCALE_NAMES[locale]}
          onChange={(locale) => updateSettings({ locale })}
        />
        <ChoiceRow
          icon="contrast-outline"
          label={t('settings.theme')}
          value={theme}
          options={THEME_PREFERENCES}
          getOptionLabel={(option) => t(`themes.${option}`)}
          onChange={(option) => usePreferences.setState({ theme: option })}
        />
      </Group>
      <DeviceGroup />
      <Group>
        <LinkRow icon="person-outline" title={t('account.title')} href="/account" />
        <Row
          icon="swap-horizontal-outline"
          title={t('portals.switch')}
          hasChevron
          onPress={() => selectPortal(null)}
        />
        <Row
          icon="log-out-outline"
          title={t('account.signOut')}
          isDestructive
          onPress={confirmAndSignOut}
        />
      </Group>
    </Screen>
  );
}
