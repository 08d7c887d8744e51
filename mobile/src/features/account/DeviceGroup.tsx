import { Group } from '@/components/Group';
import { LinkRow } from '@/components/LinkRow';
import { useTranslation } from 'react-i18next';

export function DeviceGroup() {
  const { t } = useTranslation();
  return (
    <Group label={t('account.devices')}>
      <LinkRow icon="qr-code-outline" title={t('account.linkPhone')} href="/account/link-phone" />
      <LinkRow
        icon="phone-portrait-outline"
        title={t('account.signedInDevices')}
        href="/account/devices"
      />
    </Group>
  );
}
