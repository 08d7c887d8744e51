import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

function describeIssue(t: TFunction, issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return t('forms.tooLong', { max: issue.maximum });
  }
  if (issue.code === 'too_big') return t('forms.tooMany', { max: issue.maximum });
  return issue.input ? t('forms.invalid') : t('forms.required');
}

/** A form that validates with the contract's own schema and words its errors for the user. */
export function useEditorForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  initialValues: NoInfer<Values>,
) {
  const { t } = useTranslation();
  return useForm<Values>({
    defaultValues: initialValues as DefaultValues<Values>,
    resolver: zodResolver(schema, { error: (issue) => describeIssue(t, issue) }),
  });
}
