import { type ActionPreview, removeUnstorableCharacters } from '@deskfolk/contract';
import { AppError } from '../../lib/errors';
import type { Actor } from '../../modules/access/actor';
import { formatRefusal } from '../refusal';
import type { Payload } from '../tools/definition';
import {
  findIntegrationTool,
  INTEGRATION_SCOPE,
  type IntegrationTool,
  isToolGranted,
} from '../tools/integrations';

export async function requireGrantedTool(actor: Actor, name: string): Promise<IntegrationTool> {
  const tool = await findIntegrationTool(actor, name);
  if (!tool || !isToolGranted(actor, tool)) {
    throw new AppError('outside_access', formatRefusal(INTEGRATION_SCOPE));
  }
  return tool;
}

function isStorable(value: unknown): boolean {
  if (typeof value === 'string') return removeUnstorableCharacters(value) === value;
  return Object.entries(value ?? {})
    .flat()
    .every(isStorable);
}

/** The MCP server validates `payload`. The preview shows all of it, because all of it is sent. */
export function previewIntegrationCall(
  { integration, definition }: IntegrationTool,
  payload: Payload,
): ActionPreview {
  if (!isStorable(payload)) {
    throw new AppError(
      'invalid_input',
      'The arguments must not contain NUL or unpaired surrogates.',
    );
  }
  return {
    operation: 'create',
    targetType: 'integration',
    title: `${integration.name} · ${definition.name}`,
    before: null,
    after: {},
    names: {},
    clashes: [],
    arguments: Object.entries(payload).map(([name, value]) => ({
      name,
      value: typeof value === 'string' ? value : JSON.stringify(value),
    })),
    isUndoable: false,
  };
}
