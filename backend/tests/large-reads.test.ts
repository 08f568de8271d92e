import { once } from 'node:events';
import { get } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, test, vi } from 'vitest';
import { freshHousehold } from './support/each-test';
import { recipeIn, stepsOf } from './support/recipes';

async function householdWithLongRecipes(count) {
  const household = await freshHousehold();
  const steps = stepsOf(...Array.from({ length: 50 }, () => 'Sauté. '.repeat(500)));
  const recipes = [];
  while (recipes.length < count)
    recipes.push(await recipeIn(household.home, household.creator, 'Ragù', { steps }));
  return { ...household, recipes };
}

const byId = (rows) => Object.fromEntries(rows.map(({ path: _path, ...row }) => [row.id, row]));

test('recipes that are too many to hold come as one document, plain or compressed, and then as 304', async () => {
  const { creator, home, recipes } = await householdWithLongRecipes(15);
  const read = (headers) => creator.get(`${home.path}/recipes`, undefined, headers);
  for (const encoding of ['identity', 'gzip']) {
    const { headers, body } = await read({ 'accept-encoding': encoding });
    expect([headers.get('transfer-encoding'), body.recipes.length]).toEqual(['chunked', 15]);
    expect(byId(body.recipes)).toEqual(byId(recipes));
    expect((await read({ 'if-none-match': headers.get('etag') })).status).toBe(304);
  }
  await creator.patch(recipes[0].path, { title: 'Changed' });
  expect(byId((await read()).body.recipes)[recipes[0].id].title).toBe('Changed');
});

/** Starts a read that is larger than any socket's buffers, and takes none of it yet. */
async function stalledRead({ server, member, home }) {
  const headers = { authorization: `Bearer ${member.token}` };
  const [response] = await once(get(`${server.origin}/api${home.path}/recipes`, { headers }), 'response');
  return () => text(response);
}

test('a slow reader gets a whole document without what has been deleted, but nothing after their removal', async () => {
  vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  const household = await householdWithLongRecipes(150);
  const { creator, member, home, recipes } = household;
  const [finish, finishAfterRemoval] = [await stalledRead(household), await stalledRead(household)];

  for (const { path } of recipes.slice(-5)) await creator.delete(path);
  expect(JSON.parse(await finish()).recipes).toHaveLength(145);
  await creator.delete(`${home.path}/members/${member.user.id}`);
  await expect(finishAfterRemoval()).rejects.toThrow('aborted');
});
