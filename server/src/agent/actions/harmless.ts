import { type ActionPreview, listReferencedUserIds } from '@deskfolk/contract';
import { and, eq, or, sql } from 'drizzle-orm';
import type { Actor } from '../../modules/access/actor';
import { lockWritableProject } from '../../modules/projects/visibility';
import { agentActions, agentRuns, type RunRow } from '../../modules/runs/tables';

const HARMLESS_TARGET_TYPES: ActionPreview['targetType'][] = [
  'project',
  'task',
  'event',
  'decision',
  'file',
];

async function hasChatReadOutsideProject(
  actor: Actor,
  chatId: string,
  projectId: string,
): Promise<boolean> {
  const hasOutsideRecord = sql`exists (
    select 1 from jsonb_array_elements(${agentRuns.readRecords}) as record
    where record ->> 'type' <> 'person' and record ->> 'projectId' is distinct from ${projectId})`;
  const hasIntegrationOutput = sql`exists (select 1 from ${agentActions}
    where ${agentActions.runId} = ${agentRuns.id} and ${agentActions.sentAt} is not null)`;
  return (
    (await actor.db.$count(
      agentRuns,
      and(eq(agentRuns.chatId, chatId), or(hasOutsideRecord, hasIntegrationOutput)),
    )) > 0
  );
}

/**
 * A creation is harmless if it notifies nobody and cannot carry data to new readers: either only
 * the requester will see it, or the chat's runs have read nothing outside its project.
 */
export async function isHarmlessCreation(
  actor: Actor,
  run: RunRow,
  preview: ActionPreview,
): Promise<boolean> {
  if (preview.operation !== 'create' || !HARMLESS_TARGET_TYPES.includes(preview.targetType)) {
    return false;
  }
  const isRequester = (userId: string) => userId === actor.userId;
  if (!listReferencedUserIds(preview.after).every(isRequester)) return false;

  const projectId = preview.after?.projectId;
  if (!projectId) return true;
  const { memberIds } = await lockWritableProject(actor, projectId);
  return (
    memberIds.every(isRequester) || !(await hasChatReadOutsideProject(actor, run.chatId, projectId))
  );
}
