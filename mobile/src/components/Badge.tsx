import type { IconName } from '@/constants/icons';
import { SIZES, type Tone } from '@/constants/theme';
import { useTranslation } from 'react-i18next';
import { Box, Inline } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

export function Badge({ label, tone, icon }: { label: string; tone: Tone; icon?: IconName }) {
  return (
    <Inline
      gap="xs"
      paddingHorizontal="sm"
      paddingVertical="xs"
      borderRadius="badge"
      backgroundColor={`${tone}Tint`}
    >
      {icon && <Icon name={icon} size="tiny" color={tone} />}
      <Text variant="badge" color={tone}>
        {label}
      </Text>
    </Inline>
  );
}

export function PendingBadge() {
  const { t } = useTranslation();
  return <Badge label={t('common.pending')} tone="warning" icon="time" />;
}

export function Counter({ count }: { count: number | undefined }) {
  if (!count) return null;
  return (
    <Box
      minWidth={SIZES.counter}
      minHeight={SIZES.counter}
      paddingHorizontal="xs"
      alignItems="center"
      justifyContent="center"
      borderRadius="pill"
      backgroundColor="review"
    >
      <Text variant="badge" color="page" numberOfLines={1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </Box>
  );
}
