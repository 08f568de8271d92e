import { countOf, rowsOfFood, showItem, type TypedItem } from '@shared-recipe-shopping/core';
import { StyleSheet, View } from 'react-native';
import { deviceLocale } from '@/device/locale';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { layout, space } from '@/ui/theme';

const MOST_NAMED = 4;

function nameAll(items: TypedItem[]) {
  const named = items.slice(0, MOST_NAMED).map((item) => {
    const { food, amount } = showItem(item, deviceLocale());
    return amount ? `${food} (${amount})` : food;
  });
  return named.join(', ') + (items.length > MOST_NAMED ? ` and ${items.length - MOST_NAMED} more` : '');
}

interface Props {
  items: TypedItem[];
  listed: TypedItem[];
  /** Starts the warning about what is in `listed`, such as "Already to buy". */
  listedAs: string;
  onAddAsName(): void;
}

/** Says how the text will be added, and which of it is on the list already. */
export function TypedReading({ items, listed, listedAs, onAddAsName }: Props) {
  // One item is shown every row of its food. Of several, one row each is enough.
  const rowsEach = items.length > 1 ? 1 : Infinity;
  const repeated = [...new Set(items.flatMap(({ name }) => rowsOfFood(listed, name).slice(0, rowsEach)))];
  const [first] = items;
  return (
    <>
      {items.length > 1 && (
        <Text variant="secondary" role="status" style={styles.reading}>
          Adds {countOf(items.length, 'item')}: {nameAll(items)}
        </Text>
      )}
      {items.length === 1 && first?.quantity ? (
        <View style={layout.row}>
          <Text variant="secondary" role="status" style={[layout.grow, styles.reading]}>
            Adds {nameAll(items)}
          </Text>
          <Button variant="link" label="Add as typed" onPress={onAddAsName} />
        </View>
      ) : null}
      {repeated.length > 0 && <Notice message={`${listedAs}: ${nameAll(repeated)}`} />}
    </>
  );
}

const styles = StyleSheet.create({ reading: { paddingLeft: space.l } });
