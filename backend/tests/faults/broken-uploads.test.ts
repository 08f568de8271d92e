import { expect, test } from 'vitest';
import { eventually } from '../support/deployment';
import { freshServer } from '../support/each-test';
import { householdOf } from '../support/client';
import { rawConnection, requestHead } from '../support/raw';
import { recipeIn, uploadPhoto } from '../support/recipes';

test('uploads that break off, while they are read or while they wait, give up their turn', async () => {
  const arrived = [];
  const server = await freshServer({
    beforeRoutes: (app) =>
      app.addHook(
        'preHandler',
        async ({ raw, url }) => void (url.endsWith('/photo') && arrived.push(raw.socket)),
      ),
  });
  const cook = await server.newUser();
  const recipe = await recipeIn(await householdOf(cook), cook);
  const head = requestHead(`POST /api${recipe.path}/photo`, {
    authorization: `Bearer ${cook.token}`,
    'content-type': 'multipart/form-data; boundary=edge',
    'content-length': 100_000,
  });
  const fileStart = '--edge\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nhalf';

  for (const sent of [fileStart, '']) {
    const uploads = [];
    for (let count = 1; count <= 5; count++) {
      uploads.push(await rawConnection(server.origin, head + sent));
      await eventually(() => expect(arrived).toHaveLength(count));
    }
    // Those that wait go first.
    for (const { socket } of uploads.reverse()) {
      const here = arrived.pop();
      socket.destroy();
      await eventually(() => expect(here.destroyed).toBe(true));
    }
    expect((await uploadPhoto(cook, recipe)).status).toBe(200);
    arrived.pop();
  }
});
