import { expect, test } from 'vitest';
import { seedUser } from './support/stand-in';
import { freshServer } from './support/each-test';

test('of transactions that arrive together, a failing one leaves no row and no event, and costs the others nothing', async () => {
  const { database } = (await freshServer()).context;
  const heard = [];
  const allHeard = new Promise((resolve) =>
    database.feed.on(
      'event',
      (event) =>
        event.sessionIds?.[0].startsWith('job ') && heard.push(event.sessionIds[0]) === 2 && resolve(),
    ),
  );
  const outcomes = await Promise.allSettled(
    ['job a', 'job fails', 'job b'].map((name) =>
      database.transact(async (transaction) => {
        await seedUser(transaction, name);
        transaction.announce({ type: 'sessionsEnded', sessionIds: [name] });
        if (name === 'job fails') throw new Error('Refused');
      }),
    ),
  );
  await allHeard;
  const users = await database.db.selectFrom('users').select('displayName').orderBy('displayName').execute();
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect([users.map((user) => user.displayName), heard.sort()]).toEqual([
    ['job a', 'job b'],
    ['job a', 'job b'],
  ]);
});
