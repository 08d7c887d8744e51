import { FieldRow } from '@/components/form/FieldRow';
import { ValueButton } from '@/components/form/ValueButton';
import { useNames } from '@/hooks/use-names';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PeoplePicker } from './PeoplePicker';

interface PeopleFieldProps {
  name: string;
  label: string;
  projectId?: string;
}

interface PeopleRowProps extends Omit<PeopleFieldProps, 'name'> {
  userIds: string[];
  onChange(userIds: string[]): void;
  error?: string;
  isSingle?: boolean;
}

function PeopleRow({ label, userIds, onChange, error, ...pickerProps }: PeopleRowProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const getName = useNames(userIds);
  return (
    <FieldRow label={label} error={error}>
      <ValueButton
        label={label}
        value={userIds.map(getName).sort().join(', ')}
        placeholder={t('people.nobody')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PeoplePicker
          {...pickerProps}
          title={label}
          initialIds={userIds}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldRow>
  );
}

export function PeopleField({ name, ...props }: PeopleFieldProps) {
  const { field, fieldState } = useController({ name });
  return (
    <PeopleRow
      {...props}
      userIds={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function PersonField({ name, ...props }: PeopleFieldProps) {
  const { field, fieldState } = useController<Record<string, string | null>>({ name });
  return (
    <PeopleRow
      {...props}
      isSingle
      userIds={field.value ? [field.value] : []}
      onChange={([userId]) => field.onChange(userId ?? null)}
      error={fieldState.error?.message}
    />
  );
}
