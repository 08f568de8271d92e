import { HOUR, type RetailerRecipe } from '@shared-recipe-shopping/core';
import { useQuery } from '@tanstack/react-query';
import { useSignedIn } from '@/sync/hooks';

export function useRetailerRecipes() {
  const { sync } = useSignedIn();
  return useQuery({
    queryKey: ['retailer-recipes'],
    queryFn: async () =>
      (await sync.callOnline<{ recipes: RetailerRecipe[] }>({ url: '/retailer/recipes' })).recipes,
    staleTime: HOUR,
    gcTime: Infinity,
  });
}
