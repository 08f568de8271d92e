import {
  amountHint,
  formatAmount,
  scaleAmount,
  speakAmount,
  speakHint,
  type Amount,
  type Ingredient,
} from '@shared-recipe-shopping/core';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui/Text';
import { colors, layout, space, TOUCH_TARGET } from '@/ui/theme';
import { ServingsStepper } from './ServingsStepper';

// More than fit on a screen with the stepper. Those further down follow a step one frame later.
const ROWS_IN_SIGHT = 25;

interface Props {
  ingredients: Ingredient[];
  baseServings: number;
  servings: number;
  onServingsChange(servings: number): void;
}

export function ScaledIngredients({ ingredients, baseServings, servings, onServingsChange }: Props) {
  const laterServings = useDeferredValue(servings);
  const hasNumberInName = ingredients.some(({ name }) => /[\d¼-¾⅐-⅞]/.test(name));
  return (
    <View style={styles.section}>
      <ServingsStepper servings={servings} baseServings={baseServings} onChange={onServingsChange} />
      {ingredients.length > 0 && (
        <View role="list" aria-label="Ingredients" style={styles.list}>
          <Rows
            ingredients={ingredients}
            end={ROWS_IN_SIGHT}
            baseServings={baseServings}
            servings={servings}
          />
          <Rows
            ingredients={ingredients}
            start={ROWS_IN_SIGHT}
            baseServings={baseServings}
            servings={laterServings}
          />
        </View>
      )}
      {servings !== baseServings && (
        <Text variant="secondary">
          Times and step text are not scaled{hasNumberInName && ', nor are numbers within names'}.
        </Text>
      )}
    </View>
  );
}

interface RowsProps extends Omit<Props, 'onServingsChange'> {
  start?: number;
  end?: number;
}

function Rows({ ingredients, start, end, baseServings, servings }: RowsProps) {
  return ingredients
    .slice(start, end)
    .map((ingredient) => (
      <Row
        key={ingredient.id}
        name={ingredient.name}
        amount={scaleAmount(ingredient, baseServings, servings)}
      />
    ));
}

function Row({ name, amount }: { name: string; amount: Amount }) {
  const hint = amountHint(amount);
  const spoken = [name, speakAmount(amount), hint && `that is ${speakHint(hint)}`].filter(Boolean).join(', ');
  return (
    <View role="listitem" accessible aria-label={spoken} style={styles.row}>
      <Text style={layout.grow}>{name}</Text>
      <View style={styles.amount}>
        <Text variant="name" style={styles.right}>
          {formatAmount(amount)}
        </Text>
        {hint ? (
          <Text variant="secondary" style={styles.right}>
            {hint}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.s },
  list: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.outline },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.m,
    minHeight: TOUCH_TARGET,
    paddingVertical: space.m,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
  },
  amount: { maxWidth: '55%' },
  right: { textAlign: 'right' },
});
