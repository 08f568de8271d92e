import type { CollectionName } from '@shared-recipe-shopping/core';
import type { WriteKind, WriteKinds } from './kind';
import { recipeWrites, type RecipeWrite } from './recipes';
import { savedListWrites, type SavedListWrite } from './saved-lists';
import { shoppingWrites, type ShoppingWrite } from './shopping';

/** These shapes are stored on devices: changing one needs a new format in stored-format.ts. */
export type Write = ShoppingWrite | SavedListWrite | RecipeWrite | { type: 'renameHousehold'; name: string };

const WRITE_KINDS: WriteKinds<Write> = {
  ...shoppingWrites,
  ...savedListWrites,
  ...recipeWrites,
  renameHousehold: {
    request: ({ name }, path) => ({ method: 'PATCH', url: path, data: { name } }),
    describe: ({ name }) => `Renaming the household to ${name}`,
    apply: {},
  },
};

export const kindOf = (write: Write) => WRITE_KINDS[write.type] as WriteKind<Write>;

export const collectionsChangedBy = (write: Write) => Object.keys(kindOf(write).apply) as CollectionName[];
