import { Separated } from '@/components/Separated';
import { SPACE } from '@/constants/theme';
import { MemberRow } from '@/features/people/MemberRow';
import { PeoplePicker } from '@/features/people/PeoplePicker';
import { useUserId } from '@/lib/session';
import { union, without } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ProjectTabLayout, type ProjectTabProps } from './ProjectTabLayout';
import { updateProject } from './queries';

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
