import { Notice } from '@/components/Notice';
import { describeScope } from '@/features/agents/access-levels';
import { useName } from '@/hooks/use-names';
import { useTranslation } from 'react-i18next';
import type { ChatCardProps } from './chat-cards';

export function RefusalCard({ agentId, refusal }: ChatCardProps['refusal']) {
  const { t } = useTranslation();
  const name = useName(agentId);
  return (
    <Notice
      icon="lock-closed"
      tone="warning"
      isTinted={false}
      title={t('errors.outside_access')}
      message={t(`refusals.${refusal.cause}`, { name, action: describeScope(t, refusal.scope) })}
    />
  );
}
