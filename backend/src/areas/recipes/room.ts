import { LIMITS, RuleViolation } from '@shared-recipe-shopping/core';
import type { LockedHousehold } from '../../sync/write';

const { recipeBytesPerHousehold: textLimit, photoBytesPerHousehold: photoLimit } = LIMITS;
const ALLOWANCES = {
  recipes: { limit: textLimit, rule: `A household's recipes can take at most ${textLimit / 2 ** 20} MB` },
  recipePhotos: {
    limit: photoLimit,
    rule: `A household's photos can take at most ${photoLimit / 2 ** 30} GB`,
  },
};

/**
 * Refuses a row of `bytes` that does not fit. `replaces` is the size of the row that it edits, if any.
 * A household that is past the limit already can add nothing, but can still edit what it has.
 */
export async function requireRoom(
  { db, household }: LockedHousehold,
  table: keyof typeof ALLOWANCES,
  { bytes, replaces }: { bytes: number; replaces?: number },
) {
  const growth = bytes - (replaces ?? 0);
  if (growth <= 0) return;
  const { limit, rule } = ALLOWANCES[table];
  const { sum } = await db
    .selectFrom(table)
    .select(({ fn }) => fn.sum<number | null>('bytes').as('sum'))
    .where('householdId', '=', household.id)
    .executeTakeFirstOrThrow();
  const used = sum ?? 0;
  const editsWhatIsOver = replaces !== undefined && used > limit;
  if (used + growth > limit && !editsWhatIsOver) throw new RuleViolation(rule);
}
