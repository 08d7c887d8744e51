import { MemberAvatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { LinkRow } from '@/components/LinkRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useRouteList } from '@/hooks/use-route-query';
import type { Membership } from '@deskfolk/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useInvitationAction } from './use-invitation-action';

function MembershipRow({ member }: { member: Membership }) {
  const { t } = useTranslation();
  const roleBadge = member.role === 'admin' && <Badge tone="review" label={t('roles.admin')} />;
  return (
    <LinkRow
      leading={<MemberAvatar id={member.userId} />}
      title={member.displayName}
      subtitle={member.email}
      trailing={
        member.status === 'suspended' ? (
          <Badge tone="danger" label={t('members.suspended')} />
        ) : (
          roleBadge
        )
      }
      href={`/admin/members/${member.userId}`}
    />
  );
}

export function MembersScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const { label, onPress } = useInvitationAction();
  return (
    <Screen
      title={t('fields.memberIds')}
      actions={<IconButton icon="link-outline" label={label} onPress={onPress} />}
    >
      <SearchField label={t('people.search')} onSearch={setSearch} />
      <PagedList
        list={useRouteList('listMembers', { query: { search } })}
        search={search}
        renderItem={(member) => <MembershipRow member={member} />}
        empty={{ icon: 'people-outline', message: t('people.onlyYou') }}
      />
    </Screen>
  );
}
