import { z } from 'zod';
import {
  bareAddress,
  DAY_MS,
  idSchema,
  instantSchema,
  isEmail,
  languageSchema,
  lineSchema,
  MAX_EMAIL_LENGTH,
  tidyLine,
} from '../common';
import { roleSchema } from './roles';

export const INVITATION_LIFETIME_MS = 7 * DAY_MS;

export const typedEmailSchema = z
  .string()
  .overwrite(text => bareAddress(tidyLine(text)).toLowerCase())
  .min(1)
  .max(MAX_EMAIL_LENGTH);
export const emailSchema = typedEmailSchema.refine(isEmail, 'invalid_email');

export const displayNameSchema = lineSchema(80);

export const userStatusSchema = z.enum(['invited', 'active', 'deactivated']);
export type UserStatus = z.infer<typeof userStatusSchema>;

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  roleId: idSchema,
  status: userStatusSchema,
  language: languageSchema,
  createdAt: instantSchema,
  inviteExpiresAt: instantSchema.nullable().describe('Set while a code is open for this user'),
});
export type User = z.infer<typeof userSchema>;

export const invitedUserSchema = userSchema.extend({ inviteCode: z.string() });
export type InvitedUser = z.infer<typeof invitedUserSchema>;

export const meSchema = userSchema.extend({ role: roleSchema });
export type Me = z.infer<typeof meSchema>;

/** What every signed-in user may know of the others. */
export const personSchema = userSchema.pick({ id: true, displayName: true, status: true });
export type Person = z.infer<typeof personSchema>;

export const newUserSchema = z.object({
  email: emailSchema,
  displayName: displayNameSchema,
  roleId: idSchema,
});
export type NewUser = z.infer<typeof newUserSchema>;

export const userChangeSchema = z
  .strictObject({ ...newUserSchema.shape, status: userStatusSchema.exclude(['invited']) })
  .partial();
export type UserChange = z.infer<typeof userChangeSchema>;

export const meChangeSchema = z
  .strictObject({ displayName: displayNameSchema, language: languageSchema })
  .partial();
export type MeChange = z.infer<typeof meChangeSchema>;
