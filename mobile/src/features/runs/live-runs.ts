import { type AgentRun, isRunActive, type ServerEventPayload } from '@deskfolk/contract';
import { omit } from 'es-toolkit';
import { create } from 'zustand';

interface LiveRuns {
  /** Socket updates. They can overtake a fetch, so readers pick the higher revision. */
  runsById: Record<string, AgentRun>;
  streamedTextsByRunId: Record<string, string>;
}

export const useLiveRuns = create<LiveRuns>(() => ({ runsById: {}, streamedTextsByRunId: {} }));

export function clearLiveRuns(): void {
  useLiveRuns.setState(useLiveRuns.getInitialState());
}

function countProgress(run: AgentRun | undefined): number {
  return run ? run.steps.length + run.actions.length : 0;
}

export function storeLiveRun(run: AgentRun): void {
  const { runsById, streamedTextsByRunId } = useLiveRuns.getState();
  const known = runsById[run.id];
  if (known && known.revision >= run.revision) return;
  // Text that came before a tool call is not part of the answer.
  const isStillStreaming = isRunActive(run.status) && countProgress(run) === countProgress(known);
  useLiveRuns.setState({
    runsById: { ...runsById, [run.id]: run },
    streamedTextsByRunId: isStillStreaming
      ? streamedTextsByRunId
      : omit(streamedTextsByRunId, [run.id]),
  });
}

export function storeRunDelta({ runId, offset, text }: ServerEventPayload<'run:delta'>): void {
  const { streamedTextsByRunId } = useLiveRuns.getState();
  const knownText = streamedTextsByRunId[runId] ?? '';
  // After a missed delta the text stays as it is until the whole answer arrives.
  if (offset > knownText.length) return;
  useLiveRuns.setState({
    streamedTextsByRunId: { ...streamedTextsByRunId, [runId]: knownText.slice(0, offset) + text },
  });
}
