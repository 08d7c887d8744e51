import { REFUSAL_PREFIX, type Scope } from '@deskfolk/contract';
import { recordActivity } from '../modules/activity/service';
import { appendMessage } from '../modules/messages/append';
import type { RunRow } from '../modules/runs/tables';
import { findRefusalCause, type RunAccess } from './run-access';

export function formatRefusal(scope: Scope): string {
  return `${REFUSAL_PREFIX}${scope}`;
}

export async function postRefusal(access: RunAccess, run: RunRow, scope: Scope): Promise<void> {
  await appendMessage(access.actor, {
    chatId: run.chatId,
    authorId: run.agentId,
    authorKind: 'agent',
    runId: run.id,
    text: formatRefusal(scope),
    card: { type: 'refusal', scope, cause: findRefusalCause(access, scope) },
  });
  await recordActivity(access.actor, {
    kind: 'action_refused',
    agentId: run.agentId,
    details: { runId: run.id, scope, reason: 'outside_access' },
  });
}
