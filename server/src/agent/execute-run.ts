import type { AppContext } from '../lib/context';
import { type PortalTransaction, runInPortal } from '../lib/database/transaction';
import type { JobPayload } from '../lib/job-queue';
import { enqueueDeferredRuns, hasWorkerQuota } from '../modules/runs/limits';
import { failRun, listRunActions, lockRun, updateRun } from '../modules/runs/state';
import type { RunRow } from '../modules/runs/tables';
import { sendApprovedCall } from './actions/integration-calls';
import { buildClaim, isClaimable, releaseLease, runWithLease, startLeaseRenewal } from './lease';
import { callModel } from './model/call-model';
import type { ModelResponse } from './model/read-response';
import { buildModelRequest, type RequestSource } from './prompt/model-request';
import { buildRunPrompt } from './prompt/run-prompt';
import { type AgentActor, verifyRunAccess } from './run-access';
import { RunFailure } from './run-failure';
import { applyModelResponse } from './step';
import { createTextStream } from './text-stream';
import { listOfferedTools } from './tools';

async function loadRequestSource(actor: AgentActor, run: RunRow): Promise<RequestSource> {
  const actions = await listRunActions(actor, run);
  return { run, actions, tools: await listOfferedTools(actor), timeZone: actor.timeZone };
}

/** Null if the run has ended, awaits approval, has a live worker or exceeds its requester's quota. */
async function claimRun(tx: PortalTransaction, runId: string): Promise<RequestSource | null> {
  const run = await lockRun(tx, runId);
  if (!isClaimable(run, tx.now) || !(await hasWorkerQuota(tx, run))) return null;
  try {
    const access = await verifyRunAccess(tx, run);
    const promptFields = run.prompt ? {} : await buildRunPrompt(access, run);
    const source = await loadRequestSource(access.actor, run);
    const changes = { ...promptFields, ...buildClaim(run, tx.now) };
    return { ...source, run: await updateRun(tx, run, changes, source.actions) };
  } catch (error) {
    if (!(error instanceof RunFailure)) throw error;
    await failRun(tx, run, error.code, error.message);
    return null;
  }
}

async function requestResponse(
  app: AppContext,
  source: RequestSource,
  abortSignal: AbortSignal,
): Promise<ModelResponse> {
  if (!app.model) {
    throw new RunFailure('no_model', 'No model is connected. Set AI_BASE_URL and AI_MODEL.');
  }
  const request = buildModelRequest(source, app.settings.AI_CONTEXT_TOKENS);
  const streamText = createTextStream(app, source.run);
  try {
    const response = await callModel(app.model, request, {
      abortSignal,
      apiKey: app.settings.AI_API_KEY,
      onText: streamText,
    });
    streamText.flush();
    return response;
  } finally {
    streamText.cancel();
  }
}

/** Returns the source with the outcomes of the calls, or null if the run was lost meanwhile. */
async function sendApprovedCalls(
  app: AppContext,
  claimed: RequestSource,
  abortSignal: AbortSignal,
): Promise<RequestSource | null> {
  const approvedActions = claimed.actions.filter((action) => action.status === 'approved');
  if (approvedActions.length === 0) return claimed;
  for (const action of approvedActions) {
    abortSignal.throwIfAborted();
    await sendApprovedCall(app, claimed.run, action);
  }
  return runWithLease(app, claimed.run, async (tx, run) =>
    loadRequestSource((await verifyRunAccess(tx, run)).actor, run),
  );
}

/** Alternates between a model call, outside any transaction, and one transaction that applies it. */
async function runSteps(
  app: AppContext,
  claimed: RequestSource,
  abortSignal: AbortSignal,
): Promise<void> {
  let source = await sendApprovedCalls(app, claimed, abortSignal);
  while (source) {
    const response = await requestResponse(app, source, abortSignal);
    source = await runWithLease(app, claimed.run, async (tx, run) => {
      const access = await verifyRunAccess(tx, run);
      const updatedRun = await applyModelResponse(access, run, response);
      return updatedRun.status === 'running' ? loadRequestSource(access.actor, updatedRun) : null;
    });
  }
}

async function handleInterruption(
  app: AppContext,
  claimedRun: RunRow,
  error: unknown,
  isAborted: boolean,
): Promise<void> {
  if (isAborted) {
    await runWithLease(app, claimedRun, releaseLease);
    return;
  }
  // A provider's message can quote the prompt, so only the requester may read it.
  const logFields = error instanceof RunFailure ? { errorCode: error.code } : { err: error };
  app.logger.warn({ ...logFields, runId: claimedRun.id }, 'Run failed');
  const failure =
    error instanceof RunFailure
      ? error
      : new RunFailure('internal_error', 'The run failed unexpectedly. See the server log.');
  await runWithLease(app, claimedRun, (tx, run) => failRun(tx, run, failure.code, failure.message));
}

export async function executeRun(
  app: AppContext,
  { portalId, runId }: JobPayload<'execute_run'>,
): Promise<void> {
  const controller = new AbortController();
  // Registered before the claim, so that a cancellation right after it is not missed.
  app.runControllers.set(controller, runId);
  try {
    const claimed = await runInPortal(app, portalId, (tx) => claimRun(tx, runId));
    if (!claimed) return;
    const stopLeaseRenewal = startLeaseRenewal(app, claimed.run, controller);
    await runSteps(app, claimed, controller.signal)
      .finally(stopLeaseRenewal)
      .catch((error: unknown) =>
        handleInterruption(app, claimed.run, error, controller.signal.aborted),
      );
    await enqueueDeferredRuns(app, claimed.run);
  } finally {
    app.runControllers.delete(controller);
  }
}
