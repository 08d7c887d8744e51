import { EditorLoader } from '@/components/form/EditorLoader';
import { EditorScreen } from '@/components/form/EditorScreen';
import { LongTextField, TitleField } from '@/components/form/TextFields';
import { useEditorForm } from '@/components/form/use-editor-form';
import { Separated } from '@/components/Group';
import { PeopleField } from '@/features/people/PeopleFields';
import { useIdParam } from '@/hooks/use-id-param';
import { generateId } from '@/lib/ids';
import { sendMutation } from '@/lib/mutation';
import { useUserId } from '@/lib/session';
import { type Project, projectFieldsSchema } from '@deskfolk/contract';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { updateProject, useProject } from './queries';

const projectFormSchema = projectFieldsSchema.omit({ contextNotes: true });

export function ProjectFormFields({ hasMembers = true }: { hasMembers?: boolean }) {
  const { t } = useTranslation();
  return (
    <Separated>
      <TitleField name="name" label={t('projects.name')} />
      {hasMembers && <PeopleField name="memberIds" label={t('fields.memberIds')} />}
      <LongTextField
        name="description"
        label={t('fields.description')}
        placeholder={t('projects.descriptionHint')}
      />
    </Separated>
  );
}

export function NewProjectScreen() {
  const { t } = useTranslation();
  const [id] = useState(() => generateId('project'));
  const form = useEditorForm(projectFormSchema, {
    name: '',
    description: '',
    memberIds: [useUserId()],
  });
  return (
    <EditorScreen
      title={t('projects.new')}
      form={form}
      onSave={(values) => sendMutation('createProject', { body: { ...values, id } })}
      onSaved={() => router.replace(`/projects/${id}`)}
    >
      <ProjectFormFields />
    </EditorScreen>
  );
}

function ProjectEditor({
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
