import { APICallError, type LanguageModelV3 } from '@ai-sdk/provider';
import { type RunErrorCode, SECOND_MS } from '@deskfolk/contract';
import { setTimeout as sleep } from 'node:timers/promises';
import { getErrorMessage } from '../../lib/errors';
import type { ModelRequest } from '../prompt/model-request';
import { RunFailure } from '../run-failure';
import { type ModelResponse, readModelResponse } from './read-response';

const RETRY_DELAYS_MS = [250, 1000];
const MAX_RETRY_AFTER_MS = 20 * SECOND_MS;
const RETRYABLE_CODES: RunErrorCode[] = ['model_unavailable', 'model_rate_limited', 'model_empty'];

function convertToRunFailure(error: unknown, apiKey: string | undefined): RunFailure {
  if (error instanceof RunFailure) return error;
  const status = (APICallError.isInstance(error) && error.statusCode) || 0;
  // Providers quote part of the key in this error, so its text is dropped.
  if (status === 401 || status === 403) {
    return new RunFailure(
      'model_unauthorized',
      `The model endpoint answered ${status}. Check AI_API_KEY.`,
    );
  }

  const detail = apiKey
    ? getErrorMessage(error).replaceAll(apiKey, '[AI_API_KEY]')
    : getErrorMessage(error);
  const message = status >= 400 ? `The model endpoint answered ${status}: ${detail}` : detail;
  if (status === 429) return new RunFailure('model_rate_limited', message);
  return new RunFailure(
    status >= 400 && status < 500 ? 'model_rejected' : 'model_unavailable',
    message,
  );
}

function getRetryAfterMs(error: unknown): number {
  const seconds = APICallError.isInstance(error)
    ? Number(error.responseHeaders?.['retry-after'])
    : 0;
  return Math.min((seconds || 0) * SECOND_MS, MAX_RETRY_AFTER_MS);
}

interface CallOptions {
  abortSignal: AbortSignal;
  /** Redacted from the provider's error messages. */
  apiKey?: string;
  /** Receives the whole text so far, and an empty string when an attempt is discarded. */
  onText(text: string): void;
}

export async function callModel(
  model: LanguageModelV3,
  request: ModelRequest,
  { abortSignal, apiKey, onText }: CallOptions,
): Promise<ModelResponse> {
  for (let attemptIndex = 0; ; attemptIndex++) {
    try {
      const { stream } = await model.doStream({ ...request, abortSignal, includeRawChunks: true });
      return await readModelResponse(stream, onText);
    } catch (error) {
      abortSignal.throwIfAborted();
      const failure = convertToRunFailure(error, apiKey);
      const delayMs = RETRY_DELAYS_MS[attemptIndex];
      if (delayMs === undefined || !RETRYABLE_CODES.includes(failure.code)) throw failure;
      onText('');
      await sleep(Math.max(delayMs, getRetryAfterMs(error)), undefined, { signal: abortSignal });
    }
  }
}
