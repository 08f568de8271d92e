import { isHeading } from '../headings';
import type { Row } from '../scale';
import type { Tokens } from '../text/tokens';

export interface PastedLine {
  row: Row;
  tokens: Tokens;
  hasBullet: boolean;
  /** Written as a Markdown heading, or in bold. */
  isEmphasised: boolean;
}

/** A line that is not blank, with what the lines around it show. */
interface Placed extends PastedLine {
  line: PastedLine;
  followsGap: boolean;
  /** The position after its words, without a closing bracket such as "(optional)". */
  end: number;
}

const MOST_WORDS = 8;

const hasAmount = (line?: PastedLine) => line !== undefined && line.row.quantity !== null;
const isShouted = ({ tokens: { text } }: PastedLine) => /\p{Lu}{3}/u.test(text) && !/\p{Ll}/u.test(text);
const share = (lines: Placed[], test: (line: Placed) => boolean) => lines.filter(test).length / lines.length;

/** Short, and with no amount or note: "Butter, for frying" is no title. */
const couldBeTitle = (line: Placed) =>
  !hasAmount(line) &&
  line.end > 0 &&
  line.end <= MOST_WORDS &&
  line.tokens.find(0, line.end, (index) => {
    const { tokens } = line;
    const isNote = index > 0 && tokens.is(index, 'opensNote') && !tokens.is(0, 'opensHeading', 'section');
    const isAmount = tokens.isNumber(index) && !tokens.is(index - 1, 'label');
    return isNote || isAmount || tokens.is(index, 'comma', 'colon');
  }) === line.end;

/** Whether its own words make it a heading: "For the pastry", "Dry ingredients", "Topping". */
function saysItIsHeading({ tokens, end, isEmphasised }: Placed) {
  // "To serve lemon wedges" names a food.
  const opens =
    tokens.is(0, 'opensHeading') && (end === 1 || !/^to (?!make|assemble|cook)/.test(tokens.at(0).key));
  const isAllSections = tokens.past(0, 'section', 'definite', 'and', 'slash') >= end;
  return isEmphasised || opens || isAllSections || /^ingredients?$/.test(tokens.at(end - 1).key);
}

/** Whether it reads like something that is listed with no amount: "Soy sauce", "Chopped chives", "Rice or bread". */
function readsLikeFood({ tokens, end }: Placed) {
  const hasUnit =
    tokens.find(
      0,
      end - 1,
      (index) => tokens.at(index).unit !== undefined && !tokens.is(index, 'link', 'plain'),
    ) <
    end - 1;
  if (end < tokens.length || hasUnit || tokens.has(0, end, 'or', 'article', 'of', 'more')) return true;
  if (tokens.is(end - 1, 'section', 'dish'))
    return tokens.is(end - 2, 'staple') && tokens.is(end - 1, 'bottled');
  return tokens.is(0, 'preparation', 'manner', 'size', 'describing') || tokens.has(0, end, 'staple');
}

const isTitleCase = ({ tokens, end }: Placed) => /^\P{Ll}/u.test(tokens.at(end - 1).text);

function place(lines: PastedLine[]): Placed[] {
  return lines.flatMap((line, index) => {
    if (line.row.name === '') return [];
    const { tokens } = line;
    const open = tokens.find(0, tokens.length, (at) => tokens.is(at, 'open'));
    const end =
      tokens.backPast(
        (hasAmount(line) || tokens.closing(open) < tokens.length - 1 ? tokens.length : open) - 1,
        'colon',
        'dash',
        'stop',
      ) + 1;
    return [{ ...line, line, end, followsGap: lines[index - 1]?.row.name === '' }];
  });
}

/** Whether the paste sets this line off from its ingredients: by capitals, by a gap, or by a missing bullet. */
function layoutOf(lines: Placed[]) {
  const amounts = lines.filter(hasAmount);
  const areShouted = share(amounts, isShouted) > 0.5;
  const haveBullets = share(amounts, (line) => line.hasBullet) > 0.9;
  const followGaps = share(amounts, (line) => line.followsGap) > 0.2;
  return (line: Placed) =>
    (isShouted(line) && !areShouted) || (haveBullets && !line.hasBullet) || (line.followsGap && !followGaps);
}

/** The lines of a paste that head a section. A food that is taken for one never gets bought, so doubt means no. */
export function findHeadings(pasted: PastedLine[]): Set<PastedLine> {
  const lines = place(pasted);
  const isSetOff = layoutOf(lines);
  const usesColons = lines.some((line) => isHeading(line.row));
  const headings = new Set<PastedLine>();
  const possible: PastedLine[] = [];

  for (const [index, line] of lines.entries()) {
    if (!couldBeTitle(line)) continue;
    const { tokens, end } = line;
    const isLast = index > 0 && index === lines.length - 1;
    if (tokens.is(tokens.length - 1, 'colon') || (saysItIsHeading(line) && !isLast)) {
      headings.add(line.line);
      continue;
    }
    if (!hasAmount(lines[index + 1]) || /^\p{Ll}/u.test(tokens.text) || readsLikeFood(line)) continue;
    const opensRun = hasAmount(lines[index + 2]);
    const endsLikeSection =
      tokens.is(end - 1, 'section') && (isTitleCase(line) || !tokens.is(end - 1, 'bottled'));
    // A recipe that writes its headings with a colon does so with all of them.
    const mayBeTitle = tokens.is(end - 1, 'section', 'dish') || (isTitleCase(line) && !usesColons);
    if (isSetOff(line) || (opensRun && endsLikeSection)) headings.add(line.line);
    else if (index === 0 || (opensRun && mayBeTitle)) possible.push(line.line);
  }
  // Sections come in twos at least, so a title that is only possible needs another.
  return headings.size + possible.length > 1 ? new Set([...headings, ...possible]) : headings;
}
