import { throttle } from 'es-toolkit';
import type { AppContext } from '../lib/context';
import { createEmitCommand, getMemberRoom } from '../lib/realtime-commands';
import type { RunRow } from '../modules/runs/tables';

const DELTA_INTERVAL_MS = 50;

/**
 * Streams one model response to the requester only. The chat's other members receive the answer
 * after the final audience check.
 */
export function createTextStream(app: AppContext, run: RunRow) {
  const room = getMemberRoom(run.portalId, run.requestedBy);
  let sentText = '';

  return throttle((text: string) => {
    if (text === sentText) return;
    const offset = text.startsWith(sentText) ? sentText.length : 0;
    sentText = text;
    app.dispatchCommands([
      createEmitCommand([room], 'run:delta', {
        runId: run.id,
        chatId: run.chatId,
        offset,
        text: text.slice(offset),
      }),
    ]);
  }, DELTA_INTERVAL_MS);
}
