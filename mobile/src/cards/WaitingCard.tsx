import { Notice } from '@/components/Notice';
import { useNames } from '@/hooks/use-names';
import { useTranslation } from 'react-i18next';
import type { ChatCardProps } from './chat-cards';

/** What the chat's other members see of a proposal. */
export function WaitingCard({ run }: ChatCardProps['waiting']) {
  const { t } = useTranslation();
  const getName = useNames([run.agentId, run.requestedBy]);
  return (
    <Notice
      icon="shield-checkmark"
      tone="review"
      isTinted={false}
      title={t('cards.waitingFor', { name: getName(run.requestedBy) })}
      message={t('cards.waitingHint', { name: getName(run.agentId) })}
    />
  );
}
