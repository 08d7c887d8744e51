import { Avatar, IconAvatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Empty } from '@/components/Empty';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { Separated } from '@/components/Separated';
import { Sheet } from '@/components/Sheet';
import { useTranslation } from 'react-i18next';
import { useActiveProjects } from './queries';

interface ProjectChoicesProps {
  /** Adds a first row that selects no project. */
  noneLabel?: string;
  onSelect(projectId: string | null): unknown;
}

export function ProjectChoices({ noneLabel, onSelect }: ProjectChoicesProps) {
  const { t } = useTranslation();
  const list = useActiveProjects();
  return (
    <QueryView query={list}>
      {(projects) => (
        <Separated>
          {noneLabel ? (
            <Row
              leading={<IconAvatar icon="remove-outline" />}
              title={noneLabel}
              onPress={() => onSelect(null)}
            />
          ) : null}
          {projects.map((project) => (
            <Row
              key={project.id}
              leading={<Avatar name={project.name} />}
              title={project.name}
              onPress={() => onSelect(project.id)}
            />
          ))}
          {list.loadMore && (
            <Button variant="link" label={t('common.showMore')} onPress={list.loadMore} />
          )}
          {projects.length === 0 && !noneLabel && (
            <Empty icon="albums-outline" message={t('projects.createFirst')} />
          )}
        </Separated>
      )}
    </QueryView>
  );
}

export function ProjectSheet({
  title,
  noneLabel,
  onSelect,
  onClose,
}: ProjectChoicesProps & { title: string; onClose(): void }) {
  function selectProject(projectId: string | null) {
    onClose();
    return onSelect(projectId);
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <ProjectChoices noneLabel={noneLabel} onSelect={selectProject} />
    </Sheet>
  );
}
