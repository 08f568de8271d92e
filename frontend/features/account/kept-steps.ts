import { ADDRESS_APPROVAL_LIFETIME, ONE_TIME_CODE } from '@shared-recipe-shopping/core';
import { z } from 'zod';
import { codeRequestSchema } from '@/features/sign-in/code-request';
import { keptStep } from '@/features/sign-in/kept-step';
import { onSignOut } from '@/session/lifecycle';

/** The request's own `email` is the address whose code is awaited: first the old one, then the new. */
const addressChangeSchema = codeRequestSchema.extend({ oldAddress: z.string(), newAddress: z.string() });
export type AddressChange = z.infer<typeof addressChangeSchema>;

export const addressChangeStep = keptStep('address-change', addressChangeSchema, ADDRESS_APPROVAL_LIFETIME);
export const deletionStep = keptStep('account-deletion', codeRequestSchema, ONE_TIME_CODE.lifetimeMs);

onSignOut(() => Promise.all([addressChangeStep.forget(), deletionStep.forget()]));
