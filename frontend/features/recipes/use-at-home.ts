import { create } from 'zustand';

const NONE: ReadonlySet<string> = new Set();

// Not stored, since what is at home today may be gone by next week.
const useStruck = create(() => ({ byRecipe: new Map<string, ReadonlySet<string>>() }));

/** The ingredients of a recipe that the cook has struck as already at home. */
export function useAtHome(recipeId: string) {
  const ids = useStruck(({ byRecipe }) => byRecipe.get(recipeId) ?? NONE);
  function toggle(id: string) {
    const struck = new Set(ids);
    if (!struck.delete(id)) struck.add(id);
    useStruck.setState(({ byRecipe }) => ({ byRecipe: new Map(byRecipe).set(recipeId, struck) }));
  }
  return { ids, toggle };
}
