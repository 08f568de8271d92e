import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';
import type { Mailer } from './mailer';

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  if (!SMTP_URL) {
    return { delivery: 'terminal', send: async ({ to, subject }) => console.log(`For ${to}: ${subject}`) };
  }
  const transport = createTransport(SMTP_URL, { from: MAIL_FROM });
  return { delivery: 'mail', send: async (mail) => void (await transport.sendMail(mail)) };
}
