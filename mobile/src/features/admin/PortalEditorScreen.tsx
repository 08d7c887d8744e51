import { Button } from '@/components/Button';
import { EditorLoader } from '@/components/form/EditorLoader';
import { EditorScreen } from '@/components/form/EditorScreen';
import { FramedField } from '@/components/form/TextFields';
import { useEditorForm } from '@/components/form/use-editor-form';
import { SupportingText } from '@/components/Text';
import { sendMutation } from '@/lib/mutation';
import { type Portal, portalFieldsSchema } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';
import { usePortalQuery } from './queries';
import { useInvitationAction } from './use-invitation-action';

function PortalEditor({ portal }: { portal: Portal }) {
  const { t } = useTranslation();
  const form = useEditorForm(portalFieldsSchema, portal);
  return (
    <EditorScreen
      title={t('admin.nameAndCode')}
      form={form}
      onSave={(_values, body) => sendMutation('updatePortal', { params: { id: portal.id }, body })}
    >
      <FramedField name="name" label={t('admin.portalName')} />
      <FramedField
        name="code"
        label={t('portals.code')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SupportingText>{t('admin.codeHint')}</SupportingText>
      <Button {...useInvitationAction()} />
    </EditorScreen>
  );
}

export function PortalEditorScreen() {
  return (
    <EditorLoader query={usePortalQuery()}>
      {(portal) => <PortalEditor portal={portal} />}
    </EditorLoader>
  );
}
