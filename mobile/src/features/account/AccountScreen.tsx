import { MemberAvatar } from '@/components/Avatar';
import { Group } from '@/components/Group';
import { LinkRow } from '@/components/LinkRow';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { formatServerName } from '@/features/sign-in/server-address';
import { usePersonNames } from '@/hooks/use-names';
import { pickProfilePhotoUri } from '@/lib/files/picking';
import { uploadPhoto } from '@/lib/files/transfers';
import { sendMutation } from '@/lib/mutation';
import { getSessionScope, useSession, useUserId } from '@/lib/session';
import { useTranslation } from 'react-i18next';
import { DeviceGroup } from './DeviceGroup';
import { useAccount } from './queries';
import { confirmAndDeleteAccount, confirmAndSignOut } from './sign-out';

/** A photo belongs to the employee card, so it is set per portal. */
function PhotoGroup() {
  const { t } = useTranslation();
  const userId = useUserId();
  const [person] = usePersonNames([userId]);

  async function changePhoto(): Promise<void> {
    const uri = await pickProfilePhotoUri();
    if (uri) await uploadPhoto(getSessionScope(), uri);
  }
  return (
    <Group>
      <Row
        leading={<MemberAvatar id={userId} />}
        title={t('account.changePhoto')}
        hasChevron
        onPress={changePhoto}
      />
      {person?.avatarFileId && (
        <Row
          icon="close-circle-outline"
          title={t('account.removePhoto')}
          onPress={() => sendMutation('deletePhoto', {})}
        />
      )}
    </Group>
  );
}

export function AccountScreen() {
  const { t } = useTranslation();
  const query = useAccount();
  const { serverUrl, portalId } = useSession();
  return (
    <Screen title={t('account.title')} isScrollable>
      {portalId && <PhotoGroup />}
      <QueryView query={query}>
        {(account) => (
          <Group>
            <LinkRow
              icon="person-outline"
              title={account.displayName}
              subtitle={t('account.name')}
              href="/account/name"
            />
            <Row icon="mail-outline" title={account.email} subtitle={formatServerName(serverUrl)} />
          </Group>
        )}
      </QueryView>
      <DeviceGroup />
      <Group>
        <Row
          icon="log-out-outline"
          title={t('account.signOut')}
          isDestructive
          onPress={confirmAndSignOut}
        />
        <Row
          icon="trash-outline"
          title={t('account.delete')}
          isDestructive
          onPress={confirmAndDeleteAccount}
        />
      </Group>
    </Screen>
  );
}
