import { Notice } from '@/components/Notice';
import { PromptScreen } from '@/components/PromptScreen';
import { describeError } from '@/lib/i18n';
import { getHomeHref } from '@/lib/navigation';
import { useSession } from '@/lib/session';
import { useMutation } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { redeemSignInLink } from './redeem-link';
import { formatServerName } from './server-address';

/** Waits for a press, so that neither a link preview nor someone else's link signs anyone in. */
export function SignInLinkScreen() {
  const { t } = useTranslation();
  const { '#': code } = useLocalSearchParams<{ '#'?: string }>();
  const { serverUrl, userId } = useSession();
  const redemption = useMutation({ mutationFn: redeemSignInLink });

  if (userId || !code || !serverUrl) return <Redirect href={getHomeHref()} />;
  return (
    <PromptScreen
      title={t('signIn.linkTitle')}
      subtitle={t('signIn.linkSubtitle', { server: formatServerName(serverUrl) })}
      submitLabel={t('signIn.submit')}
      onSubmit={() => redemption.mutate({ serverUrl, code })}
      isSubmitting={redemption.isPending}
    >
      {redemption.error && (
        <Notice icon="alert-circle" tone="danger" title={describeError(t, redemption.error)} />
      )}
    </PromptScreen>
  );
}
