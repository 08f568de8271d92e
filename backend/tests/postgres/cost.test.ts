import { expect, onTestFinished, test } from 'vitest';
import { householdOf, newItem, withKey } from '../support/client';
import { eventually, freshDeployment, namesOn } from '../support/deployment';
import { runOnPostgres } from '../support/databases';
import { startSlowLink } from '../support/slow-link';

const add = (client, home, ...items) => client.post(`${home.path}/items`, { items }, withKey());

test('an add takes at most five round trips, and its commit notifies nobody', async () => {
  const { env, startWithHousehold } = await freshDeployment();
  const link = await startSlowLink(env.DATABASE_URL, 2);
  onTestFinished(link.close);
  const { client, home } = await startWithHousehold({ DATABASE_URL: link.url });
  const ingredients = () =>
    Array.from({ length: 30 }, (_, row) => newItem(`Food ${row}`, { sourceRecipeId: 'cake' }));

  for (const makeItems of [() => [newItem('Milk')], ingredients]) {
    // Opening a connection and the start's clean-up take round trips of their own.
    await eventually(async () => {
      link.takeTrips();
      expect((await add(client, home, ...makeItems())).status).toBe(200);
      await client.get('/health');
      const trips = link.takeTrips().filter(({ sent }) => !sent.includes('select 1'));
      expect(trips.length).toBeLessThanOrEqual(5);
      expect(trips.filter(({ sent }) => /commit|pg_notify/.test(sent))).toHaveLength(2);
    });
  }
});

test("a household whose writes are all waiting takes no connections from another's", async () => {
  const { schema, withDatabase, startWithHousehold } = await freshDeployment();
  const { client, home: busy } = await startWithHousehold();
  const calm = await householdOf(client);
  const waitingForLock = `select 1 from pg_stat_activity where application_name = $1 and wait_event_type = 'Lock'`;

  let waiting;
  await withDatabase(({ transact }) =>
    transact(async ({ db }) => {
      await db.selectFrom('households').select('id').where('id', '=', busy.id).forNoKeyUpdate().execute();
      waiting = Array.from({ length: 30 }, () => add(client, busy, newItem('Tea')));
      await eventually(async () => expect((await runOnPostgres(waitingForLock, [schema])).rowCount).toBe(2));
      expect((await add(client, calm, newItem('Milk'))).status).toBe(200);
      expect(await namesOn(client, busy)).toEqual([]);
    }),
  );
  expect((await Promise.all(waiting)).map(({ status }) => status)).toEqual(Array(30).fill(200));
});
