/** Takes the first match of `pattern` out of `text`. `value` is its first capture group. */
export function extractMatch(text: string, pattern: RegExp) {
  return { value: pattern.exec(text)?.[1], rest: text.replace(pattern, ' ') };
}

export function extractQuotation(text: string) {
  return extractMatch(text, text.includes('"') ? /"([^"]+)"/ : /(?<!\w)['‘](.+?)['’](?!\w)/);
}

/** Removes the connecting words and punctuation that extractions leave at both ends. */
export function trimConnectors(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/^[\s:,-]*(?:(?:to|that|called|named|titled|saying|about)\b[\s:]*)?/i, '')
    .replace(/(?:[\s:,.-]|\b(?:and|with)\b)+$/i, '');
}
