import { sql } from 'drizzle-orm';
import { access, constants, mkdir } from 'node:fs/promises';
import type { AppContext } from '../../lib/context';
import { getErrorMessage, StartupError } from '../../lib/errors';

/** Reports an unusable `FILES_DIR` at startup instead of at the first upload. */
export async function prepareFilesDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true, mode: 0o700 });
    await access(directory, constants.W_OK);
  } catch (error) {
    throw new StartupError(`FILES_DIR: cannot write (${getErrorMessage(error)})`);
  }
}

/** Mail and the model are not checked, because everything else works without them. */
export async function checkReadiness(app: AppContext): Promise<boolean> {
  try {
    await app.database.db.execute(sql`select 1`);
    await access(app.settings.FILES_DIR, constants.W_OK);
    return true;
  } catch (error) {
    app.logger.warn({ err: error }, 'Readiness check failed');
    return false;
  }
}
