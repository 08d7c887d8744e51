import { type Agent, isSectionEnabledFor, type Refusal, type Scope } from '@deskfolk/contract';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { defineQuery, type Placeholders } from '../lib/database/prepared';
import type { PortalTransaction } from '../lib/database/transaction';
import { AppError, requireFound } from '../lib/errors';
import { computeSha256 } from '../lib/secrets';
import {
  type Actor,
  buildMemberQuery,
  createActor,
  hasPermission,
  requirePermission,
} from '../modules/access/actor';
import { restrictToAudience } from '../modules/access/audience';
import { presentAgent } from '../modules/agents/service';
import { agents } from '../modules/agents/tables';
import { buildActiveMemberQuery } from '../modules/chats/membership';
import { classifyRecords } from '../modules/runs/sources';
import { agentActions, agentRuns, type RunRow } from '../modules/runs/tables';
import { RunFailure } from './run-failure';
import { INTEGRATION_SCOPE, isIntegrationToolName } from './tools/integrations';

export type AgentActor = Actor & { agentId: string };

export interface RunAccess {
  /** Holds only what the agent, the requester, the sections and the audience all allow. */
  actor: AgentActor;
  requester: Actor;
  agent: Agent;
  chatMembers: { id: string; displayName: string }[];
}

type ChatMembers = Awaited<ReturnType<typeof buildActiveMemberQuery>>;

const selectRunAccess = defineQuery((db, run: Placeholders<RunRow>) => {
  const member = buildMemberQuery(db, { userId: run.requestedBy }).as('member');
  const audience = buildActiveMemberQuery(db, run.chatId).as('audience');
  const chatMembers = sql<ChatMembers>`coalesce(json_agg(json_build_object(
      'id', ${audience.id}, 'displayName', ${audience.displayName}, 'permissions', ${audience.permissions}
    ) order by ${audience.id}), '[]')`;
  return db
    .select()
    .from(member)
    .innerJoin(agents, eq(agents.id, run.agentId))
    .crossJoin(
      db
        .select({ chatMembers: chatMembers.as('chat_members') })
        .from(audience)
        .as('chat'),
    );
});

/** Computed anew in every transaction of a run, so that a revocation applies at once. */
export async function loadRunAccess(tx: PortalTransaction, run: RunRow): Promise<RunAccess> {
  const rows = await selectRunAccess(tx, run);
  const {
    member,
    agents: agentRow,
    chat: { chatMembers },
  } = requireFound(rows, `The requester of run ${run.id}`);
  const requester = createActor(tx, run.requestedBy, member);
  const agent = presentAgent(requester, agentRow);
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

/** An integration's output reaches this run and its retries, so they need the scope to the end. */
async function requireIntegrationOutputVisible(actor: Actor, run: RunRow): Promise<void> {
  const calls = run.turns.flatMap((turn) => turn.calls);
  if (!calls.some((call) => isIntegrationToolName(call.toolName))) return;
  if (hasPermission(actor, INTEGRATION_SCOPE)) return;
  const sentCalls = await actor.db
    .select({ id: agentActions.id })
    .from(agentActions)
    .innerJoin(agentRuns, eq(agentRuns.id, agentActions.runId))
    .where(and(eq(agentRuns.messageId, run.messageId), isNotNull(agentActions.sentAt)));
  if (sentCalls.length > 0) {
    throw new RunFailure(
      'access_changed',
      `The run holds an integration's output but no longer has ${INTEGRATION_SCOPE}.`,
    );
  }
}

/** Fails the run unless it may still continue with everything that it has read so far. */
export async function verifyRunAccess(tx: PortalTransaction, run: RunRow): Promise<RunAccess> {
  try {
    const access = await loadRunAccess(tx, run);
    requirePermission(access.requester, 'agents.use');
    if (!access.agent.enabled) {
      throw new RunFailure('access_changed', `Agent ${run.agentId} is disabled.`);
    }
    if (!access.chatMembers.some((member) => member.id === run.requestedBy)) {
      throw new RunFailure('access_changed', `The requester is no longer in chat ${run.chatId}.`);
    }
    await requireReadRecordsVisible(access.actor, run);
    await requireIntegrationOutputVisible(access.actor, run);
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
