import { z } from 'zod';
import { DAY_MS, idSchema, instantSchema } from '../common';
import { typedEmailSchema } from './users';

export const SESSION_LIFETIME_MS = 30 * DAY_MS;
export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 256;

/** Keyboards differ in how they compose accents, so a password is compared in one Unicode form. */
const typedPasswordSchema = z
  .string()
  .overwrite(text => text.normalize('NFC'))
  .min(1)
  .max(MAX_PASSWORD_LENGTH);

export const passwordSchema = typedPasswordSchema.min(MIN_PASSWORD_LENGTH);

/** Crockford's base 32, which has no letters that are easily mistaken for another. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** A one-time code as typed: in any case, with or without its dashes, with O for 0 and I or L for 1. */
export const tidyCode = (typed: string): string =>
  typed
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

export const codeSchema = z.string().trim().min(1).max(100);

export const credentialsSchema = z.object({
  email: typedEmailSchema,
  password: typedPasswordSchema,
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  userId: idSchema,
  expiresAt: instantSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: typedPasswordSchema,
  newPassword: passwordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const acceptanceSchema = z.object({ code: codeSchema, password: passwordSchema });
export type Acceptance = z.infer<typeof acceptanceSchema>;
