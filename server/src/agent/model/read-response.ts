import {
  InvalidResponseDataError,
  type LanguageModelV3StreamPart,
  TypeValidationError,
} from '@ai-sdk/provider';
import { MEGABYTE, removeUnstorableCharacters } from '@deskfolk/contract';
import { z } from 'zod';
import { getErrorMessage } from '../../lib/errors';
import type { ToolCall } from '../../modules/runs/transcript';
import { RunFailure } from '../run-failure';
import { decodeArguments } from '../tools/arguments';

export interface ModelResponse {
  text: string;
  calls: ToolCall[];
}

// The SDK ignores an `error` that shares a chunk with `choices`.
const errorChunkSchema = z.object({ error: z.object({ message: z.string() }) });

// Some llama.cpp builds send whole calls whose `arguments` is an object, which the SDK rejects.
const objectCallChunkSchema = z.object({
  choices: z.tuple([
    z.object({
      delta: z.object({
        tool_calls: z.array(
          z.object({
            function: z.object({ name: z.string(), arguments: z.record(z.string(), z.unknown()) }),
          }),
        ),
      }),
    }),
  ]),
});

// A server whose tool parser is off passes the model's call markup through as text.
const LEAKED_CALL_MARKUP = /^\s*(<tool_call>|<function=|\[TOOL_CALLS\]|<\|python_tag\|>)/m;

function throwChunkError(chunk: unknown): void {
  if (typeof chunk !== 'object' || chunk === null || !('error' in chunk)) return;
  const { data } = errorChunkSchema.safeParse(chunk);
  if (data) throw new RunFailure('model_unavailable', data.error.message);
}

/** Returns the calls in a chunk that the SDK reported as an error, or throws if it is a real one. */
function recoverCalls(error: unknown): ToolCall[] {
  // A missing finish reason is judged by `requireComplete`.
  if (InvalidResponseDataError.isInstance(error)) return [];
  const { data } = objectCallChunkSchema.safeParse(
    TypeValidationError.isInstance(error) ? error.value : null,
  );
  if (!data) throw new RunFailure('model_unavailable', getErrorMessage(error));
  return data.choices[0].delta.tool_calls.map((call) => ({
    toolName: call.function.name,
    argumentsText: JSON.stringify(call.function.arguments),
  }));
}

function requireComplete({ text, calls }: ModelResponse, finishReason: string | undefined): void {
  if (finishReason === 'length')
    throw new RunFailure('model_truncated', 'The model reached its output limit.');
  if (finishReason === 'content_filter')
    throw new RunFailure('model_rejected', "The provider's content filter stopped the response.");
  const hasOnlyWholeCalls =
    calls.length > 0 && calls.every((call) => decodeArguments(call.argumentsText));
  if (!finishReason && !hasOnlyWholeCalls)
    throw new RunFailure('model_unavailable', 'The response ended without a finish reason.');
  if (calls.length > 0) return;
  if (text === '')
    throw new RunFailure('model_empty', 'The model returned neither text nor a tool call.');
  if (LEAKED_CALL_MARKUP.test(text)) {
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
  let text = '';
  let receivedLength = 0;
  let finishReason: string | undefined;
  const calls: ToolCall[] = [];

  for await (const part of stream) {
    if ('delta' in part) receivedLength += part.delta.length;
    if (receivedLength > MEGABYTE)
      throw new RunFailure('model_truncated', `The response exceeds ${MEGABYTE} characters.`);

    switch (part.type) {
      case 'text-delta':
        text += part.delta;
        onText(text);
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
    text: removeUnstorableCharacters(text).trim(),
    calls: calls.map((call) => ({
      ...call,
      toolName: removeUnstorableCharacters(call.toolName),
      argumentsText: removeUnstorableCharacters(call.argumentsText),
    })),
  };
  requireComplete(response, finishReason);
  return response;
}
