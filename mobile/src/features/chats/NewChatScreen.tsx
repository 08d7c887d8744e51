import { Avatar, IconAvatar, MemberAvatar } from '@/components/Avatar';
import { PagedList } from '@/components/PagedList';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Separated } from '@/components/Separated';
import { ListHeading } from '@/components/Text';
import { openAgentChat, useUsableAgents } from '@/features/agents/queries';
import { ProjectSheet } from '@/features/projects/ProjectSheet';
import { useActiveProjects } from '@/features/projects/queries';
import { useRouteList } from '@/hooks/use-route-query';
import { sendMutation } from '@/lib/mutation';
import { useUserId } from '@/lib/session';
import type { Agent, RouteRequest } from '@deskfolk/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

async function createAndOpenChat(body: RouteRequest<'createChat'>['body']): Promise<void> {
  const chat = await sendMutation('createChat', { body });
  router.replace(`/chats/${chat.id}`);
}

function AgentRow({ agent }: { agent: Agent }) {
  const { t } = useTranslation();
  const [isChoosingProject, setIsChoosingProject] = useState(false);
  const hasProjects = Boolean(useActiveProjects().data?.length);
  const openChat = async (projectId: string | null) =>
    router.replace(`/chats/${await openAgentChat(agent.id, projectId)}`);
  return (
    <>
      <Row
        leading={<Avatar name={agent.name} isAgent />}
        title={agent.name}
        subtitle={agent.description}
        onPress={() => (hasProjects ? setIsChoosingProject(true) : openChat(null))}
      />
      {isChoosingProject && (
        <ProjectSheet
          title={t('chats.aboutProject')}
          noneLabel={t('projects.none')}
          onSelect={openChat}
          onClose={() => setIsChoosingProject(false)}
        />
      )}
    </>
  );
}

export function NewChatScreen() {
  const { t } = useTranslation();
  const userId = useUserId();
  const [search, setSearch] = useState<string>();
  const people = useRouteList('listNames', { query: { search } });
  const agents = useUsableAgents().filter((agent) =>
    agent.name.toLowerCase().includes(search?.toLowerCase() ?? ''),
  );

  return (
    <Screen title={t('chats.new')}>
      <SearchField label={t('chats.searchRecipients')} onSearch={setSearch} />
      <PagedList
        list={{ ...people, data: people.data?.filter((person) => person.id !== userId) }}
        search={search}
        header={
          <>
            {agents.length > 0 && <ListHeading>{t('agents.title')}</ListHeading>}
            <Separated>
              {agents.map((agent) => (
                <AgentRow key={agent.id} agent={agent} />
              ))}
            </Separated>
            <ListHeading>{t('resources.people')}</ListHeading>
            {!search && (
              <Row
                leading={<IconAvatar icon="people-outline" />}
                title={t('chats.newGroup')}
                hasChevron
                onPress={() => router.replace('/chats/new-group')}
              />
            )}
          </>
        }
        renderItem={(person) => (
          <Row
            leading={<MemberAvatar id={person.id} />}
            title={person.displayName}
            onPress={() => createAndOpenChat({ memberIds: [person.id] })}
          />
        )}
        empty={{ icon: 'people-outline', message: t('people.onlyYou') }}
      />
    </Screen>
  );
}
