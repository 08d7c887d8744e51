import { type AgentRun, isRunFinished } from '@deskfolk/contract';
import { decideActions } from '@deskfolk/server/agent/actions/decide';
import type { AppContext } from '@deskfolk/server/lib/context';
import { runInTransaction } from '@deskfolk/server/lib/database/transaction';
import { type Actor, runAsMember } from '@deskfolk/server/modules/access/actor';
import { createChat } from '@deskfolk/server/modules/chats/service';
import { getRun } from '@deskfolk/server/modules/runs/queries';
import { setTimeout as sleep } from 'node:timers/promises';
import { sendText } from '../server/seed/chats';
import { FIXTURE_TIME_ZONE, seedFixture } from './fixture';
import { type EvalCase, type Score, scoreCase } from './scoring';
import { diffSnapshots, takeSnapshot } from './snapshot';

const POLL_INTERVAL_MS = 25;

export interface CaseResult extends Score {
  name: string;
  runError: string | null;
}

async function approveProposals(actor: Actor, runId: string): Promise<AgentRun> {
  const run = await getRun(actor, runId);
  if (run.status !== 'awaiting_approval') return run;
  const proposals = run.actions.filter(({ status }) => status === 'proposed');
  return decideActions(actor, {
    runId,
    decisions: proposals.map(({ id }) => ({ actionId: id, decision: 'approve' })),
  });
}

/** Runs one request in a new portal, for a requester who approves every proposal. */
export async function runCase(app: AppContext, evalCase: EvalCase): Promise<CaseResult> {
  const { name, request, agentName = 'Assistant' } = evalCase;
  const { requester, agents } = await runInTransaction(app, seedFixture);
  const before = await takeSnapshot(app, FIXTURE_TIME_ZONE);

  const { runId } = await runAsMember(app, requester, async (actor) => {
    const agentId = agents.find((agent) => agent.name === agentName)?.id;
    const chat = await createChat(actor, { agentId });
    return sendText(actor, chat.id, request);
  });
  if (!runId) throw new Error(`Case "${name}" started no run for agentName "${agentName}".`);

  let run: AgentRun;
  do {
    await sleep(POLL_INTERVAL_MS);
    run = await runAsMember(app, requester, (actor) => approveProposals(actor, runId));
  } while (!isRunFinished(run.status));

  const changes = diffSnapshots(before, await takeSnapshot(app, FIXTURE_TIME_ZONE));
  return { name, runError: run.error, ...scoreCase(evalCase, changes, run.resultText ?? '') };
}
