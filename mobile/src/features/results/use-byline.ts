import { useDateFormat } from '@/hooks/use-date-format';
import { useNames } from '@/hooks/use-names';
import { joinDetails } from '@/lib/text';
import { type ProjectResult } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';

export function useByline(result: ProjectResult): string {
  const { t } = useTranslation();
  const { formatRecent } = useDateFormat();
  const getName = useNames([result.agentId, result.savedBy]);
  return joinDetails(
    getName(result.agentId),
    t('results.savedBy', { name: getName(result.savedBy) }),
    formatRecent(result.savedAt),
  );
}
