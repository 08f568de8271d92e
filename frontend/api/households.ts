import type { Household, HouseholdExit, HouseholdList } from '@shared-recipe-shopping/core';
import { withKey, type Call } from './call';

export const householdCalls = {
  list: (): Call<HouseholdList> => ({ url: '/households' }),
  read: (householdId: string): Call<Household> => ({ url: `/households/${householdId}` }),
  create: (name: string, key: string): Call<Household> => ({
    method: 'POST',
    url: '/households',
    data: { name },
    headers: withKey(key),
  }),
  join: (code: string): Call<Household> => ({ method: 'POST', url: '/households/join', data: { code } }),
  replaceInviteCode: (householdId: string): Call<Household> => ({
    method: 'POST',
    url: `/households/${householdId}/invite-code`,
  }),
  /** One who leaves names what they were told that it does. */
  removeMember: (householdId: string, userId: string, agreed?: HouseholdExit): Call => ({
    method: 'DELETE',
    url: `/households/${householdId}/members/${userId}`,
    params: agreed,
  }),
  delete: (householdId: string): Call => ({ method: 'DELETE', url: `/households/${householdId}` }),
};
