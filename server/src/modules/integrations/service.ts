import {
  type Integration,
  type IntegrationCreate,
  type IntegrationKind,
  type IntegrationUpdate,
  pickChangedFields,
} from '@deskfolk/contract';
import { eq } from 'drizzle-orm';
import { isEmptyObject } from 'es-toolkit';
import { lockRow } from '../../lib/database/transaction';
import { AppError } from '../../lib/errors';
import { generateId } from '../../lib/ids';
import { invalidatePortal } from '../../lib/realtime-commands';
import type { Actor, StagedCaller } from '../access/actor';
import { recordActivity } from '../activity/service';
import { getAgent } from '../agents/service';
import { getIntegration, getIntegrationRow } from './queries';
import { fetchSyncResult, saveSyncResult } from './sync';
import { integrations } from './tables';

async function validateGrants(
  actor: Actor,
  kind: IntegrationKind,
  agentIds: string[] = [],
): Promise<void> {
  if (kind !== 'mcp' && agentIds.length > 0) {
    throw new AppError(
      'invalid_input',
      'agentIds: Only an integration of kind "mcp" is granted to agents',
    );
  }
  for (const agentId of agentIds) await getAgent(actor, agentId);
}

export async function createIntegration(
  caller: StagedCaller,
  { url, token, ...fields }: IntegrationCreate,
): Promise<Integration> {
  const id = generateId('integration');
  const encryptedEndpoint = await caller.app.secrets.encryptJson({ url, token });
  await caller.runTransaction((actor) => validateGrants(actor, fields.kind, fields.agentIds));
  const result = await fetchSyncResult(caller.app, { kind: fields.kind, encryptedEndpoint });

  return caller.runFinalTransaction(async (actor) => {
    await actor.db
      .insert(integrations)
      .values({ ...fields, id, encryptedEndpoint, nextSyncAt: actor.now });
    await saveSyncResult(actor, id, result);
    await recordActivity(actor, { kind: 'integration_created', targetId: id });
    return getIntegration(actor, id);
  });
}

export async function testIntegration(caller: StagedCaller, id: string): Promise<Integration> {
  const integration = await caller.runTransaction((actor) => getIntegrationRow(actor, id));
  const result = await fetchSyncResult(caller.app, integration);
  return caller.runFinalTransaction(async (actor) => {
    await saveSyncResult(actor, id, result);
    return getIntegration(actor, id);
  });
}

export async function updateIntegration(
  actor: Actor,
  id: string,
  update: IntegrationUpdate,
): Promise<Integration> {
  await lockRow(actor, integrations.id, id);
  const current = await getIntegrationRow(actor, id);
  const changes = pickChangedFields(current, update);
  if (!isEmptyObject(changes)) {
    await validateGrants(actor, current.kind, changes.agentIds);
    await actor.db.update(integrations).set(changes).where(eq(integrations.id, id));
    await recordActivity(actor, {
      kind: 'integration_updated',
      targetId: id,
      details: { fieldNames: Object.keys(changes) },
    });
    invalidatePortal(actor, ['integrations', 'events']);
  }
  return getIntegration(actor, id);
}

export async function deleteIntegration(actor: Actor, id: string): Promise<void> {
  await lockRow(actor, integrations.id, id);
  await getIntegrationRow(actor, id);
  await actor.db.delete(integrations).where(eq(integrations.id, id));
  await recordActivity(actor, { kind: 'integration_deleted', targetId: id });
  invalidatePortal(actor, ['integrations', 'events']);
}
