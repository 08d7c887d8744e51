import { ActionBar } from '@/components/ActionBar';
import { Box } from '@/components/Box';
import { Button, type ButtonProps } from '@/components/Button';
import { AskAgentButton } from '@/features/agents/AskAgentButton';
import type { Project } from '@deskfolk/contract';
import type { ReactNode } from 'react';

export interface ProjectTabProps {
  project: Project;
}

/** A tab's content above "Ask an agent" and its own main action. An archived project has neither. */
export function ProjectTabLayout({
  project,
  action,
  children,
}: ProjectTabProps & { action?: ButtonProps | false; children: ReactNode }) {
  return (
    <>
      <Box flex={1}>{children}</Box>
      {project.status === 'active' && (
        <ActionBar>
          {project.isMember && <AskAgentButton projectId={project.id} />}
          {action && <Button isFlexible icon="add" {...action} />}
        </ActionBar>
      )}
    </>
  );
}
