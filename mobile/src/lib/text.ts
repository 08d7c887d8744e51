/** Joins the parts of a metadata line, skipping the absent ones. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Reduces Markdown to one line for a list row. */
export function flattenMarkdown(markdown: string): string {
  return markdown
    .replace(/!?\[([^\]]*)\]\([^)]*\)/g, '$1')
    .replace(/^\s*(#+|>|[-*])\s|\*\*?|`/gm, '')
    .replace(/\s+/g, ' ')
    .trim();
}
