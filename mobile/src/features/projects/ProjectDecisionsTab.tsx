import { DecisionList } from '@/features/decisions/DecisionList';
import { useNewDecisionAction } from '@/features/decisions/use-new-decision-action';
import { ProjectTabLayout, type ProjectTabProps } from './ProjectTabLayout';

export function ProjectDecisionsTab({ project }: ProjectTabProps) {
  return (
    <ProjectTabLayout project={project} action={useNewDecisionAction(project.id)}>
      <DecisionList projectId={project.id} />
    </ProjectTabLayout>
  );
}
