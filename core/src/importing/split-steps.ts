import { endsSentence, isRule, toLines, withoutMarkup } from './lines';
import { anyOf, STEP_WORDS } from './words';

const NUMBER = new RegExp(
  `^(?:${anyOf(STEP_WORDS)} ?\\d{1,3}(?: of \\d{1,3})?(?: ?[.:)–—-])?|\\(?\\d{1,3}(?:[.):](?!\\d)|- |$)|\\d{1,3} (?=\\p{Lu}\\p{Ll})) ?`,
  'u',
);
const BULLET = /^(?:[-–—*•·‣◦▢□☐▪●] ?)(?!\d+ ?°)/;
const LONGEST_HEADING = 60;

// Only the word "Step" may have any case: "2 Add the eggs" is numbered, and "2 eggs go in" is not.
export const numberOf = (line: string) =>
  NUMBER.exec(line.replace(/^\p{L}+/u, (word) => word.toLowerCase()))?.[0];

/** "1. Mix. 2. Bake." on one line. The numbers must count up from 1, so "gas mark 4. Then" stays whole. */
function splitAtNumbers(line: string) {
  if (!/^1[.)] /.test(line)) return [line];
  const starts = [0];
  for (const { 1: number, index } of line.matchAll(/[.!?] (\d{1,2})[.)] /g))
    if (Number(number) === starts.length + 1) starts.push(index + 2);
  return starts.map((start, place) => line.slice(start, starts[place + 1]).trim());
}

/** Whether a line break only wrapped a sentence, as in a mail or a PDF. */
const wraps = (above: string, below: string) =>
  above !== '' && !endsSentence(above) && /^\p{Ll}/u.test(below);

/** Whether each line is a step, or each paragraph, or each run of lines under a number. */
function stepStarts(lines: string[]): (line: string, above: string) => boolean {
  const isMarked = (line: string) => numberOf(line) !== undefined || BULLET.test(line);
  if (lines.filter((line) => numberOf(line) !== undefined).length > 1)
    return (line) => numberOf(line) !== undefined;
  // Some people end no line with a full stop, and start none with a capital.
  const hasSentences = lines.some(endsSentence);
  const isWrapped = hasSentences && lines.some((line, index) => wraps(lines[index - 1] ?? '', line));
  if (!isWrapped) return () => true;
  const hasParagraphs = lines.includes('');
  return (line, above) => above === '' || isMarked(line) || (!hasParagraphs && endsSentence(above));
}

/** The steps of a method, without their numbers and bullets. A heading joins the step under it. */
export function splitSteps(text: string): string[] {
  const lines = toLines(text.trim())
    .filter((line) => !isRule(line))
    .map((line) =>
      /^#{1,6} /.test(line) && !numberOf(withoutMarkup(line)) ? `${line.replace(/:$/, '')}:` : line,
    )
    .map(withoutMarkup)
    .flatMap(splitAtNumbers);
  const startsStep = stepStarts(lines);
  const steps: string[][] = [];
  let isOpen = false;

  for (const [index, line] of lines.entries()) {
    if (line === '') continue;
    const number = numberOf(line);
    const above = lines[index - 1] ?? '';
    const isHeading = line.endsWith(':') && line.length <= LONGEST_HEADING && !number && !wraps(above, line);
    const starts = isHeading || startsStep(line, above);
    if (steps.length === 0 || (starts && !isOpen)) steps.push([]);
    const words = line.slice(number?.length).replace(starts ? BULLET : '', '');
    if (words) steps.at(-1)?.push(words);
    // A heading, or a number on a line of its own, waits for its text.
    isOpen = isHeading || words === '';
  }
  return steps.map((parts) => parts.join(' ')).filter(Boolean);
}
