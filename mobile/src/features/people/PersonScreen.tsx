import { ActionBar } from '@/components/ActionBar';
import { MemberAvatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Group } from '@/components/Group';
import { PageHeading } from '@/components/PageHeading';
import { RecordLoader } from '@/components/RecordLoader';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import type { IconName } from '@/constants/icons';
import { useIdParam } from '@/hooks/use-id-param';
import { usePermissions } from '@/hooks/use-portal';
import { useRouteList, useRouteQuery } from '@/hooks/use-route-query';
import { copyText } from '@/lib/clipboard';
import { sendMutation } from '@/lib/mutation';
import { openRecord } from '@/lib/navigation';
import { useUserId } from '@/lib/session';
import { joinDetails } from '@/lib/text';
import { emailSchema, LIMITS, type User } from '@deskfolk/contract';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MemberRow } from './MemberRow';
import { useDepartments } from './queries';

function classifyContact(value: string): { icon: IconName; url?: string } {
  if (emailSchema.safeParse(value).success) return { icon: 'mail-outline', url: `mailto:${value}` };
  if (/^\+?[\d\s().-]{7,}$/.test(value)) {
    return { icon: 'call-outline', url: `tel:${value.replace(/[^\d+]/g, '')}` };
  }
  if (/^https?:\/\/\S+$/i.test(value)) return { icon: 'link-outline', url: value };
  return { icon: 'information-circle-outline' };
}

function ContactRow({ label, value }: { label: string; value: string }) {
  const { icon, url } = classifyContact(value);
  return (
    <Row
      icon={icon}
      title={value}
      subtitle={label}
      onPress={() => (url ? openURL(url) : copyText(value))}
    />
  );
}

function EmployeeCard({ person }: { person: User }) {
  const { t } = useTranslation();
  const permissions = usePermissions();
  const canMessage = useUserId() !== person.id && permissions.includes('chats.write');
  const department = useDepartments().data?.find(({ id }) => id === person.departmentId);
  const reports =
    useRouteList('listPeople', { query: { managerId: person.id, limit: LIMITS.maxPageSize } })
      .data ?? [];

  async function openDirectChat(): Promise<void> {
    openRecord('chat', (await sendMutation('createChat', { body: { memberIds: [person.id] } })).id);
  }
  return (
    <Screen
      title={null}
      isScrollable
      actions={
        permissions.includes('admin') && (
          <Button
            variant="link"
            label={t('common.edit')}
            onPress={() => router.push(`/admin/members/${person.id}`)}
          />
        )
      }
      footer={
        canMessage && (
          <ActionBar isStacked>
            <Button
              icon="chatbubble-outline"
              label={t('people.message')}
              onPress={openDirectChat}
            />
          </ActionBar>
        )
      }
    >
      <MemberAvatar id={person.id} size="huge" />
      <PageHeading
        title={person.displayName}
        subtitle={joinDetails(person.title, department?.name)}
      />
      <Group label={t('people.contact')}>
        <ContactRow label={t('people.email')} value={person.email} />
        {Object.entries(person.contactFields).map(([label, value]) => (
          <ContactRow key={label} label={label} value={value} />
        ))}
      </Group>
      <Group label={t('fields.managerId')}>
        {person.managerId && <MemberRow userId={person.managerId} />}
      </Group>
      <Group label={t('people.reports')}>
        {reports.map((report) => (
          <MemberRow key={report.id} userId={report.id} subtitle={report.title} />
        ))}
      </Group>
    </Screen>
  );
}

export function PersonScreen() {
  const query = useRouteQuery('getPerson', { params: { id: useIdParam() } });
  return <RecordLoader query={query}>{(person) => <EmployeeCard person={person} />}</RecordLoader>;
}
