import { createMCPClient, type MCPClient } from '@ai-sdk/mcp';
import { type IntegrationErrorCode, LIMITS, removeUnstorableCharacters } from '@deskfolk/contract';
import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import type { AppContext } from '../../lib/context';
import { truncateText } from '../../lib/text';
import { buildAuthHeaders, decryptEndpoint, type Endpoint } from './endpoint';
import { createStatusError, IntegrationError } from './errors';
import { type RequestLimits, runWithGuardedFetch } from './guarded-fetch';
import type { McpTool } from './tables';

const LIST_LIMITS: RequestLimits = {
  timeoutMs: LIMITS.integrationSyncTimeoutMs,
  maxResponseBytes: LIMITS.toolListBytes,
};
const CALL_LIMITS: RequestLimits = {
  timeoutMs: LIMITS.toolCallTimeoutMs,
  maxResponseBytes: LIMITS.toolResultBytes,
};
const MAX_DESCRIPTION_LENGTH = 500;

const httpErrorSchema = z.object({ statusCode: z.int().min(400) });

/** The JSON-RPC errors with which a server refuses a call before it runs the tool. */
const refusalErrorSchema = z.object({
  code: z.literal([-32600, -32601, -32602]),
  message: z.string(),
});

const callResultSchema = z.object({
  content: z
    .array(
      z.object({
        type: z.string(),
        text: z.string().optional(),
        uri: z.string().optional(),
        resource: z.object({ text: z.string().optional() }).optional(),
      }),
    )
    .default([]),
  structuredContent: z.unknown().optional(),
  isError: z.boolean().default(false),
});

export interface McpCall {
  encryptedEndpoint: string;
  toolName: string;
  input: Record<string, unknown>;
}

export interface McpCallResult {
  /** `unknown` means that the call was sent and no result came back. */
  outcome: 'succeeded' | 'failed' | 'unknown';
  output: string;
}

function getErrorCode(error: unknown): IntegrationErrorCode {
  if (error instanceof IntegrationError) return error.code;
  const { data: httpError } = httpErrorSchema.safeParse(error);
  return httpError ? createStatusError(httpError.statusCode).code : 'invalid_content';
}

function runMcpSession<Result>(
  app: AppContext,
  endpoint: Endpoint,
  limits: RequestLimits,
  operation: (client: MCPClient, signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  return runWithGuardedFetch(app, limits, async (fetch, signal) => {
    const client = await createMCPClient({
      clientName: 'deskfolk',
      maxRetries: 0,
      initializationOptions: { signal },
      transport: {
        type: 'http',
        url: endpoint.url,
        headers: buildAuthHeaders(endpoint),
        redirect: 'follow',
        fetch,
      },
    });
    try {
      return await operation(client, signal);
    } finally {
      await client.close();
    }
  });
}

async function listAllTools(client: MCPClient, signal: AbortSignal): Promise<McpTool[]> {
  const tools: McpTool[] = [];
  let cursor: string | undefined;
  do {
    const page = await client.listTools({ params: { cursor }, options: { signal } });
    for (const { name, description = '', inputSchema } of page.tools) {
      if (name.length > LIMITS.titleLength || name !== removeUnstorableCharacters(name)) {
        throw new IntegrationError('invalid_content');
      }
      tools.push({
        name,
        description: truncateText(description, MAX_DESCRIPTION_LENGTH),
        inputSchema,
      });
    }
    if (tools.length > LIMITS.toolsPerIntegration) throw new IntegrationError('too_large');
    cursor = page.nextCursor;
  } while (cursor);
  return uniqBy(tools, (tool) => tool.name);
}

export function fetchMcpTools(app: AppContext, endpoint: Endpoint): Promise<McpTool[]> {
  return runMcpSession(app, endpoint, LIST_LIMITS, listAllTools).catch((error: unknown) => {
    throw new IntegrationError(getErrorCode(error));
  });
}

function convertCallResult(response: unknown): McpCallResult {
  const { content, structuredContent, isError } = callResultSchema.parse(response);
  const text = content
    .map((part) => part.text ?? part.resource?.text ?? part.uri ?? `[${part.type} omitted]`)
    .join('\n');
  return {
    outcome: isError ? 'failed' : 'succeeded',
    output: text || JSON.stringify(structuredContent ?? {}),
  };
}

/** Sends the call once and never retries it. */
export async function callMcpTool(
  app: AppContext,
  { encryptedEndpoint, toolName, input }: McpCall,
): Promise<McpCallResult> {
  let isSent = false;
  try {
    const endpoint = await decryptEndpoint(app, encryptedEndpoint);
    return await runMcpSession(app, endpoint, CALL_LIMITS, async (client, abortSignal) => {
      const tools = client.toolsFromDefinitions({
        tools: [{ name: toolName, inputSchema: { type: 'object' } }],
      });
      isSent = true;
      return convertCallResult(
        await tools[toolName]?.execute(input, { toolCallId: toolName, messages: [], abortSignal }),
      );
    });
  } catch (error) {
    const { data: refusal } = refusalErrorSchema.safeParse(error);
    if (refusal) return { outcome: 'failed', output: refusal.message };
    return {
      outcome: isSent ? 'unknown' : 'failed',
      output: `Request error: ${getErrorCode(error)}`,
    };
  }
}
