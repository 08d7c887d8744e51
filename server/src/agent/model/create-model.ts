import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import type { LanguageModelV3 } from '@ai-sdk/provider';
import type { Settings } from '../../settings';

/** Null when the operator has named no endpoint. */
export function createModel(
  settings: Pick<Settings, 'AI_BASE_URL' | 'AI_MODEL' | 'AI_API_KEY'>,
): LanguageModelV3 | null {
  if (!settings.AI_BASE_URL || !settings.AI_MODEL) return null;
  const provider = createOpenAICompatible({
    name: 'model',
    baseURL: settings.AI_BASE_URL,
    apiKey: settings.AI_API_KEY,
  });
  return provider.chatModel(settings.AI_MODEL);
}
