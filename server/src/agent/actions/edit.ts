import type { AgentAction } from '@deskfolk/contract';
import { AppError } from '../../lib/errors';
import type { Actor } from '../../modules/access/actor';
import { updateActionRow } from '../../modules/runs/action-status';
import { lockOwnAction } from '../../modules/runs/queries';
import { republishRun } from '../../modules/runs/state';
import type { ActionRow, RunRow } from '../../modules/runs/tables';
import { type AgentActor, loadRunAccess } from '../run-access';
import { getWriteTool } from '../tools';
import { parseToolInput } from '../tools/arguments';
import type { Payload } from '../tools/definition';
import { isIntegrationCall, requireScope } from './execute';
import { previewIntegrationCall, requireGrantedTool } from './integration-preview';
import { previewWrite } from './preview';

const TARGET_FIELD_NAMES = ['id', 'chatId', 'recipientId'];

export function requireProposed(action: ActionRow): void {
  if (action.status !== 'proposed') {
    throw new AppError('already_decided', `Action ${action.id} is already ${action.status}.`);
  }
}

async function editIntegrationCall(actor: AgentActor, action: ActionRow, edit: Payload) {
  const payload = { ...action.payload, ...edit };
  return {
    payload,
    preview: previewIntegrationCall(await requireGrantedTool(actor, action.tool), payload),
  };
}

async function editWrite(actor: AgentActor, run: RunRow, action: ActionRow, edit: Payload) {
  const changedTargetField = TARGET_FIELD_NAMES.find(
    (name) => name in edit && edit[name] !== action.payload[name],
  );
  if (changedTargetField) {
    throw new AppError(
      'invalid_input',
      `payload.${changedTargetField}: An edit cannot change the target`,
    );
  }

  const tool = getWriteTool(action.tool);
  const payload = parseToolInput(
    tool,
    { ...action.payload, ...edit },
    { timeZone: actor.timeZone, projectId: run.projectId },
  );
  return { payload, preview: await previewWrite(actor, { tool, target: action.target, payload }) };
}

/** Merges `edit` into the action's payload and checks the result like a new proposal. */
export async function applyEdit(
  actor: AgentActor,
  run: RunRow,
  action: ActionRow,
  edit: Payload,
): Promise<ActionRow> {
  requireScope(actor, action);
  const edited = isIntegrationCall(action)
    ? await editIntegrationCall(actor, action, edit)
    : await editWrite(actor, run, action, edit);
  const changes = { ...edited, isEdited: true };
  await updateActionRow(actor, action.id, changes);
  return { ...action, ...changes };
}

export async function editAction(
  requester: Actor,
  actionId: string,
  edit: Payload,
): Promise<AgentAction> {
  const { run, action } = await lockOwnAction(requester, actionId);
  requireProposed(action);
  const { actor } = await loadRunAccess(requester, run);
  const edited = await applyEdit(actor, run, action, edit);
  await republishRun(requester, run);
  return edited;
}
