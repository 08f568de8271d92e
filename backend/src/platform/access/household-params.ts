import { idField } from '@shared-recipe-shopping/core';
import { z } from 'zod';

export const householdParams = z.object({ householdId: idField });
