import { expect, test } from 'vitest';
import { freshServer } from './support/each-test';
import { seedUser } from './support/stand-in';

test.each([
  ['the commit', () => {}],
  ['a read', (db) => db.selectFrom('users').selectAll().execute()],
])('a statement that fails just before %s undoes the transaction, with its own error', async (_, goOn) => {
  const { database } = (await freshServer()).context;
  const heard = [];
  database.feed.on('event', (event) => event.householdId === 'undone' && heard.push(event));
  const writing = database.transact(async (transaction) => {
    const { user } = await seedUser(transaction, 'Twin');
    transaction.announce({ type: 'change', householdId: 'undone', revision: 1, message: '{}' });
    await transaction.db.insertInto('users').values(user).execute();
    await goOn(transaction.db);
  });
  await expect(writing).rejects.toThrow(/unique/i);
  expect([await database.db.selectFrom('users').selectAll().execute(), heard]).toEqual([[], []]);
});
