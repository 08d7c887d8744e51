import type { z } from 'zod';
import type { Permission } from './permissions';

/**
 * Who may call a route: anyone (`public`), any signed-in user (`account`), any active member of
 * the portal in `X-Portal-Id` (`member`), or a member with the named permission.
 */
type RouteAccess = 'public' | 'account' | 'member' | Permission;

export interface RouteDefinition {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Relative to `/api`, with `:name` parameters. */
  path: string;
  summary: string;
  access: RouteAccess;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /**
   * JSON when omitted. `form` marks the OAuth routes. With `multipart`, `body` describes the
   * fields beside the `file` part.
   */
  bodyFormat?: 'form' | 'multipart';
  /** The handler waits for an upload, a parser or another server, outside any transaction. */
  hasSlowIo?: true;
  response: z.ZodType;
  /** JSON when omitted. */
  responseFormat?: 'binary';
  /** 200 when omitted. */
  status?: 201 | 202 | 204;
}

export type RouteGroup = Record<string, RouteDefinition>;

export function isPortalRoute(route: RouteDefinition): boolean {
  return route.access !== 'public' && route.access !== 'account';
}

/** The server stores the response under the key, so the routes that return secrets are excluded. */
export function acceptsIdempotencyKey(route: RouteDefinition): boolean {
  const returnsSecrets = route.path.startsWith('/auth/') || route.path.endsWith('/links');
  return route.method !== 'get' && !returnsSecrets;
}

type RequestPart = 'params' | 'query' | 'body';

/** The request as a client writes it. */
export type RequestOf<Route> = { [Part in RequestPart & keyof Route]: z.input<Route[Part]> };

/** The request after validation, with defaults applied. */
export type ParsedRequestOf<Route> = { [Part in RequestPart & keyof Route]: z.output<Route[Part]> };
