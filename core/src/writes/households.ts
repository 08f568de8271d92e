import { z } from 'zod';
import { householdNameSchema, householdSchema, type Household } from '../api/households';
import { defineWrite, Refusal, refuseAsGone } from './kind';

export function requireCreator({ creatorId }: Pick<Household, 'creatorId'>, userId: string, action: string) {
  if (creatorId !== userId)
    throw new Refusal(403, 'not_the_creator', `Only the household's creator can ${action}`);
}

export const householdWrites = {
  renameHousehold: defineWrite({
    queued: z.object({ name: z.string() }),
    route: {
      method: 'PATCH',
      path: '/households/:householdId',
      summary: 'Rename a household',
      body: householdNameSchema,
      reply: householdSchema,
    },
    request: ({ name }) => ({ body: { name } }),
    describe: ({ name }) => `Renaming the household to ${name}`,
    collections: [],
    needs: ({ household }) => household,
    effect(household = refuseAsGone('That household has been deleted'), { body }, { userId }) {
      requireCreator(household, userId, 'rename it');
      const renamed = { ...household, name: body.name };
      return { changes: {}, household: renamed, reply: renamed };
    },
  }),
};
