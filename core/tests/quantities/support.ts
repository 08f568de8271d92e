import { parseIngredientLine, showIngredient, type ShownIngredient } from '../../src';

export const read = (line: string) => parseIngredientLine(line, 'en-US');

/** A row as one line of text: "2 cups | flour | 240 g | hint | marked", without what it lacks. */
export const summary = ({ amount, food, note, hint, hasUnscaled }: ShownIngredient) =>
  [amount, food, note, hint && `→ ${hint.replaceAll('\u00a0', ' ')}`, hasUnscaled && 'marked']
    .filter(Boolean)
    .join(' | ');

export const shown = (line: string, base: number, servings: number, locale = 'en-US', units?) =>
  summary(showIngredient(read(line), base, servings, locale, units));

export const SIZES = {
  mg: 0.001,
  g: 1,
  kg: 1000,
  ml: 1,
  cl: 10,
  dl: 100,
  l: 1000,
  oz: 1,
  lb: 16,
  tsp: 1,
  tbsp: 3,
  'fl oz': 6,
  cup: 48,
  cups: 48,
  quart: 192,
  quarts: 192,
};

/** The numbers and units of a text such as "scant 1¾ cups + 2 tbsp", read without the product's code. */
export const partsIn = (text: string) =>
  text
    .replaceAll('\u00a0', ' ')
    .replace(/^(≈|scant|generous) /, '')
    .split(' + ')
    .map((part) => {
      const [, digits, glyph, unit] = /^([\d.]*?)([¼-¾⅓-⅞]|1\/\d\d|)(?: (\D+))?$/.exec(part);
      const [numerator, denominator] = glyph ? glyph.normalize('NFKC').split(/[⁄/]/) : [0, 1];
      return { count: Number(digits) + numerator / denominator, unit };
    });
