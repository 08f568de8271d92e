import { scaledShoppingItems, type RecipeContent } from '@shared-recipe-shopping/core';
import type { ReactNode } from 'react';
import { newId } from '@/device/ids';
import { SyncNotices } from '@/features/sync-status/SyncNotices';
import type { PhotoChoice } from '@/features/photos/PhotoField';
import { useServings } from '@/features/quantities/recipe-scales';
import { ScaledIngredients } from '@/features/quantities/ScaledIngredients';
import { servingsText } from '@/features/quantities/servings-text';
import { useAddToShopping } from '@/features/shopping/use-add-to-shopping';
import { StartTimerButton } from '@/features/timers/StartTimerButton';
import { Button } from '@/ui/Button';
import { ScrollScreen } from '@/ui/Screen';
import { RecipeHeading } from './RecipeParts';
import { RecipeSteps } from './RecipeSteps';
import { useAtHome } from './use-at-home';

interface Props {
  recipe: RecipeContent & { id: string };
  photo?: PhotoChoice;
  /** What can be done with the recipe; stands under its heading. */
  children: ReactNode;
}

/** A recipe to cook and shop from, the household's or the retailer's. */
export function RecipePage({ recipe, photo, children }: Props) {
  const [servings, setServings] = useServings(recipe);
  const atHome = useAtHome(recipe.id);
  const toBuy = recipe.ingredients.filter(({ id }) => !atHome.ids.has(id));
  const leftOut = recipe.ingredients.length - toBuy.length;
  const addToShopping = useAddToShopping(
    () => scaledShoppingItems({ ...recipe, ingredients: toBuy }, servings, newId),
    `for ${servingsText(servings)}${leftOut > 0 ? `, without the ${leftOut} at home` : ''}`,
  );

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
        onServingsChange={setServings}
        atHome={atHome}
      />
      <RecipeSteps
        recipe={recipe}
        servings={servings}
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
