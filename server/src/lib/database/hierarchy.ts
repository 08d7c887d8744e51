import { sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { AppError } from '../errors';
import type { PortalTransaction } from './transaction';

/** Refuses to make `parentId` the parent of `id` if `id` is that parent or one of its ancestors. */
export async function requireAcyclic(
  tx: PortalTransaction,
  edge: { idColumn: PgColumn; parentColumn: PgColumn; id: string; parentId: string },
): Promise<void> {
  const { rows } = await tx.db.execute(sql`
    with recursive ancestors(ancestor_id) as (
      select ${edge.parentId}::text
      union
      select ${edge.parentColumn} from ${edge.idColumn.table} join ancestors on ${edge.idColumn} = ancestor_id
    )
    select 1 from ancestors where ancestor_id = ${edge.id}`);
  if (rows.length > 0) {
    throw new AppError(
      'hierarchy_cycle',
      `Making ${edge.parentId} the parent of ${edge.id} would create a cycle.`,
    );
  }
}
