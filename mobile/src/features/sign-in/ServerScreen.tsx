import { Field } from '@/components/Field';
import { PromptScreen } from '@/components/PromptScreen';
import { useAction } from '@/hooks/use-action';
import { getSessionScope, useSession } from '@/lib/session';
import { callRoute, hasErrorCode } from '@deskfolk/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatServerName, isSecureServerUrl, parseServerAddress } from './server-address';

export function ServerScreen() {
  const { t } = useTranslation();
  const [address, setAddress] = useState(getSessionScope().serverUrl);
  const [error, setError] = useState<string | null>(null);

  function describeFailure(failure: unknown, server: string): string {
    if (hasErrorCode(failure, 'timeout')) return t('signIn.serverTimeout', { server });
    if (hasErrorCode(failure, 'unreachable')) return t('signIn.serverUnreachable', { server });
    return t('signIn.serverForeign', { server });
  }

  const [connectToServer, isConnecting] = useAction(async () => {
    const serverUrl = parseServerAddress(address);
    if (!serverUrl) return setError(t('signIn.serverInvalid'));
    if (!isSecureServerUrl(serverUrl)) return setError(t('signIn.serverInsecure'));
    try {
      await callRoute('getHealth', {}, { serverUrl });
    } catch (failure) {
      return setError(describeFailure(failure, formatServerName(serverUrl)));
    }
    useSession.setState({ serverUrl });
    router.replace('/sign-in/email');
  });

  return (
    <PromptScreen
      title={t('signIn.serverTitle')}
      subtitle={t('signIn.serverSubtitle')}
      submitLabel={t('common.continue')}
      onSubmit={connectToServer}
      isSubmitting={isConnecting}
    >
      <Field
        label={t('signIn.serverAddress')}
        placeholder="office.example.com"
        value={address}
        onChangeText={setAddress}
        onSubmitEditing={() => connectToServer()}
        error={error}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </PromptScreen>
  );
}
