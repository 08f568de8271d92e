import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { codeMail } from '../../src/areas/accounts/code-mail';
import { createMailer } from '../../src/platform/mail/create-mailer';
import { readSettings } from '../../src/platform/settings';
import { apiClient } from '../support/client';
import { freshProcess, freshSmtp, freshStorage } from './processes';
import { accountServer, ADDRESS, outcomeOf } from './support';

const refusal = (message, responseCode) => Object.assign(new Error(message), { responseCode });

async function serverMailingThrough(smtp) {
  const server = await accountServer();
  server.context.mailer = await createMailer(readSettings(smtp.env));
  return server;
}

test('a mail has the code in its subject, its text and its HTML, and goes to that one address', async () => {
  const smtp = await freshSmtp();
  const server = await serverMailingThrough(smtp);
  expect((await server.ask()).body).toEqual({ delivery: 'mail' });

  const [{ to, raw }] = smtp.mails;
  const code = smtp.lastCode(ADDRESS);
  expect(to).toEqual([ADDRESS]);
  expect(raw).toMatch(/^From: Recipes <recipes@example.com>/m);
  const [, plain, html] = raw.replaceAll('=\r\n', '').split(/Content-Type: text\/(?:plain|html)/);
  expect(plain).toContain(code);
  expect(html).toContain(`>${code}<`);
  expect((await server.verify(code)).status).toBe(200);
});

test.each(['anna@bücher.example', 'иван@пример.рф', "o'brien+a&b@example.com"])(
  'mail reaches %s',
  async (email) => {
    const smtp = await freshSmtp();
    const server = await serverMailingThrough(smtp);
    await server.ask(email);
    expect(smtp.mails.map(({ to }) => to)).toEqual([[email]]);
  },
);

test('an address stays text in the HTML', () => {
  const challenge = {
    purpose: 'approveNewAddress',
    address: ADDRESS,
    userId: 'id',
    newAddress: 'a&lt@example.com',
  };
  expect(codeMail(challenge, '123456').html).toContain('a&#38;lt@example.com');
});

test('failed sends say so, and cost no cooldown, none of the ten mails and no earlier code', async () => {
  const server = await accountServer();
  const [late] = [await server.newCode(), await server.newCode()];
  server.clock.advance(30_000);
  const { mailer } = server.context;
  const smtp = await freshSmtp({ onMailFrom: (_address, _session, done) => done(refusal('Later', 451)) });
  server.context.mailer = await createMailer(readSettings(smtp.env));
  for (let tries = 0; tries < 10; tries++) expect(outcomeOf(await server.ask())).toBe('503 mail_failed');

  server.context.mailer = mailer;
  expect((await server.verify(late)).status).toBe(200);
  expect((await server.ask()).status).toBe(200);
});

test('a mail server that has stopped is reported', async () => {
  const smtp = await freshSmtp();
  const server = await serverMailingThrough(smtp);
  await smtp.stop();
  expect(outcomeOf(await server.ask())).toBe('503 mail_failed');
});

test('an address that the mail server refuses is named as the cause', async () => {
  const smtp = await freshSmtp({
    onRcptTo: (_address, _session, done) => done(refusal('No such user', 550)),
  });
  expect(outcomeOf(await (await serverMailingThrough(smtp)).ask())).toBe('400 address_refused');
});

test('a send that stalls, early or late, is given up, holds nobody up and costs no cooldown', async () => {
  async function stallAt(handler) {
    let reached;
    const stalled = new Promise((resolve) => (reached = resolve));
    const server = await serverMailingThrough(await freshSmtp({ [handler]: () => reached() }));
    const asking = server.ask();
    await stalled;
    expect(await Promise.race([asking, server.guest.get('/health')])).toMatchObject({ status: 200 });
    expect(outcomeOf(await asking)).toBe('503 mail_failed');
    server.context.mailer = await createMailer(readSettings((await freshSmtp()).env));
    expect((await server.ask()).status).toBe(200);
  }
  await Promise.all(['onConnect', 'onData'].map(stallAt));
});

test("with mail set up, no code or address reaches the log, even from the library's log or a refusal that quotes it", async () => {
  const subjects = [];
  const smtp = await freshSmtp({
    async onData(stream, _session, done) {
      subjects.push(/^Subject: (.*)/m.exec(await text(stream))[1]);
      done(subjects.length === 1 ? refusal(`Spam: ${subjects[0]} to ${ADDRESS}`, 554) : null);
    },
  });
  const SMTP_URL = `${smtp.env.SMTP_URL}?logger=true&debug=true`;
  const server = await freshProcess({ ...(await freshStorage()).env, ...smtp.env, SMTP_URL });
  const guest = apiClient(server.origin);
  const replies = [
    await guest.post('/auth/code', { email: ADDRESS }),
    await guest.post('/auth/code', { email: ADDRESS }),
  ];
  const codes = subjects.map((subject) => subject.slice(0, 6));
  replies.push(await guest.post('/auth/verify', { email: ADDRESS, code: codes[1] }));
  await server.stop();

  expect(replies.map(({ status }) => status)).toEqual([503, 200, 200]);
  expect(server.output()).toMatch(/could not be sent through SMTP_URL: EMESSAGE DATA 554/);
  expect(server.output()).not.toContain(ADDRESS);
  for (const code of codes)
    expect(server.output() + JSON.stringify(replies)).not.toMatch(new RegExp(`\\b${code}\\b`));
});

test('without SMTP_URL the code is printed in the terminal, and the reply says only that', async () => {
  const server = await freshProcess((await freshStorage()).env);
  const guest = apiClient(server.origin);
  expect((await guest.post('/auth/code', { email: ADDRESS })).body).toEqual({ delivery: 'terminal' });
  await expect.poll(server.output).toContain(ADDRESS);
  const [, code] = /(\d{6}) is your code/.exec(server.output());
  expect((await guest.post('/auth/verify', { email: ADDRESS, code })).status).toBe(200);
});

test('without SMTP_URL a host that others can reach needs TERMINAL_CODES=true', () => {
  const HOST = '0.0.0.0';
  expect(() => readSettings({ HOST })).toThrow(/SMTP_URL.*TERMINAL_CODES=true/);
  expect(() => readSettings({ HOST, TERMINAL_CODES: 'false' })).toThrow(/TERMINAL_CODES=true/);
  expect(readSettings({ HOST, TERMINAL_CODES: 'true' }).HOST).toBe(HOST);
  expect(readSettings({ HOST, SMTP_URL: 'smtp://mail.example.com', MAIL_FROM: ADDRESS }).HOST).toBe(HOST);
});
