import { SECOND } from '@shared-recipe-shopping/core';
import { createTransport } from 'nodemailer';
import { MailFailure, type Mailer } from './mailer';

// For the whole exchange, and below the app's own time limit, so that the app hears the real reason.
const SEND_TIME = 7 * SECOND;

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
  message: string;
}

function toFailure({ code, command, responseCode, message }: SmtpError, timedOut: boolean) {
  // A mail server's own words may quote the subject or the address, so of a refusal only the codes are kept.
  const isAboutConnection = !responseCode && command === 'CONN' && code !== 'EPROTOCOL';
  const detail = isAboutConnection ? message : [code, command, responseCode].filter(Boolean).join(' ');
  const addressRefused = command === 'RCPT TO' && [501, 550, 553].includes(responseCode ?? 0);
  return new MailFailure(
    `A mail could not be sent through SMTP_URL: ${timedOut ? `no answer within ${SEND_TIME / SECOND} s` : detail}`,
    addressRefused,
  );
}

export function smtpMailer(smtpUrl: string, from: string | undefined): Mailer {
  const url = new URL(smtpUrl);
  // Nodemailer's own log prints whole mails, codes included.
  url.searchParams.delete('logger');
  const transport = createTransport(url.href, { from, headers: { 'Auto-Submitted': 'auto-generated' } });
  return {
    delivery: 'mail',
    async send({ to, ...content }) {
      const signal = AbortSignal.timeout(SEND_TIME);
      await transport.sendMail({ ...content, to: { name: '', address: to }, signal }).catch((error) => {
        throw toFailure(error, signal.aborted);
      });
    },
  };
}
