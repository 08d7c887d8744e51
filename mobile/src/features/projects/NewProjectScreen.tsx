import { EditorScreen } from '@/components/form/EditorScreen';
import { useEditorForm } from '@/components/form/use-editor-form';
import { generateId } from '@/lib/ids';
import { sendMutation } from '@/lib/mutation';
import { useUserId } from '@/lib/session';
import { projectFieldsSchema } from '@deskfolk/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProjectFormFields } from './ProjectFormFields';

const projectFormSchema = projectFieldsSchema.omit({ contextNotes: true });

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
