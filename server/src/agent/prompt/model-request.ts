import type {
  LanguageModelV3FunctionTool,
  LanguageModelV3Message,
  LanguageModelV3Prompt,
} from '@ai-sdk/provider';
import type { ActionRow, RunRow } from '../../modules/runs/tables';
import type { HistoryMessage } from '../../modules/runs/transcript';
import { computePromptByteBudget, measureBytes, trimHistory } from './tokens';
import { convertTurnsWithin, resolveTurn } from './turns';

export interface ModelRequest {
  prompt: LanguageModelV3Prompt;
  tools: LanguageModelV3FunctionTool[];
}

/** Some chat templates require that roles alternate strictly and start with the user. */
function convertHistory(history: HistoryMessage[]): LanguageModelV3Message[] {
  const merged: HistoryMessage[] = [];
  for (const message of history) {
    const previous = merged.at(-1);
    if (previous?.role === message.role) {
      previous.text +=
        message === history.at(-1)
          ? `\n\nCurrent request:\n${message.text}`
          : `\n\n${message.text}`;
    } else if (previous || message.role === 'user') {
      merged.push({ ...message });
    }
  }
  return merged.map(({ role, text }) => ({ role, content: [{ type: 'text', text }] }));
}

/** What a transaction loads for the model call that follows it. */
export interface RequestSource {
  run: RunRow;
  actions: ActionRow[];
  tools: LanguageModelV3FunctionTool[];
  timeZone: string;
}

export function buildModelRequest(
  { run, actions, tools, timeZone }: RequestSource,
  contextTokens: number,
): ModelRequest {
  if (!run.prompt) throw new Error(`Run ${run.id} has no prompt.`);
  const { system, history } = run.prompt;

  const byteBudget =
    computePromptByteBudget(contextTokens) - measureBytes(tools) - measureBytes(system);
  const turnMessages = convertTurnsWithin(
    run.turns.map((turn) => resolveTurn(turn, actions, timeZone)),
    byteBudget - measureBytes(history.at(-1)),
  );
  const historyMessages = convertHistory(
    trimHistory(history, byteBudget - measureBytes(turnMessages)),
  );
  return {
    tools,
    prompt: [{ role: 'system', content: system }, ...historyMessages, ...turnMessages],
  };
}
