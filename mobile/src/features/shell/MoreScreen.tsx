import { MemberAvatar } from '@/components/Avatar';
import { Counter } from '@/components/Badge';
import { Group } from '@/components/Group';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { RESOURCE_ICONS } from '@/constants/icons';
import { useAccount } from '@/features/account/queries';
import { usePendingRequests } from '@/features/admin/queries';
import { usePermissions } from '@/hooks/use-portal';
import { router } from 'expo-router';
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
          <Row
            leading={<MemberAvatar id={account.id} />}
            title={account.displayName}
            subtitle={account.email}
            hasChevron
            onPress={() => router.push('/account')}
          />
        )}
      </Group>
      <Group label={t('more.work')}>
        {(['files', 'decisions', 'people', 'integrations'] as const)
          .filter((section) => permissions.includes(`${section}.read`))
          .map((section) => (
            <Row
              key={section}
              icon={RESOURCE_ICONS[section]}
              title={t(`resources.${section}`)}
              hasChevron
              onPress={() => router.push(`/${section}`)}
            />
          ))}
      </Group>
      <Group label={t('more.manage')}>
        <Row
          icon="settings-outline"
          title={t('settings.title')}
          hasChevron
          onPress={() => router.push('/settings')}
        />
        {permissions.includes('admin') && (
          <Row
            icon="shield-checkmark-outline"
            title={t('admin.title')}
            trailing={<Counter count={pendingRequestCount} />}
            hasChevron
            onPress={() => router.push('/admin')}
          />
        )}
      </Group>
    </Screen>
  );
}
