import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import type { LanguageModelV3 } from '@ai-sdk/provider';
import { Agent, interceptors, request } from 'undici';
import type { Settings } from '../../settings';

const dispatcher = new Agent().compose(interceptors.redirect({ maxRedirections: 5 }));

/**
 * The part of `fetch` that the provider uses: a POST of JSON text with a record of headers.
 * Node's own `fetch` nearly doubles the CPU time of a model call.
 */
const postJson: typeof fetch = async (url, options) => {
  const { statusCode, headers, body } = await request(String(url), {
    dispatcher,
    method: 'POST',
    headers: options?.headers as Record<string, string>,
    body: options?.body as string,
    signal: options?.signal,
  });
  return new Response(ReadableStream.from(body), {
    status: statusCode,
    headers: headers as Record<string, string>,
  });
};

/** Null when the operator has named no endpoint. */
export function createModel(
  settings: Pick<Settings, 'AI_BASE_URL' | 'AI_MODEL' | 'AI_API_KEY'>,
): LanguageModelV3 | null {
  if (!settings.AI_BASE_URL || !settings.AI_MODEL) return null;
  const provider = createOpenAICompatible({
    name: 'model',
    baseURL: settings.AI_BASE_URL,
    apiKey: settings.AI_API_KEY,
    fetch: postJson,
  });
  return provider.chatModel(settings.AI_MODEL);
}
