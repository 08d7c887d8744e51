import type { Mail, Mailer } from '@deskfolk/server/lib/mailer';
import { styleText } from 'node:util';

/** The subject is highlighted because it holds the sign-in code. */
function formatMail({ to, subject, text }: Mail): string {
  const bodyLines = text.split(/\n+/).map((line) => `  ${styleText('dim', line)}`);
  return [`\nMail to ${to}`, `  ${styleText('inverse', subject)}`, ...bodyLines].join('\n');
}

export const terminalMailer: Mailer = {
  sendMail: async (mail) => console.log(formatMail(mail)),
};
