import type { z } from 'zod';
import { ApiError, parseApiError } from './errors';
import { LIMITS } from './limits';
import type { RouteDefinition } from './route';
import { routes, type RouteName, type RouteRequest, type RouteResponse } from './routes';

export interface CallOptions {
  serverUrl: string;
  accessToken?: string;
  portalId?: string | null;
  idempotencyKey?: string;
}

type ParameterValue = string | number | boolean | string[] | undefined;

interface UntypedRequest {
  params?: Record<string, string>;
  query?: Record<string, ParameterValue>;
  body?: Record<string, ParameterValue>;
}

function encodeParameters(parameters: Record<string, ParameterValue> = {}): string {
  const entries = Object.entries(parameters).filter(([, value]) => value !== undefined);
  return new URLSearchParams(
    entries.map(([key, value]): [string, string] => [key, String(value)]),
  ).toString();
}

export function buildRouteUrl(serverUrl: string, route: RouteDefinition, request: UntypedRequest) {
  const path = route.path.replace(/:(\w+)/g, (_match, key: string) =>
    encodeURIComponent(request.params?.[key] ?? ''),
  );
  const query = encodeParameters(request.query);
  return `${serverUrl}/api${path}${query && `?${query}`}`;
}

export function buildHeaders({ accessToken, portalId, idempotencyKey }: CallOptions) {
  const headers: Record<string, string> = {};
  if (accessToken) headers.Authorization = `Bearer ${accessToken}`;
  if (portalId) headers['X-Portal-Id'] = portalId;
  if (idempotencyKey) headers['Idempotency-Key'] = idempotencyKey;
  return headers;
}

const BODY_MEDIA_TYPES = {
  json: 'application/json',
  form: 'application/x-www-form-urlencoded',
  multipart: 'multipart/form-data',
};

export function getBodyMediaType(route: RouteDefinition): string {
  return BODY_MEDIA_TYPES[route.bodyFormat ?? 'json'];
}

/** Returns `body` if it matches `schema`, and otherwise throws the problem that it holds. */
export function parseResponse<Schema extends z.ZodType>(schema: Schema, body: unknown) {
  const result = schema.safeParse(body);
  if (!result.success) throw parseApiError(body);
  return result.data;
}

/** Runs a network operation under the request timeout, and converts any failure to `ApiError`. */
export async function runWithTimeout<Result>(operation: (signal: AbortSignal) => Promise<Result>) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), LIMITS.requestTimeoutMs);
  const timeout = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () =>
      reject(new ApiError('timeout', `No response within ${LIMITS.requestTimeoutMs} ms.`)),
    );
  });
  try {
    return await Promise.race([timeout, operation(controller.signal)]);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    const isParseError = error instanceof Error && error.name === 'SyntaxError';
    throw new ApiError(isParseError ? 'invalid_response' : 'unreachable', String(error));
  } finally {
    clearTimeout(timer);
  }
}

async function readResponseBody(route: RouteDefinition, response: Response): Promise<unknown> {
  if (response.status === 204) return undefined;
  return response.ok && route.responseFormat === 'binary' ? response.blob() : response.json();
}

/**
 * Calls a route and validates its response. Every failure is an `ApiError`. Multipart routes need
 * the platform's own uploader instead, which reports progress and has no timeout.
 */
export function callRoute<Name extends RouteName>(
  name: Name,
  request: RouteRequest<Name>,
  options: CallOptions,
): Promise<RouteResponse<Name>> {
  const route: RouteDefinition = routes[name];
  const parts = request as UntypedRequest;
  const headers = buildHeaders(options);
  if (parts.body) headers['Content-Type'] = getBodyMediaType(route);

  return runWithTimeout(async (signal) => {
    const response = await fetch(buildRouteUrl(options.serverUrl, route, parts), {
      method: route.method.toUpperCase(),
      headers,
      body: route.bodyFormat === 'form' ? encodeParameters(parts.body) : JSON.stringify(parts.body),
      signal,
    });
    const body = await readResponseBody(route, response);
    if (!response.ok) throw parseApiError(body);
    return parseResponse(route.response, body) as RouteResponse<Name>;
  });
}
