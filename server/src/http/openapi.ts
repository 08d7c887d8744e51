import {
  acceptsIdempotencyKey,
  getBodyMediaType,
  isPortalRoute,
  problemSchema,
  type RouteDefinition,
} from '@deskfolk/contract';
import type { RouteConfig } from '@hono/zod-openapi';
import { z } from 'zod';

function describeHeaders(route: RouteDefinition) {
  return z.object({
    ...(isPortalRoute(route) && { 'X-Portal-Id': z.string() }),
    ...(acceptsIdempotencyKey(route) && { 'Idempotency-Key': z.string().optional() }),
  });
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
        content: { [getBodyMediaType(route)]: { schema: route.body } },
      },
    },
    responses: {
      [status]: {
        description: 'Success',
        content: status === 204 ? undefined : { 'application/json': { schema: route.response } },
      },
      default: {
        description: 'Failure',
        content: { 'application/problem+json': { schema: problemSchema } },
      },
    },
  };
}
