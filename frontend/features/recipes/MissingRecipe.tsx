import { NotLoaded } from '@/features/navigation/NotLoaded';
import { SyncNotices } from '@/features/navigation/SyncNotices';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { backToRecipes } from './navigation';

export function MissingRecipe({ loaded }: { loaded: boolean }) {
  return (
    <Screen>
      <SyncNotices />
      {loaded ? (
        <EmptyState
          icon="restaurant-outline"
          title="This recipe is not in the household"
          hint="It may have been deleted."
        >
          <Button variant="soft" label="Back to recipes" onPress={backToRecipes} />
        </EmptyState>
      ) : (
        <NotLoaded what="recipes" />
      )}
    </Screen>
  );
}
