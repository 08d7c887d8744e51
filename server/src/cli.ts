import { parseArgs } from 'node:util';
import { COMMANDS, USAGE } from './cli/commands';
import { getErrorMessage, StartupError } from './lib/errors';
import { openContext } from './open-context';
import { createProductionDependencies, exitWithError } from './production';

function parseCommandLine() {
  try {
    return parseArgs({
      allowPositionals: true,
      options: {
        name: { type: 'string' },
        code: { type: 'string' },
        admin: { type: 'string' },
        email: { type: 'string' },
      },
    });
  } catch (error) {
    throw new StartupError(`${getErrorMessage(error)}\n\n${USAGE}`);
  }
}

async function runCommandLine(): Promise<void> {
  const { positionals, values } = parseCommandLine();
  const command = COMMANDS.get(positionals.join(' '));
  if (!command) throw new StartupError(USAGE);

  const { app, closeContext } = await openContext(createProductionDependencies('error'));
  try {
    console.log(await command(app, values));
  } finally {
    await closeContext();
  }
  process.exit(0);
}

runCommandLine().catch(exitWithError);
