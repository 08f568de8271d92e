import { formatAmount, speakAmount } from './format';
import { fromHeadingName, isHeading } from './headings';
import { amountHint, speakHint } from './hints';
import { scaleAmount, type Row } from './scale';
import { showStep } from './show-step';

export const UNIT_SYSTEMS = ['asWritten', 'metric', 'us'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export interface ShownIngredient {
  food: string;
  note: string;
  amount: string;
  hint: string | null;
  hasUnscaled: boolean;
  isHeading: boolean;
  spokenAmount: string;
  spokenHint: string | null;
}

export const foodOf = (name: string) => name.split(/[,(]/)[0]?.trim() || name;

export const showIngredient: (
  row: Row,
  baseServings: number,
  servings: number,
  locale: string,
  units?: UnitSystem,
  recipeRows?: readonly Row[],
) => ShownIngredient = (row, baseServings, servings, locale) => {
  const amount = scaleAmount(row, baseServings, servings);
  const hint = amountHint(amount);
  const food = foodOf(row.name);
  const note = showStep(
    row.name.slice(food.length).replace(/^[, ]+/, ''),
    [],
    baseServings,
    servings,
    locale,
  );
  return {
    food: isHeading(row) ? fromHeadingName(food) : food,
    note: note.text,
    amount: formatAmount(amount),
    hint,
    hasUnscaled: note.hasUnscaled || (servings !== baseServings && /\d/.test(food)),
    isHeading: isHeading(row),
    spokenAmount: speakAmount(amount),
    spokenHint: hint && speakHint(hint),
  };
};

export const showItem = (
  item: Row & { sourceRecipeId?: string | null },
  locale: string,
  units?: UnitSystem,
) => showIngredient(item, 1, 1, locale, units);
