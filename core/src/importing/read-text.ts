import { parseIngredientLine, parseIngredientLines } from '../quantities';
import { describeLeftOut, type FoundRecipe } from './found-recipe';
import { endsSentence, isRule, toLines, withoutMarkup } from './lines';
import { numberOf, splitSteps } from './split-steps';
import { anyOf, COOKING_VERBS, FACT_WORDS, LABEL_WORDS, SECTION_WORDS } from './words';
import { findYield } from './yield';

type Section = keyof typeof SECTION_WORDS | 'top';

const SECTION_STARTS = Object.entries(SECTION_WORDS).map(([section, words]) => ({
  section: section as Section,
  // A name may have a remark after it, as in "Ingredients (serves 4)", or its first line after a colon.
  pattern: new RegExp(
    `^[^\\p{L}\\d]{0,4}${anyOf(words)}(?: ?(\\([^)]*\\)|(?:for|für|pour|para|per|voor) \\d[^:]*))? ?(?:[:：](.*))?$`,
    'iu',
  ),
}));
const FACT = new RegExp(`^${anyOf(FACT_WORDS)}(?: ?:| \\d+ ?(?:m|h|k)[a-z]{0,6}$|$)`, 'i');
const LABELS = new RegExp(`^${anyOf(LABEL_WORDS)} ?:(.+)`, 'i');
const ADDRESS = /^(?:[\p{L} ]{1,20}: ?)?(https?:\/\/\S+)$/iu;
const LONGEST_FACT = 120;

function sectionStart(line: string) {
  const plain = withoutMarkup(line).replace(/’/g, "'");
  for (const { section, pattern } of SECTION_STARTS) {
    const match = pattern.exec(plain);
    const rest = match?.[2]?.trim() ?? '';
    // "Note: …" inside a method is a step, and "Preparation: 10 minutes" is a time.
    const isOwnLine =
      rest !== '' && (section === 'notes' || section === 'unused' || /^\d+ ?(?:min|h)\w*\.?$/i.test(rest));
    if (match && !isOwnLine) return { section, remark: match[1] ?? '', rest };
  }
  return undefined;
}

const looksLikeStep = (line: string) =>
  numberOf(line) !== undefined || COOKING_VERBS.has(/\p{L}+/u.exec(line)?.[0].toLowerCase() ?? '');

/** Above 0 for a line that looks like an ingredient, and below for one that looks like a step. */
function likenessToIngredient(line: string, locale: string) {
  if (line === '') return -0.15;
  const { name, quantity, unit } = parseIngredientLine(line, locale);
  const words = name.split(' ').length;
  if (quantity === null || numberOf(line) === line)
    return looksLikeStep(line) || endsSentence(line) || words > 9 ? -3 : 0.2;
  return unit || !(looksLikeStep(name) || (endsSentence(line) && words > 5)) ? 2 : -1;
}

/** The run of lines that looks most like a list of ingredients. A named section fixes where it starts or ends. */
function ingredientRun(lines: string[], locale: string, fixed?: 'start' | 'end') {
  let best = { start: 0, end: 0, score: 0 };
  let run = best;
  for (const [index, line] of lines.entries()) {
    if (run.score <= 0 && fixed !== 'start') run = { start: index, end: index, score: 0 };
    run = { start: run.start, end: index + 1, score: run.score + likenessToIngredient(line, locale) };
    if (run.score > best.score) best = run;
  }
  // With no section named and no amount, it takes a list with a sentence after it to make a recipe.
  const isList = best.score >= 2 || (best.end - best.start >= 3 && lines.slice(best.end).some(endsSentence));
  if (!fixed && !isList) return { start: 0, end: 0 };
  return { start: best.start, end: fixed === 'end' ? lines.length : endOfParagraph(lines, best.end) };
}

/** A list may end in a few wordy lines, such as "Herbs, if you like.", when a blank line parts it from the steps. */
function endOfParagraph(lines: string[], end: number) {
  const blank = lines.indexOf('', end);
  const rest = lines.slice(end, blank);
  const isListEnd =
    blank >= 0 && rest.length <= 3 && !rest.some(looksLikeStep) && lines.slice(blank).some(Boolean);
  return isListEnd ? blank : end;
}

function sortLines(text: string) {
  const sections: Record<Section, string[]> = { top: [], ingredients: [], steps: [], notes: [], unused: [] };
  const facts: Pick<FoundRecipe, 'yield' | 'sourceUrl' | 'labels'> = { labels: [] };
  let section: Section = 'top';
  for (const line of toLines(text)) {
    const plain = line.length > LONGEST_FACT ? '' : withoutMarkup(line).replace(/^[^\p{L}\d]+/u, '');
    const start = sectionStart(line);
    const [address, labels] = [ADDRESS.exec(line)?.[1], LABELS.exec(line)?.[1]];
    const made = section === 'top' || !facts.yield ? findYield(start?.remark ?? plain) : undefined;
    facts.yield ??= made;
    if (start) sections[(section = start.section)].push('', start.rest);
    else if (address) facts.sourceUrl ??= address;
    else if (labels) facts.labels = labels.split(/[,;]/);
    else if (FACT.test(plain) && section !== 'steps') sections.unused.push(line);
    // A title may end in its yield: "Pancakes (serves 4)".
    else if (made && section === 'top' && !sections.top.some(Boolean))
      sections.top.push(plain.replace(made, '').replace(/[\s(),|•·]{1,9}$/, ''));
    else if (!(made && plain.startsWith(made)) && !isRule(line)) sections[section].push(line);
  }
  return { ...sections, facts };
}

/** Reads a whole recipe as people write or copy one. Gives nothing for a text with no ingredients and no named steps. */
export function readRecipeText(text: string, locale: string): FoundRecipe | undefined {
  const sorted = sortLines(text);
  const firstLine = sorted.top.findIndex(Boolean);
  const first = sorted.top[firstLine] ?? '';
  // "7 Up cake" reads as an amount, so only what follows can tell that it is a title.
  const standsAlone = sorted.ingredients.length > 0 || sorted.top[firstLine + 1] === '';
  const hasTitle = standsAlone || parseIngredientLine(first, locale).quantity === null;
  let top = sorted.top.slice(firstLine + Number(hasTitle));
  let { ingredients, steps } = sorted;

  if (ingredients.length === 0) {
    const { start, end } = ingredientRun(top, locale, steps.length > 0 ? 'end' : undefined);
    if (end === 0 && steps.length === 0) return undefined;
    [top, ingredients, steps] = [top.slice(0, start), top.slice(start, end), [...top.slice(end), ...steps]];
  } else if (steps.length === 0) {
    const { end } = ingredientRun(ingredients, locale, 'start');
    [ingredients, steps] = [ingredients.slice(0, end), ingredients.slice(end)];
  }

  const notes = sorted.notes.filter(Boolean).join('\n');
  const unused = [...top, ...sorted.unused].filter(Boolean);
  return {
    ...sorted.facts,
    title: hasTitle ? withoutMarkup(first).replace(/^title ?: ?/i, '') : '',
    rows: parseIngredientLines(ingredients.join('\n'), locale),
    steps: [...splitSteps(steps.join('\n')), ...(notes ? [`Notes: ${notes}`] : [])].map((step) => ({
      text: step,
    })),
    notes: unused.length > 0 ? [`Neither an ingredient nor a step. ${describeLeftOut(unused, 'line')}`] : [],
  };
}
