import { LIMITS, LINE_BREAK, parseIngredientLines } from '@shared-recipe-shopping/core';
import { newId } from '@/device/ids';
import { deviceLocale } from '@/device/locale';
import { isBlankDraft, toAmountDraft } from './amount-draft';
import { newIngredientDraft, withLineRead, type IngredientDraft } from './ingredient-drafts';

export interface NameEdit {
  drafts: IngredientDraft[];
  /** A new row that should take the focus. */
  focusId?: string;
  /** Pasted lines that the recipe had no room for. */
  leftOut?: { count: number; firstName: string };
}

/** What was put into a text that lost nothing; undefined when part of it was deleted or replaced. */
function insertedInto(before: string, after: string) {
  let start = 0;
  while (start < before.length && before[start] === after[start]) start++;
  const end = after.length - (before.length - start);
  return end >= start && after.slice(end) === before.slice(start) ? after.slice(start, end) : undefined;
}

function finishRow(drafts: IngredientDraft[], row: IngredientDraft): NameEdit {
  const canAdd = drafts.at(-1) === row && !isBlankDraft(row) && drafts.length < LIMITS.ingredientsPerRecipe;
  const added = canAdd ? [newIngredientDraft()] : [];
  return {
    drafts: [...drafts.map((draft) => (draft === row ? withLineRead(row) : draft)), ...added],
    focusId: added[0]?.id,
  };
}

function pasteRows(
  drafts: IngredientDraft[],
  row: IngredientDraft,
  kept: IngredientDraft,
  text: string,
): NameEdit {
  const lines = parseIngredientLines(text, deviceLocale());
  const index = drafts.indexOf(row);
  const before = [...drafts.slice(0, index), kept].filter((draft) => !isBlankDraft(draft));
  const after = drafts.slice(index + 1).filter((draft) => !isBlankDraft(draft));
  const room = Math.max(0, LIMITS.ingredientsPerRecipe - before.length - after.length);
  const pasted = lines.slice(0, room).map((line, place) => ({
    ...toAmountDraft(line),
    // The field that was pasted into stays, and keeps the focus.
    id: place === 0 && isBlankDraft(kept) ? row.id : newId(),
  }));
  const firstLeftOut = lines[room];
  return {
    drafts: [...before, ...pasted, ...after],
    leftOut: firstLeftOut && { count: lines.length - room, firstName: firstLeftOut.name },
  };
}

/**
 * The rows after a name field's text has changed. No platform but the web reports a paste, so it is
 * told by what arrived: several lines, or a whole line in an empty row. Return finishes a row.
 */
export function editName(drafts: IngredientDraft[], row: IngredientDraft, text: string): NameEdit {
  const inserted = insertedInto(row.name, text);
  const arrived = inserted ?? text;
  // A stored name may hold a line break of its own, which is no paste.
  if (LINE_BREAK.test(arrived) && (inserted !== undefined || !LINE_BREAK.test(row.name))) {
    const lines = arrived.split(LINE_BREAK).filter((line) => line.trim() !== '');
    if (lines.length === 0) return finishRow(drafts, row);
    // A keyboard that completes the last word sends it together with the Return.
    const isOneName = lines.length === 1 && (!inserted || isBlankDraft(row) || /^\S+\s+$/.test(inserted));
    if (!isOneName) return pasteRows(drafts, row, inserted ? row : { ...row, name: '' }, arrived);
    const named = { ...row, name: text.split(LINE_BREAK).join(' ').trim() };
    return finishRow(
      drafts.map((draft) => (draft === row ? named : draft)),
      named,
    );
  }
  const typed = { ...row, name: text, nameTyped: true };
  const read = isBlankDraft(row) && text.trim().includes(' ') ? withLineRead(typed) : typed;
  const edited = read.name === text.trim() ? typed : read;
  return { drafts: drafts.map((draft) => (draft === row ? edited : draft)) };
}
