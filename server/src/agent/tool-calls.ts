import { type Scope, scopeSchema } from '@deskfolk/contract';
import { z } from 'zod';
import { AppError, parseInput } from '../lib/errors';
import { hasPermission } from '../modules/access/actor';
import type { ActionRow, RunRow } from '../modules/runs/tables';
import type { CallResult, ToolCall, Turn } from '../modules/runs/transcript';
import { proposeAction, proposeIntegrationCall } from './actions/propose';
import { recordRead, recordTargetRead, type RunReads } from './reads';
import { formatRefusal } from './refusal';
import type { AgentActor } from './run-access';
import { findTool, MISSING_SCOPE_TOOL_NAME } from './tools';
import { parseToolInput, requireArguments } from './tools/arguments';
import { findIntegrationTool, INTEGRATION_SCOPE, isToolGranted } from './tools/integrations';

const MAX_CALLS_PER_RESPONSE = 100;

const missingScopeSchema = z.object({ scope: scopeSchema });

/** What the calls of one model response produced. */
export interface CallEffects {
  calls: Turn['calls'];
  reads: RunReads;
  actions: ActionRow[];
  /** One entry per refused call. */
  refusedScopes: Scope[];
}

function formatError(message: string): CallResult {
  return { output: JSON.stringify({ error: message }) };
}

function refuseScope(effects: CallEffects, scope: Scope): CallResult {
  effects.refusedScopes.push(scope);
  return formatError(`${formatRefusal(scope)}. The requester has been told.`);
}

async function processIntegrationCall(
  actor: AgentActor,
  run: RunRow,
  call: ToolCall,
  effects: CallEffects,
): Promise<CallResult> {
  const tool = await findIntegrationTool(actor, call.toolName);
  if (!tool) return formatError(`Tool "${call.toolName}" does not exist.`);
  if (!isToolGranted(actor, tool)) return refuseScope(effects, INTEGRATION_SCOPE);
  const payload = requireArguments(call.argumentsText);
  const action = await proposeIntegrationCall(actor, run, { tool, payload }, effects.actions);
  effects.actions.push(action);
  return { actionId: action.id };
}

async function processCall(
  actor: AgentActor,
  run: RunRow,
  call: ToolCall,
  effects: CallEffects,
): Promise<CallResult> {
  if (call.toolName === MISSING_SCOPE_TOOL_NAME) {
    const { scope } = parseInput(missingScopeSchema, requireArguments(call.argumentsText));
    return hasPermission(actor, scope)
      ? formatError(`Scope "${scope}" is granted. Use its tools.`)
      : refuseScope(effects, scope);
  }

  const tool = findTool(call.toolName);
  if (!tool) return processIntegrationCall(actor, run, call, effects);
  if (!hasPermission(actor, tool.scope)) return refuseScope(effects, tool.scope);
  const payload = parseToolInput(tool, requireArguments(call.argumentsText), {
    timeZone: actor.timeZone,
    projectId: run.projectId,
  });

  if (tool.kind === 'read') {
    const { output, records } = await tool.read(actor, payload);
    effects.reads = recordRead(actor, effects.reads, tool.recordType, records);
    return { output: JSON.stringify(output) };
  }
  const action = await proposeAction(actor, run, { tool, payload }, effects.actions);
  effects.actions.push(action);
  effects.reads = recordTargetRead(actor, effects.reads, action);
  return { actionId: action.id };
}

/** Gives every call a result. An invalid call gets an error that the model can correct. */
export async function processCalls(
  actor: AgentActor,
  run: RunRow,
  calls: ToolCall[],
): Promise<CallEffects> {
  const effects: CallEffects = {
    calls: [],
    reads: { steps: run.steps, readRecords: run.readRecords },
    actions: [],
    refusedScopes: [],
  };
  for (const call of calls.slice(0, MAX_CALLS_PER_RESPONSE)) {
    const result = await processCall(actor, run, call, effects).catch((error: unknown) => {
      if (error instanceof AppError) return formatError(error.message);
      throw error;
    });
    effects.calls.push({ ...call, result });
  }
  return effects;
}
