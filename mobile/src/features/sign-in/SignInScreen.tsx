import { Box, Inline } from '@/components/Box';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Mark } from '@/components/Mark';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { IconName } from '@/constants/icons';
import { SIZES } from '@/constants/theme';
import { FIXED_SERVER_URL } from '@/lib/auth/device';
import { useSession } from '@/lib/session';
import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatServerName } from './server-address';

function Benefit({ icon, label }: { icon: IconName; label: string }) {
  return (
    <Inline gap="md">
      <Icon name={icon} size="large" color="onBrandMuted" />
      <Text variant="lead" color="onBrandMuted" flex={1}>
        {label}
      </Text>
    </Inline>
  );
}

function ServerLine({ serverUrl }: { serverUrl: string }) {
  const { t } = useTranslation();
  const line = (
    <Text variant="supporting" color="onBrandMuted" textAlign="center" paddingVertical="md">
      {formatServerName(serverUrl)}
      {!FIXED_SERVER_URL && (
        <Text variant="strong" color="onBrand">{` · ${t('common.change')}`}</Text>
      )}
    </Text>
  );
  return FIXED_SERVER_URL ? (
    line
  ) : (
    <Touchable onPress={() => router.push('/sign-in/server')}>{line}</Touchable>
  );
}

export function SignInScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const serverUrl = useSession((session) => session.serverUrl);

  return (
    <Box flex={1} backgroundColor="brand" paddingTop={insets.top} paddingBottom={insets.bottom}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <Box
          flexGrow={1}
          width="100%"
          maxWidth={SIZES.dialog}
          alignSelf="center"
          gap="xxl"
          padding="xxl"
          paddingBottom="md"
        >
          <Box flexGrow={1} paddingTop="xs">
            <Mark size={SIZES.posterMark} color="brandAccent" />
            <Text
              variant="poster"
              color="onBrand"
              role="heading"
              aria-level={1}
              maxFontSizeMultiplier={1}
            >
              Deskfolk
            </Text>
            <Text variant="tagline" color="onBrandMuted">
              {t('signIn.tagline')}
            </Text>
          </Box>
          <Box gap="md">
            <Benefit icon="shield-checkmark-outline" label={t('signIn.benefitAgents')} />
            <Benefit icon="albums-outline" label={t('signIn.benefitProjects')} />
            <Benefit icon="lock-closed-outline" label={t('signIn.benefitServer')} />
          </Box>
          <Box gap="sm">
            <Button
              variant="poster"
              icon="mail-outline"
              label={t('signIn.withEmail')}
              onPress={() => router.push('/sign-in/email')}
            />
            <Button
              variant="posterOutline"
              icon="qr-code-outline"
              label={t('signIn.scanQr')}
              onPress={() => router.push('/sign-in/scan')}
            />
            {serverUrl !== '' && <ServerLine serverUrl={serverUrl} />}
          </Box>
        </Box>
      </ScrollView>
    </Box>
  );
}
