import { EditorLoader } from '@/components/form/EditorLoader';
import { EditorScreen } from '@/components/form/EditorScreen';
import { TitleField } from '@/components/form/TextFields';
import { useEditorForm } from '@/components/form/use-editor-form';
import { Separated } from '@/components/Separated';
import { ProjectField } from '@/features/projects/ProjectField';
import { useIdParam } from '@/hooks/use-id-param';
import { sendMutation } from '@/lib/mutation';
import { type Chat, chatFieldsSchema } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';
import { useChat } from './queries';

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
