import { useLayoutEffect, useState } from 'react';
import { editName, finishRow, type NameEdit } from './edit-name';
import type { FieldAddress } from './focus';
import { newIngredientDraft, type IngredientDraft } from './ingredient-drafts';
import { editStepText } from './paste-steps';
import { newStepDraft, type RecipeForm, type StepDraft } from './recipe-form';
import { replacing, without } from './row-edits';

export type FormRows = Pick<RecipeForm, 'ingredients' | 'steps'>;

export interface LeftOut {
  names: string[];
  rowId: string;
}

interface Editor extends FormRows {
  onChange(changes: Partial<FormRows>): void;
  onFocus(request: FieldAddress): void;
  onLeftOut(leftOut: LeftOut): void;
}

function rowActions(editor: Editor) {
  function change(changes: Partial<FormRows>) {
    // Two edits can arrive before the next drawing.
    editor = { ...editor, ...changes };
    editor.onChange(changes);
  }

  function apply(rowId: string, edit: (drafts: IngredientDraft[], row: IngredientDraft) => NameEdit) {
    const { ingredients, onFocus, onLeftOut } = editor;
    const row = ingredients.find(({ id }) => id === rowId);
    if (!row) return;
    const { drafts, focusId, leftOut } = edit(ingredients, row);
    change({ ingredients: drafts });
    if (focusId) onFocus({ rowId: focusId, field: 'name' });
    if (leftOut) onLeftOut({ names: leftOut, rowId });
  }

  return {
    follow: (latest: Editor) => void (editor = latest),
    change,
    addIngredient(fields?: Pick<IngredientDraft, 'heading'>) {
      const added = { ...newIngredientDraft(), ...fields };
      change({ ingredients: [...editor.ingredients, added] });
      editor.onFocus({ rowId: added.id, field: 'name' });
    },
    typeName: (id: string, text: string) => apply(id, (drafts, row) => editName(drafts, row, text)),
    finishIngredient: (id: string) => apply(id, finishRow),
    changeIngredient: (id: string, fields: Partial<IngredientDraft>) =>
      apply(id, (drafts, row) => ({ drafts: replacing(drafts, { ...row, ...fields }) })),
    removeIngredient: (id: string) => change({ ingredients: without(editor.ingredients, id) }),

    addStep() {
      const added = newStepDraft();
      change({ steps: [...editor.steps, added] });
      editor.onFocus({ rowId: added.id, field: 'text' });
    },
    typeStep: (step: StepDraft, text: string) => change({ steps: editStepText(editor.steps, step, text) }),
    changeStep: (step: StepDraft) => change({ steps: replacing(editor.steps, step) }),
    removeStep: (id: string) => change({ steps: without(editor.steps, id) }),
  };
}

export type RowActions = ReturnType<typeof rowActions>;

/** The actions never change, so a keystroke draws only its own row again. */
export function useRowActions(editor: Editor) {
  const [actions] = useState(() => rowActions(editor));
  useLayoutEffect(() => actions.follow(editor));
  return actions;
}
