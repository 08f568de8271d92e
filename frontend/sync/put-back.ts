import {
  contentOf,
  editBetween,
  isSameContent,
  partsOf,
  ROWS_PER_WRITE,
  seenOf,
  type HeldRows,
  type Recipe,
  type SavedList,
  type ShoppingItem,
  type Write,
} from '@shared-recipe-shopping/core';
import chunk from 'lodash/chunk';
import { changedFields } from './changed-fields';
import type { LostRows } from './restore-records';

/** What a restore has taken and nobody has put back yet: its names, and the writes that would. */
interface PutBack {
  names: string[];
  writes: Write[];
}

const byId = <Row extends { id: string }>(rows: Row[]) => new Map(rows.map((row) => [row.id, row]));

const amountOf = ({ name, quantity, unit }: Pick<ShoppingItem, 'name' | 'quantity' | 'unit'>) => ({
  name,
  quantity,
  unit,
});

function putBackItems(lost: ShoppingItem[], list: ShoppingItem[]): PutBack {
  const [rows, adds] = [byId(list), byId(list.flatMap(partsOf))];
  const isMissing = (item: ShoppingItem) => partsOf(item).some(({ id }) => !adds.has(id));
  const missing = lost.filter(isMissing);
  const names = missing.map(({ name }) => name);
  const writes = chunk(missing, ROWS_PER_WRITE).map((items): Write => ({ type: 'restoreItems', items }));

  for (const item of lost) {
    const row = rows.get(item.id);
    if (!row || isMissing(item) || row.updatedAt >= item.updatedAt) continue;
    const changes = changedFields(
      { ...amountOf(row), status: row.status },
      { ...amountOf(item), status: item.status },
    );
    if (Object.keys(changes).length === 0) continue;
    names.push(item.name);
    writes.push({
      type: 'changeItem',
      itemId: row.id,
      name: row.name,
      changes: { ...changes, seen: seenOf(row) },
    });
  }
  return { names, writes };
}

function putBackSavedList({ id: listId, name, items, updatedAt }: SavedList, list?: SavedList): Write[] {
  if (!list) return [{ type: 'createSavedList', listId, name, items }];
  const isOlder = list.updatedAt < updatedAt;
  const present = byId(list.items);
  const writes = items.flatMap((item): Write[] => {
    const seen = present.get(item.id);
    if (!seen) return [{ type: 'addSavedItem', listId, name, item }];
    const changes = changedFields(amountOf(seen), amountOf(item));
    if (!isOlder || Object.keys(changes).length === 0) return [];
    return [{ type: 'changeSavedItem', listId, name, itemId: item.id, changes: { ...amountOf(item), seen } }];
  });
  if (isOlder && list.name !== name)
    writes.push({ type: 'renameSavedList', listId, name: list.name, newName: name });
  return writes;
}

function putBackRecipe(lost: Recipe, recipe: Recipe | undefined, newId: () => string): Write[] {
  const content = contentOf(lost);
  if (!recipe) return [{ type: 'createRecipe', recipeId: lost.id, content }];
  if (isSameContent(recipe, content)) return [];
  // An edit that was made since the restore stays, so the lost one comes back beside it.
  if (recipe.updatedAt > lost.updatedAt) return [{ type: 'createRecipe', recipeId: newId(), content }];
  return [{ type: 'changeRecipe', recipeId: lost.id, content, ...editBetween(recipe, content) }];
}

export function planPutBack(
  lost: LostRows,
  current: Pick<HeldRows, 'items' | 'savedLists' | 'recipes'>,
  newId: () => string,
): PutBack {
  const [lists, recipes] = [byId(current.savedLists), byId(current.recipes)];
  const others = [
    ...(lost.recipes ?? []).map((recipe) => ({
      name: recipe.title,
      writes: putBackRecipe(recipe, recipes.get(recipe.id), newId),
    })),
    ...(lost.savedLists ?? []).map((list) => ({
      name: list.name,
      writes: putBackSavedList(list, lists.get(list.id)),
    })),
  ].filter(({ writes }) => writes.length > 0);
  const items = putBackItems(lost.items ?? [], current.items);
  return {
    names: [...others.map(({ name }) => name), ...items.names],
    writes: [...items.writes, ...others.flatMap(({ writes }) => writes)],
  };
}
