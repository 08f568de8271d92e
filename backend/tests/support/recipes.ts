import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const ingredient = (name, quantity = null, unit = null) => ({
  id: randomUUID(),
  name,
  quantity,
  unit,
});

/** Steps from texts, or from [text, minutes] pairs. */
export const stepsOf = (...steps) =>
  steps.map((step, order) => {
    const [text, minutes = null] = [step].flat();
    return { id: randomUUID(), text, minutes, order };
  });

export const newRecipe = (title = 'Chocolate Cake', fields = {}) => ({
  id: randomUUID(),
  title,
  servings: 4,
  ingredients: [ingredient('Flour', 200, 'g'), ingredient('Cocoa', 1 / 3, 'cup'), ingredient('Salt')],
  steps: stepsOf('Mix', ['Bake', 30], 'Cool'),
  labels: [],
  ...fields,
});

/** Creates a recipe in a household. `path` is its API path. */
export async function recipeIn(home, client, title?, fields?) {
  const { body } = await client.post(`${home.path}/recipes`, newRecipe(title, fields));
  return { ...body, path: `/recipes/${body.id}` };
}

export const picture = (width = 40, height = 30, background = 'orange') =>
  sharp({ create: { width, height, channels: 3, background } });

export function photoForm(bytes, field = 'photo') {
  const form = new FormData();
  form.set(field, new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

export const uploadPhoto = async (client, recipe, image = picture().jpeg()) =>
  client.post(`${recipe.path}/photo`, photoForm(await image.toBuffer()));

export const readPhoto = (client, photoUrl) => client.get(photoUrl.replace(/^\/api/, ''));
