import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { FilterBar } from '@/components/SegmentedControl';
import { useUsableAgents } from '@/features/agents/queries';
import { useRouteList } from '@/hooks/use-route-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RunRow } from './RunRow';

const RUN_FILTERS = ['all', 'waiting'] as const;

export function RunsScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof RUN_FILTERS)[number]>('all');
  const canAskAgent = useUsableAgents().length > 0;
  const list = useRouteList('listRuns', {
    query: { status: filter === 'waiting' ? 'awaiting_approval' : undefined },
  });
  return (
    <Screen title={t('runs.listTitle')}>
      <FilterBar
        label={t('common.show')}
        value={filter}
        options={RUN_FILTERS}
        getOptionLabel={(option) => t(`runFilters.${option}`)}
        onChange={setFilter}
      />
      <PagedList
        list={list}
        renderItem={(run) => <RunRow run={run} />}
        empty={
          filter === 'waiting'
            ? { icon: 'shield-checkmark-outline', message: t('runs.nothingWaits') }
            : {
                icon: 'mark',
                message: t('runs.empty'),
                action: canAskAgent && {
                  label: t('agents.ask'),
                  onPress: () => router.push('/chats/new'),
                },
              }
        }
      />
    </Screen>
  );
}
