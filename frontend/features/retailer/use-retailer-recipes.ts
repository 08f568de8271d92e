import { HOUR } from '@shared-recipe-shopping/core';
import { useQuery } from '@tanstack/react-query';
import { recipeCalls } from '@/api/recipes';
import { useCall } from '@/sync/hooks';

export function useRetailerRecipes() {
  const call = useCall();
  return useQuery({
    queryKey: ['retailer-recipes'],
    queryFn: async () => (await call(recipeCalls.listRetailerRecipes())).recipes,
    staleTime: HOUR,
    gcTime: Infinity,
  });
}
