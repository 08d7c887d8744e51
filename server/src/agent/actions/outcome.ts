import type { ActionRow } from '../../modules/runs/tables';
import { localizeInstants } from '../tools/search';

const STATUS_DESCRIPTIONS: Record<ActionRow['status'], string> = {
  proposed: 'proposed: still awaiting approval, nothing was changed',
  approved: 'approved: not finished yet',
  executed: 'executed',
  rejected: 'rejected: nothing was changed',
  failed: 'failed',
};

export function summarizeOutcome(action: ActionRow) {
  return {
    tool: action.tool,
    status: action.undoneAt
      ? 'undone: executed, then reverted by the requester'
      : STATUS_DESCRIPTIONS[action.status],
    reason: action.reason ?? undefined,
  };
}

/** What the model is told about an action. It comes from the stored row only. */
export function describeOutcome(action: ActionRow, timeZone: string) {
  return {
    ...summarizeOutcome(action),
    id: action.status === 'executed' ? action.target : undefined,
    title: action.preview.title,
    editedByRequester: action.isEdited ? localizeInstants(action.payload, timeZone) : undefined,
  };
}
