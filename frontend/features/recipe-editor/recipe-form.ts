import {
  labelField,
  recipeContentSchema,
  stepSchema,
  withKnownSpellings,
  type RecipeContent,
} from '@shared-recipe-shopping/core';
import type { ZodSafeParseResult } from 'zod';
import { newId } from '@/device/ids';
import { isBlankDraft } from '@/features/quantities/amount-draft';
import {
  checkIngredientDrafts,
  toIngredientDrafts,
  type IngredientDraft,
} from '@/features/quantities/ingredient-drafts';
import { changedFields } from '@/sync/changed-fields';

const rules = recipeContentSchema.shape;

export interface StepDraft {
  id: string;
  text: string;
  minutes: string;
}

/** A recipe as it stands in the editor's fields. */
export interface RecipeForm {
  title: string;
  servings: string;
  ingredients: IngredientDraft[];
  steps: StepDraft[];
  labels: string[];
  /** Typed but not yet added. Saving adds it. */
  newLabel: string;
}

export const EMPTY_RECIPE: RecipeContent = { title: '', servings: 4, ingredients: [], steps: [], labels: [] };

export const newStepDraft = (): StepDraft => ({ id: newId(), text: '', minutes: '' });

export const toForm = ({ title, servings, ingredients, steps, labels }: RecipeContent): RecipeForm => ({
  title,
  servings: String(servings),
  ingredients: toIngredientDrafts(ingredients),
  steps: steps.length
    ? steps.map(({ id, text, minutes }) => ({ id, text, minutes: String(minutes ?? '') }))
    : [newStepDraft()],
  labels,
  newLabel: '',
});

const messageOf = (result: ZodSafeParseResult<unknown>) => result.error?.issues[0]?.message;

function readWholeNumber(text: string) {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

const isBlankStep = ({ text, minutes }: StepDraft) => (text + minutes).trim() === '';

const readStep = ({ id, text, minutes }: StepDraft) => ({
  id,
  text,
  minutes: minutes.trim() ? readWholeNumber(minutes) : null,
});

export function stepErrors(draft: StepDraft) {
  if (isBlankStep(draft)) return {};
  const { text, minutes } = readStep(draft);
  return {
    text: messageOf(stepSchema.shape.text.safeParse(text)),
    minutes: messageOf(stepSchema.shape.minutes.safeParse(minutes)),
  };
}

/** The labels with one more, in the household's spelling, or why it cannot be added. */
export function addLabel(labels: string[], typed: string, known: string[]) {
  const label = labelField.safeParse(typed);
  if (!label.success) return { error: messageOf(label) };
  const added = rules.labels.safeParse([...labels, ...withKnownSpellings([label.data], known)]);
  return { labels: added.data, error: messageOf(added) };
}

const withoutEmptyRows = (form: RecipeForm) => ({
  ...form,
  ingredients: form.ingredients.filter((draft) => !isBlankDraft(draft)),
  steps: form.steps.filter((draft) => !isBlankStep(draft)),
});

function shownText(form: RecipeForm) {
  const shown = withoutEmptyRows(form);
  return {
    ...shown,
    ingredients: shown.ingredients.map(({ name, quantity, unit }) => ({ name, quantity, unit })),
  };
}

export const formsDiffer = (a: RecipeForm, b: RecipeForm) =>
  Object.keys(changedFields(shownText(a), shownText(b))).length > 0;

/** For a draft, which may break the rules: no text is lost, and `toForm` opens it again. */
export function contentAsTyped(typed: RecipeForm): RecipeContent {
  const { title, servings, ingredients, steps, labels } = withoutEmptyRows(typed);
  return {
    title,
    servings: readWholeNumber(servings) || EMPTY_RECIPE.servings,
    ingredients: ingredients.flatMap((draft) => {
      const checked = checkIngredientDrafts([draft]);
      const name = [draft.quantity, draft.unit, draft.name].join(' ').trim();
      return checked.ok ? checked.ingredients : [{ id: draft.id, name, quantity: null, unit: null }];
    }),
    steps: steps.map((draft, order) => ({ ...draft, order, minutes: readStep(draft).minutes || null })),
    labels,
  };
}

/** Applies the server's rules. Gives `content` when all is well; otherwise `problem` names the first fault. */
export function checkForm(form: RecipeForm, knownLabels: string[]) {
  const ingredients = checkIngredientDrafts(form.ingredients);
  const labels = form.newLabel.trim()
    ? addLabel(form.labels, form.newLabel, knownLabels)
    : { labels: form.labels, error: undefined };
  const errors = {
    title: messageOf(rules.title.safeParse(form.title)),
    servings: messageOf(rules.servings.safeParse(readWholeNumber(form.servings))),
    newLabel: labels.error,
  };
  const stepProblems = form.steps.map((draft, index) => {
    const { text, minutes } = stepErrors(draft);
    return (text ?? minutes) && `Step ${index + 1}: ${text ?? minutes}`;
  });
  const problem = [
    errors.title,
    errors.servings,
    !ingredients.ok && ingredients.message,
    ...stepProblems,
    errors.newLabel,
  ].find(Boolean);
  if (problem || !ingredients.ok) return { errors, problem };

  const checked = recipeContentSchema.safeParse({
    title: form.title,
    servings: readWholeNumber(form.servings),
    ingredients: ingredients.ingredients,
    steps: withoutEmptyRows(form).steps.map(readStep),
    labels: labels.labels,
  });
  return { errors, problem: messageOf(checked), content: checked.data };
}
