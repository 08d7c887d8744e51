import type { LanguageModelV3FunctionTool } from '@ai-sdk/provider';
import { scopeSchema } from '@deskfolk/contract';
import { type Actor, hasPermission } from '../../modules/access/actor';
import { decisionTools } from './decisions';
import type { Tool, WriteTool } from './definition';
import { eventTools } from './events';
import { fileTools } from './files';
import { listOfferedIntegrationTools } from './integrations';
import { messageTools } from './messages';
import { peopleTools } from './people';
import { projectTools } from './projects';
import { taskTools } from './tasks';

const TOOLS: Tool[] = [
  ...peopleTools,
  ...projectTools,
  ...taskTools,
  ...eventTools,
  ...decisionTools,
  ...messageTools,
  ...fileTools,
];

export const MISSING_SCOPE_TOOL_NAME = 'report_missing_scope';

export function findTool(name: string): Tool | undefined {
  return TOOLS.find((tool) => tool.name === name);
}

export function getWriteTool(name: string): WriteTool {
  const tool = findTool(name);
  if (tool?.kind !== 'write') throw new Error(`Write tool "${name}" is not registered.`);
  return tool;
}

/** The granted tools, and one with which the model names a scope that it lacks. */
export async function listOfferedTools(actor: Actor): Promise<LanguageModelV3FunctionTool[]> {
  const offeredTools = TOOLS.filter((tool) => hasPermission(actor, tool.scope)).map(
    ({ name, description, modelSchema }): LanguageModelV3FunctionTool => ({
      type: 'function',
      name,
      description,
      inputSchema: modelSchema,
    }),
  );
  offeredTools.push(...(await listOfferedIntegrationTools(actor)));
  const missingScopes = scopeSchema.options.filter((scope) => !hasPermission(actor, scope));
  if (missingScopes.length > 0) {
    offeredTools.push({
      type: 'function',
      name: MISSING_SCOPE_TOOL_NAME,
      description:
        'Call this when the request needs access that you lack. It ends your turn, so first do the parts that you can.',
      inputSchema: {
        type: 'object',
        properties: { scope: { type: 'string', enum: missingScopes } },
        required: ['scope'],
      },
    });
  }
  return offeredTools;
}
