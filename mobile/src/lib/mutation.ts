import {
  ApiError,
  type Area,
  getRouteArea,
  type RouteName,
  type RouteRequest,
  type RouteResponse,
  SECOND_MS,
} from '@deskfolk/contract';
import { callApi } from './api';
import { i18n } from './i18n';
import { generateIdempotencyKey } from './ids';
import { isQueuedWrite, type QueuedRouteName } from './outbox/items';
import { attemptOperation } from './outbox/sender';
import { invalidateAreas } from './query/client';
import { getSessionScope } from './session';
import { showToast } from './toast';

/** Each area's last write while it has no response, so that repeating it cannot apply it twice. */
const unansweredWrites = new Map<Area, { fingerprint: string; idempotencyKey: string }>();

const MAX_REFETCH_WAIT_MS = 2 * SECOND_MS;

/** Waits so that the screen shows the write, but a stalled refetch must not keep its control busy. */
function waitForRefetch(area: Area): Promise<void> {
  return Promise.race([
    invalidateAreas([area, 'activity']),
    new Promise<void>((resolve) => setTimeout(resolve, MAX_REFETCH_WAIT_MS)),
  ]);
}

async function sendUnqueuedWrite<Name extends RouteName>(
  name: Name,
  request: RouteRequest<Name>,
): Promise<RouteResponse<Name>> {
  const scope = getSessionScope();
  const fingerprint = JSON.stringify([scope, name, request]);
  const area = getRouteArea(name);
  const previous = unansweredWrites.get(area);
  // After a different write to the same area, a repeat of an earlier one is a new request.
  const write =
    previous?.fingerprint === fingerprint
      ? previous
      : { fingerprint, idempotencyKey: generateIdempotencyKey() };
  unansweredWrites.set(area, write);

  const response = await callApi(scope, name, request, write.idempotencyKey);
  if (unansweredWrites.get(area) === write) unansweredWrites.delete(area);
  if (name !== 'deleteAccount') await waitForRefetch(area);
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
  if (!isQueuedWrite(write)) return sendUnqueuedWrite(name, request);

  const outcome = await attemptOperation(write);
  if (outcome instanceof ApiError) throw outcome;
  if (outcome === 'queued') showToast({ message: i18n.t('outbox.queued') });
}
