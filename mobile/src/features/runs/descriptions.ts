import type { Tone } from '@/constants/theme';
import type { ActionPreview, ActionReason, AgentAction, RunStep } from '@deskfolk/contract';
import { sumBy, uniq } from 'es-toolkit';
import type { TFunction } from 'i18next';

export type ActionOutcome =
  'proposed' | 'approved' | 'executed' | 'undone' | 'rejected' | ActionReason;

export function getActionOutcome({ status, reason, undoneAt }: AgentAction): ActionOutcome {
  if (undoneAt) return 'undone';
  return reason ?? (status === 'failed' ? 'invalid' : status);
}

export const OUTCOME_TONES: Record<ActionOutcome, Tone> = {
  proposed: 'review',
  approved: 'review',
  executed: 'success',
  undone: 'neutral',
  rejected: 'neutral',
  cancelled: 'neutral',
  expired: 'warning',
  stale: 'warning',
  outside_access: 'warning',
  unknown_outcome: 'warning',
  invalid: 'danger',
  integration_failed: 'danger',
};

export function describeOperation(
  t: TFunction,
  { operation, targetType }: Pick<ActionPreview, 'operation' | 'targetType'>,
): string {
  return t(`operations.${targetType}`, { context: operation });
}

/** For example "Read 12 tasks and 2 calendars". Empty if the steps hold no read. */
export function summarizeReads(t: TFunction, steps: RunStep[]): string {
  const reads = steps.filter((step) => step.type === 'read');
  const phrases = uniq(reads.map((read) => read.recordType)).map((type) =>
    t(`recordCounts.${type}`, {
      count: sumBy(reads, (read) => (read.recordType === type ? read.recordCount : 0)),
    }),
  );
  const last = phrases.pop();
  if (!last) return '';
  return phrases.length > 0
    ? t('runs.readSeveral', { first: phrases.join(', '), last })
    : t('runs.readOne', { last });
}
