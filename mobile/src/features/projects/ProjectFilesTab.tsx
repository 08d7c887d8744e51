import { FileList } from '@/features/files/FileList';
import { useUploadAction } from '@/features/files/use-upload-action';
import { ProjectTabLayout, type ProjectTabProps } from './ProjectTabLayout';

export function ProjectFilesTab({ project }: ProjectTabProps) {
  const { uploadAction, uploadSheet } = useUploadAction(project.id);
  return (
    <ProjectTabLayout project={project} action={uploadAction}>
      <FileList projectId={project.id} />
      {uploadSheet}
    </ProjectTabLayout>
  );
}
