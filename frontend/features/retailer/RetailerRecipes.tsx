import { RecipeList, type SearchProps } from '@/features/recipes/RecipeList';
import { navigate } from '@/ui/navigation';
import { RetailerUnavailable } from './RetailerUnavailable';
import { useRetailerRecipes } from './use-retailer-recipes';

const open = (externalId: string) => navigate('RetailerRecipe', { externalId });

export function RetailerRecipes(search: SearchProps) {
  const { data, isFetching, refetch } = useRetailerRecipes();
  return (
    <RecipeList
      {...search}
      recipes={data ?? []}
      onOpen={open}
      empty={<RetailerUnavailable loading={isFetching} onRetry={refetch} />}
    />
  );
}
