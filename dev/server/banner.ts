import type { Settings } from '@deskfolk/server/settings';
import { styleText } from 'node:util';
import { ACME, ACME_PEOPLE } from './seed/people';

const EMAIL_COLUMN_WIDTH = 22;

export function formatBanner(localUrl: string, { PUBLIC_URL, AI_MODEL }: Settings): string {
  const loginLines = Object.values(ACME_PEOPLE).map(({ email, displayName }) => {
    const role = email === ACME.admin.email ? 'admin' : 'member';
    return `  ${email.padEnd(EMAIL_COLUMN_WIDTH)}${displayName}, ${role}`;
  });
  const isLoopback = new URL(PUBLIC_URL).hostname === '127.0.0.1';
  return [
    '',
    `Deskfolk is running at ${styleText('bold', localUrl)}`,
    `On a phone: ${isLoopback ? 'restart with HOST=0.0.0.0' : PUBLIC_URL}`,
    `Model: ${AI_MODEL ?? 'rule-based demo (set AI_BASE_URL and AI_MODEL for a real one)'}`,
    '',
    `Test logins (portal code ${ACME.code}):`,
    ...loginLines,
    '',
    'Sign-in codes appear here. The first page load builds the app. Ctrl-C stops everything.',
  ].join('\n');
}
