import type { Settings } from '../settings';
import type { Mailer } from './mailer';

const terminalMailer: Mailer = {
  delivery: 'terminal',
  send: async ({ to, subject, longCode }) =>
    console.log(`${subject}, for ${to}${longCode ? `\n${longCode}` : ''}`),
};

export const createMailer = async ({ SMTP_URL, MAIL_FROM }: Settings) =>
  SMTP_URL ? (await import('./smtp-mailer')).smtpMailer(SMTP_URL, MAIL_FROM) : terminalMailer;
