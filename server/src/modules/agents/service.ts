import {
  type Agent,
  type AgentCreate,
  type AgentFields,
  isGranted,
  type Page,
  pickChangedFields,
  scopeSchema,
} from '@deskfolk/contract';
import { eq } from 'drizzle-orm';
import { isEmptyObject, uniq } from 'es-toolkit';
import { buildSinglePage } from '../../lib/database/pagination';
import { defineQuery, type Placeholders } from '../../lib/database/prepared';
import { lockRow } from '../../lib/database/transaction';
import { AppError, mapUniqueViolation, requireFound } from '../../lib/errors';
import { generateId } from '../../lib/ids';
import { invalidatePortal } from '../../lib/realtime-commands';
import { type Actor, hasPermission, requirePermission } from '../access/actor';
import { describePermissionChange, recordActivity } from '../activity/service';
import { agents } from './tables';

export function presentAgent(actor: Actor, row: typeof agents.$inferSelect): Agent {
  const isUsable = row.enabled && hasPermission(actor, 'agents.use');
  const effectiveScopes = scopeSchema.options.filter(
    (scope) => isUsable && isGranted(row.scopes, scope) && hasPermission(actor, scope),
  );
  return { ...row, effectiveScopes };
}

/** Admins manage agents while Chats is off. Other members use them only in chats. */
function requireAgentVisibility(actor: Actor): void {
  if (!hasPermission(actor, 'admin')) requirePermission(actor, 'chats.read');
}

export async function listAgents(actor: Actor): Promise<Page<Agent>> {
  requireAgentVisibility(actor);
  const rows = await actor.db.select().from(agents).orderBy(agents.name);
  return buildSinglePage(rows.map((row) => presentAgent(actor, row)));
}

const selectAgent = defineQuery((db, { id }: Placeholders<{ id: string }>) =>
  db.select().from(agents).where(eq(agents.id, id)),
);

export async function getAgent(actor: Actor, id: string): Promise<Agent> {
  requireAgentVisibility(actor);
  return presentAgent(actor, requireFound(await selectAgent(actor, { id }), `Agent ${id}`));
}

export async function requireUsableAgent(actor: Actor, id: string): Promise<void> {
  requirePermission(actor, 'agents.use');
  if (!(await getAgent(actor, id)).enabled) {
    throw new AppError('agent_disabled', `Agent ${id} is disabled.`);
  }
}

const reportTakenName = mapUniqueViolation('name_taken', 'Another agent has this name.');

export async function createAgent(actor: Actor, input: AgentCreate): Promise<Agent> {
  const id = generateId('agent');
  const scopes = uniq(input.scopes ?? []);
  await actor.db
    .insert(agents)
    .values({ ...input, id, scopes })
    .catch(reportTakenName);
  await recordActivity(actor, {
    kind: 'agent_created',
    agentId: id,
    details: describePermissionChange([], scopes),
  });
  invalidatePortal(actor, ['agents']);
  return getAgent(actor, id);
}

export async function updateAgent(
  actor: Actor,
  id: string,
  update: Partial<AgentFields>,
): Promise<Agent> {
  await lockRow(actor, agents.id, id);
  const current = await getAgent(actor, id);
  const scopes = uniq(update.scopes ?? current.scopes);
  const changes = pickChangedFields(current, { ...update, scopes });
  if (isEmptyObject(changes)) return current;

  await actor.db.update(agents).set(changes).where(eq(agents.id, id)).catch(reportTakenName);
  await recordActivity(actor, {
    kind: 'agent_updated',
    agentId: id,
    details: {
      fieldNames: Object.keys(changes),
      ...describePermissionChange(current.scopes, scopes),
    },
  });
  invalidatePortal(actor, changes.name ? ['agents', 'chats'] : ['agents']);
  return getAgent(actor, id);
}
