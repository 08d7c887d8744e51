import { Field } from '@/components/Field';
import { PromptScreen } from '@/components/PromptScreen';
import { useAction } from '@/hooks/use-action';
import { describeError } from '@/lib/i18n';
import { useSession } from '@/lib/session';
import { emailSchema } from '@deskfolk/contract';
import { Redirect } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodePrompt } from './CodePrompt';
import { type LoginAttempt, requestLoginCode } from './login-attempt';

export function EmailSignInScreen() {
  const { t } = useTranslation();
  const hasServer = useSession((session) => session.serverUrl !== '');
  const [email, setEmail] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [attempt, setAttempt] = useState<LoginAttempt | null>(null);
  const isSignedIn = useSession((session) => session.userId !== '');
  // The system's back gesture returns from the code to the address, as the Back button does.
  usePreventRemove(attempt !== null && !isSignedIn, () => setAttempt(null));

  const [sendCode, isSending] = useAction(async () => {
    const { data: address } = emailSchema.safeParse(email);
    setError(address ? null : t('signIn.emailInvalid'));
    if (address) {
      await requestLoginCode(address).then(setAttempt, (failure: unknown) =>
        setError(describeError(t, failure)),
      );
    }
  });

  if (!hasServer) return <Redirect href="/sign-in/server" />;
  if (attempt) {
    return <CodePrompt attempt={attempt} onResent={setAttempt} onBack={() => setAttempt(null)} />;
  }
  return (
    <PromptScreen
      title={t('signIn.emailTitle')}
      subtitle={t('signIn.emailSubtitle')}
      submitLabel={t('signIn.sendCode')}
      onSubmit={sendCode}
      isSubmitting={isSending}
    >
      <Field
        label={t('signIn.email')}
        placeholder="name@example.com"
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={() => sendCode()}
        error={error}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </PromptScreen>
  );
}
