import { Avatar } from '@/components/Avatar';
import { FramedField } from '@/components/form/TextFields';
import { Group } from '@/components/Group';
import { SwitchRow } from '@/components/SwitchRow';
import { type AgentFields } from '@deskfolk/contract';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessLevelsField } from './AccessLevelsField';

export function AgentFormFields() {
  const { t } = useTranslation();
  const { field } = useController<AgentFields, 'enabled'>({ name: 'enabled' });
  const name = useWatch<AgentFields, 'name'>({ name: 'name' });
  return (
    <>
      <Group>
        <SwitchRow
          leading={<Avatar name={name} size="medium" isAgent />}
          title={t('fields.enabled')}
          value={field.value}
          onChange={field.onChange}
        />
      </Group>
      <FramedField name="name" label={t('fields.name')} />
      <AccessLevelsField name="scopes" note={t('agents.scopesHint')} />
      <FramedField name="description" label={t('fields.description')} />
      <FramedField
        name="instructions"
        label={t('fields.instructions')}
        multiline
        hint={t('agents.instructionsHint')}
      />
    </>
  );
}
