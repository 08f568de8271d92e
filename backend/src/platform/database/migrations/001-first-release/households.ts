import type { Db } from '../../database';
import { ownedBy, primaryKey, required } from '../columns';

export async function createHouseholdTables({ schema }: Db) {
  await schema
    .createTable('households')
    .addColumn('id', 'text', primaryKey)
    .addColumn('name', 'text', required)
    .addColumn('creatorId', 'text', required)
    .addColumn('inviteCode', 'text', (column) => column.notNull().unique())
    .addColumn('createdAt', 'text', required)
    .addColumn('revision', 'bigint', required)
    .addColumn('itemsRevision', 'bigint', required)
    .addColumn('frequenciesRevision', 'bigint', required)
    .addColumn('savedListsRevision', 'bigint', required)
    .addColumn('recipesRevision', 'bigint', required)
    .execute();

  await schema
    .createTable('memberships')
    .addColumn('householdId', 'text', ownedBy('households'))
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('joinedAt', 'text', required)
    .addColumn('joinedAtRevision', 'bigint', required)
    .addPrimaryKeyConstraint('membershipsKey', ['householdId', 'userId'])
    .execute();
  await schema.createIndex('membershipsByUser').on('memberships').column('userId').execute();

  await schema
    .createTable('writes')
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('writer', 'text', required)
    .addColumn('sequence', 'integer', required)
    .addColumn('householdId', 'text', required)
    .addColumn('target', 'text', required)
    .addColumn('reply', 'text')
    .addColumn('madeAt', 'bigint', required)
    .addPrimaryKeyConstraint('writesKey', ['userId', 'writer', 'sequence'])
    .execute();
  await schema.createIndex('writesByHousehold').on('writes').column('householdId').execute();
}
