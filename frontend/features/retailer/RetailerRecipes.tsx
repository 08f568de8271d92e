import { router } from 'expo-router';
import { RecipeList, type SearchProps } from '@/features/recipes/RecipeList';
import { RetailerUnavailable } from './RetailerUnavailable';
import { useRetailerRecipes } from './use-retailer-recipes';

const open = (externalId: string) =>
  router.navigate({ pathname: '/recipes/retailer/[externalId]', params: { externalId } });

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
