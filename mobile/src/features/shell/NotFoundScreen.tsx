import { Empty } from '@/components/Empty';
import { Screen } from '@/components/Screen';
import { goHome } from '@/lib/navigation';
import { useTranslation } from 'react-i18next';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={null}>
      <Empty
        icon="compass-outline"
        message={t('common.pageNotFound')}
        action={{ label: t('common.goHome'), onPress: goHome }}
      />
    </Screen>
  );
}
