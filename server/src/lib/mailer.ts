import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { Settings } from '../settings';

export const mailSchema = z.object({ to: z.string(), subject: z.string(), text: z.string() });
export type Mail = z.infer<typeof mailSchema>;

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpTransport(settings: Settings) {
  return createTransport(settings.SMTP_URL, { from: settings.MAIL_FROM });
}

export function createSmtpMailer(settings: Settings): Mailer {
  const transport = createSmtpTransport(settings);
  return {
    async sendMail(mail) {
      await transport.sendMail(mail);
    },
  };
}
