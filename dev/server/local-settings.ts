import { parseSettings, type Settings } from '@deskfolk/server/settings';
import { getLocalDatabaseUrl } from './local-database';

/** The environment's settings, completed for a server that sends no mail over SMTP. */
export function parseLocalSettings(overrides: { SECRET_KEY: string; FILES_DIR: string }): Settings {
  return parseSettings({
    ...process.env,
    DATABASE_URL: getLocalDatabaseUrl(),
    PUBLIC_URL: 'http://127.0.0.1',
    SMTP_URL: 'smtp://unused.invalid',
    MAIL_FROM: 'deskfolk@acme.example',
    ...overrides,
  });
}
