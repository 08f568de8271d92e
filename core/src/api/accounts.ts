import { z } from 'zod';
import { timeField } from './fields';

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  createdAt: timeField,
});
export type User = z.infer<typeof userSchema>;
