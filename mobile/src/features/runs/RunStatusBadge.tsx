import { Badge } from '@/components/Badge';
import type { Tone } from '@/constants/theme';
import type { AgentRun, RunStatus } from '@deskfolk/contract';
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
