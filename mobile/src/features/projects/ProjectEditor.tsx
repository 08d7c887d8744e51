import { EditorScreen } from '@/components/form/EditorScreen';
import { useEditorForm } from '@/components/form/use-editor-form';
import { type Project, projectFieldsSchema } from '@deskfolk/contract';
import { type ReactNode } from 'react';
import { updateProject } from './queries';

export function ProjectEditor({
  project,
  title,
  children,
}: {
  project: Project;
  title: string;
  children: ReactNode;
}) {
  const form = useEditorForm(projectFieldsSchema, project);
  return (
    <EditorScreen
      title={title}
      form={form}
      onSave={(_values, changes) => updateProject(project, changes)}
    >
      {children}
    </EditorScreen>
  );
}
