import { picture, recipeIn, stepsOf, uploadPhoto } from '../backend/tests/support/recipes';
import { expect, openTab, test } from './support/fixtures';
import { button, shown } from './support/locators';
import { drawnPhotoWidth, onRecipe, openRecipe, recipesTab, rowsOf } from './support/recipes';

const startTimer = (step) => step.getByRole('button', { name: /^Start timer/ }).click();

/** Headless Chromium has no screen to keep on, so this counts the locks that the page holds. */
function countWakeLocks() {
  window.wakeLocks = 0;
  navigator.wakeLock.request = async () => {
    window.wakeLocks += 1;
    return { release: () => (window.wakeLocks -= 1) };
  };
}

test('a recipe keeps the screen on, and a timer stays with its step when another member edits it', async ({
  family,
  phoneOf,
}) => {
  const steps = stepsOf(['Fry', 5], 'Simmer for 15 minutes.', ['Rest', 15]);
  const recipe = await recipeIn(family.home, family.second, 'Soup', { steps });
  const page = await recipesTab(phoneOf, family.first);
  await page.evaluate(countWakeLocks);
  const wakeLocks = () => page.evaluate(() => window.wakeLocks);
  await openRecipe(page, 'Soup');
  await expect.poll(wakeLocks).toBe(1);

  await startTimer(rowsOf(page, 'Steps').nth(0));
  await startTimer(rowsOf(page, 'Steps').nth(1));
  await expect(shown(page, 'Keep this page open to hear the alert.')).toHaveCount(1);
  const [fry, simmer, rest] = steps;
  const reordered = [fry, rest, simmer].map((step, order) => ({ ...step, order }));
  await family.second.patch(recipe.path, { title: 'Broth', steps: reordered });
  await expect(rowsOf(page, 'Steps')).toHaveText([/Fry.*of 5:00/, /Rest.*Start timer/, /Simmer.*of 15:00/]);

  await button(page, 'Cancel Step 1, Broth').click();
  await button(page, 'Pause Step 3, Broth').click();
  await button(page, 'Back').click();
  await expect.poll(wakeLocks).toBe(0);
});

test('a finished timer covers no header, and is in sight on a scrolled Timers tab', async ({
  family,
  phoneOf,
}) => {
  const steps = stepsOf('Blend for 30 seconds.', ...Array.from({ length: 8 }, () => ['Wait', 60]));
  const { page } = await onRecipe({ family, phoneOf }, { steps });
  for (const step of await rowsOf(page, 'Steps').all()) await startTimer(step);
  await page.clock.setFixedTime(Date.now() + 30_000);
  const dismiss = page.getByRole('button', { name: /^Dismiss Step 1/ }).filter({ visible: true });
  await expect(dismiss).toBeInViewport();

  // A click waits until nothing lies over its target.
  await button(page, 'Back').click();
  await page.getByRole('button', { name: /Switch household/ }).click();
  await button(page, 'Close').click();
  await openTab(page, 'Timers');
  await page.getByRole('timer').last().scrollIntoViewIfNeeded();
  await expect(page.getByRole('timer').first()).not.toBeInViewport();
  await expect(dismiss).toBeInViewport();
});

test('an upright photo that failed to load is tried again, and can be seen whole', async ({
  family,
  phoneOf,
}) => {
  const recipe = await recipeIn(family.home, family.second);
  await uploadPhoto(family.second, recipe, picture(300, 600).jpeg());
  const page = await recipesTab(phoneOf, family.first);
  await page.route(/size=full/, (route) => route.abort(), { times: 1 });
  await openRecipe(page, recipe.title);
  await expect.poll(drawnPhotoWidth(page)).toBe(300);

  await button(page, 'Show the whole photo').click();
  const whole = page.getByRole('dialog').locator('img');
  await expect(whole).toHaveCSS('object-fit', 'contain');
  await expect(whole).toBeInViewport({ ratio: 1 });
});
