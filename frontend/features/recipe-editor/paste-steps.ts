import { LIMITS, splitSteps } from '@shared-recipe-shopping/core';
import { newStepDraft, type StepDraft } from './recipe-form';
import { insertedInto, replacing } from './row-edits';

/** The steps after one's text has changed. Several that arrive at once, which is a paste, get a row each. */
export function editStepText(steps: StepDraft[], step: StepDraft, text: string) {
  const inserted = insertedInto(step.text, text);
  // A step that has lines of its own keeps them when a word in it is corrected or deleted.
  const arrived = inserted ?? (splitSteps(step.text).length > 1 ? '' : text);
  const pasted = splitSteps(arrived);
  if (pasted.length < 2) return replacing(steps, { ...step, text });

  const texts = inserted && step.text.trim() ? [step.text, ...pasted] : pasted;
  // What has no room goes into the last row, so that nothing is lost.
  const last = LIMITS.stepsPerRecipe - steps.length;
  const [first = '', ...others] = [...texts.slice(0, last), texts.slice(last).join('\n')].filter(Boolean);
  const rows = [{ ...step, text: first }, ...others.map((text) => ({ ...newStepDraft(), text }))];
  return steps.flatMap((other) => (other.id === step.id ? rows : other));
}
