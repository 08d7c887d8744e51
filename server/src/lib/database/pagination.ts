import {
  LIMITS,
  type Page,
  type PageQuery,
  removeUnstorableCharacters,
  timestampSchema,
} from '@deskfolk/contract';
import { asc, desc, sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { AppError } from '../errors';

const hasValidYear = (value: string) => value >= '0001';

const SORT_VALUE_SCHEMAS = {
  text: z.string().overwrite(removeUnstorableCharacters),
  integer: z.int32(),
  date: z.iso.date().refine(hasValidYear),
  instant: timestampSchema.max(30).refine(hasValidYear),
};

type SortValue = string | number;

export interface SortOrder<Row> {
  direction: 'asc' | 'desc';
  /** Together, the keys must be unique and never null. */
  keys: { column: SQLWrapper; type: keyof typeof SORT_VALUE_SCHEMAS }[];
  getValues(row: Row): SortValue[];
}

function decodeCursor<Row>(cursor: string, order: SortOrder<Row>): SortValue[] {
  try {
    const values = z
      .array(z.unknown())
      .parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    return order.keys.map((key, index) => SORT_VALUE_SCHEMAS[key.type].parse(values[index]));
  } catch {
    throw new AppError('invalid_input', 'cursor: Expected the nextCursor of the previous page');
  }
}

/** Keyset pagination, which neither skips nor repeats rows when others are inserted. */
export function createPaginator<SortedRow>(query: PageQuery, order: SortOrder<SortedRow>) {
  const pageSize = query.limit ?? LIMITS.defaultPageSize;
  const columns = order.keys.map((key) => key.column);
  const comparison = sql.raw(order.direction === 'asc' ? '>' : '<');

  const cursorValues = query.cursor ? decodeCursor(query.cursor, order) : undefined;

  return {
    /** The sort values of the previous page's last row. */
    cursorValues,
    condition: cursorValues && sql`${columns} ${comparison} ${cursorValues}`,
    orderBy: columns.map(order.direction === 'asc' ? asc : desc),
    /** One extra row reveals whether another page follows. */
    rowLimit: pageSize + 1,

    buildPage<Row extends SortedRow>(rows: Row[], totalCount?: number): Page<Row> {
      const items = rows.slice(0, pageSize);
      const lastItem = rows.length > pageSize ? items.at(-1) : undefined;
      const nextCursor = lastItem
        ? Buffer.from(JSON.stringify(order.getValues(lastItem))).toString('base64url')
        : null;
      return { items, nextCursor, totalCount };
    },
  };
}

/** For the lists that are small by construction and always returned whole. */
export function buildSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
