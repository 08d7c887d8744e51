import type { JSONSchema7 } from '@ai-sdk/provider';
import type { ActionPreview, RecordFields, RecordType, Scope } from '@deskfolk/contract';
import type { z } from 'zod';
import type { Actor } from '../../modules/access/actor';
import type { AgentActor } from '../run-access';
import { buildModelSchema, describeParameters, type Parameter } from './parameter-schema';

export type Payload = Record<string, unknown>;

interface ToolBase<Schema extends z.ZodObject> {
  name: string;
  scope: Scope;
  description: string;
  inputSchema: Schema;
}

export interface ReadResult {
  output: unknown;
  /** The records whose data `output` holds. They become the run's sources. */
  records: { id: string; title: string; projectId: string | null }[];
}

interface ReadDefinition<Schema extends z.ZodObject> extends ToolBase<Schema> {
  recordType: RecordType;
  read(actor: AgentActor, input: z.output<Schema>): Promise<ReadResult>;
}

interface WriteDefinition<Schema extends z.ZodObject> extends ToolBase<Schema> {
  operation: ActionPreview['operation'];
  targetType: ActionPreview['targetType'];
  /** Locks and returns the target, for the staleness check and for undo. */
  lockTarget?(actor: Actor, id: string): Promise<object>;
  /** Calls the service and returns the resulting record. A rolled-back call is the preview. */
  write(actor: AgentActor, id: string, input: z.output<Schema>): Promise<object | void>;
  /** Absent when the action cannot be undone. */
  undo?(actor: Actor, id: string, before: RecordFields | null): Promise<unknown>;
}

interface Compiled {
  parameters: Record<string, Parameter>;
  /** The JSON Schema that the model is shown. */
  modelSchema: JSONSchema7;
}

export type ReadTool = ReadDefinition<z.ZodObject> & Compiled & { kind: 'read' };
export type WriteTool = WriteDefinition<z.ZodObject> & Compiled & { kind: 'write' };
export type Tool = ReadTool | WriteTool;

function compileSchema(inputSchema: z.ZodObject) {
  const parameters = describeParameters(inputSchema);
  // An unknown key is an error: silently ignoring a misspelled filter would widen a search.
  return {
    inputSchema: inputSchema.strict(),
    parameters,
    modelSchema: buildModelSchema(parameters),
  };
}

export function defineReadTool<Schema extends z.ZodObject>(tool: ReadDefinition<Schema>): ReadTool {
  return { ...tool, ...compileSchema(tool.inputSchema), kind: 'read' };
}

export function defineWriteTool<Schema extends z.ZodObject>(
  tool: WriteDefinition<Schema>,
): WriteTool {
  return { ...tool, ...compileSchema(tool.inputSchema), kind: 'write' };
}
