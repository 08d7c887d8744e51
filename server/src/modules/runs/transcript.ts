import type { SharedV3ProviderMetadata } from '@ai-sdk/provider';
import type { RecordLink } from '@deskfolk/contract';

export interface HistoryMessage {
  role: 'user' | 'assistant';
  text: string;
}

/** The model's input at the start of a run. The last history message is the request. */
export interface RunPrompt {
  system: string;
  history: HistoryMessage[];
  /** The records that `system` names in the outcomes of earlier actions. */
  outcomeTargets: Omit<ReadRecord, 'projectId'>[];
}

/** A write's outcome is not copied here: it is read from the action when the run continues. */
export type CallResult = { output: string } | { actionId: string };

export interface ToolCall {
  toolName: string;
  /** The JSON text as the model sent it. */
  argumentsText: string;
  /** Opaque values, such as thought signatures, that some providers require back. */
  providerMetadata?: SharedV3ProviderMetadata;
}

/** One model response that called tools. */
export interface Turn {
  text: string;
  calls: (ToolCall & { result: CallResult })[];
}

export interface ReadRecord extends RecordLink {
  /** The project that the record belongs to, if any. */
  projectId: string | null;
  /** Identifies who was in the chat when the record was read. */
  audienceHash: string;
}

export function formatRunPrompt(prompt: RunPrompt | null): string {
  if (!prompt) return '';
  return [prompt.system, ...prompt.history.map(({ role, text }) => `[${role}]\n${text}`)].join(
    '\n\n',
  );
}
