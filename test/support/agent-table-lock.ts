import { waitUntil } from './wait';

/** Stops every transaction at its first write to `tableName`, until `release` is called. */
export async function blockTableWrites(server, tableName) {
  const client = await server.getApp().database.pool.connect();
  await client.query(`begin; lock table ${tableName} in share mode`);
  return {
    /** Returns the process id of the blocked transaction's database backend. */
    waitForWriter: () =>
      waitUntil(async () => {
        const { rows } = await client.query(
          `select pid from pg_locks
           where not granted and mode = 'RowExclusiveLock'
             and pg_backend_pid() = any(pg_blocking_pids(pid))`,
        );
        return rows[0]?.pid;
      }),
    async release() {
      await client.query('rollback');
      client.release();
    },
  };
}
