import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on a free local port. `env` points a server process at it; `options` override its handlers. */
export async function startSmtpServer(options = {}) {
  const mails = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope, secure, user }, done) {
      const raw = await text(stream);
      mails.push({
        to: envelope.rcptTo.map(({ address }) => address),
        subject: /^Subject: (.*)/m.exec(raw)[1],
        raw,
        secure,
        user,
      });
      done();
    },
    ...options,
  });
  // A client that gives up on a stalled exchange resets its connection.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    mails,
    env: {
      SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}`,
      MAIL_FROM: 'Recipes <recipes@example.com>',
    },
    lastCode: (email) => mails.findLast(({ to }) => to.includes(email))?.subject.match(/\d{6}/)[0],
    hangUp: () => server.connections.forEach((connection) => connection.close()),
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
