import { readName } from './names/read-name';
import { quantityToText } from './quantity-text';
import type { Row } from './scale';
import { findUnit, inflectUnit, isOnLabels } from './units';

/** "400 g" of "tin butter beans" is one tin of that size. Any other row comes back as it is. */
export function countPacks(row: Row): Row {
  if (row.quantity === null || !isOnLabels(findUnit(row.unit))) return row;
  const { tokens, mentions } = readName(row);
  const { text: word, unit } = tokens.at(0);
  const foodAt = tokens.past(1, 'of');
  const isOnePack = unit?.kind === 'container' && inflectUnit(word, false) === word;
  if (!isOnePack || !tokens.isWord(foodAt) || tokens.is(foodAt, 'link')) return row;

  const size = `${quantityToText(row, 'en')} ${row.unit}`;
  const last = mentions.at(-1);
  const endsInSameSize =
    last && isOnLabels(last.unit) && tokens.is(last.from - 1, 'open') && last.after === tokens.length - 1;
  const name = endsInSameSize
    ? `${tokens.slice(foodAt, last.from)}${size}/${tokens.slice(last.from)}`
    : `${tokens.slice(foodAt)} (${size})`;
  return { name, quantity: 1, unit: word };
}
