import { Badge } from '@/components/Badge';
import { Box, Inline } from '@/components/Box';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Separated } from '@/components/Separated';
import { SupportingText, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACE } from '@/constants/theme';
import { decideProposals, listProposedActions } from '@/features/runs/queries';
import { useAction } from '@/hooks/use-action';
import type { AgentAction } from '@deskfolk/contract';
import { difference, xor } from 'es-toolkit';
import { notificationAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSummary } from './ActionSummary';
import type { ChatCardProps } from './chat-cards';

interface ProposedActionProps {
  action: AgentAction;
  isSelected: boolean;
  /** Absent when the action is the only one, which leaves nothing to choose between. */
  onToggle?(): void;
}

function ProposedAction({ action, isSelected, onToggle }: ProposedActionProps) {
  const { t } = useTranslation();
  const { title, after, targetType } = action.preview;
  return (
    <Inline alignItems="flex-start" gap={0} paddingVertical="md">
      {onToggle && (
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          aria-label={title}
          onPress={onToggle}
          style={{ alignItems: 'center', marginTop: -SPACE.md, marginLeft: -SPACE.md }}
        >
          <Icon
            name={isSelected ? 'checkbox' : 'square-outline'}
            size="large"
            color={isSelected ? 'ink' : 'muted'}
          />
        </Touchable>
      )}
      <ActionSummary action={action} />
      {after && targetType !== 'integration' && (
        <Box position="absolute" top={0} right={-SPACE.md}>
          <IconButton
            icon="create-outline"
            variant="muted"
            label={t('cards.editAction', { title })}
            onPress={() => router.push(`/runs/${action.runId}/actions/${action.id}`)}
          />
        </Box>
      )}
    </Inline>
  );
}

export function ProposalCard({ run }: ChatCardProps['proposal']) {
  const { t } = useTranslation();
  const [deselectedIds, setDeselectedIds] = useState<string[]>([]);
  const actions = listProposedActions(run);
  const selectedIds = difference(
    actions.map((action) => action.id),
    deselectedIds,
  );

  const [submitDecision, isDeciding] = useAction(async (approvedIds: string[]) => {
    await decideProposals(run, approvedIds);
    if (approvedIds.length > 0) await notificationAsync();
  });

  return (
    <Card borderRadius="sheet" gap="md">
      <Box gap="xs" alignItems="flex-start">
        <Badge tone="review" icon="shield-checkmark" label={t('cards.needsApproval')} />
        <Text variant="headline" paddingTop="xs">
          {t('cards.changeCount', { count: actions.length })}
        </Text>
        <SupportingText>{t('cards.nothingChanges')}</SupportingText>
      </Box>
      <Card backgroundColor="wash" paddingVertical={0} paddingHorizontal="md" borderRadius="field">
        <Separated color="border">
          {actions.map((action) => (
            <ProposedAction
              key={action.id}
              action={action}
              isSelected={selectedIds.includes(action.id)}
              onToggle={
                actions.length > 1
                  ? () => setDeselectedIds(xor(deselectedIds, [action.id]))
                  : undefined
              }
            />
          ))}
        </Separated>
      </Card>
      <Inline>
        <Button
          isFlexible
          variant="secondary"
          label={t('common.reject')}
          isDisabled={isDeciding}
          onPress={() => submitDecision([])}
        />
        <Button
          isFlexible
          icon="checkmark"
          label={
            selectedIds.length === actions.length
              ? t('common.approve')
              : t('common.approveCount', { count: selectedIds.length })
          }
          isDisabled={isDeciding || selectedIds.length === 0}
          onPress={() => submitDecision(selectedIds)}
        />
      </Inline>
    </Card>
  );
}
