import type { Integration, Page } from '@deskfolk/contract';
import { eq, getTableColumns, type SQL } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { buildSinglePage } from '../../lib/database/pagination';
import type { PortalTransaction } from '../../lib/database/transaction';
import { requireFound } from '../../lib/errors';
import { type Actor, hasPermission, requirePermission } from '../access/actor';
import { integrations } from './tables';

function selectIntegrations(tx: PortalTransaction, condition?: SQL) {
  return tx.db
    .select(omit(getTableColumns(integrations), ['encryptedCalendar']))
    .from(integrations)
    .where(condition)
    .orderBy(integrations.name, integrations.id);
}

export type IntegrationRow = Awaited<ReturnType<typeof selectIntegrations>>[number];

function getStatus({ enabled, errorCode }: IntegrationRow): Integration['status'] {
  if (!enabled) return 'disabled';
  return errorCode ? 'error' : 'connected';
}

function presentIntegration(row: IntegrationRow): Integration {
  return { ...row, status: getStatus(row), toolNames: row.tools.map((tool) => tool.name) };
}

/** Admins manage integrations while the section is off. */
function requireIntegrationVisibility(actor: Actor): void {
  if (!hasPermission(actor, 'admin')) requirePermission(actor, 'integrations.read');
}

export async function listIntegrations(actor: Actor): Promise<Page<Integration>> {
  requireIntegrationVisibility(actor);
  return buildSinglePage((await selectIntegrations(actor)).map(presentIntegration));
}

export async function getIntegrationRow(
  tx: PortalTransaction,
  id: string,
): Promise<IntegrationRow> {
  return requireFound(await selectIntegrations(tx, eq(integrations.id, id)), `Integration ${id}`);
}

export async function getIntegration(actor: Actor, id: string): Promise<Integration> {
  requireIntegrationVisibility(actor);
  return presentIntegration(await getIntegrationRow(actor, id));
}

export function listMcpServers(tx: PortalTransaction): Promise<IntegrationRow[]> {
  return selectIntegrations(tx, eq(integrations.kind, 'mcp'));
}
