import type { Row } from './scale';
import { readStep } from './steps/read-step';
import { rewriter, textOf, type Segment } from './text/rewrite';

export type { Segment };

export interface ShownStep {
  text: string;
  /** The same text in pieces, so that scaled amounts can be set off. */
  segments: Segment[];
  /** Whether it holds an amount that was left as written because it is in doubt. */
  hasUnscaled: boolean;
}

/** A step for the chosen servings. Pass the same array of ingredients each time, and the text is read only once. */
export function showStep(
  text: string,
  ingredients: readonly Row[],
  baseServings: number,
  servings: number,
  locale: string,
): ShownStep {
  if (servings === baseServings) return { text, segments: [{ text }], hasUnscaled: false };
  const step = readStep(text, ingredients);
  const segments = rewriter(step, servings / baseServings, locale)();
  return { text: textOf(segments), segments, hasUnscaled: step.hasDoubt };
}
