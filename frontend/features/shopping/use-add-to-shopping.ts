import { countOf, type NewItem } from '@shared-recipe-shopping/core';
import { useSubmit } from '@/sync/hooks';
import { showToast } from '@/ui/Toast';
import { useSingleTap } from '@/ui/double-tap';

/** A button's action: one write for all the items, once per double tap, with the count in a toast. */
export function useAddToShopping(makeItems: () => NewItem[]) {
  const submit = useSubmit();
  return useSingleTap(() => {
    const items = makeItems();
    showToast(submit({ type: 'addItems', items }) ?? `${countOf(items.length, 'item')} added to shopping`);
  });
}
