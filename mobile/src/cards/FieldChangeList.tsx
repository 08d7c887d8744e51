import { Box } from '@/components/Box';
import { SupportingText, Text } from '@/components/Text';
import { SIZES } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import type { FieldChanges } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';
import { type FieldLine, listFieldLines } from './field-lines';

// Beyond this length a value reads better as a paragraph under its label.
const MAX_INLINE_LENGTH = 120;

export function ValueLine({ label, before, after }: Omit<FieldLine, 'name'> & { label: string }) {
  const isLong = after.length > MAX_INLINE_LENGTH;
  return (
    <Box flexDirection={isLong ? 'column' : 'row'} columnGap="xs">
      <SupportingText width={isLong ? undefined : SIZES.labelColumn}>{label}</SupportingText>
      <Text variant={isLong ? 'supporting' : 'strong'} flex={isLong ? undefined : 1}>
        {before !== null && (
          <SupportingText>
            <SupportingText textDecorationLine="line-through">{before}</SupportingText>
            {'  →  '}
          </SupportingText>
        )}
        {after}
      </Text>
    </Box>
  );
}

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
    ({ name, ...values }) => <ValueLine key={name} label={t(`fields.${name}`)} {...values} />,
  );
}
