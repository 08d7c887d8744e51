import { MemberAvatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/Row';
import type { Tone } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import { useName } from '@/hooks/use-names';
import { joinDetails } from '@/lib/text';
import type { AgentRun, RunStatus } from '@deskfolk/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useIsRunSilent } from './use-is-run-silent';

const STATUS_TONES: Record<RunStatus, Tone> = {
  queued: 'neutral',
  running: 'review',
  awaiting_approval: 'review',
  done: 'success',
  failed: 'danger',
  cancelled: 'neutral',
};

export function RunStatusBadge({ run }: { run: AgentRun }) {
  const { t } = useTranslation();
  const status = useIsRunSilent(run) ? 'failed' : run.status;
  return <Badge tone={STATUS_TONES[status]} label={t(`runStatuses.${status}`)} />;
}

export function RunRow({ run }: { run: AgentRun }) {
  const { formatRecent } = useDateFormat();
  const agentName = useName(run.agentId);
  return (
    <Row
      leading={<MemberAvatar id={run.agentId} size="medium" />}
      title={run.request}
      subtitle={joinDetails(agentName, formatRecent(run.startedAt))}
      trailing={<RunStatusBadge run={run} />}
      onPress={() => router.push(`/runs/${run.id}`)}
    />
  );
}
