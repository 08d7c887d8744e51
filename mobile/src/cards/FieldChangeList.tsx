import { Inline } from '@/components/Box';
import { SupportingText, Text } from '@/components/Text';
import { SIZES } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import type { FieldChanges } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';
import { listFieldLines } from './field-lines';

interface FieldChangeListProps {
  changes: FieldChanges;
  getName(id: string): string;
  /** The title shown above the list, which the list does not repeat. */
  headline?: string;
}

export function FieldChangeList({ changes, getName, headline }: FieldChangeListProps) {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  return listFieldLines({ t, dateFormat, getName }, changes, headline).map(
    ({ name, before, after }) => (
      <Inline key={name} alignItems="flex-start" gap="xs">
        <SupportingText width={SIZES.labelColumn}>{t(`fields.${name}`)}</SupportingText>
        <Text variant="strong" flex={1}>
          {before !== null && (
            <SupportingText>
              <SupportingText textDecorationLine="line-through">{before}</SupportingText>
              {'  →  '}
            </SupportingText>
          )}
          {after}
        </Text>
      </Inline>
    ),
  );
}
