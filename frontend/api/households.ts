import type { Household, HouseholdList } from '@shared-recipe-shopping/core';
import { withKey, type Call } from './call';

export const householdCalls = {
  list: (): Call<HouseholdList> => ({ url: '/households' }),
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
  removeMember: (householdId: string, userId: string): Call => ({
    method: 'DELETE',
    url: `/households/${householdId}/members/${userId}`,
  }),
  delete: (householdId: string): Call => ({ method: 'DELETE', url: `/households/${householdId}` }),
};
