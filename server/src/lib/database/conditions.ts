import {
  and,
  type Column,
  eq,
  gte,
  lte,
  type Placeholder,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';

/**
 * The subquery hides a placeholder's length from PostgreSQL, which would otherwise plan a prepared
 * query again for each call.
 */
export function bindTextArray(values: readonly string[] | Placeholder): SQL {
  const parameter = sql`${sql.param(values)}::text[]`;
  return Array.isArray(values) ? parameter : sql`(select ${parameter})::text[]`;
}

/** Unlike `inArray`, sends one parameter however many values there are. */
export function isAnyOf(column: SQLWrapper, values: readonly string[] | Placeholder): SQL {
  return sql`${column} = any(${bindTextArray(values)})`;
}

/** No condition when the filter `value` is absent. */
export function filterEqual(column: Column, value: string | undefined) {
  return value === undefined ? undefined : eq(column, value);
}

/** An inclusive range in which either bound may be absent. */
export function filterRange(column: Column, from: string | undefined, to: string | undefined) {
  return and(from ? gte(column, from) : undefined, to ? lte(column, to) : undefined);
}

/** Requires the condition of every word of `search`. */
export function filterEachWord(
  search: string | undefined,
  matchWord: (word: string) => SQL | undefined,
) {
  const words = search?.split(/\s+/).filter(Boolean) ?? [];
  return and(...words.map(matchWord));
}

/** Requires every word of `search` in `foldedText`, ignoring case and accents. */
export function filterWords(foldedText: SQLWrapper, search: string | undefined) {
  return filterEachWord(
    search,
    (word) => sql`strpos(${foldedText}, (select fold_text(${word}))) > 0`,
  );
}

/**
 * Wraps a correlated subquery for a select list. In a single-table select Drizzle omits table
 * names from top-level columns, which would make the subquery ambiguous; nesting keeps them.
 */
export function selectSubquery<Value>(subquery: SQL): SQL<Value> {
  return sql<Value>`(${subquery})`;
}
