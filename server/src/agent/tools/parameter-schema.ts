import type { JSONSchema7 } from '@ai-sdk/provider';
import { mapValues } from 'es-toolkit';
import { z } from 'zod';

type PropertySchema = z.core.JSONSchema.JSONSchema;

export interface Parameter {
  type: PropertySchema['type'];
  format?: string;
  description?: string;
  values?: PropertySchema['enum'];
  isNullable: boolean;
  isRequired: boolean;
}

export function describeParameters(inputSchema: z.ZodObject): Record<string, Parameter> {
  const { properties = {}, required = [] } = z.toJSONSchema(inputSchema, { io: 'input' });
  return mapValues(properties as Record<string, PropertySchema>, (property, name) => {
    const variants = property.anyOf ?? [property];
    const [valueSchema = property] = variants;
    const types = variants.flatMap((variant) => variant.type);
    return {
      type: types[0],
      format: valueSchema.format,
      description: property.description,
      values: valueSchema.enum,
      isNullable: types.includes('null'),
      isRequired: required.includes(name),
    };
  });
}

const FORMAT_DESCRIPTIONS: Record<string, string> = {
  date: 'YYYY-MM-DD',
  'date-time': 'Local time, YYYY-MM-DDTHH:mm',
};

/**
 * Builds a flat schema with formats in words and no limits. Local model servers drop or reject
 * `format`, `pattern`, `anyOf` and length limits; the tool's own schema enforces them.
 */
export function buildModelSchema(parameters: Record<string, Parameter>): JSONSchema7 {
  return {
    type: 'object',
    required: Object.keys(parameters).filter((name) => parameters[name]?.isRequired),
    properties: mapValues(parameters, ({ type, format = '', description, values }) => ({
      type,
      enum: values,
      items: type === 'array' ? { type: 'string' as const } : undefined,
      description:
        [description, FORMAT_DESCRIPTIONS[format]].filter(Boolean).join('. ') || undefined,
    })),
  };
}
