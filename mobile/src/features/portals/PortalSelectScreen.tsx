import { ActionBar } from '@/components/ActionBar';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Empty } from '@/components/Empty';
import { PageHeading } from '@/components/PageHeading';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Separated } from '@/components/Separated';
import { Eyebrow } from '@/components/Text';
import { NamePrompt } from '@/features/account/NamePrompt';
import { useAccount } from '@/features/account/queries';
import { usePortals } from '@/hooks/use-portal';
import { useRouteQuery } from '@/hooks/use-route-query';
import type { Portal } from '@deskfolk/contract';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessRequestCard } from './AccessRequestCard';
import { useInvitation } from './invitation';
import { PortalRow } from './PortalRow';

function useInvitationFollowUp(portals: Portal[] | undefined): void {
  const code = useInvitation((invitation) => invitation.portalCode);
  useEffect(() => {
    if (!code || !portals) return;
    useInvitation.setState({ portalCode: null });
    if (!portals.some((portal) => portal.code === code)) {
      router.push({ pathname: '/request-access', params: { code } });
    }
  }, [code, portals]);
}

export function PortalSelectScreen() {
  const { t } = useTranslation();
  const account = useAccount().data;
  const portals = usePortals();
  const requests = useRouteQuery('listOwnAccessRequests', {}).data?.items ?? [];
  useInvitationFollowUp(account?.hasName ? portals.data : undefined);
  if (account && !account.hasName) return <NamePrompt />;

  return (
    <Screen
      kind="root"
      title={null}
      isScrollable
      footer={
        <ActionBar isStacked>
          <Button
            icon="add"
            label={t('portals.requestAccess')}
            onPress={() => router.push('/request-access')}
          />
          <Button
            variant="secondary"
            label={t('account.title')}
            onPress={() => router.push('/account')}
          />
        </ActionBar>
      }
    >
      <Box gap="sm">
        <PageHeading title={t('portals.title')} subtitle={account?.email} />
        <QueryView query={portals}>
          {(items) => (
            <Separated>
              {items.map((portal) => (
                <PortalRow key={portal.id} portal={portal} />
              ))}
            </Separated>
          )}
        </QueryView>
      </Box>
      {portals.data?.length === 0 && requests.length === 0 && (
        <Empty icon="business-outline" message={t('portals.empty')} />
      )}
      {requests.length > 0 && (
        <Box gap="sm">
          <Eyebrow>{t('portals.requests')}</Eyebrow>
          {requests.map((request) => (
            <AccessRequestCard key={request.id} request={request} />
          ))}
        </Box>
      )}
    </Screen>
  );
}
