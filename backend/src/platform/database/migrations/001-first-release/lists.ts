import type { Db } from '../../database';
import { ownedBy, required } from '../columns';

export async function createListTables({ schema }: Db) {
  await schema
    .createTable('items')
    .addColumn('householdId', 'text', ownedBy('households'))
    .addColumn('id', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('nameKey', 'text', required)
    .addColumn('quantity', 'double precision')
    .addColumn('unit', 'text')
    .addColumn('sourceRecipeId', 'text')
    .addColumn('sourceRecipeTitle', 'text')
    .addColumn('status', 'text', required)
    .addColumn('position', 'double precision', required)
    .addColumn('addedBy', 'text', required)
    .addColumn('boughtBy', 'text')
    .addColumn('boughtAt', 'text')
    .addColumn('updatedAt', 'text', required)
    .addColumn('parts', 'text')
    .addPrimaryKeyConstraint('itemsKey', ['householdId', 'id'])
    .execute();
  await schema.createIndex('itemsByPosition').on('items').columns(['householdId', 'position']).execute();

  await schema
    .createTable('itemFrequencies')
    .addColumn('householdId', 'text', ownedBy('households'))
    .addColumn('nameKey', 'text', required)
    .addColumn('displayName', 'text', required)
    .addColumn('count', 'integer', required)
    .addColumn('lastAddedAt', 'text', required)
    .addPrimaryKeyConstraint('itemFrequenciesKey', ['householdId', 'nameKey'])
    .execute();

  await schema
    .createTable('savedLists')
    .addColumn('householdId', 'text', ownedBy('households'))
    .addColumn('id', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('items', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .addPrimaryKeyConstraint('savedListsKey', ['householdId', 'id'])
    .execute();
}
