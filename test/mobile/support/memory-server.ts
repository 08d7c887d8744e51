import { ApiError, type ErrorCode, type Problem, type RouteName, routes } from '@deskfolk/contract';
import { createApiError, database, resetDatabase } from './server-database';
import { routeHandlers } from './server-routes';

export const LATENCY_MS = 5;

type OperationName = RouteName | 'message:send' | 'action:decide' | 'handshake';

/** `lost_response` applies the request and never answers. An object is a proxy's own response. */
type Fault = ErrorCode | 'lost_response' | { status: number; body: string };

function createServerState() {
  return {
    isReachable: true,
    /** Every attempt, including those made while the server is unreachable. */
    requests: [] as { name: OperationName; origin?: string; portalId?: string }[],
    faults: {} as Partial<Record<OperationName, Fault[]>>,
    responsesByIdempotencyKey: new Map<string, string>(),
  };
}

export const server = createServerState();

export function resetServer() {
  Object.assign(server, createServerState());
  resetDatabase();
}

/** Each fault applies to one request. An error code is answered with the contract's status for it. */
export function injectFaults(name: OperationName, ...faults: Fault[]) {
  server.faults[name] = faults;
}

export function listRequests(name: OperationName) {
  return server.requests.filter((request) => request.name === name);
}

export function requireAccessToken(token: string) {
  if (!database.accessTokens.includes(token)) throw createApiError('unauthenticated');
}

/** Runs `createBody` or the next injected fault. Returns null when the response is lost. */
export function runOperation(name: OperationName, createBody: () => string, successStatus = 200) {
  const fault = server.faults[name]?.shift();
  if (typeof fault === 'object') return fault;
  try {
    if (fault && fault !== 'lost_response') throw createApiError(fault);
    const body = createBody();
    return fault ? null : { status: successStatus, body };
  } catch (error) {
    // A console error fails the test: the request broke the contract or has no handler.
    if (!(error instanceof ApiError)) console.error(`Operation ${name} failed.`, error);
    const {
      code,
      status,
      message: detail,
    } = error instanceof ApiError ? error : createApiError('internal_error');
    const problem: Problem = {
      type: 'about:blank',
      title: code,
      status,
      code,
      detail,
      error: code,
    };
    return { status, body: JSON.stringify(problem) };
  }
}

function matchRoute(method: string, pathname: string) {
  for (const [name, route] of Object.entries(routes)) {
    if (route.method !== method.toLowerCase()) continue;
    const match = pathname.match(`^/api${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    if (match) return { name: name as RouteName, route, params: { ...match.groups } };
  }
  throw new Error(`The contract has no route for ${method} ${pathname}.`);
}

function decodeBody(route, body) {
  if (route.bodyFormat === 'multipart') return body;
  return route.bodyFormat === 'form'
    ? Object.fromEntries(new URLSearchParams(body))
    : JSON.parse(body);
}

export async function handleRequest(url: string, { method, headers, body }) {
  const { origin, pathname, searchParams } = new URL(url);
  const { name, route, params } = matchRoute(method, pathname);
  server.requests.push({ name, origin, portalId: headers['X-Portal-Id'] });
  if (!server.isReachable) throw new TypeError('Network request failed');

  function createBody() {
    if (route.access !== 'public') requireAccessToken(headers.Authorization?.split(' ')[1]);
    const key = headers['Idempotency-Key'];
    const responses = server.responsesByIdempotencyKey;
    if (responses.has(key)) return responses.get(key);
    const request = {
      params: route.params?.parse(params),
      query: route.query?.parse(Object.fromEntries(searchParams)),
      body: route.body?.parse(decodeBody(route, body)),
    };
    const responseBody = JSON.stringify(routeHandlers[name](request));
    if (key) responses.set(key, responseBody);
    return responseBody;
  }

  const response = runOperation(name, createBody, route.status);
  return new Promise((resolve) => response && setTimeout(() => resolve(response), LATENCY_MS));
}

export async function fetchFromServer(url, options) {
  const { status, body } = await handleRequest(url, options);
  return { status, ok: status < 300, headers: new Map(), json: async () => JSON.parse(body) };
}
