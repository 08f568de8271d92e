import { scaledShoppingItems, type RecipeContent } from '@shared-recipe-shopping/core';
import { useState, type ReactNode } from 'react';
import { newId } from '@/device/ids';
import { SyncNotices } from '@/features/sync-status/SyncNotices';
import type { PhotoChoice } from '@/features/photos/PhotoField';
import { ScaledIngredients } from '@/features/quantities/ScaledIngredients';
import { useAddToShopping } from '@/features/shopping/use-add-to-shopping';
import { StartTimerButton } from '@/features/timers/StartTimerButton';
import { Button } from '@/ui/Button';
import { ScrollScreen } from '@/ui/Screen';
import { RecipeHeading, RecipeSteps } from './RecipeParts';

interface Props {
  recipe: RecipeContent & { id: string };
  photo?: PhotoChoice;
  /** What can be done with the recipe; stands under its heading. */
  children: ReactNode;
}

/** A recipe to cook and shop from, the household's or the retailer's. */
export function RecipePage({ recipe, photo, children }: Props) {
  // Until the cook chooses, the page follows the base servings, also when an edit changes them.
  const [chosenServings, setChosenServings] = useState<number>();
  const servings = chosenServings ?? recipe.servings;
  const addToShopping = useAddToShopping(() => scaledShoppingItems(recipe, servings, newId));

  return (
    <ScrollScreen
      footer={
        <Button
          icon="cart"
          label="Add ingredients to shopping"
          disabled={recipe.ingredients.length === 0}
          onPress={addToShopping}
        />
      }
    >
      <SyncNotices />
      <RecipeHeading recipe={recipe} photo={photo} />
      {children}
      <ScaledIngredients
        ingredients={recipe.ingredients}
        baseServings={recipe.servings}
        servings={servings}
        onServingsChange={(next) => setChosenServings(next === recipe.servings ? undefined : next)}
      />
      <RecipeSteps
        steps={recipe.steps}
        renderTimer={(number, minutes) => (
          <StartTimerButton
            label={`Step ${number}, ${recipe.title}`}
            minutes={minutes}
            recipeId={recipe.id}
          />
        )}
      />
    </ScrollScreen>
  );
}
