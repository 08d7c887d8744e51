import { sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgColumn } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { AppContext } from '../context';
import { getSqlState } from '../errors';
import type { RealtimeCommand } from '../realtime-commands';
import { createQueryBuilder } from './connection';
import { PORTAL_ID_SETTING, PORTAL_ROLE } from './portal-table';
import { defineQuery, type Placeholders } from './prepared';

export interface Transaction {
  app: AppContext;
  db: NodePgDatabase;
  /** The instant at which the transaction began. */
  now: string;
  /** Dispatched after the commit and discarded on a rollback. */
  commands: RealtimeCommand[];
}

/** A transaction in which row-level security limits every query to `portalId`. */
export interface PortalTransaction extends Transaction {
  portalId: string;
}

const queryBuilders = new WeakMap<pg.PoolClient, NodePgDatabase>();

async function attemptTransaction<Result>(
  app: AppContext,
  beginStatement: string,
  operation: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await app.database.pool.connect();
  const db = queryBuilders.get(client) ?? createQueryBuilder(client);
  queryBuilders.set(client, db);
  const commands: RealtimeCommand[] = [];
  let isClientBroken = false;
  try {
    await client.query(beginStatement);
    const result = await operation({ app, db, now: app.clock.getNow(), commands });
    await client.query('commit');
    app.dispatchCommands(commands);
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => (isClientBroken = true));
    throw error;
  } finally {
    client.release(isClientBroken);
  }
}

const DEADLOCK_DETECTED = '40P01';
const MAX_ATTEMPTS = 3;

/** Thrown by an operation that first needs slow work, which must not hold a connection. */
export class PreparationRequired extends Error {
  constructor(readonly prepare: () => Promise<void>) {
    super('The transaction needs data that is not prepared yet.');
  }
}

/** Retries after a preparation, and after PostgreSQL aborted the transaction to end a deadlock. */
async function executeTransaction<Result>(
  app: AppContext,
  beginStatement: string,
  operation: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await attemptTransaction(app, beginStatement, operation);
    } catch (error) {
      if (attemptCount === MAX_ATTEMPTS) throw error;
      if (error instanceof PreparationRequired) await error.prepare();
      else if (getSqlState(error) !== DEADLOCK_DETECTED) throw error;
    }
  }
}

/** For account data and operator commands, which belong to no single portal. */
export function runInTransaction<Result>(
  app: AppContext,
  operation: (tx: Transaction) => Promise<Result>,
) {
  return executeTransaction(app, 'begin', operation);
}

function buildPortalSettings(portalId: string): string {
  return `set local role ${PORTAL_ROLE}; set local ${PORTAL_ID_SETTING} = ${pg.escapeLiteral(portalId)}`;
}

export function runInPortal<Result>(
  app: AppContext,
  portalId: string,
  operation: (tx: PortalTransaction) => Promise<Result>,
) {
  return executeTransaction(app, `begin; ${buildPortalSettings(portalId)}`, (tx) =>
    operation({ ...tx, portalId }),
  );
}

/** Restricts part of an account transaction to one portal. */
export async function enterPortal<Result>(
  tx: Transaction,
  portalId: string,
  operation: (tx: PortalTransaction) => Promise<Result>,
) {
  await tx.db.execute(sql.raw(buildPortalSettings(portalId)));
  const result = await operation({ ...tx, portalId });
  await tx.db.execute(sql`set local role none`);
  return result;
}

/** Reverts only `operation` when it throws. With `isDryRun`, reverts it in any case. */
export async function runInSavepoint<Result>(
  tx: Transaction,
  operation: () => Promise<Result>,
  { isDryRun = false } = {},
): Promise<Result> {
  const commandCount = tx.commands.length;
  let shouldRevert = true;
  await tx.db.execute(sql`savepoint operation`);
  try {
    const result = await operation();
    shouldRevert = isDryRun;
    return result;
  } finally {
    if (shouldRevert) tx.commands.length = commandCount;
    await tx.db.execute(
      shouldRevert ? sql`rollback to operation; release operation` : sql`release operation`,
    );
  }
}

/** Locks in a statement of its own, so that the next one sees the previous holder's child rows. */
export async function lockRow(tx: Transaction, idColumn: PgColumn, id: string): Promise<void> {
  await tx.db.execute(
    sql`select 1 from ${idColumn.table} where ${idColumn} = ${id} for no key update`,
  );
}

const selectAdvisoryLock = defineQuery((db, { key }: Placeholders<{ key: string }>) =>
  db.select({}).from(sql`pg_advisory_xact_lock(hashtextextended(${key}, 0))`),
);

/** Serialises the transactions that use the same `key`, until this one ends. */
export async function acquireLock(tx: Transaction, key: string): Promise<void> {
  await selectAdvisoryLock(tx, { key });
}
