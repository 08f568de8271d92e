import { servingsFromAmount, showIngredient, type Ingredient } from '@shared-recipe-shopping/core';
import { useState } from 'react';
import { deviceLocale } from '@/device/locale';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { MenuButton } from '@/ui/MenuButton';
import { TextField } from '@/ui/TextField';
import { UNIT_INPUT } from './AmountFields';
import { servingsText } from './servings-text';

interface Props {
  ingredients: Ingredient[];
  baseServings: number;
  onScale(servings: number): void;
  onDismiss(): void;
}

const asWritten = (row: Ingredient) => showIngredient(row, 1, 1, deviceLocale());

/** Scales the recipe to use up what the cook has of one ingredient. */
export function FromAmountDialog({ ingredients, baseServings, onScale, onDismiss }: Props) {
  const [chosen, setChosen] = useState<Ingredient>();
  return (
    <Dialog title={chosen ? asWritten(chosen).food : 'Scale from which ingredient?'} onDismiss={onDismiss}>
      {chosen ? (
        <AmountQuestion
          row={chosen}
          baseServings={baseServings}
          onScale={(servings) => {
            onDismiss();
            onScale(servings);
          }}
        />
      ) : (
        ingredients
          .filter(({ quantity }) => quantity !== null)
          .map((row) => {
            const { food, amount } = asWritten(row);
            return <MenuButton key={row.id} label={food} detail={amount} onPress={() => setChosen(row)} />;
          })
      )}
      <Button variant="link" label="Cancel" onPress={onDismiss} />
    </Dialog>
  );
}

function AmountQuestion({
  row,
  baseServings,
  onScale,
}: Pick<Props, 'baseServings' | 'onScale'> & { row: Ingredient }) {
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const found = servingsFromAmount(row, baseServings, typed, deviceLocale());
  const scale = () => (found.ok ? onScale(found.servings) : setTried(true));
  return (
    <>
      <TextField
        {...UNIT_INPUT}
        label="How much do you have?"
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setTried(false);
        }}
        hint={
          found.ok
            ? `That makes ${servingsText(found.servings)}.`
            : `The recipe takes ${asWritten(row).amount} for ${servingsText(baseServings)}.`
        }
        error={tried && !found.ok ? found.message : undefined}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={scale}
      />
      <Button label="Scale the recipe" onPress={scale} />
    </>
  );
}
