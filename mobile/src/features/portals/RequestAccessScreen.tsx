import { FramedField } from '@/components/form/TextFields';
import { useEditorForm } from '@/components/form/use-editor-form';
import { PromptScreen } from '@/components/PromptScreen';
import { useAction } from '@/hooks/use-action';
import { describeError } from '@/lib/i18n';
import { sendMutation } from '@/lib/mutation';
import { goBack } from '@/lib/navigation';
import { accessRequestNoteSchema, LIMITS, portalCodeSchema } from '@deskfolk/contract';
import { useLocalSearchParams } from 'expo-router';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

const requestFormSchema = z.object({ code: portalCodeSchema, note: accessRequestNoteSchema });

export function RequestAccessScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ code?: string }>();
  const form = useEditorForm(requestFormSchema, { code: params.code ?? '', note: '' });
  const noteLength = useWatch({ control: form.control, name: 'note' }).length;

  const [sendRequest, isSending] = useAction(
    form.handleSubmit(async ({ code, note }) => {
      try {
        await sendMutation('createAccessRequest', { params: { id: code }, body: { note } });
        goBack();
      } catch (error) {
        form.setError('code', { message: describeError(t, error) });
      }
    }),
  );

  return (
    <FormProvider {...form}>
      <PromptScreen
        title={t('portals.requestAccess')}
        subtitle={t('portals.requestSubtitle')}
        submitLabel={t('portals.sendRequest')}
        onSubmit={sendRequest}
        isSubmitting={isSending}
      >
        <FramedField
          name="code"
          label={t('portals.code')}
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus={!params.code}
        />
        <FramedField
          name="note"
          label={t('portals.note')}
          multiline
          hint={`${noteLength} / ${LIMITS.accessRequestNoteLength}`}
        />
      </PromptScreen>
    </FormProvider>
  );
}
