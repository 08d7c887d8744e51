import { type BuildExtraConfigColumns, getTableName, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import {
  type AnyPgColumn,
  foreignKey,
  type PgColumnBuilderBase,
  pgPolicy,
  pgTable,
  type PgTableExtraConfigValue,
  text,
} from 'drizzle-orm/pg-core';

export const PORTAL_ROLE = 'deskfolk_portal';
export const PORTAL_ID_SETTING = 'deskfolk.portal_id';

// After a transaction ends, its setting reads as an empty string and not as null.
export const currentPortalId = sql.raw(`nullif(current_setting('${PORTAL_ID_SETTING}', true), '')`);

function createPortalColumns() {
  return { portalId: text().notNull().default(currentPortalId) };
}

type PortalColumns = ReturnType<typeof createPortalColumns>;

/** Defines a table with a `portal_id` column and the policy that isolates portals by it. */
export function definePortalTable<
  Name extends string,
  Columns extends Record<string, PgColumnBuilderBase>,
>(
  name: Name,
  columns: Columns,
  defineConstraints: (
    table: BuildExtraConfigColumns<Name, PortalColumns & Columns, 'pg'>,
  ) => PgTableExtraConfigValue[],
) {
  const allColumns: PortalColumns & Columns = { ...createPortalColumns(), ...columns };
  return pgTable(name, allColumns, (table) => [
    ...defineConstraints(table),
    pgPolicy('portal_isolation', {
      to: PORTAL_ROLE,
      using: sql`portal_id = (select ${currentPortalId})`,
    }),
  ]);
}

/** A composite foreign key, so that a row can refer only to a row of its own portal. */
export function referenceInPortal(column: AnyPgColumn, foreignColumn: AnyPgColumn) {
  const getPortalColumn = ({ table }: AnyPgColumn) =>
    (table as typeof table & { portalId: AnyPgColumn }).portalId;
  return foreignKey({
    name: `${getTableName(column.table)}_${toSnakeCase(column.name)}_fk`,
    columns: [getPortalColumn(column), column],
    foreignColumns: [getPortalColumn(foreignColumn), foreignColumn],
  });
}
