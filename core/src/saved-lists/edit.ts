import { SAVED_LIST_FULL, type SavedItem, type SavedItemChanges, type SavedList } from '../api/saved-lists';
import type { WriteStamp } from '../api/sync';
import { LIMITS } from '../limits';
import { RuleViolation } from '../rule-violation';

export type SavedListEdit =
  | { type: 'rename'; name: string }
  | { type: 'addItem'; item: SavedItem }
  | { type: 'changeItem'; itemId: string; changes: SavedItemChanges }
  | { type: 'removeItem'; itemId: string };

function editedFields({ items }: SavedList, edit: SavedListEdit): Partial<SavedList> {
  switch (edit.type) {
    case 'rename':
      return { name: edit.name };
    case 'addItem':
      if (items.some((item) => item.id === edit.item.id)) return {};
      if (items.length >= LIMITS.itemsPerSavedList) throw new RuleViolation(SAVED_LIST_FULL);
      return { items: [...items, edit.item] };
    case 'changeItem':
      return { items: items.map((item) => (item.id === edit.itemId ? { ...item, ...edit.changes } : item)) };
    case 'removeItem':
      return { items: items.filter((item) => item.id !== edit.itemId) };
  }
}

export const editSavedList = (list: SavedList, edit: SavedListEdit, stamp: WriteStamp): SavedList => ({
  ...list,
  ...editedFields(list, edit),
  updatedAt: stamp.at,
});
