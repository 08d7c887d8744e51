import { removeUnstorableCharacters } from '@deskfolk/contract';

/** Shortens `text` to `maxLength` code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${removeUnstorableCharacters(text.slice(0, maxLength - 1))}…`;
}
