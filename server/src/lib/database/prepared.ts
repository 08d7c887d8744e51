import { eq, getTableColumns, type Placeholder, sql, type SQL } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { memoize } from 'es-toolkit';
import { requireFound } from '../errors';

/** Declares the parameters of a query. `Values` is what its callers pass. */
export type Placeholders<Values> = { [Name in keyof Values]: Placeholder };

interface PreparedQuery<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

interface QueryBuilder<Result> {
  prepare(statementName: string): PreparedQuery<Result>;
}

interface Connection {
  db: NodePgDatabase;
}

const placeholdersByName = new Proxy({}, { get: (_target, name: string) => sql.placeholder(name) });
let definitionCount = 0;

/**
 * Defines a query that Drizzle builds, and PostgreSQL plans, once per connection. Those two steps
 * cost several times more than executing a short query. No result is cached.
 */
export function defineQuery<Values extends object, Result>(
  buildQuery: (db: NodePgDatabase, placeholders: Placeholders<Values>) => QueryBuilder<Result>,
) {
  const statementName = `deskfolk_${++definitionCount}`;
  const preparedQueries = new WeakMap<NodePgDatabase, PreparedQuery<Result>>();

  return ({ db }: Connection, values: Values): Promise<Result> => {
    let query = preparedQueries.get(db);
    if (!query) {
      query = buildQuery(db, placeholdersByName as Placeholders<Values>).prepare(statementName);
      preparedQueries.set(db, query);
    }
    return query.execute(values as Record<string, unknown>);
  };
}

/** Defines one query for each combination of columns that callers write. */
function defineWrite<Result>(
  table: PgTable,
  buildQuery: (db: NodePgDatabase, row: Record<string, SQL>) => QueryBuilder<Result>,
) {
  const columns = Object.entries(getTableColumns(table));
  const getQuery = memoize((columnList: string) => {
    const entries = columnList
      .split(',')
      .map((name) => [name, sql`${sql.placeholder(name)}`] as const);
    return defineQuery((db) => buildQuery(db, Object.fromEntries(entries)));
  });

  return (connection: Connection, row: Record<string, unknown>): Promise<Result> => {
    const values: Record<string, unknown> = {};
    for (const [name, column] of columns) {
      const value = row[name];
      // Encoded here, because Drizzle would store a placeholder's null as the JSON value `null`.
      if (value !== undefined) {
        values[name] = value === null ? null : column.mapToDriverValue(value);
      }
    }
    return getQuery(Object.keys(values).join())(connection, values);
  };
}

/** A prepared `insert` of one row, which returns that row. */
export function defineInsert<Table extends PgTable>(table: Table) {
  const insertRow = defineWrite(table, (db, row) =>
    db.insert<PgTable>(table).values(row).returning(),
  );
  return async (connection: Connection, row: Table['$inferInsert']) =>
    requireFound(await insertRow(connection, row), 'The inserted row') as Table['$inferSelect'];
}

/** A prepared `update` of the row with the given id. */
export function defineUpdate<Table extends PgTable & { id: PgColumn }>(table: Table) {
  const updateRow = defineWrite(table, (db, { id, ...changes }) =>
    db.update<PgTable>(table).set(changes).where(eq(table.id, id)),
  );
  return (connection: Connection, id: string, changes: Partial<Table['$inferSelect']>) =>
    updateRow(connection, { ...changes, id });
}
