import { MemberAvatar } from '@/components/Avatar';
import { Box, Inline } from '@/components/Box';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Markdown } from '@/components/Markdown';
import { Pulse } from '@/components/Pulse';
import { Text } from '@/components/Text';
import { SIZES } from '@/constants/theme';
import { useLiveRuns } from '@/features/runs/live-runs';
import { cancelRun } from '@/features/runs/queries';
import { useIsRunSilent } from '@/features/runs/use-is-run-silent';
import { useUserId } from '@/lib/session';
import type { AgentRun } from '@deskfolk/contract';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { ChatCardProps } from './chat-cards';
import { InterruptionCard } from './InterruptionCard';

function describeProgress(t: TFunction, run: AgentRun, isWriting: boolean): string {
  if (run.status === 'queued') return t('cards.queued');
  if (isWriting) return t('cards.writing');
  const lastStep = run.steps.at(-1);
  const isReading =
    lastStep?.type === 'read' && run.actions.every((action) => action.createdAt < lastStep.at);
  return isReading ? t(`reading.${lastStep.recordType}`) : t('cards.working');
}

export function ProgressCard({ run }: ChatCardProps['progress']) {
  const { t } = useTranslation();
  const isRequester = useUserId() === run.requestedBy;
  const streamedText = useLiveRuns((live) => live.streamedTextsByRunId[run.id]?.trim());
  if (useIsRunSilent(run)) return <InterruptionCard run={run} canRetry />;

  return (
    <Box gap="xs">
      {streamedText ? (
        <Card>
          <Markdown text={streamedText} />
        </Card>
      ) : null}
      <Inline gap="md" minHeight={SIZES.touchTarget}>
        <Pulse>
          <MemberAvatar id={run.agentId} size="small" />
        </Pulse>
        <Text role="status" color="muted" flex={1}>
          {describeProgress(t, run, Boolean(streamedText))}
        </Text>
        {isRequester && (
          <Button
            variant="secondary"
            isSmall
            icon="stop"
            label={t('cards.stop')}
            onPress={() => cancelRun(run)}
          />
        )}
      </Inline>
    </Box>
  );
}
