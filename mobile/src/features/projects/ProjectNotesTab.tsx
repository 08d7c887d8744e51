import { Empty } from '@/components/Empty';
import { Markdown } from '@/components/Markdown';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/theme';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ProjectTabLayout, type ProjectTabProps } from './ProjectTabLayout';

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
