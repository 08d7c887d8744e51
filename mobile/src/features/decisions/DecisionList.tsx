import { Badge, PendingBadge } from '@/components/Badge';
import type { ButtonProps } from '@/components/Button';
import { PagedList } from '@/components/PagedList';
import { Row } from '@/components/Row';
import { RESOURCE_ICONS } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import type { WithPending } from '@/hooks/use-pending-records';
import { useHasPermission } from '@/hooks/use-portal';
import { openRecord } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';
import type { Decision } from '@deskfolk/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDecisions } from './queries';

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

export function DecisionRow({ decision }: { decision: Decision }) {
  const { t } = useTranslation();
  return (
    <Row
      title={decision.statement}
      subtitle={joinDetails(
        decision.projectName,
        t('decisions.version', { version: decision.version }),
      )}
      trailing={<DecisionStatusBadge decision={decision} />}
      onPress={() => openRecord('decision', decision.id)}
    />
  );
}

export function useNewDecisionAction(projectId: string | undefined) {
  const { t } = useTranslation();
  return (
    useHasPermission('decisions.write') && {
      label: t('decisions.new'),
      onPress: () => router.push({ pathname: '/decisions/new', params: { projectId } }),
    }
  );
}

export function DecisionList({
  projectId,
  emptyAction,
}: {
  projectId?: string;
  emptyAction?: ButtonProps | false;
}) {
  const { t } = useTranslation();
  return (
    <PagedList
      list={useDecisions({ projectId })}
      renderItem={(decision) => <DecisionRow decision={decision} />}
      empty={{ icon: RESOURCE_ICONS.decisions, message: t('decisions.empty'), action: emptyAction }}
    />
  );
}
