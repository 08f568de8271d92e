import { onTestFinished } from 'vitest';
import { scratchStorage } from '../support/databases';
import { startServerProcess } from '../support/server-process';
import { startSmtpServer } from '../support/smtp';

// Each of these stops when the current test ends, the last started first.

export async function freshSmtp(options = {}) {
  const smtp = await startSmtpServer(options);
  onTestFinished(smtp.stop);
  return smtp;
}

export async function freshStorage() {
  const storage = await scratchStorage();
  onTestFinished(storage.remove);
  return storage;
}

export async function freshProcess(env) {
  const server = await startServerProcess(env);
  onTestFinished(async () => void (await server.stop()));
  return server;
}
