import { EditorLoader } from '@/components/form/EditorLoader';
import { EditorScreen } from '@/components/form/EditorScreen';
import { FramedField } from '@/components/form/TextFields';
import { useEditorForm } from '@/components/form/use-editor-form';
import { sendMutation } from '@/lib/mutation';
import { type Account, accountUpdateSchema } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';
import { useAccount } from './queries';

function NameEditor({ account }: { account: Account }) {
  const { t } = useTranslation();
  const form = useEditorForm(accountUpdateSchema, { displayName: account.displayName });
  return (
    <EditorScreen
      title={t('account.editName')}
      form={form}
      onSave={(body) => sendMutation('updateAccount', { body })}
    >
      <FramedField
        name="displayName"
        label={t('account.name')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
      />
    </EditorScreen>
  );
}

export function NameEditorScreen() {
  return (
    <EditorLoader query={useAccount()}>
      {(account) => <NameEditor account={account} />}
    </EditorLoader>
  );
}
