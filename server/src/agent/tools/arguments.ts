import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { AppError, parseInput } from '../../lib/errors';
import { parseInZone } from '../../lib/time-zones';
import type { Payload, Tool } from './definition';
import type { Parameter } from './parameter-schema';

const payloadSchema = z.record(z.string(), z.unknown());

function parseJson(text: string): unknown {
  const [, value] = attempt((): unknown => JSON.parse(text));
  return value;
}

/** Null unless `text` is a whole JSON object. Broken JSON is never repaired. */
export function decodeArguments(text: string): Payload | null {
  return payloadSchema.safeParse(parseJson(text)).data ?? null;
}

export function requireArguments(text: string): Payload {
  const payload = decodeArguments(text.trim() || '{}');
  if (!payload) throw new AppError('invalid_input', 'The arguments are not a valid JSON object.');
  return payload;
}

const DATE_WITHOUT_TIME = /^\d{4}-\d\d-\d\d$/;

/** Converts local times to instants, and the quoted numbers, booleans and arrays of small models. */
function coerceValue(
  name: string,
  parameter: Parameter,
  value: unknown,
  timeZone: string,
): unknown {
  if (typeof value !== 'string') return value;
  if (value === '' && parameter.isNullable) return null;
  if (parameter.format === 'date-time') {
    // As an upper bound, a date means the end of that day.
    const localTime =
      name === 'to' && DATE_WITHOUT_TIME.test(value) ? `${value}T23:59:59.999` : value;
    return parseInZone(localTime, timeZone) ?? value;
  }
  return parameter.type === 'string' ? value : (parseJson(value) ?? value);
}

/** Models often fill an optional parameter with null or, in a search, with an empty string. */
function isOmitted(tool: Tool, parameter: Parameter, value: unknown): boolean {
  if (parameter.isNullable) return false;
  return value === null || (value === '' && tool.kind === 'read');
}

export function parseToolInput(
  tool: Tool,
  payload: Payload,
  context: { timeZone: string; projectId: string | null },
): Payload {
  const input: Payload = {};
  for (const [name, value] of Object.entries(payload)) {
    const parameter = tool.parameters[name];
    if (!parameter) {
      input[name] = value;
    } else if (!isOmitted(tool, parameter, value)) {
      input[name] = coerceValue(name, parameter, value, context.timeZone);
    }
  }
  if (tool.parameters.projectId?.isRequired && context.projectId) {
    input.projectId ??= context.projectId;
  }
  return parseInput(tool.inputSchema, input);
}
