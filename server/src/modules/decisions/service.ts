import {
  type Decision,
  type DecisionCreate,
  type DecisionUpdate,
  type FieldChanges,
  LIMITS,
  pickChangedFields,
} from '@deskfolk/contract';
import { and, eq, isNull, ne, or } from 'drizzle-orm';
import { difference, isEmptyObject, pickBy } from 'es-toolkit';
import { AppError, reportTakenId } from '../../lib/errors';
import { generateId } from '../../lib/ids';
import { invalidateMembers } from '../../lib/realtime-commands';
import { truncateText } from '../../lib/text';
import { advanceVersions } from '../../lib/versioning';
import type { Actor } from '../access/actor';
import { deleteNotifications, notifyUsers } from '../notifications/service';
import { lockWritableProject, requireProjectMembers } from '../projects/visibility';
import { getDecision, lockDecision } from './queries';
import { decisionHistory, decisions } from './tables';

async function publishVersion(
  actor: Actor,
  id: string,
  changes: FieldChanges,
  memberIds: string[],
): Promise<Decision> {
  const decision = await getDecision(actor, id);
  await actor.db.insert(decisionHistory).values({
    id: generateId('decisionHistory'),
    decisionId: id,
    version: decision.version,
    changedBy: actor.userId,
    agentId: actor.agentId,
    changes,
    changedAt: actor.now,
  });
  // A participant who has since left the project must not learn the new statement.
  await notifyUsers(
    actor,
    decision.participantIds.filter((userId) => memberIds.includes(userId)),
    {
      kind: 'decision',
      refId: id,
      senderId: actor.userId,
      title: truncateText(decision.statement, LIMITS.titleLength),
    },
  );
  invalidateMembers(actor, memberIds, ['decisions']);
  return decision;
}

export async function createDecision(actor: Actor, input: DecisionCreate): Promise<Decision> {
  const {
    id = generateId('decision'),
    projectId,
    statement,
    status = 'proposed',
    participantIds = [actor.userId],
  } = input;
  const project = await lockWritableProject(actor, projectId);
  await requireProjectMembers(actor, project, participantIds);

  const fields = { statement, status, participantIds };
  await actor.db
    .insert(decisions)
    .values({ ...fields, id, projectId, updatedAt: actor.now })
    .catch(reportTakenId);
  return publishVersion(actor, id, { before: null, after: fields }, project.memberIds);
}

export async function updateDecision(
  actor: Actor,
  id: string,
  { baseVersion, ...update }: DecisionUpdate,
): Promise<Decision> {
  const current = await lockDecision(actor, id);
  const project = await lockWritableProject(actor, current.projectId);
  const changes = pickChangedFields(current, update);
  if (isEmptyObject(changes)) return current;
  await requireProjectMembers(
    actor,
    project,
    difference(changes.participantIds ?? [], current.participantIds),
  );

  const versions = advanceVersions(current, { changesText: 'statement' in changes, baseVersion });
  await actor.db
    .update(decisions)
    .set({ ...changes, ...versions, updatedAt: actor.now })
    .where(eq(decisions.id, id));
  const before = pickBy(current, (_value, fieldName) => fieldName in changes);
  return publishVersion(actor, id, { before, after: changes }, project.memberIds);
}

/** Reverses an agent's creation. History that anyone else has added is never erased. */
export async function retractDecision(actor: Actor, id: string): Promise<void> {
  const decision = await lockDecision(actor, id);
  const project = await lockWritableProject(actor, decision.projectId);
  const isForeignEntry = or(
    ne(decisionHistory.changedBy, actor.userId),
    isNull(decisionHistory.agentId),
  );
  if (
    (await actor.db.$count(
      decisionHistory,
      and(eq(decisionHistory.decisionId, id), isForeignEntry),
    )) > 0
  ) {
    throw new AppError('record_in_use', `Decision ${id} has history entries by other editors.`);
  }
  await actor.db.delete(decisions).where(eq(decisions.id, id));
  await deleteNotifications(actor, id);
  invalidateMembers(actor, project.memberIds, ['decisions']);
}
