import {
  ApiError,
  getRouteArea,
  type RouteName,
  type RouteRequest,
  type RouteResponse,
} from '@deskfolk/contract';
import { callApi } from './api';
import { i18n } from './i18n';
import { generateIdempotencyKey } from './ids';
import { isQueuedWrite, type QueuedRouteName } from './outbox/items';
import { attemptOperation } from './outbox/sender';
import { invalidateAreas } from './query/client';
import { getSessionScope } from './session';
import { showToast } from './toast';

/** The keys of the requests that got no answer, so that repeating one cannot apply it twice. */
const unansweredKeys = new Map<string, string>();

async function sendNow<Name extends RouteName>(
  name: Name,
  request: RouteRequest<Name>,
): Promise<RouteResponse<Name>> {
  const scope = getSessionScope();
  const fingerprint = JSON.stringify([scope, name, request]);
  const key = unansweredKeys.get(fingerprint) ?? generateIdempotencyKey();
  // A later, different write makes a repeat of an earlier one a new intention.
  unansweredKeys.clear();
  unansweredKeys.set(fingerprint, key);

  const response = await callApi(scope, name, request, key);
  unansweredKeys.delete(fingerprint);
  if (name !== 'deleteAccount') await invalidateAreas([getRouteArea(name), 'activity']);
  return response;
}

/**
 * The one path of every HTTP write. A write that can wait goes through the outbox and returns
 * nothing; any other returns the response. Both throw if the server refuses.
 */
export function sendMutation<Name extends QueuedRouteName>(
  name: Name,
  request: RouteRequest<Name>,
): Promise<void>;
export function sendMutation<Name extends RouteName>(
  name: Name,
  request: RouteRequest<Name>,
): Promise<RouteResponse<Name>>;
export async function sendMutation(
  name: RouteName,
  request: RouteRequest<RouteName>,
): Promise<unknown> {
  const write = { name, request };
  if (!isQueuedWrite(write)) return sendNow(name, request);

  const outcome = await attemptOperation(write);
  if (outcome instanceof ApiError) throw outcome;
  if (outcome === 'queued') showToast({ message: i18n.t('outbox.queued') });
}
