import {
  InvalidResponseDataError,
  type LanguageModelV3StreamPart,
  TypeValidationError,
} from '@ai-sdk/provider';
import { MEGABYTE, removeUnstorableCharacters } from '@deskfolk/contract';
import { z } from 'zod';
import type { ToolCall } from '../../modules/runs/transcript';
import { RunFailure } from '../run-failure';
import { decodeArguments } from '../tools/arguments';
import { isPartialOpeningTag, removeReasoning } from './reasoning';

export interface ModelResponse {
  text: string;
  calls: ToolCall[];
}

// The SDK ignores an `error` that shares a chunk with `choices`, and rejects one that is a string.
const errorChunkSchema = z.object({
  error: z.string().or(z.object({ message: z.string() }).transform(({ message }) => message)),
});

// The SDK rejects a whole call whose `arguments` is an object, and a delta that has only an id.
const objectCallSchema = z.object({
  name: z.string(),
  arguments: z.record(z.string(), z.unknown()),
});
const rejectedCallChunkSchema = z.object({
  choices: z.tuple([
    z.object({
      delta: z.object({
        tool_calls: z.array(z.object({ function: objectCallSchema.nullish() })),
      }),
    }),
  ]),
});

// A server whose tool parser is off passes the model's call through as text.
const LEAKED_CALL_PATTERNS = [
  /^[ \t]*(<tool_call>|<function=|\[TOOL_CALLS\]|<\|python_tag\|>)/m,
  /^\{\s*"name":\s*"\w+",\s*"(arguments|parameters)":/,
];

const INTERRUPTED_FINISH_REASONS = ['error', 'abort'];

function throwChunkError(chunk: unknown): void {
  if (typeof chunk !== 'object' || chunk === null || !('error' in chunk)) return;
  const { data } = errorChunkSchema.safeParse(chunk);
  if (data) throw new Error(data.error);
}

/** Returns the calls in a chunk that the SDK reported as an error, or throws if it is a real one. */
function recoverCalls(error: unknown): ToolCall[] {
  // A missing finish reason is judged by `requireComplete`.
  if (InvalidResponseDataError.isInstance(error)) return [];
  const { data } = rejectedCallChunkSchema.safeParse(
    TypeValidationError.isInstance(error) ? error.value : null,
  );
  if (!data) throw error;
  return data.choices[0].delta.tool_calls
    .flatMap((call) => call.function ?? [])
    .map((call) => ({ toolName: call.name, argumentsText: JSON.stringify(call.arguments) }));
}

function requireComplete({ text, calls }: ModelResponse, finishReason: string | undefined): void {
  if (finishReason === 'length') {
    throw new RunFailure('model_truncated', 'The model reached its output limit.');
  }
  if (finishReason === 'content_filter') {
    throw new RunFailure('model_rejected', "The provider's content filter stopped the response.");
  }
  if (finishReason && INTERRUPTED_FINISH_REASONS.includes(finishReason)) {
    throw new RunFailure('model_unavailable', `The response ended with reason "${finishReason}".`);
  }
  const hasOnlyWholeCalls =
    calls.length > 0 && calls.every((call) => decodeArguments(call.argumentsText));
  if (!finishReason && !hasOnlyWholeCalls) {
    throw new RunFailure('model_unavailable', 'The response ended without a finish reason.');
  }
  if (calls.length > 0) return;
  if (text === '') {
    throw new RunFailure('model_empty', 'The model returned neither text nor a tool call.');
  }
  if (LEAKED_CALL_PATTERNS.some((pattern) => pattern.test(text))) {
    throw new RunFailure(
      'model_rejected',
      "The model wrote a tool call as text. Enable the model server's tool call parser.",
    );
  }
}

/** Collects a whole response. An incomplete one throws, so that none of its calls is acted on. */
export async function readModelResponse(
  stream: ReadableStream<LanguageModelV3StreamPart>,
  onText: (text: string) => void,
): Promise<ModelResponse> {
  let content = '';
  let receivedLength = 0;
  let finishReason: string | undefined;
  const calls: ToolCall[] = [];

  for await (const part of stream) {
    if ('delta' in part) receivedLength += part.delta.length;
    if (receivedLength > MEGABYTE) {
      throw new RunFailure('model_truncated', `The response exceeds ${MEGABYTE} characters.`);
    }

    switch (part.type) {
      case 'text-delta':
        content += part.delta;
        if (!isPartialOpeningTag(content)) onText(removeReasoning(content));
        break;
      case 'tool-call':
        calls.push({
          toolName: part.toolName,
          argumentsText: part.input,
          providerMetadata: part.providerMetadata,
        });
        break;
      case 'raw':
        throwChunkError(part.rawValue);
        break;
      case 'error':
        calls.push(...recoverCalls(part.error));
        break;
      case 'finish':
        finishReason = part.finishReason.raw;
        break;
    }
  }

  const response = {
    text: removeUnstorableCharacters(removeReasoning(content)).trim(),
    calls: calls.map((call) => ({
      ...call,
      toolName: removeUnstorableCharacters(call.toolName),
      argumentsText: removeUnstorableCharacters(call.argumentsText),
    })),
  };
  requireComplete(response, finishReason);
  return response;
}
