import {
  type ActionPreview,
  LIMITS,
  type RecordFields,
  recordFieldsSchema,
} from '@deskfolk/contract';
import { runInSavepoint } from '../../lib/database/transaction';
import { truncateText } from '../../lib/text';
import type { Actor } from '../../modules/access/actor';
import { getChatRow } from '../../modules/chats/visibility';
import { listBusyRanges } from '../../modules/events/availability';
import { lockWritableProject } from '../../modules/projects/visibility';
import { collectReferencedIds, resolveNames } from '../names';
import type { AgentActor } from '../run-access';
import type { Payload, WriteTool } from '../tools/definition';

export interface WriteCall {
  tool: WriteTool;
  target: string;
  payload: Payload;
}

export async function lockTargetFields(
  actor: Actor,
  tool: WriteTool,
  target: string,
): Promise<RecordFields> {
  return recordFieldsSchema.parse(await tool.lockTarget?.(actor, target));
}

/** The audience limits what a run reads. A new record need not be visible to the whole chat. */
function omitAudience(actor: AgentActor): AgentActor {
  return { ...actor, audienceIds: [] };
}

/** The outcome can name the project or chat that is written to, so the audience must see it. */
async function requireVisibleDestination(actor: AgentActor, payload: Payload): Promise<void> {
  if (typeof payload.projectId === 'string') await lockWritableProject(actor, payload.projectId);
  if (typeof payload.chatId === 'string') await getChatRow(actor, payload.chatId);
}

export async function performWrite(
  actor: AgentActor,
  { tool, target, payload }: WriteCall,
): Promise<RecordFields | null> {
  if (actor.audienceIds.length > 0) await requireVisibleDestination(actor, payload);
  const record = await tool.write(omitAudience(actor), target, payload);
  return record ? recordFieldsSchema.parse(record) : null;
}

async function listClashes(actor: Actor, eventId: string, fields: RecordFields | null) {
  const { start, end, attendeeIds } = fields ?? {};
  if (!start || !end || !attendeeIds) return [];
  return listBusyRanges(actor, attendeeIds, { start, end }, eventId).limit(LIMITS.defaultPageSize);
}

/** Performs the real write and rolls it back, so that the preview obeys every rule of the service. */
export function previewWrite(actor: AgentActor, call: WriteCall): Promise<ActionPreview> {
  const { tool, target } = call;

  async function buildPreview(): Promise<ActionPreview> {
    const before = tool.operation === 'create' ? null : await lockTargetFields(actor, tool, target);
    const after = await performWrite(actor, call);
    const names = await resolveNames(omitAudience(actor), collectReferencedIds([before, after]));
    const { title, name, statement, chatId = '' } = after ?? before ?? {};
    return {
      operation: tool.operation,
      targetType: tool.targetType,
      title: truncateText(title ?? name ?? statement ?? names[chatId] ?? '', LIMITS.titleLength),
      before,
      after,
      names,
      clashes: await listClashes(actor, target, after),
      arguments: [],
      isUndoable: tool.undo !== undefined,
    };
  }
  return runInSavepoint(actor, buildPreview, { isDryRun: true });
}
