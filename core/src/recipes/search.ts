import type { RecipeContent } from '../api/recipes';
import { compareText, foldForSearch } from '../text';
import { labelKey, uniqueLabels } from './labels';

/** Works a recipe's value out once: a changed recipe is a new object. */
function perRecipe<Value>(compute: (recipe: RecipeContent) => Value) {
  const values = new WeakMap<RecipeContent, Value>();
  return (recipe: RecipeContent) => {
    if (!values.has(recipe)) values.set(recipe, compute(recipe));
    return values.get(recipe) as Value;
  };
}

// Phone keyboards type a curly apostrophe.
const fold = (text: string) => foldForSearch(text).replace(/[‘’]/g, "'");

const titleOf = perRecipe(({ title }) => fold(title));
const ingredientsOf = perRecipe(({ ingredients }) => fold(ingredients.map(({ name }) => name).join(' ')));
const labelKeysOf = perRecipe(({ labels }) => labels.map(labelKey));

export const sortByTitle = <Row extends RecipeContent>(recipes: Row[]) =>
  [...recipes].sort((a, b) => compareText(titleOf(a), titleOf(b)));

/** Every label in use, alphabetically. */
export const labelsInUse = (recipes: RecipeContent[]) =>
  uniqueLabels(recipes.flatMap(({ labels }) => labels))
    .map((label) => ({ label, key: fold(label) }))
    .sort((a, b) => compareText(a.key, b.key))
    .map(({ label }) => label);

/** Recipes with all of the labels, and each typed word in the title or an ingredient. Title matches come first. */
export function searchRecipes<Row extends RecipeContent>(recipes: Row[], query: string, labels: string[]) {
  const words = [...new Set(fold(query).split(/[\s,]+/))].filter(Boolean);
  const keys = labels.map(labelKey);
  const byTitle: Row[] = [];
  const byIngredient: Row[] = [];
  for (const recipe of recipes) {
    if (!keys.every((key) => labelKeysOf(recipe).includes(key))) continue;
    const inTitle = (word: string) => titleOf(recipe).includes(word);
    if (words.every(inTitle)) byTitle.push(recipe);
    else if (words.every((word) => inTitle(word) || ingredientsOf(recipe).includes(word)))
      byIngredient.push(recipe);
  }
  return [...byTitle, ...byIngredient];
}
