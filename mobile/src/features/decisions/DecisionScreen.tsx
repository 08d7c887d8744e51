import { FieldChangeList } from '@/cards/FieldChangeList';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Group } from '@/components/Group';
import { QueryView } from '@/components/QueryView';
import { RecordLoader } from '@/components/RecordLoader';
import { Screen } from '@/components/Screen';
import { Eyebrow, SupportingText, Text } from '@/components/Text';
import { TimelineEntry } from '@/components/Timeline';
import { MemberRow } from '@/features/people/MemberRow';
import { useDateFormat } from '@/hooks/use-date-format';
import { useIdParam } from '@/hooks/use-id-param';
import { useNames } from '@/hooks/use-names';
import { useRouteList } from '@/hooks/use-route-query';
import { joinDetails } from '@/lib/text';
import { type Decision, type DecisionHistory, listReferencedUserIds } from '@deskfolk/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DecisionStatusBadge } from './DecisionStatusBadge';
import { useDecision } from './queries';

function HistoryEntry({ entry }: { entry: DecisionHistory }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const { changes, changedBy, agentId, version } = entry;
  const getName = useNames([
    changedBy,
    agentId,
    ...listReferencedUserIds(changes.before),
    ...listReferencedUserIds(changes.after),
  ]);
  const name = agentId
    ? t('agents.forRequester', { name: getName(agentId), requester: getName(changedBy) })
    : getName(changedBy);
  return (
    <TimelineEntry
      title={
        changes.before ? t('decisions.editedBy', { name }) : t('decisions.recordedBy', { name })
      }
      detail={joinDetails(formatDateTime(entry.changedAt), t('decisions.version', { version }))}
      isLast={version === 1}
    >
      <FieldChangeList changes={changes} getName={getName} />
    </TimelineEntry>
  );
}

function DecisionDetails({ decision }: { decision: Decision }) {
  const { t } = useTranslation();
  const history = useRouteList('listDecisionHistory', { params: { id: decision.id }, query: {} });
  return (
    <Screen
      title={t('decisions.decision')}
      isScrollable
      actions={
        decision.canEdit && (
          <Button
            variant="link"
            label={t('common.edit')}
            onPress={() => router.push(`/decisions/${decision.id}/edit`)}
          />
        )
      }
    >
      <Box gap="sm" alignItems="flex-start">
        <DecisionStatusBadge decision={decision} />
        <Text variant="topBar" userSelect="text">
          {decision.statement}
        </Text>
        <SupportingText>
          {joinDetails(decision.projectName, t('decisions.version', { version: decision.version }))}
        </SupportingText>
      </Box>
      <Group label={t('fields.participantIds')}>
        {decision.participantIds.map((id) => (
          <MemberRow key={id} userId={id} />
        ))}
      </Group>
      <Box gap="md">
        <Eyebrow>{t('decisions.history')}</Eyebrow>
        <QueryView query={history}>
          {(entries) => (
            <Box>
              {entries.map((entry) => (
                <HistoryEntry key={entry.id} entry={entry} />
              ))}
            </Box>
          )}
        </QueryView>
        {history.loadMore && (
          <Button variant="link" label={t('common.showMore')} onPress={history.loadMore} />
        )}
      </Box>
    </Screen>
  );
}

export function DecisionScreen() {
  return (
    <RecordLoader query={useDecision(useIdParam())}>
      {(decision) => <DecisionDetails decision={decision} />}
    </RecordLoader>
  );
}
