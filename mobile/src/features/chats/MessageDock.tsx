import { Chip, ChipBar } from '@/components/Chip';
import { Dock } from '@/components/Dock';
import { FileSourceSheet } from '@/features/files/FileSourceSheet';
import { useHasPermission } from '@/hooks/use-portal';
import { useDraft, useDraftKey } from '@/lib/drafts';
import type { PickedFile } from '@/lib/files/picking';
import { showToast } from '@/lib/toast';
import { LIMITS } from '@deskfolk/contract';
import { without } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { MentionChips } from './MentionChips';
import type { ComposedMessage } from './queries';

// Picked files survive leaving the screen, like the text. Their URIs do not survive a restart.
const usePickedFiles = create<Record<string, PickedFile[]>>(() => ({}));

interface MessageDockProps {
  draftName: string;
  placeholder: string;
  onSend(message: ComposedMessage): Promise<void>;
  /** A team chat, whose members and agents can be mentioned. */
  mentionChatId?: string;
  children?: ReactNode;
}

/** The dock with a draft, attachments and mentions. Typing renders nothing outside it. */
export function MessageDock({
  draftName,
  placeholder,
  onSend,
  mentionChatId,
  children,
}: MessageDockProps) {
  const { t } = useTranslation();
  const draftKey = useDraftKey(draftName);
  const [text, setText] = useDraft(draftKey);
  const files = usePickedFiles((filesByDraft) => filesByDraft[draftKey]) ?? [];
  const [isPicking, setIsPicking] = useState(false);
  const canAttach = useHasPermission('files.write');

  function setFiles(newFiles: PickedFile[]): void {
    if (newFiles.length > LIMITS.attachmentsPerMessage) {
      showToast({
        isError: true,
        message: t('chats.tooManyAttachments', { max: LIMITS.attachmentsPerMessage }),
      });
    }
    usePickedFiles.setState({ [draftKey]: newFiles.slice(0, LIMITS.attachmentsPerMessage) });
  }

  async function sendWithFiles(message: ComposedMessage): Promise<void> {
    await onSend({ ...message, files });
    setFiles([]);
  }

  return (
    <Dock
      placeholder={placeholder}
      text={text}
      onChangeText={setText}
      onSend={sendWithFiles}
      hasAttachments={files.length > 0}
      onAttach={canAttach ? () => setIsPicking(true) : undefined}
    >
      {files.length > 0 ? (
        <ChipBar>
          {files.map((file) => (
            <Chip
              key={file.id}
              icon="close-circle"
              label={file.name}
              onPress={() => setFiles(without(files, file))}
            />
          ))}
        </ChipBar>
      ) : (
        children
      )}
      {mentionChatId && <MentionChips chatId={mentionChatId} text={text} onChangeText={setText} />}
      {isPicking && (
        <FileSourceSheet
          title={t('chats.attach')}
          note={t('files.chatVisibility')}
          onPick={(picked) => setFiles([...files, ...picked])}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Dock>
  );
}
