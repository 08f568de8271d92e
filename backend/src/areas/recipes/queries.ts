import { labelKey, type Recipe } from '@shared-recipe-shopping/core';
import type { Db } from '../../platform/database/database';
import { ApiError } from '../../platform/http/errors';
import { rowSource } from '../../sync/changed-rows';
import { nextRevision } from '../../sync/revisions';
import type { LockedHousehold } from '../../sync/write';
import { requireRoom } from './room';

export const RECIPE_ROWS = rowSource({
  table: 'recipes',
  key: 'id',
  large: 'json',
  toJson: ({ json }) => json,
});

const recipesOf = (db: Db, householdId: string) =>
  db.selectFrom('recipes').where('householdId', '=', householdId);

export async function findRecipe(db: Db, householdId: string, column: 'id' | 'externalId', value: string) {
  const row = await recipesOf(db, householdId).select('json').where(column, '=', value).executeTakeFirst();
  return row && (JSON.parse(row.json) as Recipe);
}

export async function countRecipes(db: Db, householdId: string) {
  const { count } = await recipesOf(db, householdId)
    .select(db.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export async function findHouseholdIdForMember(db: Db, recipeId: string, userId: string) {
  const row = await db
    .selectFrom('recipes')
    .innerJoin('memberships', 'memberships.householdId', 'recipes.householdId')
    .select('recipes.householdId')
    .where('recipes.id', '=', recipeId)
    .where('memberships.userId', '=', userId)
    .executeTakeFirst();
  return row?.householdId;
}

/** How the household's other recipes spell these labels. */
export async function knownLabelsFor({ db, household }: LockedHousehold, recipeId: string, labels: string[]) {
  const known: string[] = [];
  for (const label of labels) {
    const row = await db
      .selectFrom('recipeLabels')
      .select('label')
      .where('householdId', '=', household.id)
      .where('labelKey', '=', labelKey(label))
      .where('recipeId', '!=', recipeId)
      .limit(1)
      .executeTakeFirst();
    if (row) known.push(row.label);
  }
  return known;
}

async function indexLabels(db: Db, { id: recipeId, householdId, labels }: Recipe) {
  await db.deleteFrom('recipeLabels').where('recipeId', '=', recipeId).execute();
  const rows = labels.map((label) => ({ recipeId, householdId, labelKey: labelKey(label), label }));
  if (rows.length > 0) await db.insertInto('recipeLabels').values(rows).execute();
}

function textOf(recipe: Recipe) {
  const json = JSON.stringify(recipe);
  return { json, bytes: Buffer.byteLength(json) };
}

export async function insertRecipe(locked: LockedHousehold, recipe: Recipe) {
  const { db } = locked;
  const { id, householdId, externalId } = recipe;
  const text = textOf(recipe);
  await requireRoom(locked, 'recipes', text);
  await db
    .insertInto('recipes')
    .values({ id, householdId, externalId, ...text, revision: nextRevision(locked.household) })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError(409, 'id_taken', 'A recipe with this id exists already'));
  await indexLabels(db, recipe);
}

export async function updateRecipe(locked: LockedHousehold, recipe: Recipe) {
  const { db } = locked;
  const text = textOf(recipe);
  const old = await db.selectFrom('recipes').select('bytes').where('id', '=', recipe.id).executeTakeFirst();
  await requireRoom(locked, 'recipes', { ...text, replaces: old?.bytes });
  await db
    .updateTable('recipes')
    .set({ ...text, revision: nextRevision(locked.household) })
    .where('id', '=', recipe.id)
    .execute();
  await indexLabels(db, recipe);
}

export async function deleteRecipe(db: Db, id: string) {
  await db.deleteFrom('recipes').where('id', '=', id).execute();
}
