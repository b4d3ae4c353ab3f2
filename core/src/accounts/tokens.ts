import { z } from 'zod';
import { idSchema, instantSchema } from '../common';
import { displayNameSchema } from './users';

export const newApiTokenSchema = z.object({ name: displayNameSchema, roleId: idSchema });
export type NewApiToken = z.infer<typeof newApiTokenSchema>;

export const apiTokenSchema = z.object({
  id: idSchema,
  name: z.string(),
  roleId: idSchema,
  createdAt: instantSchema,
});
export type ApiToken = z.infer<typeof apiTokenSchema>;

export const issuedApiTokenSchema = apiTokenSchema.extend({
  token: z.string().describe('Shown this once'),
});
export type IssuedApiToken = z.infer<typeof issuedApiTokenSchema>;
