import type { Db } from '../../database';
import { ownedBy, primaryKey, required } from '../columns';

export async function createRecipeTables({ schema }: Db) {
  await schema
    .createTable('recipes')
    .addColumn('id', 'text', primaryKey)
    .addColumn('householdId', 'text', ownedBy('households'))
    .addColumn('externalId', 'text')
    .addColumn('json', 'text', required)
    .execute();
  await schema
    .createIndex('recipesByHousehold')
    .unique()
    .on('recipes')
    .columns(['householdId', 'externalId'])
    .execute();

  await schema
    .createTable('recipeLabels')
    .addColumn('recipeId', 'text', ownedBy('recipes'))
    .addColumn('householdId', 'text', required)
    .addColumn('labelKey', 'text', required)
    .addColumn('label', 'text', required)
    .addPrimaryKeyConstraint('recipeLabelsKey', ['recipeId', 'labelKey'])
    .execute();
  await schema
    .createIndex('recipeLabelsByKey')
    .on('recipeLabels')
    .columns(['householdId', 'labelKey'])
    .execute();

  // The thumbnail stands before the full picture, so that SQLite reads it without walking past that.
  await schema
    .createTable('recipePhotos')
    .addColumn('recipeId', 'text', (column) => ownedBy('recipes')(column).primaryKey())
    .addColumn('digest', 'text', required)
    .addColumn('thumbnail', 'bytea', required)
    .addColumn('full', 'bytea', required)
    .execute();

  await schema
    .createTable('shareCodes')
    .addColumn('code', 'text', primaryKey)
    .addColumn('createdBy', 'text', ownedBy('users'))
    .addColumn('createdAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('photoDigest', 'text')
    .addColumn('recipeSnapshot', 'text', required)
    .execute();
  await schema.createIndex('shareCodesByUser').on('shareCodes').column('createdBy').execute();

  await schema
    .createTable('sharedPhotos')
    .addColumn('createdBy', 'text', ownedBy('users'))
    .addColumn('digest', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('thumbnail', 'bytea', required)
    .addColumn('full', 'bytea', required)
    .addPrimaryKeyConstraint('sharedPhotosKey', ['createdBy', 'digest'])
    .execute();
}
