import { Counter } from '@/components/Counter';
import { Group } from '@/components/Group';
import { LinkRow } from '@/components/LinkRow';
import { Screen } from '@/components/Screen';
import { SupportingText } from '@/components/Text';
import { RESOURCE_ICONS } from '@/constants/icons';
import { usePortal } from '@/hooks/use-portal';
import { useTranslation } from 'react-i18next';
import { usePendingRequests } from './queries';

export function AdminScreen() {
  const { t } = useTranslation();
  const portal = usePortal();
  const { totalCount } = usePendingRequests();
  return (
    <Screen title={t('admin.title')} isScrollable>
      <Group label={t('resources.people')}>
        <LinkRow
          icon="person-add-outline"
          title={t('admin.requests')}
          trailing={<Counter count={totalCount} />}
          href="/admin/requests"
        />
        <LinkRow icon="people-outline" title={t('fields.memberIds')} href="/admin/members" />
        {portal?.permissions.includes('people.read') && (
          <LinkRow
            icon="git-network-outline"
            title={t('departments.title')}
            href="/admin/departments"
          />
        )}
      </Group>
      <Group label={t('admin.portal')}>
        <LinkRow
          icon="business-outline"
          title={t('admin.nameAndCode')}
          trailing={<SupportingText>{portal?.code}</SupportingText>}
          href="/admin/portal"
        />
        <LinkRow icon="toggle-outline" title={t('fields.enabledSections')} href="/admin/sections" />
        <LinkRow icon="mark" title={t('agents.title')} href="/admin/agents" />
        <LinkRow
          icon={RESOURCE_ICONS.integrations}
          title={t('resources.integrations')}
          href="/admin/integrations"
        />
        <LinkRow icon="list-outline" title={t('activity.title')} href="/admin/activity" />
      </Group>
    </Screen>
  );
}
