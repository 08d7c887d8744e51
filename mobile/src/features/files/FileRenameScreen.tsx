import { EditorLoader } from '@/components/form/EditorLoader';
import { EditorScreen } from '@/components/form/EditorScreen';
import { FramedField } from '@/components/form/TextFields';
import { useEditorForm } from '@/components/form/use-editor-form';
import { useIdParam } from '@/hooks/use-id-param';
import { sendMutation } from '@/lib/mutation';
import { fileRenameSchema, type PortalFile } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';
import { useFile } from './queries';

function FileNameEditor({ file }: { file: PortalFile }) {
  const { t } = useTranslation();
  const form = useEditorForm(fileRenameSchema, file);
  return (
    <EditorScreen
      title={t('files.rename')}
      form={form}
      onSave={(body) => sendMutation('renameFile', { params: { id: file.id }, body })}
    >
      <FramedField name="name" label={t('fields.name')} autoCapitalize="none" autoFocus />
    </EditorScreen>
  );
}

export function FileRenameScreen() {
  return (
    <EditorLoader query={useFile(useIdParam())}>
      {(file) => <FileNameEditor file={file} />}
    </EditorLoader>
  );
}
