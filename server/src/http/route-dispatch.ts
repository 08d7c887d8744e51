import {
  acceptsIdempotencyKey,
  clientKeySchema,
  idSchema,
  type RouteDefinition,
} from '@deskfolk/contract';
import { asyncNoop } from 'es-toolkit';
import { z } from 'zod';
import type { AppContext } from '../lib/context';
import { runInTransaction } from '../lib/database/transaction';
import { AppError, parseInput } from '../lib/errors';
import {
  type AccountActor,
  requirePermission,
  runAsMember,
  type SessionActor,
  type StagedCaller,
} from '../modules/access/actor';
import { authenticateToken } from '../modules/auth/sessions';
import { runIdempotently } from '../modules/idempotency/service';
import type { IncomingFile } from '../modules/files/storage';
import type { HttpContext } from './handlers';
import { receiveUpload } from './multipart';

export type UntypedHandler = (
  caller: AppContext | AccountActor | SessionActor | StagedCaller<SessionActor>,
  request: object,
  http: HttpContext,
) => Promise<unknown>;

const portalHeaderSchema = z.object({ 'x-portal-id': idSchema });
const idempotencyHeaderSchema = z.object({ 'idempotency-key': clientKeySchema.optional() });

async function readBody(route: RouteDefinition, http: HttpContext): Promise<unknown> {
  if (!route.body || route.bodyFormat === 'multipart') return undefined;
  const text = await http.req.text();
  if (route.bodyFormat === 'form') return Object.fromEntries(new URLSearchParams(text));
  try {
    return JSON.parse(text || '{}');
  } catch {
    throw new AppError('invalid_input', 'The request body is not valid JSON.');
  }
}

function parseRequest(route: RouteDefinition, http: HttpContext, body: unknown) {
  return {
    params: route.params && parseInput(route.params, http.req.param()),
    query: route.query && parseInput(route.query, http.req.query()),
    body: route.body && parseInput(route.body, body),
  };
}

/** Authenticates, validates, authorises, runs the handler and checks its response, in that order. */
export async function dispatchRoute(
  app: AppContext,
  route: RouteDefinition,
  handler: UntypedHandler,
  http: HttpContext,
): Promise<unknown> {
  const { access } = route;
  if (access === 'public') {
    const request = parseRequest(route, http, await readBody(route, http));
    return route.response.parse(await handler(app, request, http));
  }

  const bearerToken = http.req.header('authorization')?.replace(/^Bearer /i, '') ?? '';
  const session = await authenticateToken(app, bearerToken);
  // The body is read before the transaction opens, so that a slow client holds no connection.
  const body = await readBody(route, http);

  function respondOnce(caller: AccountActor, request: object, operation: () => Promise<unknown>) {
    const buildResponse = async () => route.response.parse(await operation());
    const key = parseInput(idempotencyHeaderSchema, http.req.header())['idempotency-key'];
    return key && acceptsIdempotencyKey(route)
      ? runIdempotently(caller, key, [route.method, route.path, request], buildResponse)
      : buildResponse();
  }

  function executeHandler(caller: AccountActor | SessionActor): Promise<unknown> {
    const request = parseRequest(route, http, body);
    return respondOnce(caller, request, () => handler(caller, request, http));
  }

  if (access === 'account') {
    return runInTransaction(app, (tx) => executeHandler({ ...tx, ...session }));
  }

  const portalId = parseInput(portalHeaderSchema, http.req.header())['x-portal-id'];
  const runTransaction = <Result>(operation: (actor: SessionActor) => Promise<Result>) =>
    runAsMember(app, { portalId, userId: session.userId }, (actor) => {
      if (access !== 'member') requirePermission(actor, access);
      return operation({ ...actor, ...session });
    });
  if (!route.hasSlowIo) return runTransaction(executeHandler);

  async function executeStagedHandler(fields: unknown, file?: IncomingFile): Promise<unknown> {
    const request = parseRequest(route, http, fields);
    const requestIdentity = { ...request, fileName: file?.name, sizeBytes: file?.sizeBytes };
    const runFinalTransaction = <Result>(operation: (actor: SessionActor) => Promise<Result>) =>
      runTransaction((actor) =>
        respondOnce(actor, requestIdentity, () => operation(actor)),
      ) as Promise<Result>;
    const caller = { app, portalId, runTransaction, runFinalTransaction };
    return route.response.parse(await handler(caller, { ...request, file }, http));
  }

  // Authorises the caller before any slow work begins.
  await runTransaction(asyncNoop);
  return route.bodyFormat === 'multipart'
    ? receiveUpload(app, http.env.incoming, ({ fields, file }) =>
        executeStagedHandler(fields, file),
      )
    : executeStagedHandler(body);
}
