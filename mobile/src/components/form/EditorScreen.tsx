import { confirmDestructiveAction, requestConfirmation } from '@/lib/confirmation';
import { describeError } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';
import { pickChangedFields } from '@deskfolk/contract';
import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Box } from '../Box';
import { Button } from '../Button';
import { FieldError } from '../FieldError';
import { Screen } from '../Screen';
import { useBrowserExitGuard } from './use-browser-exit-guard';

function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldDiscard = await requestConfirmation({
      title: t('forms.discardTitle'),
      confirmLabel: t('forms.discard'),
      cancelLabel: t('forms.keepEditing'),
      isDestructive: true,
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });
  useBrowserExitGuard(hasUnsavedChanges);
}

interface EditorScreenProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  /** `changes` holds only the fields that differ from the initial values. */
  onSave(values: Values, changes: Partial<Values>): Promise<unknown>;
  /** Navigates away after a save. Goes back by default. */
  onSaved?(): void;
  saveLabel?: string;
  /** A destructive action under the fields, which asks first and then leaves the screen. */
  deletion?: { label: string; question: string; onDelete(): Promise<unknown> };
  children: ReactNode;
}

export function EditorScreen<Values extends FieldValues>({
  title,
  form,
  onSave,
  onSaved = goBack,
  saveLabel,
  deletion,
  children,
}: EditorScreenProps<Values>) {
  const { t } = useTranslation();
  const { isDirty, defaultValues } = useFormState({ control: form.control });
  const save = useMutation({
    mutationFn: (values: Values) =>
      onSave(values, pickChangedFields(defaultValues as Values, values)),
  });
  const [isDeleting, setIsDeleting] = useState(false);
  const isLeaving = save.isSuccess || isDeleting;
  useDiscardConfirmation(isDirty && !isLeaving);

  // Leaving waits for the render that lifts the discard confirmation.
  const leaveScreen = useEffectEvent(onSaved);
  useEffect(() => {
    if (isLeaving) leaveScreen();
  }, [isLeaving]);

  async function deleteRecord(): Promise<void> {
    if (!deletion) return;
    await confirmDestructiveAction({
      title: deletion.question,
      confirmLabel: t('common.delete'),
      onConfirm: async () => {
        setIsDeleting(true);
        await deletion.onDelete();
      },
    });
  }

  return (
    <FormProvider {...form}>
      <Screen
        title={title}
        isScrollable
        actions={
          <Button
            variant="link"
            label={saveLabel ?? t('common.save')}
            isBusy={save.isPending || save.isSuccess}
            onPress={form.handleSubmit((values) => save.mutate(values))}
          />
        }
        toolbar={
          save.error && (
            <Box paddingHorizontal="lg">
              <FieldError message={describeError(t, save.error)} />
            </Box>
          )
        }
      >
        {children}
        {deletion && (
          <Button
            variant="danger"
            icon="trash-outline"
            label={deletion.label}
            onPress={deleteRecord}
          />
        )}
      </Screen>
    </FormProvider>
  );
}
