import { ActionBar } from '@/components/ActionBar';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { SIZES } from '@/constants/theme';
import { useCountdown } from '@/hooks/use-now';
import { usePalette } from '@/hooks/use-palette';
import { useSocketEvent } from '@/hooks/use-socket-event';
import { sendMutation } from '@/lib/mutation';
import { LIMITS, type Session } from '@deskfolk/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import QRCode from 'react-native-qrcode-svg';

interface QrCode {
  url: string;
  requestedAtMs: number;
}

async function createQrCode(): Promise<QrCode> {
  const requestedAtMs = Date.now();
  return { url: (await sendMutation('createQrCode', {})).url, requestedAtMs };
}

function QrCodeCard({ qrCode }: { qrCode: QrCode }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const seconds = useCountdown(qrCode.requestedAtMs, LIMITS.qrCodeTtlMs);
  if (seconds === 0) return <Empty icon="time-outline" message={t('account.qrExpired')} />;
  return (
    <Box alignItems="center" gap="md">
      <Card role="img" aria-label={t('account.qrLabel')} padding="xxl" backgroundColor="onBrand">
        <QRCode
          value={qrCode.url}
          size={SIZES.qrCode}
          color={palette.brand}
          backgroundColor={palette.onBrand}
        />
      </Card>
      <Text variant="rowTitle">{t('account.qrCountdown', { seconds })}</Text>
    </Box>
  );
}

export function LinkPhoneScreen() {
  const { t } = useTranslation();
  const [linkedSession, setLinkedSession] = useState<Session | null>(null);
  // A mutation, because a query would persist the code in the cache.
  const {
    data,
    error,
    mutate: refreshCode,
    isPending,
  } = useMutation({ mutationFn: createQrCode, onMutate: () => setLinkedSession(null) });
  useEffect(() => refreshCode(), [refreshCode]);
  useSocketEvent('device:linked', setLinkedSession);

  async function signLinkedDeviceOut(id: string): Promise<void> {
    await sendMutation('deleteSession', { params: { id } });
    refreshCode();
  }

  return (
    <Screen
      title={t('account.linkPhone')}
      isScrollable
      footer={
        <ActionBar isStacked>
          <Button
            variant="secondary"
            icon="refresh"
            label={t('account.qrRefresh')}
            isBusy={isPending}
            onPress={refreshCode}
          />
        </ActionBar>
      }
    >
      <Text color="muted">{t('account.qrHint')}</Text>
      {linkedSession ? (
        <Notice
          icon="checkmark-circle"
          tone="success"
          title={t('account.deviceLinked', {
            name: linkedSession.deviceName || t('account.unknownDevice'),
          })}
        >
          <Button
            variant="danger"
            isSmall
            label={t('account.notMyDevice')}
            onPress={() => signLinkedDeviceOut(linkedSession.id)}
          />
        </Notice>
      ) : (
        <QueryView query={{ data, error, refetch: async () => refreshCode() }}>
          {(qrCode) => <QrCodeCard qrCode={qrCode} />}
        </QueryView>
      )}
    </Screen>
  );
}
