import { truncateText } from '../../lib/text';
import type { HistoryMessage } from '../../modules/runs/transcript';

// A tokenizer-independent estimate. The share reserved for the response absorbs its error.
const BYTES_PER_TOKEN = 4;
const PROMPT_SHARE_OF_CONTEXT = 0.75;
const RESULT_SHARE_OF_PROMPT = 0.2;

export function measureBytes(value: unknown): number {
  return Buffer.byteLength(JSON.stringify(value));
}

export function computePromptByteBudget(contextTokens: number): number {
  return contextTokens * PROMPT_SHARE_OF_CONTEXT * BYTES_PER_TOKEN;
}

/** The size of one page of a file, or of one integration's output. Several fit in a prompt. */
export function computeResultByteBudget(contextTokens: number): number {
  return Math.floor(computePromptByteBudget(contextTokens) * RESULT_SHARE_OF_PROMPT);
}

/** Splits `text` without loss into pages that fit `byteBudget`, at a line break where one is near. */
export function splitIntoPages(text: string, byteBudget: number): string[] {
  const pages: string[] = [];
  for (let offset = 0; offset < text.length;) {
    let page = text.slice(offset, offset + byteBudget);
    while (measureBytes(page) > byteBudget) {
      page = page.slice(0, Math.floor((page.length * byteBudget) / measureBytes(page)));
    }

    const isLastPage = offset + page.length === text.length;
    const lineEnd = page.lastIndexOf('\n') + 1;
    if (!isLastPage && lineEnd > page.length / 2) page = page.slice(0, lineEnd);
    else if (!isLastPage && !page.isWellFormed()) page = page.slice(0, -1);
    pages.push(page);
    offset += page.length;
  }
  return pages;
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
