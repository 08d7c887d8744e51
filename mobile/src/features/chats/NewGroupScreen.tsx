import { EditorScreen } from '@/components/form/EditorScreen';
import { TitleField } from '@/components/form/TextFields';
import { useEditorForm } from '@/components/form/use-editor-form';
import { Separated } from '@/components/Separated';
import { PeopleField } from '@/features/people/PeopleFields';
import { ProjectField } from '@/features/projects/ProjectField';
import { sendMutation } from '@/lib/mutation';
import { useUserId } from '@/lib/session';
import { chatFieldsSchema, personIdsSchema } from '@deskfolk/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const groupFormSchema = chatFieldsSchema.extend({ memberIds: personIdsSchema });

export function NewGroupScreen() {
  const { t } = useTranslation();
  const form = useEditorForm(groupFormSchema, {
    title: '',
    projectId: null,
    memberIds: [useUserId()],
  });
  const [chatId, setChatId] = useState('');
  return (
    <EditorScreen
      title={t('chats.newGroup')}
      form={form}
      saveLabel={t('common.create')}
      onSave={async (body) => setChatId((await sendMutation('createChat', { body })).id)}
      onSaved={() => router.replace(`/chats/${chatId}`)}
    >
      <Separated>
        <TitleField name="title" label={t('chats.name')} />
        <PeopleField name="memberIds" label={t('fields.memberIds')} />
        <ProjectField isOptional />
      </Separated>
    </EditorScreen>
  );
}
