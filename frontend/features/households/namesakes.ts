import { toNameKey, type Household } from '@shared-recipe-shopping/core';
import { deviceLocale } from '@/device/locale';

const MOST_NAMES = 3;

function companyIn({ members }: Household, userId: string) {
  const names = members.filter((member) => member.userId !== userId).map(({ displayName }) => displayName);
  if (names.length === 0) return 'Only you';
  const more = names.length - MOST_NAMES;
  return `With ${names.slice(0, MOST_NAMES).join(', ')}${more > 0 ? ` and ${more} more` : ''}`;
}

/** What tells a household from the user's others of the same name: who is in it, or else when it began. */
export function whatSetsApart(household: Household, households: Household[], userId: string) {
  const namesakes = households.filter(
    ({ id, name }) => id !== household.id && toNameKey(name) === toNameKey(household.name),
  );
  if (namesakes.length === 0) return undefined;
  const company = companyIn(household, userId);
  if (namesakes.every((other) => companyIn(other, userId) !== company)) return company;
  return `Created ${new Date(household.createdAt).toLocaleString(deviceLocale())}`;
}
