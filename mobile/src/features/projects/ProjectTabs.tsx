import { Empty } from '@/components/Empty';
import { Separated } from '@/components/Group';
import { Markdown } from '@/components/Markdown';
import { PagedList } from '@/components/PagedList';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/theme';
import { DecisionList, useNewDecisionAction } from '@/features/decisions/DecisionList';
import { FileList, useUploadAction } from '@/features/files/FileList';
import { MemberRow } from '@/features/people/MemberRow';
import { PeoplePicker } from '@/features/people/PeoplePicker';
import { ResultRow } from '@/features/results/ResultScreen';
import { useRouteList } from '@/hooks/use-route-query';
import { useUserId } from '@/lib/session';
import { union, without } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ProjectTabLayout, type ProjectTabProps } from './ProjectTabLayout';
import { updateProject } from './queries';

export function ProjectFilesTab({ project }: ProjectTabProps) {
  const { uploadAction, uploadSheet } = useUploadAction(project.id);
  return (
    <ProjectTabLayout project={project} action={uploadAction}>
      <FileList projectId={project.id} />
      {uploadSheet}
    </ProjectTabLayout>
  );
}

export function ProjectDecisionsTab({ project }: ProjectTabProps) {
  return (
    <ProjectTabLayout project={project} action={useNewDecisionAction(project.id)}>
      <DecisionList projectId={project.id} />
    </ProjectTabLayout>
  );
}

export function ProjectNotesTab({ project }: ProjectTabProps) {
  const { t } = useTranslation();
  return (
    <ProjectTabLayout
      project={project}
      action={
        project.canEdit && {
          icon: 'create-outline',
          label: t('projects.editNotes'),
          onPress: () => router.push(`/projects/${project.id}/notes`),
        }
      }
    >
      <ScrollView contentContainerStyle={{ padding: SPACE.lg, gap: SPACE.md }}>
        {project.description !== '' && <Text color="muted">{project.description}</Text>}
        {project.contextNotes ? (
          <Markdown text={project.contextNotes} />
        ) : (
          <Empty icon="reader-outline" message={t('projects.notesHint')} />
        )}
      </ScrollView>
    </ProjectTabLayout>
  );
}

export function ProjectMembersTab({ project }: ProjectTabProps) {
  const { t } = useTranslation();
  const userId = useUserId();
  const [isAdding, setIsAdding] = useState(false);
  const { memberIds } = project;
  const canRemove = project.canManage && project.status === 'active';
  return (
    <ProjectTabLayout
      project={project}
      action={
        (project.canEdit || project.canManage) && {
          label: t('people.add'),
          onPress: () => setIsAdding(true),
        }
      }
    >
      <ScrollView contentContainerStyle={{ paddingHorizontal: SPACE.lg }}>
        <Separated>
          {memberIds.map((id) => (
            <MemberRow
              key={id}
              userId={id}
              subtitle={id === project.createdBy ? t('projects.creator') : undefined}
              onRemove={
                canRemove && id !== userId
                  ? () => updateProject(project, { memberIds: without(memberIds, id) })
                  : undefined
              }
            />
          ))}
        </Separated>
      </ScrollView>
      {isAdding && (
        <PeoplePicker
          title={t('people.add')}
          note={t('projects.membersWarning')}
          excludedIds={memberIds}
          initialIds={[]}
          onSelect={(ids) => updateProject(project, { memberIds: union(memberIds, ids) })}
          onClose={() => setIsAdding(false)}
        />
      )}
    </ProjectTabLayout>
  );
}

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
