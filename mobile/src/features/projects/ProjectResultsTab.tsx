import { PagedList } from '@/components/PagedList';
import { ResultRow } from '@/features/results/ResultRow';
import { useRouteList } from '@/hooks/use-route-query';
import { useTranslation } from 'react-i18next';
import { ProjectTabLayout, type ProjectTabProps } from './ProjectTabLayout';

export function ProjectResultsTab({ project }: ProjectTabProps) {
  const { t } = useTranslation();
  const list = useRouteList('listResults', { params: { id: project.id }, query: {} });
  return (
    <ProjectTabLayout project={project}>
      <PagedList
        list={list}
        renderItem={(result) => <ResultRow result={result} />}
        empty={{ icon: 'bookmark-outline', message: t('results.empty') }}
      />
    </ProjectTabLayout>
  );
}
