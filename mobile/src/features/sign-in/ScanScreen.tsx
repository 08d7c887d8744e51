import { ActionBar } from '@/components/ActionBar';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Loader } from '@/components/Loader';
import { Notice } from '@/components/Notice';
import { PermissionNotice } from '@/components/PermissionNotice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { SIZES } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { describeError } from '@/lib/i18n';
import { useMutation } from '@tanstack/react-query';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet } from 'react-native';
import { prepareQrDecoder } from './qr-decoder';
import { redeemSignInLink } from './redeem-link';
import { parseSignInLink } from './server-address';

function Scanner() {
  const { t } = useTranslation();
  const [error, setError] = useState<string | null>(null);
  // The camera reports a code many times a second for as long as it is in view.
  const lastScannedText = useRef<string | null>(null);

  const { mutate: prepareDecoder, isSuccess: isDecoderReady } = useMutation({
    mutationFn: prepareQrDecoder,
    onError: () => setError(t('errors.unreachable')),
  });
  useEffect(() => prepareDecoder(), [prepareDecoder]);

  const [handleScan, isRedeeming] = useAction((text: string) => {
    if (text === lastScannedText.current) return;
    lastScannedText.current = text;
    const link = parseSignInLink(text);
    setError(link ? null : t('signIn.foreignQr'));
    return (
      link &&
      redeemSignInLink(link).catch((failure: unknown) => setError(describeError(t, failure)))
    );
  });

  function restartScanning(): void {
    lastScannedText.current = null;
    if (!isDecoderReady) prepareDecoder();
    setError(null);
  }

  return (
    <>
      <Box
        width="100%"
        maxWidth={SIZES.dialog}
        alignSelf="center"
        aspectRatio={1}
        overflow="hidden"
        borderRadius="sheet"
        backgroundColor="brand"
      >
        <CameraView
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={isDecoderReady ? ({ data }) => handleScan(data) : undefined}
          onMountError={() => setError(t('signIn.cameraFailed'))}
        />
      </Box>
      {isRedeeming && <Loader />}
      {error && (
        <Notice
          icon="alert-circle"
          tone="danger"
          title={error}
          trailing={<Button variant="link" label={t('common.retry')} onPress={restartScanning} />}
        />
      )}
      <Text color="muted" textAlign="center">
        {t('signIn.scanHint')}
      </Text>
    </>
  );
}

export function ScanScreen() {
  const { t } = useTranslation();
  const [permission, , refreshPermission] = useCameraPermissions({ get: false, request: true });

  // The user may have granted access in the system's settings.
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && refreshPermission(),
    );
    return () => subscription.remove();
  }, [refreshPermission]);

  return (
    <Screen
      title={t('signIn.scanQr')}
      isScrollable
      footer={
        <ActionBar isStacked>
          <Button
            variant="secondary"
            icon="mail-outline"
            label={t('signIn.withEmail')}
            onPress={() => router.replace('/sign-in/email')}
          />
        </ActionBar>
      }
    >
      {!permission && <Loader />}
      {permission?.granted && <Scanner />}
      {permission?.granted === false && (
        <PermissionNotice
          icon="camera-outline"
          title={t('signIn.cameraDenied')}
          message={t('signIn.cameraDeniedHint')}
        />
      )}
    </Screen>
  );
}
