import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { MenuSheet } from '@/components/Menu';
import { openRecord } from '@/lib/navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openAgentChat, useUsableAgents } from './queries';

export function AskAgentButton({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const agents = useUsableAgents();
  const [isOpen, setIsOpen] = useState(false);
  if (agents.length === 0) return null;

  const label = t('agents.ask');
  return (
    <>
      <Button
        isFlexible
        variant="secondary"
        icon="mark"
        label={label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={label}
          onClose={() => setIsOpen(false)}
          items={agents.map((agent) => ({
            title: agent.name,
            subtitle: agent.description,
            leading: <Avatar name={agent.name} isAgent />,
            onPress: async () => openRecord('chat', await openAgentChat(agent.id, projectId)),
          }))}
        />
      )}
    </>
  );
}
