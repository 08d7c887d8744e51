import { Button } from '@/components/Button';
import { EditorLoader } from '@/components/form/EditorLoader';
import { EditorScreen } from '@/components/form/EditorScreen';
import { FramedField } from '@/components/form/TextFields';
import { useEditorForm } from '@/components/form/use-editor-form';
import { Group } from '@/components/Group';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SwitchRow } from '@/components/SwitchRow';
import { SupportingText } from '@/components/Text';
import { RESOURCE_ICONS } from '@/constants/icons';
import { useAction } from '@/hooks/use-action';
import { usePortal, usePortals } from '@/hooks/use-portal';
import type { QueryState } from '@/hooks/use-route-query';
import { sendMutation } from '@/lib/mutation';
import { type Portal, portalFieldsSchema, type Section, sectionSchema } from '@deskfolk/contract';
import { xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useInvitationAction } from './use-invitation-action';

function usePortalQuery(): QueryState<Portal> {
  return { ...usePortals(), data: usePortal() };
}

export function SectionsScreen() {
  const { t } = useTranslation();
  const notes: Partial<Record<Section, string>> = {
    chats: t('admin.chatsNote'),
    projects: t('admin.projectsNote'),
  };
  // One change at a time, because each sends the whole list.
  const [toggleSection] = useAction((portal: Portal, section: Section) =>
    sendMutation('updatePortal', {
      params: { id: portal.id },
      body: { enabledSections: xor(portal.enabledSections, [section]) },
    }),
  );

  return (
    <Screen title={t('fields.enabledSections')} isScrollable>
      <QueryView query={usePortalQuery()}>
        {(portal) => (
          <Group note={t('admin.sectionsHint')}>
            {sectionSchema.options.map((section) => (
              <SwitchRow
                key={section}
                icon={RESOURCE_ICONS[section]}
                title={t(`resources.${section}`)}
                subtitle={notes[section]}
                value={portal.enabledSections.includes(section)}
                onChange={() => toggleSection(portal, section)}
              />
            ))}
          </Group>
        )}
      </QueryView>
    </Screen>
  );
}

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
