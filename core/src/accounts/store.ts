import { z } from 'zod';
import { idSchema, languageSchema, lineSchema } from '../common';
import { codeSchema, passwordSchema } from './sessions';
import { displayNameSchema, emailSchema } from './users';

export const FREE_LICENCE = { stores: 1, users: 5, items: 10_000 } as const;

/** The share of the item limit from which the dashboard warns. */
export const ITEM_WARNING_SHARE = 0.9;

/** The zone's name in its proper letter case, or nothing for an unknown zone or a bare offset. */
function properZoneName(typed: string): string | undefined {
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: typed }).resolvedOptions();
    const name = timeZone.toLowerCase() === typed.toLowerCase() ? timeZone : typed;
    return /^[a-z]/i.test(name) ? name : undefined;
  } catch {
    return undefined;
  }
}

export const timeZoneSchema = z
  .string()
  .overwrite(text => text.trim().replace(/\s+/g, '_'))
  .min(1)
  .max(64)
  .refine(text => properZoneName(text) !== undefined, 'invalid_time_zone')
  .overwrite(text => properZoneName(text) ?? text);

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .min(1)
  .regex(/^[A-Z]{3}$/, 'invalid_currency');

const settings = { name: lineSchema(60), timeZone: timeZoneSchema, currency: currencySchema };

export const dataStoreSchema = z.object({
  id: idSchema,
  name: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  itemCount: z.int(),
  userCount: z.int().describe('Active and invited users'),
  licenceLimits: z.object({ stores: z.int(), users: z.int(), items: z.int() }),
});
export type DataStore = z.infer<typeof dataStoreSchema>;

export const storeChangeSchema = z.strictObject(settings).partial();
export type StoreChange = z.infer<typeof storeChangeSchema>;

export const firstAdministratorSchema = z.object({
  email: emailSchema,
  displayName: displayNameSchema,
  password: passwordSchema,
  timeZone: settings.timeZone,
  currency: settings.currency,
  storeName: settings.name.optional(),
  language: languageSchema.optional(),
});
export type FirstAdministrator = z.infer<typeof firstAdministratorSchema>;

export const setupSchema = firstAdministratorSchema.extend({ code: codeSchema });
export type Setup = z.infer<typeof setupSchema>;
