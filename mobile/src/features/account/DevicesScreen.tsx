import { Button } from '@/components/Button';
import { Group } from '@/components/Group';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useDateFormat } from '@/hooks/use-date-format';
import { useRouteQuery } from '@/hooks/use-route-query';
import { confirmDestructiveAction } from '@/lib/confirmation';
import { sendMutation } from '@/lib/mutation';
import { joinDetails } from '@/lib/text';
import type { Session } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';
import { confirmAndSignOut } from './sign-out';

function DeviceRow({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const name = session.deviceName || t('account.unknownDevice');

  const signDeviceOut = () =>
    confirmDestructiveAction({
      title: t('account.signOutDeviceTitle', { name }),
      confirmLabel: t('account.signOut'),
      onConfirm: () => sendMutation('deleteSession', { params: { id: session.id } }),
    });

  return (
    <Row
      icon={session.isBrowser ? 'laptop-outline' : 'phone-portrait-outline'}
      title={name}
      subtitle={
        session.isCurrent
          ? t('account.thisDevice')
          : joinDetails(t('account.lastActive'), formatDateTime(session.refreshedAt))
      }
      trailing={
        <Button
          variant="danger"
          isSmall
          label={t('account.signOut')}
          accessibleName={joinDetails(
            t('account.signOut'),
            session.isCurrent ? t('account.thisDevice') : name,
          )}
          onPress={session.isCurrent ? confirmAndSignOut : signDeviceOut}
        />
      }
    />
  );
}

export function DevicesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.devices')} isScrollable>
      <QueryView query={useRouteQuery('listSessions', {})}>
        {({ items }) => (
          <Group>
            {items.map((session) => (
              <DeviceRow key={session.id} session={session} />
            ))}
          </Group>
        )}
      </QueryView>
    </Screen>
  );
}
