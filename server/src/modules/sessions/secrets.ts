import { createHash, randomBytes, randomInt } from 'node:crypto';
import { CODE_ALPHABET, tidyCode } from '@ecm/core/accounts';
import { hash, verify } from '@node-rs/argon2';

export const newToken = (): string => `ecm_${randomBytes(32).toString('base64url')}`;

const codeGroup = (): string =>
  Array.from({ length: 5 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

/** A one-time code of 100 random bits that can be read aloud and typed. */
export const newCode = (): string => Array.from({ length: 4 }, codeGroup).join('-');

/** Tokens and codes are too random to guess, so a fast hash is enough to store them. */
export const hashSecret = (secret: string): string =>
  createHash('sha256').update(secret).digest('base64url');

export const hashCode = (typed: string): string => hashSecret(tidyCode(typed));

/** Argon2id, the library's default, with OWASP's costs. */
export const hashPassword = (password: string): Promise<string> =>
  hash(password, { memoryCost: 19_456, timeCost: 2, parallelism: 1 });

/** Takes as long without a stored hash, so the time does not tell whether an account exists. */
export const isRightPassword = (password: string, stored?: string | null): Promise<boolean> =>
  stored ? verify(stored, password) : hashPassword(password).then(() => false);
