import type { LanguageModelV3FunctionTool } from '@ai-sdk/provider';
import { omit } from 'es-toolkit';
import { computeSha256 } from '../../lib/secrets';
import { type Actor, hasPermission } from '../../modules/access/actor';
import { type IntegrationRow, listMcpServers } from '../../modules/integrations/queries';
import type { McpTool } from '../../modules/integrations/tables';

export const INTEGRATION_SCOPE = 'integrations.write';

const NAME_PREFIX = 'mcp_';
const MAX_SLUG_LENGTH = 50;
const NAME_HASH_LENGTH = 8;

export interface IntegrationTool {
  /** The name that the model calls. */
  name: string;
  integration: IntegrationRow;
  definition: McpTool;
}

/** Providers accept 64 letters, digits, `_` and `-`. The hash keeps equal slugs apart. */
function buildToolName(integrationId: string, remoteName: string): string {
  const slug = remoteName.replace(/\W/g, '_').slice(0, MAX_SLUG_LENGTH);
  const hash = computeSha256(`${integrationId}:${remoteName}`).slice(0, NAME_HASH_LENGTH);
  return `${NAME_PREFIX}${slug}_${hash}`;
}

async function listIntegrationTools(actor: Actor): Promise<IntegrationTool[]> {
  return (await listMcpServers(actor)).flatMap((integration) =>
    integration.tools.map((definition) => ({
      name: buildToolName(integration.id, definition.name),
      integration,
      definition,
    })),
  );
}

export function isIntegrationToolName(name: string): boolean {
  return name.startsWith(NAME_PREFIX);
}

/** Also finds a tool that is not granted, so that a call to it can be refused. */
export async function findIntegrationTool(
  actor: Actor,
  name: string,
): Promise<IntegrationTool | undefined> {
  if (!isIntegrationToolName(name)) return undefined;
  return (await listIntegrationTools(actor)).find((tool) => tool.name === name);
}

export function isToolGranted(actor: Actor, { integration }: IntegrationTool): boolean {
  return (
    hasPermission(actor, INTEGRATION_SCOPE) &&
    integration.enabled &&
    integration.agentIds.some((agentId) => agentId === actor.agentId)
  );
}

export async function listOfferedIntegrationTools(
  actor: Actor,
): Promise<LanguageModelV3FunctionTool[]> {
  if (!hasPermission(actor, INTEGRATION_SCOPE)) return [];
  return (await listIntegrationTools(actor))
    .filter((tool) => isToolGranted(actor, tool))
    .map(({ name, integration, definition }) => ({
      type: 'function',
      name,
      description: `${integration.name}: ${definition.description}`,
      inputSchema: { properties: {}, ...omit(definition.inputSchema, ['$schema']) },
    }));
}
