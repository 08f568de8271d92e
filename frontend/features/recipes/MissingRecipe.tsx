import { DraftNotice } from '@/features/recipe-drafts/DraftNotice';
import { NotLoaded } from '@/features/sync-status/NotLoaded';
import { SyncNotices } from '@/features/sync-status/SyncNotices';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { backToTab } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { layout, space } from '@/ui/theme';

export function MissingRecipe({ recipeId, loaded }: { recipeId: string; loaded: boolean }) {
  return (
    <Screen>
      <SyncNotices />
      <DraftNotice recipeId={recipeId} style={[layout.column, { paddingVertical: space.s }]} />
      {loaded ? (
        <EmptyState
          icon="restaurant-outline"
          title="This recipe is not in the household"
          hint="It may have been deleted."
        >
          <Button variant="soft" label="Back to recipes" onPress={() => backToTab('Recipes')} />
        </EmptyState>
      ) : (
        <NotLoaded what="recipes" />
      )}
    </Screen>
  );
}
