import { z } from 'zod';
import { isOneAddress, normalizeAddress } from '../accounts/addresses';
import { DEVICE_NAME_LENGTH, DISPLAY_NAME_LENGTH, ONE_TIME_CODE } from '../accounts/rules';
import { normalizeCode } from '../codes';
import { boundedText, requiredText, timeField } from './fields';

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  createdAt: timeField,
});
export type User = z.infer<typeof userSchema>;

export const NOT_AN_ADDRESS = 'Enter one e-mail address, such as name@example.com';
const NOT_A_CODE = `The code has ${ONE_TIME_CODE.length} digits`;
const LONGEST_TYPED = 1000;

export const emailField = boundedText(LONGEST_TYPED, NOT_AN_ADDRESS)
  .overwrite(normalizeAddress)
  .refine(isOneAddress, NOT_AN_ADDRESS);

const codeField = boundedText(LONGEST_TYPED, NOT_A_CODE)
  .overwrite(normalizeCode)
  .regex(new RegExp(`^\\d{${ONE_TIME_CODE.length}}$`), NOT_A_CODE);

const oneLineOfText = (subject: string, maxLength: number) =>
  requiredText(subject, maxLength)
    // Direction overrides would turn the text around a name backwards.
    .overwrite((text) => text.replace(/[\s\p{Cc}\u200b\u202a-\u202e\u2066-\u2069]+/gu, ' ').trim())
    .refine((text) => /[^ \u200c-\u200f\u2060\u3164]/.test(text), `${subject} is required`);

export const addressSchema = z.object({ email: emailField }, NOT_AN_ADDRESS);
export const codeSchema = z.object({ code: codeField }, NOT_A_CODE);
export const addressAndCodeSchema = z.object({ email: emailField, code: codeField }, NOT_AN_ADDRESS);
export const signInSchema = addressAndCodeSchema.extend({
  deviceName: oneLineOfText('The device name', DEVICE_NAME_LENGTH).optional(),
});
export const profileSchema = z.object({ displayName: oneLineOfText('The name', DISPLAY_NAME_LENGTH) });

export const codeSentSchema = z.object({
  /** Where the person finds the code. */
  delivery: z.enum(['mail', 'terminal']),
});
export type CodeSent = z.infer<typeof codeSentSchema>;

export const newSessionSchema = z.object({ token: z.string(), user: userSchema });
export type NewSession = z.infer<typeof newSessionSchema>;

export const deviceSchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: timeField,
  lastUsedAt: timeField,
  /** True for the session that asks. */
  current: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;

export const deviceListSchema = z.object({ sessions: z.array(deviceSchema) });
export type DeviceList = z.infer<typeof deviceListSchema>;
