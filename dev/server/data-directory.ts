import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** Returns the settings that live in `directory`. The secret key is generated on first use. */
export function openDataDirectory(directory: string) {
  const filesDirectory = join(directory, 'files');
  mkdirSync(filesDirectory, { recursive: true });
  const keyPath = join(directory, 'secret-key');
  if (!existsSync(keyPath)) {
    writeFileSync(keyPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return { SECRET_KEY: readFileSync(keyPath, 'utf8'), FILES_DIR: filesDirectory };
}
