import { z } from 'zod';
import { LIMITS } from './limits';

export const queryBooleanSchema = z.union([z.boolean(), z.stringbool()]);

export const queryIntegerSchema = z.coerce
  .number<number>()
  .int()
  .min(0)
  .max(2 ** 31 - 1);

/** A list that is comma-separated in a query string. */
export function createQueryListSchema<Item extends z.ZodType<string, string>>(item: Item) {
  return z.preprocess(
    (value: z.input<Item>[] | string) =>
      typeof value === 'string' ? value.split(',').filter(Boolean) : value,
    z.array(item).max(LIMITS.maxPageSize),
  );
}

export const pageQuerySchema = z.object({
  cursor: z.base64url().max(2000).optional(),
  limit: queryIntegerSchema.min(1).max(LIMITS.maxPageSize).optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const countedPageQuerySchema = pageQuerySchema.extend({
  includeCount: queryBooleanSchema.optional(),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
  /** The number of matches on all pages. Present when `includeCount` was set. */
  totalCount?: number;
}

export function createPageSchema<Item extends z.ZodType>(item: Item) {
  return z.object({
    items: z.array(item),
    nextCursor: z.string().nullable(),
    totalCount: z.int().optional(),
  });
}
