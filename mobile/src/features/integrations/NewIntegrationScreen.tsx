import { EditorScreen } from '@/components/form/EditorScreen';
import { FramedField } from '@/components/form/TextFields';
import { useEditorForm } from '@/components/form/use-editor-form';
import { LabelledSegmentedControl } from '@/components/SegmentedControl';
import { sendMutation } from '@/lib/mutation';
import {
  type IntegrationCreate,
  integrationCreateSchema,
  integrationKindSchema,
} from '@deskfolk/contract';
import { omit } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AgentGrants } from './AgentGrants';

export function NewIntegrationScreen() {
  const { t } = useTranslation();
  const [integrationId, setIntegrationId] = useState('');
  const form = useEditorForm(integrationCreateSchema, {
    kind: 'calendar_feed',
    name: '',
    url: '',
    token: '',
    agentIds: [],
  });
  const { field: kind } = useController({ control: form.control, name: 'kind' });
  const { field: agentIds } = useController({ control: form.control, name: 'agentIds' });

  async function connectIntegration(values: IntegrationCreate): Promise<void> {
    const body = values.kind === 'mcp' ? values : omit(values, ['token', 'agentIds']);
    setIntegrationId((await sendMutation('createIntegration', { body })).id);
  }

  return (
    <EditorScreen
      title={t('integrations.connectTool')}
      form={form}
      saveLabel={t('integrations.connect')}
      onSave={connectIntegration}
      onSaved={() => router.replace(`/admin/integrations/${integrationId}`)}
    >
      <LabelledSegmentedControl
        label={t('integrations.kind')}
        value={kind.value}
        options={integrationKindSchema.options}
        getOptionLabel={(option) => t(`integrationKinds.${option}`)}
        onChange={kind.onChange}
      />
      <FramedField name="name" label={t('fields.name')} />
      <FramedField
        name="url"
        label={t('integrations.address')}
        hint={t(`integrationHints.${kind.value}`)}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {kind.value === 'mcp' && (
        <>
          <FramedField
            name="token"
            label={t('integrations.token')}
            secureTextEntry
            autoComplete="off"
            autoCapitalize="none"
          />
          <AgentGrants agentIds={agentIds.value ?? []} onChange={agentIds.onChange} />
        </>
      )}
    </EditorScreen>
  );
}
