import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/**
 * Spawns a server and resolves once it listens. `entryPath` is relative to the repository.
 * `output` collects the lines of stdout and stderr, and `stop` resolves with the exit code.
 */
export async function startServerProcess(environment, { entryPath = 'server/src/index.ts' } = {}) {
  const loaderArguments = entryPath.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const child = spawn(process.execPath, [...loaderArguments, entryPath], {
    cwd: REPOSITORY_DIRECTORY,
    env: { PATH: process.env.PATH, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'close').then(([exitCode]) => exitCode);
  const output = [];

  const port = await new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        output.push(line);
        if (line.includes('Deskfolk is listening')) resolve(JSON.parse(line).port);
      });
    }
    exited.then(
      (exitCode) =>
        reject(new Error(`The server exited with code ${exitCode}:\n${output.join('\n')}`)),
      reject,
    );
  });

  return {
    url: `http://127.0.0.1:${port}`,
    child,
    output,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
