import type { IconName } from '@/constants/icons';
import { type Tone } from '@/constants/theme';
import { useTranslation } from 'react-i18next';
import { Inline } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';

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
