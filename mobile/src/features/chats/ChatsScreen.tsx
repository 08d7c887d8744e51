import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { FilterBar } from '@/components/SegmentedControl';
import { SupportingText } from '@/components/Text';
import { useDateFormat } from '@/hooks/use-date-format';
import { useName } from '@/hooks/use-names';
import { useHasPermission } from '@/hooks/use-portal';
import { type ListState, useRouteList } from '@/hooks/use-route-query';
import { flattenMarkdown, joinDetails } from '@/lib/text';
import type { Chat, MessageMatch } from '@deskfolk/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatRow } from './ChatRow';

const CHAT_FILTERS = ['all', 'team', 'agent'] as const;

function MessageMatchRow({ match }: { match: MessageMatch }) {
  const { formatRecent } = useDateFormat();
  return (
    <Row
      title={joinDetails(match.chatTitle, useName(match.authorId))}
      subtitle={flattenMarkdown(match.text)}
      trailing={<SupportingText>{formatRecent(match.createdAt)}</SupportingText>}
      onPress={() => router.push(`/chats/${match.chatId}/excerpt/${match.seq}`)}
    />
  );
}

/** The matching chats, followed by the matching messages. */
function useChatsAndMessages(
  kind: Chat['kind'] | undefined,
  search: string | undefined,
): ListState<Chat | MessageMatch> {
  const chats = useRouteList('listChats', { query: { kind, search } });
  const matches = useRouteList(
    'searchMessages',
    { query: { search } },
    { enabled: search !== undefined },
  );
  if (!search || !chats.data || chats.loadMore) return chats;
  return { ...matches, data: matches.data && [...chats.data, ...matches.data] };
}

export function ChatsScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const [filter, setFilter] = useState<(typeof CHAT_FILTERS)[number]>('all');
  const list = useChatsAndMessages(filter === 'all' || search ? undefined : filter, search);
  const newChat = useHasPermission('chats.write') && {
    label: t('chats.new'),
    onPress: () => router.push('/chats/new'),
  };

  return (
    <Screen
      kind="tab"
      title={t('tabs.chats')}
      actions={newChat && <IconButton icon="create-outline" {...newChat} />}
    >
      <SearchField label={t('chats.search')} onSearch={setSearch} />
      {!search && (
        <FilterBar
          label={t('common.show')}
          value={filter}
          options={CHAT_FILTERS}
          getOptionLabel={(option) => t(`chatFilters.${option}`)}
          onChange={setFilter}
        />
      )}
      <PagedList
        list={list}
        search={search}
        renderItem={(item) =>
          'seq' in item ? <MessageMatchRow match={item} /> : <ChatRow chat={item} />
        }
        empty={{ icon: 'chatbubbles-outline', message: t('chats.empty'), action: newChat }}
      />
    </Screen>
  );
}
