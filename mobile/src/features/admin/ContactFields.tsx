import { Box, Inline } from '@/components/Box';
import { Button } from '@/components/Button';
import { FramedField } from '@/components/form/TextFields';
import { IconButton } from '@/components/IconButton';
import { SPACE } from '@/constants/theme';
import { i18n } from '@/lib/i18n';
import { LIMITS, nameSchema, titleSchema } from '@deskfolk/contract';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

export const contactListSchema = z
  .array(z.object({ label: nameSchema, value: titleSchema }))
  .superRefine((contacts, context) => {
    contacts.forEach(({ label }, index) => {
      if (contacts.findIndex((contact) => contact.label === label) === index) return;
      context.addIssue({
        code: 'custom',
        path: [index, 'label'],
        message: i18n.t('errors.name_taken'),
      });
    });
  });

export function ContactFields() {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray<{ contacts: z.infer<typeof contactListSchema> }>(
    { name: 'contacts' },
  );
  return (
    <Box gap="md">
      {fields.map(({ id }, index) => (
        <Inline key={id} alignItems="flex-start">
          <Box flex={2}>
            <FramedField name={`contacts.${index}.label`} label={t('members.contactLabel')} />
          </Box>
          <Box flex={3}>
            <FramedField
              name={`contacts.${index}.value`}
              label={t('members.contactValue')}
              autoCapitalize="none"
            />
          </Box>
          <Box paddingTop="xxl" marginTop={-SPACE.xs}>
            <IconButton
              icon="remove-circle-outline"
              variant="muted"
              label={t('members.removeContact')}
              onPress={() => remove(index)}
            />
          </Box>
        </Inline>
      ))}
      {fields.length < LIMITS.contactFieldsPerPerson && (
        <Button
          variant="secondary"
          isSmall
          icon="add"
          label={t('members.addContact')}
          onPress={() => append({ label: '', value: '' })}
        />
      )}
    </Box>
  );
}
