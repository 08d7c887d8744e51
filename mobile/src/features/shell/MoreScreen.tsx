import { MemberAvatar } from '@/components/Avatar';
import { Counter } from '@/components/Counter';
import { Group } from '@/components/Group';
import { LinkRow } from '@/components/LinkRow';
import { Screen } from '@/components/Screen';
import { RESOURCE_ICONS } from '@/constants/icons';
import { useAccount } from '@/features/account/queries';
import { usePendingRequests } from '@/features/admin/queries';
import { usePermissions } from '@/hooks/use-portal';
import { useTranslation } from 'react-i18next';

export function MoreScreen() {
  const { t } = useTranslation();
  const account = useAccount().data;
  const permissions = usePermissions();
  const pendingRequestCount = usePendingRequests().totalCount;

  return (
    <Screen kind="tab" title={t('tabs.more')} isScrollable>
      <Group>
        {account && (
          <LinkRow
            leading={<MemberAvatar id={account.id} />}
            title={account.displayName}
            subtitle={account.email}
            href="/account"
          />
        )}
      </Group>
      <Group label={t('more.work')}>
        {(['files', 'decisions', 'people', 'integrations'] as const)
          .filter((section) => permissions.includes(`${section}.read`))
          .map((section) => (
            <LinkRow
              key={section}
              icon={RESOURCE_ICONS[section]}
              title={t(`resources.${section}`)}
              href={`/${section}`}
            />
          ))}
      </Group>
      <Group label={t('more.manage')}>
        <LinkRow icon="settings-outline" title={t('settings.title')} href="/settings" />
        {permissions.includes('admin') && (
          <LinkRow
            icon="shield-checkmark-outline"
            title={t('admin.title')}
            trailing={<Counter count={pendingRequestCount} />}
            href="/admin"
          />
        )}
      </Group>
    </Screen>
  );
}
