import { listRunCards } from '@/cards/chat-cards';
import { ProgressCard } from '@/cards/ProgressCard';
import { ChatCardView } from '@/cards/registry';
import { ActionBar } from '@/components/ActionBar';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Group } from '@/components/Group';
import { Icon } from '@/components/Icon';
import { Markdown } from '@/components/Markdown';
import { RecordLoader } from '@/components/RecordLoader';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Eyebrow, Text } from '@/components/Text';
import { useIdParam } from '@/hooks/use-id-param';
import { useName } from '@/hooks/use-names';
import { type AgentRun, isRunActive, REFUSAL_PREFIX } from '@deskfolk/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRun } from './queries';
import { RunStatusBadge } from './RunStatusBadge';
import { RunTimeline } from './RunTimeline';

function TechnicalText({ title, text }: { title: string; text: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Group>
      <Row
        title={title}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size="small" color="muted" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Text variant="supporting" userSelect="text" paddingVertical="md">
          {text}
        </Text>
      )}
    </Group>
  );
}

function RunDetails({ run }: { run: AgentRun }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={useName(run.agentId)}
      actions={<RunStatusBadge run={run} />}
      isScrollable
      footer={
        <ActionBar isStacked>
          <Button
            variant="secondary"
            icon="chatbubbles-outline"
            label={t('runs.openChat')}
            onPress={() => router.dismissTo(`/chats/${run.chatId}`)}
          />
        </ActionBar>
      }
    >
      {run.request !== '' && <Text variant="headline">{run.request}</Text>}
      {listRunCards(run, { canRetry: true }).map((card) => (
        <ChatCardView key={card.key} card={card} />
      ))}
      {isRunActive(run.status) && <ProgressCard run={run} />}
      {run.resultText && !run.resultText.startsWith(REFUSAL_PREFIX) && (
        <Card>
          <Eyebrow>{t('results.result')}</Eyebrow>
          <Markdown text={run.resultText} />
        </Card>
      )}
      <Box gap="md">
        <Eyebrow>{t('runs.timeline')}</Eyebrow>
        <RunTimeline run={run} />
      </Box>
      {run.error && run.error !== run.errorCode && (
        <TechnicalText title={t('runs.errorDetails')} text={run.error} />
      )}
      {run.prompt !== '' && <TechnicalText title={t('runs.prompt')} text={run.prompt} />}
    </Screen>
  );
}

export function RunScreen() {
  return (
    <RecordLoader query={useRun(useIdParam())}>{(run) => <RunDetails run={run} />}</RecordLoader>
  );
}
