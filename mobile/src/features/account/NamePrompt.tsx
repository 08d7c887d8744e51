import { FramedField } from '@/components/form/TextFields';
import { useEditorForm } from '@/components/form/use-editor-form';
import { PromptScreen } from '@/components/PromptScreen';
import { useAction } from '@/hooks/use-action';
import { getDeviceLocale } from '@/lib/i18n';
import { sendMutation } from '@/lib/mutation';
import { showErrorToast } from '@/lib/toast';
import { accountUpdateSchema } from '@deskfolk/contract';
import { useEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { updateSettings } from './queries';
import { confirmAndSignOut } from './sign-out';

/** Shown once, after the first sign-in has created the account. */
export function NamePrompt() {
  const { t } = useTranslation();
  const form = useEditorForm(accountUpdateSchema, { displayName: '' });
  const [saveName, isSaving] = useAction(
    form.handleSubmit((body) => sendMutation('updateAccount', { body })),
  );

  // A new account starts in the device's language.
  useEffect(() => void updateSettings({ locale: getDeviceLocale() }).catch(showErrorToast), []);

  return (
    <FormProvider {...form}>
      <PromptScreen
        title={t('account.welcomeTitle')}
        subtitle={t('account.welcomeSubtitle')}
        submitLabel={t('common.continue')}
        onSubmit={saveName}
        isSubmitting={isSaving}
        onBack={confirmAndSignOut}
      >
        <FramedField
          name="displayName"
          label={t('account.name')}
          autoComplete="name"
          autoCapitalize="words"
          autoFocus
          onSubmitEditing={() => saveName()}
        />
      </PromptScreen>
    </FormProvider>
  );
}
