import { countOf, type NewItem } from '@shared-recipe-shopping/core';
import { useSingleTap } from '@/ui/double-tap';
import { showToast } from '@/ui/Toast';
import { useAddItems } from './use-add-items';

/**
 * A button's action: one write for all the items, once per double tap, with the count and Undo in a toast.
 * `detail` ends the toast's sentence, such as "for 6 servings".
 */
export function useAddToShopping(makeItems: () => NewItem[], detail?: string) {
  const addItems = useAddItems();
  return useSingleTap(() => {
    const items = makeItems();
    if (items.length === 0) return showToast('There is nothing to add');
    const { problem, undo } = addItems(items);
    if (problem) return showToast(problem);
    showToast([countOf(items.length, 'item'), 'added to shopping', detail].filter(Boolean).join(' '), {
      undo,
    });
  });
}
