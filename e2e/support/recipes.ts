import { recipeIn } from '../../backend/tests/support/recipes';
import { expect, openTab } from './fixtures';
import { button } from './locators';

export const searchField = (page) => page.getByLabel('Search by title, label or ingredient');
export const listedTitles = (page) => page.getByTestId('recipe-title');
export const rowsOf = (page, name) => page.getByRole('list', { name }).getByRole('listitem');

export const storedRecipes = async (client, home) => (await client.get(`${home.path}/recipes`)).body.recipes;

export async function openRecipe(page, title) {
  await listedTitles(page).getByText(title, { exact: true }).click();
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
}

export async function recipesTab(phoneOf, client, options?) {
  const page = await phoneOf(client, options);
  await openTab(page, 'Recipes');
  return page;
}

/** The first member's phone, on the page of a recipe that the second has written. */
export async function onRecipe({ family, phoneOf }, fields = {}, options?) {
  const recipe = await recipeIn(family.home, family.second, 'Chocolate Cake', fields);
  const page = await recipesTab(phoneOf, family.first, options);
  await openRecipe(page, recipe.title);
  return { page, recipe, stored: async () => (await family.second.get(recipe.path)).body };
}

export async function choosePhoto(page, buffer, mimeType = 'image/jpeg') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photo').click();
  await (await chooser).setFiles({ name: 'dinner', mimeType, buffer });
}

/** The width of the picture that the page has really drawn. */
export const drawnPhotoWidth = (page) => () =>
  page
    .getByRole('img', { name: 'Recipe photo' })
    .locator('img')
    .evaluate((image) => image.naturalWidth);
