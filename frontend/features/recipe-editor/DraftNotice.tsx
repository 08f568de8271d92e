import { kindOf } from '@shared-recipe-shopping/core';
import { Button } from '@/ui/Button';
import { navigate } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';
import type { DraftWrite } from './drafts';

/** It cannot be dismissed: the draft is saved or discarded in the editor. */
export function DraftNotice({ draft: { write, refusal } }: { draft: DraftWrite }) {
  return (
    <Notice
      danger
      icon="alert-circle-outline"
      message={`${kindOf(write).describe(write)} was not saved. ${refusal}.`}
    >
      <Button
        variant="link"
        label="Open draft"
        onPress={() => navigate('EditRecipe', { recipeId: write.recipeId })}
      />
    </Notice>
  );
}
