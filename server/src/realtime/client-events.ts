import { type Acknowledgement, type ClientEventName, clientEvents } from '@deskfolk/contract';
import { decideActions } from '../agent/actions/decide';
import type { AppContext } from '../lib/context';
import { AppError, convertToProblem, parseInput } from '../lib/errors';
import { type Actor, requirePermission, runAsMember } from '../modules/access/actor';
import { requireLiveSession } from '../modules/auth/sessions';
import { sendMessage } from '../modules/messages/sending';
import type { ClientSocket, SocketIdentity } from './socket-types';

const EVENT_HANDLERS: Record<
  ClientEventName,
  (actor: Actor, payload: unknown) => Promise<unknown>
> = {
  'message:send': (actor, payload) =>
    sendMessage(actor, parseInput(clientEvents['message:send'].payload, payload)),
  'action:decide': (actor, payload) =>
    decideActions(actor, parseInput(clientEvents['action:decide'].payload, payload)),
};

/** Checks the session, membership and permission again for every event. */
async function handleEvent(
  app: AppContext,
  { sessionId, userId, portalId }: SocketIdentity,
  name: ClientEventName,
  payload: unknown,
): Promise<Acknowledgement<unknown>> {
  try {
    if (!portalId) {
      throw new AppError('not_a_member', 'The socket was connected without auth.portalId.');
    }
    await requireLiveSession(app, sessionId);
    return await runAsMember(app, { portalId, userId }, async (actor) => {
      requirePermission(actor, clientEvents[name].access);
      return {
        data: clientEvents[name].response.parse(await EVENT_HANDLERS[name](actor, payload)),
      };
    });
  } catch (error) {
    return { error: convertToProblem(error, app.logger) };
  }
}

export function listenForClientEvents(app: AppContext, socket: ClientSocket): void {
  for (const name of Object.keys(clientEvents) as ClientEventName[]) {
    socket.on(name, async (...args) => {
      const acknowledgement = await handleEvent(app, socket.data, name, args[0]);
      const acknowledge = args.at(-1);
      if (typeof acknowledge === 'function') acknowledge(acknowledgement);
    });
  }
}
