import type { ButtonProps } from '@/components/Button';
import { PagedList } from '@/components/PagedList';
import { RESOURCE_ICONS } from '@/constants/icons';
import { useTranslation } from 'react-i18next';
import { DecisionRow } from './DecisionRow';
import { useDecisions } from './queries';

export function DecisionList({
  projectId,
  emptyAction,
}: {
  projectId?: string;
  emptyAction?: ButtonProps | false;
}) {
  const { t } = useTranslation();
  return (
    <PagedList
      list={useDecisions({ projectId })}
      renderItem={(decision) => <DecisionRow decision={decision} />}
      empty={{ icon: RESOURCE_ICONS.decisions, message: t('decisions.empty'), action: emptyAction }}
    />
  );
}
