import {
  acceptsIdempotencyKey,
  getBodyMediaType,
  isPortalRoute,
  problemSchema,
  type RouteDefinition,
  UPLOAD_FIELD_NAME,
} from '@deskfolk/contract';
import type { RouteConfig } from '@hono/zod-openapi';
import { z } from 'zod';

function describeHeaders(route: RouteDefinition) {
  return z.object({
    ...(isPortalRoute(route) && { 'X-Portal-Id': z.string() }),
    ...(acceptsIdempotencyKey(route) && { 'Idempotency-Key': z.string().optional() }),
  });
}

const BYTES_SCHEMA = z.string().meta({ format: 'binary' });

function describeBody(route: RouteDefinition, body: z.ZodType): z.ZodType {
  return route.bodyFormat === 'multipart'
    ? body.and(z.object({ [UPLOAD_FIELD_NAME]: BYTES_SCHEMA }))
    : body;
}

function describeResponse(route: RouteDefinition): Record<string, { schema: z.ZodType }> {
  return route.responseFormat === 'binary'
    ? { '*/*': { schema: BYTES_SCHEMA } }
    : { 'application/json': { schema: route.response } };
}

export function describeRoute(name: string, route: RouteDefinition): RouteConfig {
  const status = route.status ?? 200;
  return {
    operationId: name,
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    summary: route.summary,
    description: `Access: ${route.access}`,
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    request: {
      headers: describeHeaders(route),
      params: route.params,
      query: route.query,
      body: route.body && {
        required: true,
        content: { [getBodyMediaType(route)]: { schema: describeBody(route, route.body) } },
      },
    },
    responses: {
      [status]: {
        description: 'Success',
        content: status === 204 ? undefined : describeResponse(route),
      },
      default: {
        description: 'Failure',
        content: { 'application/problem+json': { schema: problemSchema } },
      },
    },
  };
}
