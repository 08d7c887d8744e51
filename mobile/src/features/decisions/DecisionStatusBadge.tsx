import { Badge, PendingBadge } from '@/components/Badge';
import type { Tone } from '@/constants/theme';
import type { WithPending } from '@/hooks/use-pending-records';
import type { Decision } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';

const STATUS_TONES: Record<Decision['status'], Tone> = {
  proposed: 'review',
  accepted: 'success',
  superseded: 'neutral',
  rejected: 'danger',
};

export function DecisionStatusBadge({ decision }: { decision: WithPending<Decision> }) {
  const { t } = useTranslation();
  return decision.isPending ? (
    <PendingBadge />
  ) : (
    <Badge tone={STATUS_TONES[decision.status]} label={t(`statuses.${decision.status}`)} />
  );
}
