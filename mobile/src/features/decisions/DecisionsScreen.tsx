import { Chip, ChipBar } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { useActiveProjects } from '@/features/projects/queries';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DecisionList } from './DecisionList';
import { useNewDecisionAction } from './use-new-decision-action';

export function DecisionsScreen() {
  const { t } = useTranslation();
  const [projectId, setProjectId] = useState<string>();
  const projects = useActiveProjects();
  const newDecision = useNewDecisionAction(projectId);
  return (
    <Screen
      title={t('resources.decisions')}
      actions={newDecision && <IconButton icon="add" {...newDecision} />}
      toolbar={
        <ChipBar role="tablist">
          <Chip
            label={t('projects.all')}
            isSelected={!projectId}
            onPress={() => setProjectId(undefined)}
          />
          {projects.data?.map((project) => (
            <Chip
              key={project.id}
              label={project.name}
              isSelected={project.id === projectId}
              onPress={() => setProjectId(project.id)}
            />
          ))}
          {projects.loadMore && (
            <Chip label={t('common.showMore')} isSelected={false} onPress={projects.loadMore} />
          )}
        </ChipBar>
      }
    >
      <DecisionList projectId={projectId} emptyAction={newDecision} />
    </Screen>
  );
}
