import { type Agent, isSectionEnabledFor, type Refusal, type Scope } from '@deskfolk/contract';
import type { PortalTransaction } from '../lib/database/transaction';
import { AppError } from '../lib/errors';
import { computeSha256 } from '../lib/secrets';
import { type Actor, hasPermission, loadActor, requirePermission } from '../modules/access/actor';
import { restrictToAudience } from '../modules/access/audience';
import { getAgent } from '../modules/agents/service';
import { listActiveChatMembers } from '../modules/chats/membership';
import { classifyRecords } from '../modules/runs/sources';
import type { RunRow } from '../modules/runs/tables';
import { RunFailure } from './run-failure';

export type AgentActor = Actor & { agentId: string };

export interface RunAccess {
  /** Holds only what the agent, the requester, the sections and the audience all allow. */
  actor: AgentActor;
  requester: Actor;
  agent: Agent;
  chatMembers: { id: string; displayName: string }[];
}

/** Computed anew in every transaction of a run, so that a revocation applies at once. */
export async function loadRunAccess(requester: Actor, run: RunRow): Promise<RunAccess> {
  const agent = await getAgent(requester, run.agentId);
  const chatMembers = await listActiveChatMembers(requester, run.chatId);
  const agentActor: AgentActor = {
    ...requester,
    agentId: agent.id,
    runChatId: run.chatId,
    permissions: agent.effectiveScopes,
  };
  return { actor: restrictToAudience(agentActor, chatMembers), requester, agent, chatMembers };
}

export function hashAudience(actor: Actor): string {
  return computeSha256(actor.audienceIds.join());
}

async function requireReadRecordsVisible(actor: Actor, run: RunRow): Promise<void> {
  const audienceHash = hashAudience(actor);
  // The requester may always know their own outcomes, so only a new audience needs a check.
  const outcomeTargets = (run.prompt?.outcomeTargets ?? []).filter(
    (target) => actor.audienceIds.length > 0 && target.audienceHash !== audienceHash,
  );
  const { hidden, deleted } = await classifyRecords(actor, [...run.readRecords, ...outcomeTargets]);
  // A deleted record cannot be checked again, so it passes only for the audience it was read for.
  if (hidden.length > 0 || deleted.some((record) => record.audienceHash !== audienceHash)) {
    throw new RunFailure(
      'access_changed',
      'A record that the run read is no longer visible to everyone in the chat.',
    );
  }
}

/** Fails the run unless it may still continue with everything that it has read so far. */
export async function verifyRunAccess(tx: PortalTransaction, run: RunRow): Promise<RunAccess> {
  try {
    const requester = await loadActor(tx, run.requestedBy);
    requirePermission(requester, 'agents.use');
    const access = await loadRunAccess(requester, run);
    if (!access.agent.enabled)
      throw new RunFailure('access_changed', `Agent ${run.agentId} is disabled.`);
    if (!access.chatMembers.some((member) => member.id === run.requestedBy)) {
      throw new RunFailure('access_changed', `The requester is no longer in chat ${run.chatId}.`);
    }
    await requireReadRecordsVisible(access.actor, run);
    return access;
  } catch (error) {
    throw error instanceof AppError ? new RunFailure('access_changed', error.message) : error;
  }
}

export function findRefusalCause(
  { actor, requester, agent }: RunAccess,
  scope: Scope,
): Refusal['cause'] {
  if (!isSectionEnabledFor(requester.enabledSections, scope)) return 'section';
  if (!hasPermission(requester, scope)) return 'requester';
  // A run that holds the scope is refused only if an integration is not granted to its agent.
  const isRemovedByAudience = agent.effectiveScopes.includes(scope) && !hasPermission(actor, scope);
  return isRemovedByAudience ? 'audience' : 'agent';
}
