import { WIDGET_CARDS } from '@/cards/registry';
import { Button } from '@/components/Button';
import { Empty } from '@/components/Empty';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SPACE } from '@/constants/theme';
import { useUsableAgents } from '@/features/agents/queries';
import { InboxButton } from '@/features/notifications/InboxButton';
import { PortalSwitcher } from '@/features/portals/PortalSwitcher';
import { useActiveProjects } from '@/features/projects/queries';
import { listProposedActions, useWaitingRuns } from '@/features/runs/queries';
import { useAction } from '@/hooks/use-action';
import { useName } from '@/hooks/use-names';
import { refetchQueries } from '@/lib/query/client';
import { joinDetails } from '@/lib/text';
import type { AgentRun, WidgetType } from '@deskfolk/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView } from 'react-native';
import { HomeDock } from './HomeDock';
import { replaceWidgets, useAvailableWidgetTypes, useWidgetTypes } from './queries';

const MAX_BANNER_COUNT = 3;

function ApprovalBanner({ run }: { run: AgentRun }) {
  const { t } = useTranslation();
  const agentName = useName(run.agentId);
  const project = useActiveProjects().data?.find(({ id }) => id === run.projectId);
  return (
    <Notice
      icon="shield-checkmark"
      tone="review"
      title={t('home.waitingCount', { count: listProposedActions(run).length })}
      message={joinDetails(agentName, project?.name)}
      trailing={
        <Button isSmall label={t('home.review')} onPress={() => router.push(`/runs/${run.id}`)} />
      }
    />
  );
}

function Widgets({ types }: { types: WidgetType[] }) {
  const { t } = useTranslation();
  const availableTypes = useAvailableWidgetTypes();
  if (types.length === 0) {
    return (
      <Empty
        icon="grid-outline"
        message={t('home.empty')}
        action={
          availableTypes.length > 0 && {
            label: t('home.addDefaults'),
            onPress: () => replaceWidgets(availableTypes),
          }
        }
      />
    );
  }
  return types.map((type) => {
    const WidgetComponent = WIDGET_CARDS[type];
    return <WidgetComponent key={type} />;
  });
}

export function HomeScreen() {
  const { t } = useTranslation();
  const [agent] = useUsableAgents();
  const waitingRuns = useWaitingRuns().data ?? [];
  const [refresh, isRefreshing] = useAction(() => refetchQueries({}));

  return (
    <Screen
      kind="tab"
      title={<PortalSwitcher />}
      actions={
        <>
          <InboxButton />
          <IconButton
            icon="options-outline"
            label={t('home.editWidgets')}
            onPress={() => router.push('/widgets')}
          />
        </>
      }
      footer={agent && <HomeDock agent={agent} />}
    >
      <ScrollView
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          paddingHorizontal: SPACE.lg,
          paddingVertical: SPACE.md,
          gap: SPACE.md,
        }}
      >
        {agent &&
          waitingRuns
            .slice(0, MAX_BANNER_COUNT)
            .map((run) => <ApprovalBanner key={run.id} run={run} />)}
        <QueryView query={useWidgetTypes()}>{(types) => <Widgets types={types} />}</QueryView>
      </ScrollView>
    </Screen>
  );
}
