const OPENING_TAG = '<think>';
const CLOSING_TAG = '</think>';

/**
 * Removes the reasoning that precedes an answer. The opening tag is absent when the chat template
 * wrote it into the prompt. Tags inside the answer are ordinary text.
 */
export function removeReasoning(content: string): string {
  const text = content.trimStart();
  const closingIndex = text.indexOf(CLOSING_TAG);
  if (closingIndex === -1) return text.startsWith(OPENING_TAG) ? '' : text;

  const answer = text.slice(closingIndex + CLOSING_TAG.length);
  const openingIndex = text.slice(0, closingIndex).indexOf(OPENING_TAG);
  const isAtLineEnd = answer === '' || answer.startsWith('\n');
  return openingIndex === 0 || (openingIndex === -1 && isAtLineEnd) ? answer.trimStart() : text;
}

export function isPartialOpeningTag(content: string): boolean {
  return OPENING_TAG.startsWith(content.trimStart());
}
