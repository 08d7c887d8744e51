import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { LinkRow } from '@/components/LinkRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { useAgents } from '@/features/agents/queries';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

export function AgentsScreen() {
  const { t } = useTranslation();
  const newAgent = { label: t('agents.new'), onPress: () => router.push('/admin/agents/new') };
  return (
    <Screen title={t('agents.title')} actions={<IconButton icon="add" {...newAgent} />}>
      <PagedList
        list={useAgents()}
        renderItem={(agent) => (
          <LinkRow
            leading={<Avatar name={agent.name} isAgent />}
            title={agent.name}
            subtitle={agent.description}
            trailing={!agent.enabled && <Badge tone="neutral" label={t('common.off')} />}
            href={`/admin/agents/${agent.id}`}
          />
        )}
        empty={{ icon: 'mark', message: t('agents.empty'), action: newAgent }}
      />
    </Screen>
  );
}
