import { Group } from '@/components/Group';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SwitchRow } from '@/components/SwitchRow';
import { updateSettings, useSettings } from '@/features/account/queries';
import { usePermissions } from '@/hooks/use-portal';
import { NOTIFICATION_RULES, notificationKindSchema } from '@deskfolk/contract';
import { xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const permissions = usePermissions();
  const kinds = notificationKindSchema.options.filter((kind) =>
    permissions.includes(NOTIFICATION_RULES[kind].permission),
  );
  return (
    <Screen title={t('notifications.title')} isScrollable>
      <QueryView query={useSettings()}>
        {({ mutedNotificationKinds, mailWhenAway }) => (
          <>
            <Group label={t('settings.notifyAbout')}>
              {kinds.map((kind) => (
                <SwitchRow
                  key={kind}
                  title={t(`notificationKinds.${kind}`)}
                  value={!mutedNotificationKinds.includes(kind)}
                  onChange={() =>
                    updateSettings({ mutedNotificationKinds: xor(mutedNotificationKinds, [kind]) })
                  }
                />
              ))}
            </Group>
            <Group note={t('settings.mailHint')}>
              <SwitchRow
                title={t('settings.mail')}
                value={mailWhenAway}
                onChange={(value) => updateSettings({ mailWhenAway: value })}
              />
            </Group>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
