import type { ReactNode } from 'react';
import { ActionBar } from './ActionBar';
import { Button } from './Button';
import { PageHeading } from './PageHeading';
import { Screen } from './Screen';

interface PromptScreenProps {
  title: string;
  subtitle: string;
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit(): unknown;
  onBack?(): void;
  children: ReactNode;
}

/** A screen that asks one question, with its submit button above the keyboard. */
export function PromptScreen({
  title,
  subtitle,
  submitLabel,
  isSubmitting,
  onSubmit,
  onBack,
  children,
}: PromptScreenProps) {
  return (
    <Screen
      title={null}
      onBack={onBack}
      isScrollable
      footer={
        <ActionBar isStacked>
          <Button label={submitLabel} isBusy={isSubmitting} onPress={onSubmit} />
        </ActionBar>
      }
    >
      <PageHeading title={title} subtitle={subtitle} />
      {children}
    </Screen>
  );
}
