import { showItem, type TypedItem } from '@shared-recipe-shopping/core';
import { deviceLocale } from '@/device/locale';
import { notScaledLabel } from '@/features/quantities/NotScaled';
import { useUnitSystem } from '@/features/quantities/unit-system';

/** A typed name is drawn letter for letter, so only what follows its food can be quieter. */
const splitTyped = (name: string, food: string) =>
  name.startsWith(food) ? { food, afterFood: name.slice(food.length) } : { food: name, afterFood: '' };

/** The parts that ItemText draws, and `spoken`, which is all of them for a screen reader. */
export function useShownItem(item: TypedItem & { sourceRecipeId?: string | null }) {
  const shown = showItem(item, deviceLocale(), useUnitSystem());
  const { food, afterFood } =
    item.sourceRecipeId || shown.hasUnscaled
      ? { food: shown.food, afterFood: shown.note && `, ${shown.note}` }
      : splitTyped(item.name, shown.food);
  const mark = shown.hasUnscaled && notScaledLabel(Boolean(shown.amount));
  const spoken = [food + afterFood, shown.spokenAmount, shown.spokenHint, mark].filter(Boolean).join(', ');
  return { ...shown, food, afterFood, spoken };
}

export type ShownItem = ReturnType<typeof useShownItem>;
