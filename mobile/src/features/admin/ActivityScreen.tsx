import { Box } from '@/components/Box';
import { Chip, ChipBar } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SPACE } from '@/constants/theme';
import { PeoplePicker } from '@/features/people/PeoplePicker';
import { useNames } from '@/hooks/use-names';
import { useRouteList } from '@/hooks/use-route-query';
import { joinDetails } from '@/lib/text';
import type { ActivityKind } from '@deskfolk/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityRow } from './ActivityRow';

const KIND_FILTERS = {
  all: undefined,
  actions: ['action_approved', 'action_automatic', 'action_rejected', 'action_failed'],
  refusals: ['action_refused'],
  undos: ['action_undone'],
  agents: ['agent_created', 'agent_updated'],
  people: [
    'request_approved',
    'request_rejected',
    'member_updated',
    'member_suspended',
    'member_restored',
    'member_deleted',
  ],
} satisfies Record<string, ActivityKind[] | undefined>;

type FilterName = keyof typeof KIND_FILTERS;

export function ActivityScreen() {
  const { t } = useTranslation();
  const { agentId } = useLocalSearchParams<{ agentId?: string }>();
  const [filterName, setFilterName] = useState<FilterName>('all');
  const [userId, setUserId] = useState<string>();
  const [isChoosingPerson, setIsChoosingPerson] = useState(false);
  const getName = useNames([agentId, userId]);
  const list = useRouteList('listActivity', {
    query: { agentId, userId, kinds: KIND_FILTERS[filterName] },
  });
  const personLabel = t('activity.filterByPerson');

  return (
    <Screen
      title={joinDetails(t('activity.title'), getName(agentId), getName(userId))}
      actions={
        <IconButton
          icon={userId ? 'person' : 'person-outline'}
          label={personLabel}
          onPress={() => setIsChoosingPerson(true)}
        />
      }
      toolbar={
        <ChipBar role="tablist">
          {(Object.keys(KIND_FILTERS) as FilterName[]).map((name) => (
            <Chip
              key={name}
              label={t(`activityFilters.${name}`)}
              isSelected={name === filterName}
              onPress={() => setFilterName(name)}
            />
          ))}
        </ChipBar>
      }
    >
      <PagedList
        list={list}
        hasDividers={false}
        header={<Box height={SPACE.lg} />}
        renderItem={(entry) => <ActivityRow entry={entry} />}
        empty={{ icon: 'list-outline', message: t('activity.empty') }}
      />
      {isChoosingPerson && (
        <PeoplePicker
          isSingle
          title={personLabel}
          initialIds={userId ? [userId] : []}
          onSelect={([id]) => setUserId(id)}
          onClose={() => setIsChoosingPerson(false)}
        />
      )}
    </Screen>
  );
}
