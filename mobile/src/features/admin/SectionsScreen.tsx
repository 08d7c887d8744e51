import { Group } from '@/components/Group';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SwitchRow } from '@/components/SwitchRow';
import { RESOURCE_ICONS } from '@/constants/icons';
import { useOptimisticValue } from '@/hooks/use-optimistic-value';
import { sendMutation } from '@/lib/mutation';
import { type Portal, type Section, sectionSchema } from '@deskfolk/contract';
import { xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { usePortalQuery } from './queries';

function SectionSwitches({ portal }: { portal: Portal }) {
  const { t } = useTranslation();
  const notes: Partial<Record<Section, string>> = {
    chats: t('admin.chatsNote'),
    projects: t('admin.projectsNote'),
  };
  const [enabledSections, setEnabledSections] = useOptimisticValue(
    portal.enabledSections,
    (sections) =>
      sendMutation('updatePortal', {
        params: { id: portal.id },
        body: { enabledSections: sections },
      }),
  );

  return (
    <Group note={t('admin.sectionsHint')}>
      {sectionSchema.options.map((section) => (
        <SwitchRow
          key={section}
          icon={RESOURCE_ICONS[section]}
          title={t(`resources.${section}`)}
          subtitle={notes[section]}
          value={enabledSections.includes(section)}
          onChange={() => setEnabledSections(xor(enabledSections, [section]))}
        />
      ))}
    </Group>
  );
}

export function SectionsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('fields.enabledSections')} isScrollable>
      <QueryView query={usePortalQuery()}>
        {(portal) => <SectionSwitches portal={portal} />}
      </QueryView>
    </Screen>
  );
}
