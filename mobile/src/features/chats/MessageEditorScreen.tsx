import { EditorLoader } from '@/components/form/EditorLoader';
import { EditorScreen } from '@/components/form/EditorScreen';
import { FramedField } from '@/components/form/TextFields';
import { useEditorForm } from '@/components/form/use-editor-form';
import { selectRecord } from '@/hooks/use-route-query';
import { sendMutation } from '@/lib/mutation';
import { type Message, routes } from '@deskfolk/contract';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useChatHistory } from './queries';

function MessageEditor({ message }: { message: Message }) {
  const { t } = useTranslation();
  const form = useEditorForm(routes.editMessage.body, { text: message.text });
  return (
    <EditorScreen
      title={t('chats.editMessage')}
      form={form}
      onSave={(body) => sendMutation('editMessage', { params: { id: message.id }, body })}
    >
      <FramedField name="text" label={t('fields.text')} multiline autoFocus />
    </EditorScreen>
  );
}

export function MessageEditorScreen() {
  const { id, messageId } = useLocalSearchParams<{ id: string; messageId: string }>();
  return (
    <EditorLoader query={selectRecord(useChatHistory(id), messageId)}>
      {(message) => <MessageEditor message={message} />}
    </EditorLoader>
  );
}
