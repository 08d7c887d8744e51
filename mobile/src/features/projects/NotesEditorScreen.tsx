import { EditorLoader } from '@/components/form/EditorLoader';
import { LongTextField } from '@/components/form/TextFields';
import { useIdParam } from '@/hooks/use-id-param';
import { useTranslation } from 'react-i18next';
import { ProjectEditor } from './ProjectEditor';
import { useProject } from './queries';

export function NotesEditorScreen() {
  const { t } = useTranslation();
  return (
    <EditorLoader query={useProject(useIdParam())}>
      {(project) => (
        <ProjectEditor project={project} title={project.name}>
          <LongTextField
            name="contextNotes"
            label={t('projects.contextNotes')}
            placeholder={t('projects.notesHint')}
            autoFocus
          />
        </ProjectEditor>
      )}
    </EditorLoader>
  );
}
