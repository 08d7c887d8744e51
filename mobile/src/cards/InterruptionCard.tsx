import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { retryRun } from '@/features/runs/queries';
import { useName } from '@/hooks/use-names';
import { useUserId } from '@/lib/session';
import { useTranslation } from 'react-i18next';
import type { ChatCardProps } from './chat-cards';

/** A run that was stopped, has failed or has gone silent. */
export function InterruptionCard({ run, canRetry }: ChatCardProps['interruption']) {
  const { t } = useTranslation();
  const name = useName(run.agentId);
  const isRequester = useUserId() === run.requestedBy;
  const retryButton = canRetry && isRequester && (
    <Button variant="link" label={t('common.retry')} onPress={() => retryRun(run)} />
  );

  if (run.status === 'cancelled') {
    return (
      <Notice
        icon="stop-circle"
        tone="neutral"
        isTinted={false}
        title={t('cards.stopped')}
        trailing={retryButton}
      />
    );
  }
  return (
    <Notice
      icon="alert-circle"
      tone="danger"
      isTinted={false}
      title={t('cards.failed', { name })}
      message={t(`runErrors.${run.errorCode ?? 'timeout'}`)}
      trailing={retryButton}
    />
  );
}
