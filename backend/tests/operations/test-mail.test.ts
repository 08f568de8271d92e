import { expect, onTestFinished, test } from 'vitest';
import { BUILT, runServerCommand } from '../support/server-process';
import { startSmtpServer } from '../support/smtp';

async function testMail(env, ...operands) {
  const { exited, output } = runServerCommand(env, [...BUILT, 'test-mail', ...operands]);
  return { code: await exited, output: output() };
}

async function mailServer(options) {
  const smtp = await startSmtpServer(options);
  onTestFinished(smtp.stop);
  return smtp;
}

const refuse = (responseCode) => (_given, _session, done) =>
  done(Object.assign(new Error('No'), { responseCode }));
const withUrl = (change) => (env) => ({ ...env, SMTP_URL: change(env.SMTP_URL) });
const withLogin = (query) => withUrl((url) => url.replace('//', '//cook:hunter2@') + query);

test('test-mail sends one mail to the address', async () => {
  const smtp = await mailServer();
  expect(await testMail(smtp.env, ' Cook@Example.com ')).toEqual({
    code: 0,
    output: expect.stringContaining('accepted a mail for cook@example.com'),
  });
  expect(smtp.mails).toMatchObject([{ to: ['cook@example.com'] }]);
});

test.each([
  ['SMTP_URL is not set', {}, () => ({})],
  ['ECONNREFUSED', {}, withUrl(() => 'smtp://127.0.0.1:1')],
  ['Use smtp://', {}, withUrl((url) => url.replace('smtp:', 'smtps:'))],
  ['use smtps://', { secure: true }, withUrl((url) => `${url}?greetingTimeout=500`)],
  ['offers no TLS', {}, withLogin('')],
  ['the user name or password', { onAuth: refuse(535) }, withLogin('?requireTLS=false')],
  ['MAIL_FROM', { onMailFrom: refuse(550) }, (env) => env],
  ['the recipient', { onRcptTo: refuse(550) }, (env) => env],
])('test-mail names the fault in one line: %s', async (cause, options, settings) => {
  const { code, output } = await testMail(settings((await mailServer(options)).env), 'cook@example.com');
  expect(code).toBe(1);
  expect(output.trim().split('\n')).toEqual([expect.stringContaining(cause)]);
  expect(output).not.toContain('hunter2');
});

test('test-mail needs one address', async () => {
  for (const operands of [[], ['cook']])
    expect(await testMail({}, ...operands)).toEqual({
      code: 1,
      output: expect.stringContaining('takes one'),
    });
});
