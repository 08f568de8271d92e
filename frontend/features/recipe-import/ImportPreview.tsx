import type { SharePreview } from '@shared-recipe-shopping/core';
import { useState } from 'react';
import { ScaledIngredients } from '@/features/quantities/ScaledIngredients';
import { RecipeHeading, RecipeSteps } from '@/features/recipes/RecipeParts';

export function ImportPreview({ preview }: { preview: SharePreview }) {
  const [servings, setServings] = useState(preview.servings);
  return (
    <>
      <RecipeHeading recipe={preview} photo={{ url: preview.photoUrl }} />
      <ScaledIngredients
        ingredients={preview.ingredients}
        baseServings={preview.servings}
        servings={servings}
        onServingsChange={setServings}
      />
      <RecipeSteps steps={preview.steps} />
    </>
  );
}
