import { or, sql, type SQL } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { filterEachWord, filterWords } from '../../lib/database/conditions';
import { files } from './tables';

// A tsvector holds 1 MB, and folding can triple the size of a word.
const MAX_VOCABULARY_BYTES = 200_000;
const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const UNSPACED_SCRIPT = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/gu;

/** The distinct words of `text`. NFKC turns the ligatures of PDFs into letters. */
function extractVocabulary(text: string): string {
  const words = text.normalize('NFKC').replace(UNSPACED_SCRIPT, ' $& ').toLowerCase().match(WORD);
  return Buffer.from(uniq(words ?? []).join(' ')).toString('utf8', 0, MAX_VOCABULARY_BYTES);
}

export function buildSearchVector(text: string): SQL {
  return sql`strip(build_search_vector(${extractVocabulary(text)}))`;
}

/** Requires every word of `search` in the name or in the contents. */
export function filterNameOrContents(search: string | undefined): SQL | undefined {
  return filterEachWord(search, (word) =>
    or(
      filterWords(files.foldedName, word),
      sql`${files.id} in (select search_file_ids(${extractVocabulary(word)}))`,
    ),
  );
}
