import { Counter } from '@/components/Badge';
import { Group } from '@/components/Group';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SupportingText } from '@/components/Text';
import { RESOURCE_ICONS } from '@/constants/icons';
import { usePortal } from '@/hooks/use-portal';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { usePendingRequests } from './queries';

export function AdminScreen() {
  const { t } = useTranslation();
  const portal = usePortal();
  const { totalCount } = usePendingRequests();
  return (
    <Screen title={t('admin.title')} isScrollable>
      <Group label={t('resources.people')}>
        <Row
          icon="person-add-outline"
          title={t('admin.requests')}
          trailing={<Counter count={totalCount} />}
          hasChevron
          onPress={() => router.push('/admin/requests')}
        />
        <Row
          icon="people-outline"
          title={t('fields.memberIds')}
          hasChevron
          onPress={() => router.push('/admin/members')}
        />
        {portal?.permissions.includes('people.read') && (
          <Row
            icon="git-network-outline"
            title={t('departments.title')}
            hasChevron
            onPress={() => router.push('/admin/departments')}
          />
        )}
      </Group>
      <Group label={t('admin.portal')}>
        <Row
          icon="business-outline"
          title={t('admin.nameAndCode')}
          trailing={<SupportingText>{portal?.code}</SupportingText>}
          hasChevron
          onPress={() => router.push('/admin/portal')}
        />
        <Row
          icon="toggle-outline"
          title={t('fields.enabledSections')}
          hasChevron
          onPress={() => router.push('/admin/sections')}
        />
        <Row
          icon="mark"
          title={t('agents.title')}
          hasChevron
          onPress={() => router.push('/admin/agents')}
        />
        <Row
          icon={RESOURCE_ICONS.integrations}
          title={t('resources.integrations')}
          hasChevron
          onPress={() => router.push('/admin/integrations')}
        />
        <Row
          icon="list-outline"
          title={t('activity.title')}
          hasChevron
          onPress={() => router.push('/admin/activity')}
        />
      </Group>
    </Screen>
  );
}
