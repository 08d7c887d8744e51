import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Separated } from '@/components/Separated';
import { Sheet } from '@/components/Sheet';
import { SupportingText } from '@/components/Text';
import { RESOURCE_ICONS } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import type { Agent } from '@deskfolk/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessLevel, getAccessLevel, SCOPE_RESOURCES } from './access-levels';

const LEVEL_TONES: Record<AccessLevel, Tone> = {
  none: 'neutral',
  read: 'review',
  write: 'success',
};

/** Opens a sheet that says what the agent may do for this user. */
export function AgentAccessButton({ agent }: { agent: Agent }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('agents.accessTitle', { name: agent.name });
  return (
    <>
      <IconButton icon="shield-checkmark-outline" label={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <SupportingText>{t('agents.accessHint')}</SupportingText>
          <Separated>
            {SCOPE_RESOURCES.map((resource) => {
              const level = getAccessLevel(agent.effectiveScopes, resource);
              return (
                <Row
                  key={resource}
                  icon={RESOURCE_ICONS[resource]}
                  title={t(`resources.${resource}`)}
                  trailing={
                    <Badge tone={LEVEL_TONES[level]} label={t(`accessSummaries.${level}`)} />
                  }
                />
              );
            })}
          </Separated>
        </Sheet>
      )}
    </>
  );
}
