import { parseIngredientLines, type Ingredient } from '@shared-recipe-shopping/core';
import { newId } from '@/device/ids';
import { deviceLocale } from '@/device/locale';
import {
  checkAmountDraft,
  EMPTY_AMOUNT_DRAFT,
  isBlankDraft,
  toAmountDraft,
  type AmountDraft,
} from './amount-draft';

export interface IngredientDraft extends AmountDraft {
  id: string;
  /** A stored name that looks like an amount is left alone; one that was just typed is read on saving. */
  nameTyped?: boolean;
}

export const newIngredientDraft = (): IngredientDraft => ({ ...EMPTY_AMOUNT_DRAFT, id: newId() });

/** A recipe with no ingredients gets one empty row to type or paste into. */
export const toIngredientDrafts = (ingredients: Ingredient[]): IngredientDraft[] =>
  ingredients.length
    ? ingredients.map((ingredient) => ({ ...toAmountDraft(ingredient), id: ingredient.id }))
    : [newIngredientDraft()];

const hasAmount = ({ quantity, unit }: IngredientDraft) => (quantity + unit).trim() !== '';

/** Moves an amount that was typed as part of the name into its own fields. */
export function withLineRead(row: IngredientDraft): IngredientDraft {
  const [line, ...more] = hasAmount(row) ? [] : parseIngredientLines(row.name, deviceLocale());
  return line && !more.length ? { ...toAmountDraft(line), id: row.id } : row;
}

/** Leaves out empty rows. On a fault, the message names the first row that has one. */
export function checkIngredientDrafts(
  drafts: IngredientDraft[],
): { ok: true; ingredients: Ingredient[] } | { ok: false; message: string } {
  const ingredients: Ingredient[] = [];
  for (const [index, draft] of drafts.entries()) {
    if (isBlankDraft(draft)) continue;
    const checked = checkAmountDraft(draft.nameTyped ? withLineRead(draft) : draft, { allowRange: true });
    if (!checked.ok) {
      return {
        ok: false,
        message: `Ingredient ${index + 1}: ${Object.values(checked.errors).find(Boolean)}`,
      };
    }
    ingredients.push({ id: draft.id, ...checked.row });
  }
  return { ok: true, ingredients };
}
