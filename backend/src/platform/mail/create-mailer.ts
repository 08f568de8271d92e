import type { Settings } from '../settings';
import type { Mailer } from './mailer';

const terminalMailer: Mailer = {
  delivery: 'terminal',
  send: async ({ to, subject }) => console.log(`${subject}, for ${to}`),
};

export const createMailer = async ({ SMTP_URL, MAIL_FROM }: Settings) =>
  SMTP_URL ? (await import('./smtp-mailer')).smtpMailer(SMTP_URL, MAIL_FROM) : terminalMailer;
