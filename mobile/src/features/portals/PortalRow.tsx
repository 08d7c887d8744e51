import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { selectPortal, useSession } from '@/lib/session';
import { joinDetails } from '@/lib/text';
import type { Portal } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';

export function PortalRow({ portal, onSelect }: { portal: Portal; onSelect?(): void }) {
  const { t } = useTranslation();
  const isCurrent = useSession((session) => session.portalId === portal.id);
  const avatar = <Avatar name={portal.name} />;
  if (portal.membershipStatus === 'suspended') {
    return (
      <Row
        leading={avatar}
        title={portal.name}
        trailing={<Badge tone="danger" label={t('members.suspended')} />}
      />
    );
  }

  function openPortal(): void {
    onSelect?.();
    selectPortal(portal.id);
  }
  return (
    <Row
      leading={avatar}
      title={portal.name}
      subtitle={joinDetails(
        t(`roles.${portal.role}`),
        portal.unreadCount > 0 && t('chats.unreadCount', { count: portal.unreadCount }),
      )}
      trailing={isCurrent && <Icon name="checkmark-circle" size="large" />}
      hasChevron={!isCurrent}
      onPress={openPortal}
    />
  );
}
