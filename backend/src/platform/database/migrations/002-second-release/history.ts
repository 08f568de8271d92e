import type { Db } from '../../database';
import { ownedBy, required } from '../columns';

export async function createHistory({ schema }: Db) {
  await schema
    .alterTable('households')
    .addColumn('epoch', 'text', (column) => column.notNull().defaultTo(''))
    .execute();
  await schema
    .alterTable('households')
    .addColumn('historyFrom', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();

  await schema
    .createTable('pastEpochs')
    .addColumn('householdId', 'text', ownedBy('households'))
    .addColumn('epoch', 'text', required)
    .addColumn('lastRevision', 'bigint', required)
    .addPrimaryKeyConstraint('pastEpochsKey', ['householdId', 'epoch'])
    .execute();

  await schema
    .createTable('departures')
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('householdId', 'text', required)
    .addColumn('leftAt', 'bigint', required)
    .addPrimaryKeyConstraint('departuresKey', ['userId', 'householdId'])
    .execute();

  await schema
    .createTable('removals')
    .addColumn('householdId', 'text', ownedBy('households'))
    .addColumn('collection', 'text', required)
    .addColumn('revision', 'bigint', required)
    .addColumn('madeAt', 'bigint', required)
    .addColumn('keys', 'text', required)
    .addPrimaryKeyConstraint('removalsKey', ['householdId', 'collection', 'revision'])
    .execute();
  await schema.createIndex('removalsByAge').on('removals').column('madeAt').execute();

  for (const table of ['items', 'itemFrequencies', 'savedLists', 'recipes'])
    await schema
      .alterTable(table)
      .addColumn('revision', 'bigint', (column) => column.notNull().defaultTo(0))
      .execute();
  // The list's rows are small and few, and an index on them would slow every add and tick.
  for (const table of ['savedLists', 'recipes'])
    await schema
      .createIndex(`${table}ByRevision`)
      .on(table)
      .columns(['householdId', 'revision', 'id'])
      .execute();
}
