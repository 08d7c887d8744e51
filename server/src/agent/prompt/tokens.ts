import { truncateText } from '../../lib/text';
import type { HistoryMessage } from '../../modules/runs/transcript';

// A tokenizer-independent estimate. The share reserved for the response absorbs its error.
const BYTES_PER_TOKEN = 4;
const PROMPT_SHARE_OF_CONTEXT = 0.75;

export function measureBytes(value: unknown): number {
  return Buffer.byteLength(JSON.stringify(value));
}

export function computePromptByteBudget(contextTokens: number): number {
  return contextTokens * PROMPT_SHARE_OF_CONTEXT * BYTES_PER_TOKEN;
}

/** Shortens `text` to fit `byteBudget`. A character takes from one to six bytes as JSON. */
export function truncateWithin(text: string, byteBudget: number): string {
  let excerpt = text;
  while (excerpt.length > 1 && measureBytes(excerpt) > byteBudget) {
    const maxLength = Math.floor((excerpt.length * byteBudget) / measureBytes(excerpt));
    excerpt = truncateText(text, Math.max(maxLength, 1));
  }
  return excerpt;
}

/** The longest suffix of `items` that fits in `byteBudget`. */
export function takeLastWithin<Item>(items: Item[], byteBudget: number): Item[] {
  let remainingBytes = byteBudget;
  const overflowIndex = items.findLastIndex((item) => {
    remainingBytes -= measureBytes(item);
    return remainingBytes < 0;
  });
  return items.slice(overflowIndex + 1);
}

/** Drops the oldest messages. The last one is the request, which always stays. */
export function trimHistory(history: HistoryMessage[], byteBudget: number): HistoryMessage[] {
  const trimmed = takeLastWithin(history, byteBudget);
  return trimmed.length > 0 ? trimmed : history.slice(-1);
}
