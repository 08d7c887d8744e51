import { parseSettings, type Settings } from '@deskfolk/server/settings';

/** Completes `environment` for a loopback server that sends no mail over SMTP. */
export function parseLocalSettings(environment: Record<string, string | undefined>): Settings {
  return parseSettings({
    ...environment,
    PUBLIC_URL: 'http://127.0.0.1',
    SMTP_URL: 'smtp://unused.invalid',
    MAIL_FROM: 'deskfolk@acme.example',
  });
}
