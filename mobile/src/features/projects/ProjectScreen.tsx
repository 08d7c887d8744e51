import { Badge } from '@/components/Badge';
import { Inline } from '@/components/Box';
import { Chip, ChipBar } from '@/components/Chip';
import { MenuButton } from '@/components/Menu';
import { RecordLoader } from '@/components/RecordLoader';
import { Screen } from '@/components/Screen';
import { useIdParam } from '@/hooks/use-id-param';
import { usePermissions } from '@/hooks/use-portal';
import { confirmDestructiveAction, requestConfirmation } from '@/lib/confirmation';
import { goBack } from '@/lib/navigation';
import { useUserId } from '@/lib/session';
import { without } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ProjectDecisionsTab } from './ProjectDecisionsTab';
import { ProjectFilesTab } from './ProjectFilesTab';
import { ProjectMembersTab } from './ProjectMembersTab';
import { ProjectNotesTab } from './ProjectNotesTab';
import { ProjectResultsTab } from './ProjectResultsTab';
import type { ProjectTabProps } from './ProjectTabLayout';
import { ProjectTasksTab } from './ProjectTasksTab';
import { updateProject, useProject } from './queries';

const TABS = [
  { name: 'tasks', permission: 'tasks.read', Content: ProjectTasksTab },
  { name: 'files', permission: 'files.read', Content: ProjectFilesTab },
  { name: 'decisions', permission: 'decisions.read', Content: ProjectDecisionsTab },
  { name: 'notes', permission: 'projects.read', Content: ProjectNotesTab },
  { name: 'members', permission: 'projects.read', Content: ProjectMembersTab },
  { name: 'results', permission: 'projects.read', Content: ProjectResultsTab },
] as const;

function ProjectMenu({ project }: ProjectTabProps) {
  const { t } = useTranslation();
  const userId = useUserId();
  const isActive = project.status === 'active';

  async function archiveProject(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('projects.archiveTitle', { name: project.name }),
      message: t('projects.archiveMessage'),
      confirmLabel: t('projects.archive'),
    });
    if (isConfirmed) await updateProject(project, { status: 'archived' });
  }

  const leaveProject = () =>
    confirmDestructiveAction({
      title: t('common.leaveTitle', { name: project.name }),
      confirmLabel: t('common.leave'),
      onConfirm: async () => {
        goBack();
        await updateProject(project, { memberIds: without(project.memberIds, userId) });
      },
    });

  return (
    <MenuButton
      title={project.name}
      items={[
        project.canEdit && {
          icon: 'create-outline',
          title: t('projects.edit'),
          onPress: () => router.push(`/projects/${project.id}/edit`),
        },
        project.canManage &&
          isActive && {
            icon: 'archive-outline',
            title: t('projects.archive'),
            onPress: archiveProject,
          },
        project.canManage &&
          !isActive && {
            icon: 'arrow-undo-outline',
            title: t('common.restore'),
            onPress: () => updateProject(project, { status: 'active' }),
          },
        project.canEdit &&
          project.memberIds.length > 1 && {
            icon: 'exit-outline',
            title: t('common.leave'),
            isDestructive: true,
            onPress: leaveProject,
          },
      ]}
    />
  );
}

function ProjectDetails({ project }: ProjectTabProps) {
  const { t } = useTranslation();
  const permissions = usePermissions();
  const params = useLocalSearchParams<{ tab?: string }>();
  // An admin who is not a member manages the members and sees nothing else.
  const tabs = TABS.filter(
    (tab) => permissions.includes(tab.permission) && (project.isMember || tab.name === 'members'),
  );
  const selectedTab = tabs.find((tab) => tab.name === params.tab) ?? tabs[0];

  return (
    <Screen
      title={project.name}
      actions={
        <Inline>
          {project.status === 'archived' && (
            <Badge tone="warning" icon="archive" label={t('statuses.archived')} />
          )}
          <ProjectMenu project={project} />
        </Inline>
      }
      toolbar={
        <ChipBar role="tablist">
          {tabs.map((tab) => (
            <Chip
              key={tab.name}
              label={t(`projectTabs.${tab.name}`)}
              isSelected={tab === selectedTab}
              onPress={() => router.setParams({ tab: tab.name })}
            />
          ))}
        </ChipBar>
      }
    >
      {selectedTab && <selectedTab.Content project={project} />}
    </Screen>
  );
}

export function ProjectScreen() {
  return (
    <RecordLoader query={useProject(useIdParam())}>
      {(project) => <ProjectDetails project={project} />}
    </RecordLoader>
  );
}
