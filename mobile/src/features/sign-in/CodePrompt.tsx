import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { PromptScreen } from '@/components/PromptScreen';
import { SupportingText } from '@/components/Text';
import { SPACE } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useCountdown } from '@/hooks/use-now';
import { describeError } from '@/lib/i18n';
import { LIMITS, SECOND_MS } from '@deskfolk/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  completeLogin,
  extractLoginCode,
  type LoginAttempt,
  requestLoginCode,
} from './login-attempt';

const RESEND_DELAY_MS = 30 * SECOND_MS;

interface CodePromptProps {
  attempt: LoginAttempt;
  onResent(attempt: LoginAttempt): void;
  onBack(): void;
}

export function CodePrompt({ attempt, onResent, onBack }: CodePromptProps) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string | null>(null);
  const secondsUntilResend = useCountdown(attempt.sentAtMs, RESEND_DELAY_MS);
  const { codeLength, email } = attempt;

  const [submitCode, isSubmitting] = useAction(async (submittedCode: string) => {
    if (submittedCode.length < codeLength) {
      return setError(t('signIn.codeIncomplete', { length: codeLength }));
    }
    await completeLogin(attempt, submittedCode).catch((failure: unknown) =>
      setError(describeError(t, failure)),
    );
  });

  function changeCode(text: string): void {
    const newCode = extractLoginCode(text, codeLength);
    if (newCode === code) return;
    setCode(newCode);
    setError(null);
    if (newCode.length === codeLength) submitCode(newCode);
  }

  async function resendCode(): Promise<void> {
    onResent(await requestLoginCode(email, attempt));
    changeCode('');
  }

  return (
    <PromptScreen
      title={t('signIn.codeTitle')}
      subtitle={t('signIn.codeSubtitle', { email })}
      submitLabel={t('signIn.submit')}
      onSubmit={() => submitCode(code)}
      isSubmitting={isSubmitting}
      onBack={onBack}
    >
      <Field
        label={t('signIn.code')}
        variant="metric"
        value={code}
        onChangeText={changeCode}
        error={error}
        inputMode={codeLength === LIMITS.shortLoginCodeLength ? 'numeric' : 'text'}
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        style={{ letterSpacing: SPACE.xs }}
      />
      {secondsUntilResend > 0 ? (
        <SupportingText textAlign="center">
          {t('signIn.resendIn', { seconds: secondsUntilResend })}
        </SupportingText>
      ) : (
        <Button variant="link" label={t('signIn.resend')} onPress={resendCode} />
      )}
    </PromptScreen>
  );
}
