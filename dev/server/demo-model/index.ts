import type {
  LanguageModelV3,
  LanguageModelV3CallOptions,
  LanguageModelV3GenerateResult,
  LanguageModelV3StreamPart,
  LanguageModelV3Usage,
} from '@ai-sdk/provider';
import { simulateReadableStream } from 'ai';
import { computeResponse } from './respond';

const NO_USAGE: LanguageModelV3Usage = {
  inputTokens: { total: 0, noCache: 0, cacheRead: 0, cacheWrite: 0 },
  outputTokens: { total: 0, text: 0, reasoning: 0 },
};

function generateResult(options: LanguageModelV3CallOptions): LanguageModelV3GenerateResult {
  const response = computeResponse(options);
  const isAnswer = typeof response === 'string';
  const reason = isAnswer ? 'stop' : 'tool-calls';
  return {
    content: isAnswer
      ? [{ type: 'text', text: response }]
      : response.map(({ toolName, input }, index) => ({
          type: 'tool-call',
          toolCallId: `call${index}`,
          toolName,
          input: JSON.stringify(input),
        })),
    finishReason: { unified: reason, raw: reason },
    usage: NO_USAGE,
    warnings: [],
  };
}

function listStreamParts({ content, finishReason, usage }: LanguageModelV3GenerateResult) {
  const parts: LanguageModelV3StreamPart[] = [];
  for (const part of content) {
    if (part.type === 'tool-call') parts.push(part);
    if (part.type === 'text') {
      const id = 'answer';
      parts.push({ type: 'text-start', id });
      for (const delta of part.text.split(/(?<= )/)) parts.push({ type: 'text-delta', id, delta });
      parts.push({ type: 'text-end', id });
    }
  }
  parts.push({ type: 'finish', finishReason, usage });
  return parts;
}

/** A rule-based stand-in. Like a real model, it sees only the prompt and the tool results. */
export function createDemoModel({ wordDelayMs }: { wordDelayMs: number }): LanguageModelV3 {
  return {
    specificationVersion: 'v3',
    provider: 'deskfolk-dev',
    modelId: 'demo',
    supportedUrls: {},
    doGenerate: async (options) => generateResult(options),
    doStream: async (options) => ({
      stream: simulateReadableStream({
        chunks: listStreamParts(generateResult(options)),
        chunkDelayInMs: wordDelayMs,
      }),
    }),
  };
}
