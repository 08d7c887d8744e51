import { EditorLoader } from '@/components/form/EditorLoader';
import { EditorScreen } from '@/components/form/EditorScreen';
import { TitleField } from '@/components/form/TextFields';
import { useEditorForm } from '@/components/form/use-editor-form';
import { Separated } from '@/components/Group';
import { PeopleField } from '@/features/people/PeopleFields';
import { ProjectField } from '@/features/projects/ProjectField';
import { useIdParam } from '@/hooks/use-id-param';
import { sendMutation } from '@/lib/mutation';
import { useUserId } from '@/lib/session';
import { type Chat, chatFieldsSchema, personIdsSchema } from '@deskfolk/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChat } from './queries';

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

function ChatEditor({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const form = useEditorForm(chatFieldsSchema, { title: chat.title, projectId: chat.projectId });
  return (
    <EditorScreen
      title={t('chats.edit')}
      form={form}
      onSave={(_values, body) => sendMutation('updateChat', { params: { id: chat.id }, body })}
    >
      <Separated>
        <TitleField name="title" label={t('chats.name')} />
        <ProjectField isOptional />
      </Separated>
    </EditorScreen>
  );
}

export function ChatEditorScreen() {
  return (
    <EditorLoader query={useChat(useIdParam())}>
      {(chat) => <ChatEditor chat={chat} />}
    </EditorLoader>
  );
}
