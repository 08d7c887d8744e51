import { EditorLoader } from '@/components/form/EditorLoader';
import { useIdParam } from '@/hooks/use-id-param';
import { useTranslation } from 'react-i18next';
import { ProjectEditor } from './ProjectEditor';
import { ProjectFormFields } from './ProjectFormFields';
import { useProject } from './queries';

export function ProjectEditorScreen() {
  const { t } = useTranslation();
  return (
    <EditorLoader query={useProject(useIdParam())}>
      {(project) => (
        <ProjectEditor project={project} title={t('projects.edit')}>
          <ProjectFormFields hasMembers={false} />
        </ProjectEditor>
      )}
    </EditorLoader>
  );
}
