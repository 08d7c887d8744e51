import { useHasPermission } from '@/hooks/use-portal';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

export function useNewDecisionAction(projectId: string | undefined) {
  const { t } = useTranslation();
  return (
    useHasPermission('decisions.write') && {
      label: t('decisions.new'),
      onPress: () => router.push({ pathname: '/decisions/new', params: { projectId } }),
    }
  );
}
