import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { codeMail } from '../../src/areas/accounts/mails';
import { createMailer } from '../../src/platform/mail/create-mailer';
import { readSettings } from '../../src/platform/settings';
import { apiClient } from '../support/client';
import { freshProcess, freshSmtp, freshStorage } from './processes';
import { accountServer, ADDRESS, longCodeOf, outcomeOf } from './support';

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
  expect(html).toContain(`>${longCodeOf({ text: plain })}<`);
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
  expect(codeMail(challenge, { digits: '123456', longCode: '' }).html).toContain('a&#38;lt@example.com');
});

test('failed sends say so, and cost no cooldown, none of the ten mails and no earlier code', async () => {
  const server = await accountServer();
  const [late] = [await server.newCode(), await server.newCode()];
  server.clock.advance(30_000);
  const { mailer } = server.context;
  const smtp = await freshSmtp({ onMailFrom: (_address, _session, done) => done(refusal('Later', 451)) });
  server.context.mailer = await createMailer(readSettings(smtp.env));
  for (let tries = 0; tries < 15; tries++) expect(outcomeOf(await server.ask())).toBe('503 mail_failed');

  server.context.mailer = mailer;
  expect((await server.verify(late)).status).toBe(200);
  expect((await server.ask()).body).toEqual({ delivery: 'mail' });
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

test('a slow mail server, early or late, holds nobody up, and the code that it delivers works', async () => {
  async function stallAt(handler) {
    let stall;
    const stalled = new Promise((resolve) => (stall = resolve));
    const smtp = await freshSmtp({ [handler]: (...parts) => stall(parts.at(-1)) });
    const server = await serverMailingThrough(smtp);
    const asking = server.guest.post('/auth/code', { email: ADDRESS });
    const goOn = await stalled;
    expect(await Promise.race([asking, server.guest.get('/health')])).toMatchObject({
      body: { status: 'ok' },
    });
    expect((await asking).body).toEqual({ delivery: 'unconfirmed' });
    goOn();
    await expect.poll(() => smtp.mails, { timeout: 20_000 }).toHaveLength(1);
    expect((await server.verify(smtp.lastCode(ADDRESS))).status).toBe(200);
  }
  await Promise.all(['onConnect', 'onRcptTo'].map(stallAt));
});

test('a mail server that takes the mail and hangs up without a word leaves the code working', async () => {
  let code;
  const smtp = await freshSmtp({
    async onData(stream) {
      code = /^Subject: (\d{6})/m.exec(await text(stream))[1];
      smtp.hangUp();
    },
  });
  const server = await serverMailingThrough(smtp);
  expect((await server.ask()).body).toEqual({ delivery: 'unconfirmed' });
  expect((await server.verify(code)).status).toBe(200);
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
  expect(longCodeOf({ text: server.output() })).toHaveLength(19);
  expect((await guest.post('/auth/verify', { email: ADDRESS, code })).status).toBe(200);
});

test('without SMTP_URL a host that others can reach needs TERMINAL_CODES=true', () => {
  const HOST = '0.0.0.0';
  expect(() => readSettings({ HOST })).toThrow(/SMTP_URL.*TERMINAL_CODES=true/);
  expect(() => readSettings({ HOST, TERMINAL_CODES: 'false' })).toThrow(/TERMINAL_CODES=true/);
  expect(readSettings({ HOST, TERMINAL_CODES: 'true' }).HOST).toBe(HOST);
  expect(readSettings({ HOST, SMTP_URL: 'smtp://mail.example.com', MAIL_FROM: ADDRESS }).HOST).toBe(HOST);
});
