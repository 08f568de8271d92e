import { MINUTE } from '@shared-recipe-shopping/core';
import { createTransport } from 'nodemailer';
import { isLoopback } from '../settings';
import { MailFailure, type Mailer } from './mailer';

// For the whole exchange.
const SEND_TIME = MINUTE;
const TLS_ADVICE =
  'it offers no TLS, which a login or another machine needs. Use smtps://, or add ?requireTLS=false to send in the clear';

// The two ways to mix up smtp:// and smtps://, as OpenSSL and Nodemailer report them.
const CONNECTION_ADVICE = [
  ['wrong version number', 'its port does not start with TLS. Use smtp://, or port 465'],
  ['Greeting never received', 'it sent no greeting. If its port starts with TLS, as 465 does, use smtps://'],
] as const;

const REFUSED: Record<string, string> = {
  AUTH: 'the user name or password',
  'MAIL FROM': 'the sender, MAIL_FROM',
  'RCPT TO': 'the recipient',
  DATA: 'the mail',
};

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
  message: string;
}

function causeOf({ code, command, responseCode, message }: SmtpError) {
  if (command === 'STARTTLS') return responseCode ? TLS_ADVICE : message;
  // A mail server's own words may quote the subject or the address, so of a refusal only the codes are kept.
  const isAboutConnection = !responseCode && command === 'CONN' && code !== 'EPROTOCOL';
  if (isAboutConnection) return CONNECTION_ADVICE.find(([sign]) => message.includes(sign))?.[1] ?? message;
  const refused = REFUSED[code === 'EAUTH' ? 'AUTH' : String(command)];
  return [code, command, responseCode, refused && `(it refused ${refused})`].filter(Boolean).join(' ');
}

function outcomeOf({ command, responseCode }: SmtpError, wasHandedOver: boolean) {
  if (!responseCode) return wasHandedOver ? 'unknown' : 'notSent';
  return command === 'RCPT TO' && [501, 550, 553].includes(responseCode) ? 'addressRefused' : 'notSent';
}

/** The address as Nodemailer gets it. */
export function safeSmtpUrl(smtpUrl: string) {
  const url = new URL(smtpUrl);
  const options = url.searchParams;
  // Nodemailer's own log prints whole mails, codes included.
  options.delete('logger');
  const isPrivate = !url.username && !url.password && isLoopback(url.hostname.replace(/^\[|\]$/g, ''));
  if (!isPrivate && !options.has('requireTLS')) options.set('requireTLS', 'true');
  return url.href;
}

export function smtpMailer(smtpUrl: string, from: string | undefined): Mailer {
  const transport = createTransport(safeSmtpUrl(smtpUrl), {
    from,
    headers: { 'Auto-Submitted': 'auto-generated' },
  });
  // A mail is read only once the connection, TLS and the login have succeeded. Its signal stands for it.
  const handedOver = new WeakSet<AbortSignal>();
  transport.use('stream', ({ data, message }, done) => {
    message.processFunc((stream) => {
      if (data.signal) handedOver.add(data.signal);
      return stream;
    });
    done();
  });

  return {
    delivery: 'mail',
    async send({ to, subject, text, html }) {
      const signal = AbortSignal.timeout(SEND_TIME);
      await transport
        .sendMail({ to: { name: '', address: to }, subject, text, html, signal })
        .catch((error) => {
          const cause = signal.aborted ? 'no answer within a minute' : causeOf(error);
          throw new MailFailure(
            `A mail could not be sent through SMTP_URL: ${cause}`,
            outcomeOf(error, handedOver.has(signal)),
          );
        });
    },
  };
}
