import { Button } from '@/components/Button';
import { Group } from '@/components/Group';
import { PromptScreen } from '@/components/PromptScreen';
import { Row } from '@/components/Row';
import { confirmAndSignOut } from '@/features/account/sign-out';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import {
  confirmServer,
  formatServerName,
  isSecureServerUrl,
  parseServerAddress,
} from '@/features/sign-in/server-address';
import { FIXED_SERVER_URL } from '@/lib/auth/device';
import { useSession } from '@/lib/session';
import { portalCodeSchema } from '@deskfolk/contract';
import { openURL } from 'expo-linking';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { buildAppInvitationUrl, useInvitation } from './invitation';

export function InvitationScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const params = useLocalSearchParams<{ server?: string; code?: string }>();
  const serverUrl = FIXED_SERVER_URL ?? parseServerAddress(String(params.server));
  const { data: code } = portalCodeSchema.safeParse(params.code);
  if (!code || !serverUrl || !isSecureServerUrl(serverUrl)) return <NotFoundScreen />;

  const acceptInvitation = async () => {
    if (!(await confirmServer(serverUrl))) return;
    if (session.userId && serverUrl === session.serverUrl) {
      return router.replace({ pathname: '/request-access', params: { code } });
    }
    if (session.userId && !(await confirmAndSignOut())) return;
    useSession.setState({ serverUrl });
    useInvitation.setState({ portalCode: code });
    router.replace('/sign-in/email');
  };

  return (
    <PromptScreen
      title={t('portals.invitationTitle')}
      subtitle={t('portals.invitationSubtitle')}
      submitLabel={t('common.continue')}
      onSubmit={acceptInvitation}
      isSubmitting={false}
    >
      <Group>
        <Row
          icon="server-outline"
          title={formatServerName(serverUrl)}
          subtitle={t('signIn.serverAddress')}
        />
        <Row icon="key-outline" title={code} subtitle={t('portals.code')} />
      </Group>
      {Platform.OS === 'web' && (
        <Button
          variant="link"
          label={t('portals.openInApp')}
          onPress={() => openURL(buildAppInvitationUrl(serverUrl, code))}
        />
      )}
    </PromptScreen>
  );
}
