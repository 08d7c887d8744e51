import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { chown, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { createTemporaryDirectory } from '../support/deployment';
import { getDocumentedCommands } from './operator-manual';

export const executeFile = promisify(execFile);

const NOBODY_ID = 65_534;

export async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/** A new cluster in a temporary directory, with the role and empty database of the manual. */
export async function startPostgresCluster() {
  const binaryDirectory = (await executeFile('pg_config', ['--bindir'])).stdout.trim();
  const directory = await createTemporaryDirectory();
  const port = await findFreePort();
  // PostgreSQL refuses to run as root.
  const owner = process.getuid() === 0 ? { uid: NOBODY_ID, gid: NOBODY_ID } : undefined;
  if (owner) await chown(directory, owner.uid, owner.gid);

  const runProgram = (name, ...programArguments) =>
    executeFile(join(binaryDirectory, name), programArguments, {
      ...owner,
      cwd: directory,
      env: { PGDATA: 'data', PGHOST: '127.0.0.1', PGPORT: String(port), PGUSER: 'postgres' },
    });
  const startCluster = () =>
    runProgram('pg_ctl', 'start', '--log=log', `--options=-h 127.0.0.1 -k ''`);
  /** The mode `immediate` is a crash: the next start recovers from the write-ahead log. */
  const stopCluster = (mode) => runProgram('pg_ctl', 'stop', `--mode=${mode}`);

  await runProgram('initdb', '--username=postgres', '--auth=trust', '--no-sync');
  await startCluster();
  onTestFinished(() => stopCluster('immediate'));
  await writeFile(join(directory, 'setup.sql'), getDocumentedCommands('Database'));
  await runProgram('psql', '--set=ON_ERROR_STOP=1', '--file=setup.sql');

  return {
    databaseUrl: `postgres://deskfolk@127.0.0.1:${port}/deskfolk`,
    start: startCluster,
    stop: stopCluster,
  };
}
