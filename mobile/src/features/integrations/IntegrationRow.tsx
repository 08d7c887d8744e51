import { IconAvatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/Row';
import { RESOURCE_ICONS } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import { joinDetails } from '@/lib/text';
import type { Integration } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';

const STATUS_TONES: Record<Integration['status'], Tone> = {
  connected: 'success',
  error: 'danger',
  disabled: 'neutral',
};

export function IntegrationRow({
  integration,
  onPress,
}: {
  integration: Integration;
  onPress?(): void;
}) {
  const { t } = useTranslation();
  const { formatRecent } = useDateFormat();
  const { kind, name, status, lastSyncAt } = integration;
  return (
    <Row
      leading={
        <IconAvatar icon={kind === 'mcp' ? RESOURCE_ICONS.integrations : RESOURCE_ICONS.calendar} />
      }
      title={name}
      subtitle={
        lastSyncAt
          ? joinDetails(t('integrations.lastSync'), formatRecent(lastSyncAt))
          : t('integrations.neverSynced')
      }
      trailing={<Badge tone={STATUS_TONES[status]} label={t(`integrationStatuses.${status}`)} />}
      onPress={onPress}
    />
  );
}
