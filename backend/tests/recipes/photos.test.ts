import sharp from 'sharp';
import { expect, test } from 'vitest';
import { freshHousehold } from '../support/each-test';
import { photoForm, picture, readPhoto, recipeIn, uploadPhoto } from '../support/recipes';

async function cake() {
  const household = await freshHousehold();
  return {
    ...household,
    recipe: await recipeIn(household.home, household.creator),
    storedPhotos: () => household.server.context.database.db.selectFrom('photos').select('digest').execute(),
  };
}

test('a photo is served upright, at 1600 px, as JPEG without metadata, with a thumbnail', async () => {
  const { creator, member, recipe } = await cake();
  const sideways = picture(3200, 2400)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Make: 'SecretCamera' } })
    .jpeg();
  expect((await sideways.toBuffer()).includes('SecretCamera')).toBe(true);
  const { photoUrl } = (await uploadPhoto(creator, recipe, sideways)).body;

  const { body, headers } = await readPhoto(member, photoUrl);
  const metadata = await sharp(body).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
  expect([metadata.exif, metadata.orientation, metadata.icc]).toEqual([undefined, undefined, undefined]);
  expect(headers.get('content-type')).toBe('image/jpeg');
  expect(headers.get('cache-control')).toContain('private');
  const thumbnail = await readPhoto(member, `${photoUrl}?size=thumbnail`);
  expect(await sharp(thumbnail.body).metadata()).toMatchObject({ width: 300, height: 300 });
});

test('a small, transparent PNG keeps its size and turns white, not black', async () => {
  const { creator, recipe } = await cake();
  const { photoUrl } = (await uploadPhoto(creator, recipe, picture(40, 30).ensureAlpha(0).png())).body;
  const { data, info } = await sharp((await readPhoto(creator, photoUrl)).body)
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect([info.width, info.height, ...data.subarray(0, 3)]).toEqual([40, 30, 255, 255, 255]);
});

test('what is not a photo, or is too large, is refused and the old photo stays', async () => {
  const { creator, recipe } = await cake();
  const { photoUrl } = (await uploadPhoto(creator, recipe)).body;
  const jpeg = await picture(800, 800).jpeg().toBuffer();
  const refusals = [
    [photoForm('plain text'), 400, 'JPEG, PNG or WebP'],
    [photoForm(''), 400, 'JPEG, PNG or WebP'],
    [photoForm('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 400, 'JPEG, PNG or WebP'],
    [photoForm(jpeg.subarray(0, jpeg.length / 2)), 400, 'complete'],
    [photoForm(jpeg, 'file'), 400, 'in the field "photo"'],
    [new FormData(), 400, 'in the field "photo"'],
    [{ photo: 'a.jpg' }, 400, 'multipart'],
    [photoForm(Buffer.alloc(10 * 1024 * 1024 + 1)), 413, '10 MB'],
    [photoForm(await picture(8000, 5001).jpeg().toBuffer()), 413, '40 megapixels'],
  ];
  for (const [body, status, message] of refusals) {
    const reply = await creator.post(`${recipe.path}/photo`, body);
    expect([reply.status, reply.body.error?.message]).toEqual([status, expect.stringContaining(message)]);
  }
  expect((await creator.get(recipe.path)).body.photoUrl).toBe(photoUrl);
});

test('a new photo replaces the old one at a new address, and edits keep it', async () => {
  const { creator, recipe, storedPhotos } = await cake();
  const old = (await uploadPhoto(creator, recipe)).body.photoUrl;
  const { photoUrl } = (await uploadPhoto(creator, recipe, picture(40, 30, 'green').webp())).body;
  expect((await creator.patch(recipe.path, { title: 'Torte' })).body.photoUrl).toBe(photoUrl);
  expect((await readPhoto(creator, old)).status).toBe(404);
  expect((await readPhoto(creator, photoUrl)).status).toBe(200);
  expect(await storedPhotos()).toHaveLength(1);
});

test.each([
  ['itself', ({ recipe }) => `${recipe.path}/photo`],
  ['its recipe', ({ recipe }) => recipe.path],
  ['its household', ({ home }) => home.path],
])('a photo is freed by deleting %s', async (_what, pathOf) => {
  const kitchen = await cake();
  await uploadPhoto(kitchen.creator, kitchen.recipe);
  expect(await kitchen.storedPhotos()).toHaveLength(1);
  await kitchen.creator.delete(pathOf(kitchen));
  expect(await kitchen.storedPhotos()).toEqual([]);
});

test('a removed member can no longer read the photo', async () => {
  const { creator, member, home, recipe } = await cake();
  const { photoUrl } = (await uploadPhoto(member, recipe)).body;
  await creator.delete(`${home.path}/members/${member.user.id}`);
  expect((await readPhoto(member, photoUrl)).status).toBe(404);
});
