import { expect, test } from 'vitest';
import { freshDeployment } from '../support/deployment';

test('npm start builds nothing a second time, and its server ends with npm', async () => {
  const { start } = await freshDeployment(null);
  const server = await start({ SENTRY_DSN: process.env.SENTRY_DSN }, ['npm', 'start']);
  expect(server.output()).not.toMatch(/Installing|Building/);
  expect((await fetch(server.origin)).status).toBe(200);
  await server.stop('SIGTERM');
  await expect(fetch(server.origin)).rejects.toThrow();
});
