import { ChoiceRow } from '@/components/ChoiceRow';
import { Group } from '@/components/Group';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { LabelledSegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { updateSettings, useSettings } from '@/features/account/queries';
import { aiSettingsSchema, AUTO_LANGUAGE } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';

const RESPONSE_LANGUAGES = [
  AUTO_LANGUAGE,
  'English',
  'Español',
  'Deutsch',
  'Français',
  'Italiano',
  'Português',
  'Русский',
  '日本語',
  '中文',
];

export function AiSettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.ai')} isScrollable>
      <QueryView query={useSettings()}>
        {(settings) => (
          <>
            <LabelledSegmentedControl
              label={t('settings.length')}
              value={settings.length}
              options={aiSettingsSchema.shape.length.options}
              getOptionLabel={(length) => t(`lengths.${length}`)}
              onChange={(length) => updateSettings({ length })}
            />
            <LabelledSegmentedControl
              label={t('settings.tone')}
              value={settings.tone}
              options={aiSettingsSchema.shape.tone.options}
              getOptionLabel={(tone) => t(`tones.${tone}`)}
              onChange={(tone) => updateSettings({ tone })}
            />
            <Group>
              <ChoiceRow
                icon="language-outline"
                label={t('settings.language')}
                value={settings.language}
                options={RESPONSE_LANGUAGES}
                getOptionLabel={(language) =>
                  language === AUTO_LANGUAGE ? t('settings.autoLanguage') : language
                }
                onChange={(language) => updateSettings({ language })}
              />
            </Group>
            <Group note={t('settings.confirmHint')}>
              <SwitchRow
                icon="shield-checkmark-outline"
                title={t('settings.confirm')}
                value={settings.confirmActions}
                onChange={(confirmActions) => updateSettings({ confirmActions })}
              />
            </Group>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
