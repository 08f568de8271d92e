import { showItem, type TypedItem } from '@shared-recipe-shopping/core';
import { deviceLocale } from '@/device/locale';
import { notScaledLabel } from '@/features/quantities/NotScaled';
import { useUnitSystem } from '@/features/quantities/unit-system';

/** The parts that ItemText draws, and `spoken`, which is all of them for a screen reader. */
export function useShownItem(item: TypedItem & { sourceRecipeId?: string | null }) {
  const shown = showItem(item, deviceLocale(), useUnitSystem());
  const { food, note, spokenAmount, spokenHint, hasUnscaled } = shown;
  const spoken = [food, note, spokenAmount, spokenHint, hasUnscaled && notScaledLabel(Boolean(shown.amount))]
    .filter(Boolean)
    .join(', ');
  return { ...shown, spoken };
}
