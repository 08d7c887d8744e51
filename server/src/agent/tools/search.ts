import {
  isIdOfKind,
  type Page,
  pageQuerySchema,
  type RecordType,
  type Scope,
  searchSchema,
} from '@deskfolk/contract';
import { mapValues, pick } from 'es-toolkit';
import { z } from 'zod';
import { formatInZone } from '../../lib/time-zones';
import { type Actor, hasPermission } from '../../modules/access/actor';
import { collectReferencedIds, resolveNames } from '../names';
import { defineReadTool, type ReadResult, type ReadTool } from './definition';

const DEFAULT_PAGE_SIZE = 25;
const MAX_PAGE_SIZE = 50;
const INSTANT_FIELD_NAME = /^(start|end|\w+At)$/;

export const searchParameters = {
  search: searchSchema.optional().describe('Words to match'),
  limit: z
    .int()
    .min(1)
    .overwrite((limit) => Math.min(limit, MAX_PAGE_SIZE))
    .optional(),
  cursor: pageQuerySchema.shape.cursor.describe('nextCursor of the previous page'),
};

/** Gives the model local times, so that it does no time zone arithmetic. */
export function localizeInstants(record: object, timeZone: string) {
  return mapValues(record as Record<string, unknown>, (value, fieldName) =>
    typeof value === 'string' && INSTANT_FIELD_NAME.test(fieldName)
      ? formatInZone(value, timeZone, "yyyy-MM-dd'T'HH:mmxxx")
      : value,
  );
}

export async function presentRecords(actor: Actor, records: object[]) {
  const ids = collectReferencedIds(records).filter(
    (id) => !isIdOfKind(id, 'project') || hasPermission(actor, 'projects.read'),
  );
  return {
    items: records.map((record) => localizeInstants(record, actor.timeZone)),
    names: await resolveNames(actor, ids),
  };
}

interface SearchDefinition<Schema extends z.ZodObject, Item> {
  name: string;
  scope: Scope;
  description: string;
  recordType: RecordType;
  inputSchema: Schema;
  listItems(actor: Actor, query: z.output<Schema> & { includeCount: true }): Promise<Page<Item>>;
  /** The fields that the model sees. */
  fieldNames: (keyof NoInfer<Item>)[];
  linkItem(item: NoInfer<Item>): ReadResult['records'][number];
}

/** A read tool over a service's sorted, paged and counted list. */
export function defineSearchTool<Schema extends z.ZodObject, Item extends object>(
  search: SearchDefinition<Schema, Item>,
): ReadTool {
  return defineReadTool({
    ...search,
    async read(actor, input) {
      const { items, nextCursor, totalCount } = await search.listItems(actor, {
        limit: DEFAULT_PAGE_SIZE,
        ...input,
        includeCount: true,
      });
      const presented = await presentRecords(
        actor,
        items.map((item) => pick(item, search.fieldNames)),
      );
      return {
        output: { totalCount, nextCursor, ...presented },
        records: items.map((item) => search.linkItem(item)),
      };
    },
  });
}
