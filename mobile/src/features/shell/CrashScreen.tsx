import { Box } from '@/components/Box';
import { Empty } from '@/components/Empty';
import { reloadAppAsync } from 'expo';
import { useTranslation } from 'react-i18next';
import { AppTheme } from './AppTheme';

/** Replaces the whole app after a render error, so it brings its own theme. */
export function CrashScreen() {
  const { t } = useTranslation();
  return (
    <AppTheme>
      <Box flex={1} backgroundColor="page">
        <Empty
          icon="alert-circle-outline"
          message={t('common.crashed')}
          action={{ label: t('common.reload'), onPress: () => reloadAppAsync() }}
        />
      </Box>
    </AppTheme>
  );
}
