import {
  acceptsIdempotencyKey,
  clientKeySchema,
  idSchema,
  type RouteDefinition,
} from '@deskfolk/contract';
import { z } from 'zod';
import type { AppContext } from '../lib/context';
import { runInTransaction } from '../lib/database/transaction';
import { AppError, parseInput } from '../lib/errors';
import {
  type AccountActor,
  type Actor,
  requirePermission,
  runAsMember,
} from '../modules/access/actor';
import { authenticateToken } from '../modules/auth/sessions';
import { runIdempotently } from '../modules/idempotency/service';
import type { HttpContext } from './handlers';

export type UntypedHandler = (
  caller: AppContext | AccountActor | Actor,
  request: object,
  http: HttpContext,
) => Promise<unknown>;

const portalHeaderSchema = z.object({ 'x-portal-id': idSchema });
const idempotencyHeaderSchema = z.object({ 'idempotency-key': clientKeySchema.optional() });

async function readBody(route: RouteDefinition, http: HttpContext): Promise<unknown> {
  const text = await http.req.text();
  if (route.bodyFormat === 'form') return Object.fromEntries(new URLSearchParams(text));
  try {
    return JSON.parse(text || '{}');
  } catch {
    throw new AppError('invalid_input', 'The request body is not valid JSON.');
  }
}

/** Authenticates, validates, authorises, runs the handler and checks its response, in that order. */
export async function dispatchRoute(
  app: AppContext,
  route: RouteDefinition,
  handler: UntypedHandler,
  http: HttpContext,
): Promise<unknown> {
  const { access } = route;
  const parseRequest = (body: unknown) => ({
    params: route.params && parseInput(route.params, http.req.param()),
    query: route.query && parseInput(route.query, http.req.query()),
    body: route.body && parseInput(route.body, body),
  });

  if (access === 'public') {
    const request = parseRequest(route.body && (await readBody(route, http)));
    return route.response.parse(await handler(app, request, http));
  }

  const bearerToken = http.req.header('authorization')?.replace(/^Bearer /i, '') ?? '';
  const session = await authenticateToken(app, bearerToken);
  // The body is read before the transaction opens, so that a slow client holds no connection.
  const body = route.body && (await readBody(route, http));

  function executeHandler(caller: AccountActor | Actor): Promise<unknown> {
    const request = parseRequest(body);
    const buildResponse = async () => route.response.parse(await handler(caller, request, http));
    const key = parseInput(idempotencyHeaderSchema, http.req.header())['idempotency-key'];
    return key && acceptsIdempotencyKey(route)
      ? runIdempotently(caller, key, [route.method, route.path, request], buildResponse)
      : buildResponse();
  }

  if (access === 'account')
    return runInTransaction(app, (tx) => executeHandler({ ...tx, ...session }));

  const portalId = parseInput(portalHeaderSchema, http.req.header())['x-portal-id'];
  return runAsMember(app, { portalId, userId: session.userId }, (actor) => {
    if (access !== 'member') requirePermission(actor, access);
    return executeHandler(actor);
  });
}
