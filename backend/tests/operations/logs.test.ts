import { expect, test } from 'vitest';
import { apiClient } from '../support/client';
import { freshDeployment } from '../support/deployment';
import { rawConnection, requestHead } from '../support/raw';
import { recipeIn } from '../support/recipes';

test('the log names what failed, and holds no token, code or address', async () => {
  const { startWithHousehold, withDatabase } = await freshDeployment();
  const { server, account, client, home } = await startWithHousehold();
  const { code } = (await client.post(`${(await recipeIn(home, client)).path}/share`)).body;
  const { token, user } = account;

  async function useEverySecret() {
    await client.get(`/share/${code}?token=${token}`);
    await client.post(`/share/${code}/import`, { householdId: home.id });
    await client.post('/households/join', { code: home.inviteCode });
    await client.get(`/nothing/${code}`);
    await client.get(`/share/${code}%zz`);
    await client.listen(home.id);
    await apiClient(server.origin).post('/auth/verify', { email: user.email, code: '907153' });
    await (
      await rawConnection(server.origin, requestHead(`GET /api/share/${code}`, { [token]: '\0' }))
    ).closed;
  }
  await useEverySecret();
  for (const table of ['rateLimits', 'sessions']) {
    await withDatabase(({ db }) => db.schema.alterTable(table).renameTo(`${table}Broken`).execute());
    await useEverySecret();
  }
  await server.stop();

  for (const route of ['GET /api/share/:code', 'POST /api/auth/verify', '/:householdId/live'])
    expect(server.output()).toContain(route);
  for (const secret of [token, code, home.inviteCode, user.email, '"907153"', ' 907153'])
    expect(server.output()).not.toContain(secret);
});
