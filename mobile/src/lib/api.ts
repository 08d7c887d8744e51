import {
  type CallOptions,
  callRoute,
  hasErrorCode,
  isPortalRoute,
  type RouteName,
  type RouteRequest,
  type RouteResponse,
  routes,
} from '@deskfolk/contract';
import { handleAccessError } from './auth/session-lifecycle';
import { discardAccessToken, getAccessToken } from './auth/tokens';
import type { SessionScope } from './session';

/** The data of an account route is the same in every portal. */
export function narrowScope(scope: SessionScope, name: RouteName): SessionScope {
  return isPortalRoute(routes[name]) ? scope : { ...scope, portalId: null };
}

/** Sends a request as the scope's user, and repeats it once with a fresh token after a 401. */
export async function sendAuthorized<Result>(
  scope: SessionScope,
  sendRequest: (options: CallOptions) => Promise<Result>,
): Promise<Result> {
  try {
    const accessToken = await getAccessToken(scope);
    return await sendRequest({ ...scope, accessToken }).catch(async (error: unknown) => {
      if (!hasErrorCode(error, 'unauthenticated')) throw error;
      discardAccessToken(accessToken);
      return sendRequest({ ...scope, accessToken: await getAccessToken(scope) });
    });
  } catch (error) {
    await handleAccessError(scope, error);
    throw error;
  }
}

export function callApi<Name extends RouteName>(
  scope: SessionScope,
  name: Name,
  request: RouteRequest<Name>,
  idempotencyKey?: string,
): Promise<RouteResponse<Name>> {
  return sendAuthorized(narrowScope(scope, name), (options) =>
    callRoute(name, request, { ...options, idempotencyKey }),
  );
}
