import { countOf, type NewItem } from '@shared-recipe-shopping/core';
import { useSubmit } from '@/sync/hooks';
import { showToast } from '@/ui/Toast';
import { useSingleTap } from '@/ui/double-tap';

/**
 * A button's action: one write for all the items, once per double tap, with the count in a toast.
 * `detail` ends the toast's sentence, such as "for 6 servings".
 */
export function useAddToShopping(makeItems: () => NewItem[], detail?: string) {
  const submit = useSubmit();
  return useSingleTap(() => {
    const items = makeItems();
    if (items.length === 0) return showToast('There is nothing to add');
    const added = [countOf(items.length, 'item'), 'added to shopping', detail].filter(Boolean).join(' ');
    showToast(submit({ type: 'addItems', items }) ?? added);
  });
}
