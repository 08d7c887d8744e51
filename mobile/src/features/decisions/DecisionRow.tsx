import { Row } from '@/components/Row';
import { openRecord } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';
import type { Decision } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';
import { DecisionStatusBadge } from './DecisionStatusBadge';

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
