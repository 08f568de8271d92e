import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { safeSmtpUrl, smtpMailer } from '../../src/platform/mail/smtp-mailer';
import { apiClient } from '../support/client';
import { freshProcess, freshSmtp, freshStorage } from './processes';
import { ADDRESS } from './support';

const folder = mkdtempSync(join(tmpdir(), 'certificate-'));
afterAll(() => rmSync(folder, { recursive: true }));
const [keyFile, certificateFile] = [join(folder, 'key.pem'), join(folder, 'certificate.pem')];
const SELF_SIGNED = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=mail -addext subjectAltName=IP:127.0.0.1';
execFileSync('openssl', [...SELF_SIGNED.split(' '), '-keyout', keyFile, '-out', certificateFile], {
  stdio: 'ignore',
});
const certificate = { key: readFileSync(keyFile), cert: readFileSync(certificateFile) };

const KINDS = {
  STARTTLS: { scheme: 'smtp', options: { ...certificate, disabledCommands: [] } },
  'implicit TLS': { scheme: 'smtps', options: { ...certificate, secure: true } },
  'no TLS': { scheme: 'smtp', options: {} },
};
const MAIL = { to: ADDRESS, subject: '123456', text: 'Text', html: '<p>Text</p>' };

/** A mail server that would take a login in the clear, and notes every one that it sees. */
async function smtpWithLogin(kind) {
  const logins = [];
  const { scheme, options } = KINDS[kind];
  const smtp = await freshSmtp({
    ...options,
    authOptional: false,
    allowInsecureAuth: true,
    onAuth({ username, password }, _session, done) {
      logins.push(password);
      done(null, { user: username });
    },
  });
  return { ...smtp, logins, url: smtp.env.SMTP_URL.replace('smtp://', `${scheme}://cook:p%40ss@`) };
}

describe.each(['STARTTLS', 'implicit TLS'])('with %s', (kind) => {
  test('the login and the code travel encrypted', async () => {
    const smtp = await smtpWithLogin(kind);
    const server = await freshProcess({
      ...(await freshStorage()).env,
      ...smtp.env,
      SMTP_URL: smtp.url,
      NODE_EXTRA_CA_CERTS: certificateFile,
    });
    const guest = apiClient(server.origin);
    await guest.post('/auth/code', { email: ADDRESS });
    await expect.poll(() => smtp.mails, { timeout: 20_000 }).toMatchObject([{ secure: true, user: 'cook' }]);
    expect(smtp.logins).toEqual(['p@ss']);
    expect((await guest.post('/auth/verify', { email: ADDRESS, code: smtp.lastCode(ADDRESS) })).status).toBe(
      200,
    );
  });

  test('a certificate that is not trusted gets neither', async () => {
    const smtp = await smtpWithLogin(kind);
    await expect(smtpMailer(smtp.url, ADDRESS).send(MAIL)).rejects.toMatchObject({
      outcome: 'notSent',
      message: expect.stringMatching(/self-signed certificate/),
    });
    expect([smtp.logins, smtp.mails]).toEqual([[], []]);
  });
});

test('a mail server without TLS gets neither the login nor the code, unless the address allows it', async () => {
  const smtp = await smtpWithLogin('no TLS');
  for (const options of ['', '?ignoreTLS=true', '?opportunisticTLS=true'])
    await expect(smtpMailer(smtp.url + options, ADDRESS).send(MAIL)).rejects.toMatchObject({
      outcome: 'notSent',
      message: expect.stringMatching(/no TLS.*requireTLS=false/),
    });
  expect([smtp.logins, smtp.mails]).toEqual([[], []]);

  await smtpMailer(`${smtp.url}?requireTLS=false`, ADDRESS).send(MAIL);
  expect(smtp.mails).toMatchObject([{ secure: false, user: 'cook' }]);
});

test.each([
  ['smtp://mail.example.com', 'true'],
  ['smtp://192.0.2.1:587', 'true'],
  ['smtp://localhost.example.com', 'true'],
  ['smtp://:password@localhost', 'true'],
  ['smtp://localhost:25', null],
  ['smtp://[::1]:25', null],
])('for %s, requireTLS is %s', (url, value) =>
  expect(new URL(safeSmtpUrl(url)).searchParams.get('requireTLS')).toBe(value),
);
