import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { Notice } from '@/components/Notice';
import { Separated } from '@/components/Separated';
import { SupportingText, Text } from '@/components/Text';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import {
  type ActionOutcome,
  describeOperation,
  getActionOutcome,
  OUTCOME_TONES,
} from '@/features/runs/descriptions';
import { useDateFormat } from '@/hooks/use-date-format';
import { describeErrorCode } from '@/lib/i18n';
import { sendMutation } from '@/lib/mutation';
import type { AgentAction, UndoReport } from '@deskfolk/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChatCardProps } from './chat-cards';

function DecidedAction({ action }: { action: AgentAction }) {
  const { t } = useTranslation();
  const outcome = getActionOutcome(action);
  return (
    <Box gap="xxs" paddingVertical="sm">
      <Text variant="strong">{action.preview.title}</Text>
      <SupportingText color="mutedOnFill">
        {`${describeOperation(t, action.preview)} · `}
        <Text variant="label" color={OUTCOME_TONES[outcome]}>
          {t(`outcomes.${outcome}`)}
        </Text>
      </SupportingText>
    </Box>
  );
}

function useHeadline(actions: AgentAction[]): {
  icon: IconName;
  tone: Tone;
  title: string;
  message?: string;
} {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();
  const filterActions = (outcome: ActionOutcome) =>
    actions.filter((action) => getActionOutcome(action) === outcome);

  const executed = filterActions('executed');
  const decidedAt = executed.at(-1)?.decidedAt;
  if (decidedAt) {
    const time = formatTime(decidedAt);
    return {
      icon: 'checkmark-circle',
      tone: 'success',
      title: t('cards.madeCount', { count: executed.length }),
      message: executed.every((action) => action.isAutomatic)
        ? t('cards.automaticAt', { time })
        : t('cards.approvedAt', { time }),
    };
  }
  const undoneCount = filterActions('undone').length;
  if (undoneCount > 0) {
    return {
      icon: 'arrow-undo-circle',
      tone: 'neutral',
      title: t('cards.undoneCount', { count: undoneCount }),
    };
  }
  if (filterActions('approved').length > 0) {
    return { icon: 'time', tone: 'review', title: t('outcomes.approved') };
  }
  if (filterActions('unknown_outcome').length > 0) {
    return { icon: 'help-circle', tone: 'warning', title: t('cards.unknownOutcome') };
  }
  return {
    icon: 'close-circle',
    tone: actions.some((action) => action.reason) ? 'warning' : 'neutral',
    title: t('cards.nothingChanged'),
  };
}

export function ReceiptCard({ run, stepIndex }: ChatCardProps['receipt']) {
  const { t } = useTranslation();
  const [skipped, setSkipped] = useState<UndoReport['skipped']>([]);
  const actions = run.actions.filter(
    (action) => action.stepIndex === stepIndex && action.status !== 'proposed',
  );
  const headline = useHeadline(actions);
  const executed = actions.filter((action) => getActionOutcome(action) === 'executed');
  // After a plain approval the user has just read the list. Otherwise the receipt names each action.
  const isPlainApproval =
    executed.length === actions.length && !actions.some((action) => action.isAutomatic);

  async function undoActions(): Promise<void> {
    setSkipped(
      (await sendMutation('undoStep', { params: { id: run.id }, body: { stepIndex } })).skipped,
    );
  }

  return (
    <Notice
      {...headline}
      isTinted={headline.tone === 'success'}
      trailing={
        executed.some((action) => action.preview.isUndoable) && (
          <Button variant="link" label={t('cards.undo')} onPress={undoActions} />
        )
      }
    >
      {!isPlainApproval && (
        <Separated color="border">
          {actions.map((action) => (
            <DecidedAction key={action.id} action={action} />
          ))}
        </Separated>
      )}
      {skipped.map(({ actionId, title, code }) => (
        <FieldError
          key={actionId}
          message={t('cards.undoSkipped', { title, cause: describeErrorCode(t, code) })}
        />
      ))}
    </Notice>
  );
}
