import { partsOf, positionBetween, type ShoppingItem } from '@shared-recipe-shopping/core';
import { selectionAsync } from 'expo-haptics';
import { useSubmit } from '@/sync/hooks';

export function useItemActions() {
  const submit = useSubmit();
  return {
    toggle({ id, name, status }: ShoppingItem) {
      submit({
        type: 'changeItem',
        itemId: id,
        name,
        changes: { status: status === 'bought' ? 'toBuy' : 'bought' },
      });
      selectionAsync().catch(() => {});
    },
    remove(item: ShoppingItem) {
      submit({
        type: 'deleteItem',
        itemId: item.id,
        name: item.name,
        partIds: partsOf(item).map((part) => part.id),
      });
    },
    move(item: ShoppingItem, reordered: ShoppingItem[]) {
      const index = reordered.indexOf(item);
      const [above, below] = [reordered[index - 1], reordered[index + 1]];
      const changes = { afterId: above?.id ?? null, position: positionBetween(above, below) };
      submit({ type: 'changeItem', itemId: item.id, name: item.name, changes });
    },
  };
}
