import {
  countOf,
  quantityToText,
  type Ingredient,
  type Overwritten,
  type RecipeContent,
  type Step,
} from '@shared-recipe-shopping/core';
import { deviceLocale } from '@/device/locale';

const lineOf = (row: Ingredient) =>
  [quantityToText(row, deviceLocale()), row.unit, row.name].filter(Boolean).join(' ');

const stepOf = ({ text, minutes }: Step) => (minutes ? `${text} (${countOf(minutes, 'minute')})` : text);

const amountsOf = ({ servings, ingredients }: Pick<RecipeContent, 'servings' | 'ingredients'>) =>
  `For ${servings}: ${
    ingredients
      .filter(({ quantity }) => quantity !== null)
      .map(lineOf)
      .join(', ') || 'no amounts'
  }`;

/** Names the part, and gives both versions of it. `now` is missing for a row that was deleted. */
export function describeOverwritten(recipe: RecipeContent, lost: Overwritten) {
  switch (lost.part) {
    case 'title':
      return { name: 'Title', now: recipe.title, replaced: lost.title };
    case 'amounts':
      return { name: 'Servings and amounts', now: amountsOf(recipe), replaced: amountsOf(lost) };
    case 'ingredient': {
      const row = recipe.ingredients.find(({ id }) => id === lost.row.id);
      const servings = lost.servings === recipe.servings ? '' : ` (for ${lost.servings})`;
      return { name: 'Ingredient', now: row && lineOf(row), replaced: lineOf(lost.row) + servings };
    }
    case 'step': {
      const step = recipe.steps.find(({ id }) => id === lost.row.id);
      return {
        name: step ? `Step ${step.order + 1}` : 'Step',
        now: step && stepOf(step),
        replaced: stepOf(lost.row),
      };
    }
  }
}
