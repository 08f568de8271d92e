import type { Recipe } from '../api/recipes';
import type { NewItem } from '../api/shopping';
import { LIMITS } from '../limits';
import { toNameKey } from '../text';
import { exactFigure, toFigure } from './figures';
import { isHeading } from './headings';
import { findHint, type UnitSystem } from './hints/find-hint';
import { CLOSE, errorOf } from './hints/hint';
import { buyingHint } from './hints/pieces';
import { countPacks } from './packs';
import { endsOf, scaleQuantity, type Row } from './scale';
import { scaledName } from './scale-row';
import { kitchenFor, wordAmount, wordName, type ShownIngredient } from './show-ingredient';
import { readName } from './text/read-name';
import { stemOf } from './text/stems';
import { findUnit, isCounting } from './units';

/** A list item has only its name to carry the mark. */
const NOT_SCALED = ' (not scaled)';

const isMarked = (name: string) => name.endsWith(NOT_SCALED);
const unmarked = (name: string) => (isMarked(name) ? name.slice(0, -NOT_SCALED.length) : name);
const lengthOf = (text: string) => [...text].length;

function marked(name: string) {
  const room = LIMITS.itemNameLength - NOT_SCALED.length;
  return (lengthOf(name) > room ? `${[...name].slice(0, room - 1).join('')}…` : name) + NOT_SCALED;
}

/** A row's name with its second measures scaled, and marked if any amount in it is not. */
function listName(row: Row, ratio: number, locale?: string) {
  const name = scaledName(row, ratio, locale);
  return name === undefined || readName(row).hasDoubt ? marked(name ?? row.name) : name;
}

/** What a recipe puts on the shopping list: unrounded amounts, of a range the upper end, and no headings. */
export const scaledShoppingItems = (
  recipe: Pick<Recipe, 'id' | 'title' | 'servings' | 'ingredients'>,
  servings: number,
  newId: () => string,
  locale?: string,
): NewItem[] =>
  recipe.ingredients
    .filter((row) => !isHeading(row))
    .map(countPacks)
    .map((row) => ({
      id: newId(),
      name: servings === recipe.servings ? row.name : listName(row, servings / recipe.servings, locale),
      quantity: scaleQuantity(row.quantityMax ?? row.quantity, recipe.servings, servings),
      unit: row.unit,
      sourceRecipeId: recipe.id,
      sourceRecipeTitle: recipe.title,
    }));

/** What makes two rows of one recipe the same ingredient, at whatever servings each was added. */
export function mergeNameKey(item: Row) {
  const name = unmarked(item.name);
  if (item.quantity === null) return toNameKey(name);
  const { tokens, mentions } = readName({ ...item, name });
  const amounts = mentions.filter(({ verdict }) => verdict !== 'fixed');
  if (amounts.length === 0) return toNameKey(name);
  const words = ['#'];
  for (let index = 0; index < tokens.length; index++) {
    const isAmount = amounts.some(
      ({ from, measures }) => index >= from && index < (measures.at(-1)?.next ?? from),
    );
    const isWording =
      tokens.at(index).kind === 'sign' || tokens.is(index, 'about', 'fullness', 'total', 'article', 'range');
    if (!isAmount && !isWording) words.push(stemOf(tokens.at(index).key));
  }
  return words.join(' ');
}

/** A recipe row's name once adds are summed into it or taken out: its second measures follow its quantity. */
export function nameAfterSumming(item: Row, quantity: number | null) {
  if (isMarked(item.name) || (quantity !== null && quantity === item.quantity)) return item.name;
  return listName(item, (quantity ?? 1) / (item.quantity ?? 1));
}

/** A row of the shopping list or of a saved list. What was typed there is not rounded. */
export function showItem(
  item: Row & { sourceRecipeId?: string | null },
  locale: string,
  units: UnitSystem = 'asWritten',
): ShownIngredient {
  const row = { name: unmarked(item.name), quantity: item.quantity, unit: item.unit };
  const isCounted = !row.unit || (isCounting(findUnit(row.unit)) && findUnit(row.unit)?.kind !== 'dash');
  const ends = endsOf(row).map((quantity) => {
    const [exact, rounded] = [exactFigure(quantity, row.unit, locale), toFigure(quantity, locale)];
    // A list does not know whether its recipe was scaled, so it rounds only where that loses little.
    const figure = item.sourceRecipeId && errorOf(rounded.value, quantity) <= CLOSE ? rounded : exact;
    if (!isCounted)
      return { figure, hint: findHint(quantity, row.unit, kitchenFor(row, units), figure.value) };
    return { figure, hint: item.sourceRecipeId ? buyingHint(quantity, figure.value, row.unit) : undefined };
  });
  return {
    ...wordName(readName(row), 1, locale),
    ...wordAmount(ends, row.unit, locale),
    hasUnscaled: isMarked(item.name),
    isHeading: false,
  };
}

/** What a name is to be found and learnt by: "garlic" for "garlic, finely chopped" and for "finely chopped garlic". */
export function foodOf(name: string) {
  const read = readName({ name: unmarked(name), quantity: 1, unit: null });
  const { tokens } = read;
  const [[from, to] = [0, 0], ...rest] = read.food;
  const word = tokens.skip(from, 'article', 'size', 'fullness');
  const isVagueAmount = tokens.at(word).unit?.kind === 'dash' || tokens.at(word).unit?.key === 'handful';
  const named = isVagueAmount ? tokens.skip(word + 1, 'of') : from;
  const plain = tokens.is(named, 'manner') && tokens.is(named + 1, 'preparation') ? named + 2 : named;
  const start = plain < to && !tokens.is(plain, 'link') ? plain : from;
  return (
    wordName({ ...read, food: [[start, to], ...rest], notes: [] }, 1, 'en').food.replace(/\*+$/, '') || name
  );
}
