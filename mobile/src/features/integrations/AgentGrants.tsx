import { Group } from '@/components/Group';
import { SwitchRow } from '@/components/SwitchRow';
import { useAgents } from '@/features/agents/queries';
import { xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

export function AgentGrants({
  agentIds,
  onChange,
}: {
  agentIds: string[];
  onChange(agentIds: string[]): unknown;
}) {
  const { t } = useTranslation();
  const agents = useAgents().data ?? [];
  return (
    <Group label={t('integrations.grants')} note={t('integrations.grantsHint')}>
      {agents.map((agent) => {
        const isGranted = agentIds.includes(agent.id);
        const lacksScope = isGranted && !agent.scopes.includes('integrations.write');
        return (
          <SwitchRow
            key={agent.id}
            icon="mark"
            title={agent.name}
            subtitle={lacksScope && t('integrations.needsScope')}
            value={isGranted}
            onChange={() => onChange(xor(agentIds, [agent.id]))}
          />
        );
      })}
    </Group>
  );
}
