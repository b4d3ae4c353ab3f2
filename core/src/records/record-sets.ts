import { z } from 'zod';
import { MAX_ROLES } from '../accounts/roles';
import { idSchema, instantSchema, lineSchema, tidyLine } from '../common';
import { fieldDraftsSchema, fieldSchema } from './fields';

export const MAX_RECORD_SETS = 1000;

export const recordSetSchema = z.object({
  id: idSchema,
  name: z.string(),
  category: z.string(),
  fields: z.array(fieldSchema),
  itemCount: z.int(),
  version: z.int(),
  createdAt: instantSchema,
});
export type RecordSet = z.infer<typeof recordSetSchema>;

const setAccessSchema = z.object({ roleId: idSchema, canRead: z.boolean(), canWrite: z.boolean() });
export type SetAccess = z.infer<typeof setAccessSchema>;

const design = {
  name: lineSchema(60),
  category: z.string().overwrite(tidyLine).max(60),
  fields: fieldDraftsSchema,
  access: z
    .array(setAccessSchema)
    .max(MAX_ROLES)
    .describe('Sets what these roles may do with the set. Other roles keep their rights'),
};

export const newRecordSetSchema = z.object({
  ...design,
  category: design.category.default(''),
  fields: design.fields.default([]),
  access: design.access.default([]),
});
export type NewRecordSet = z.output<typeof newRecordSetSchema>;

export const recordSetChangeSchema = z
  .object({ ...design, version: z.int().describe('If given, an older one is refused') })
  .partial();
export type RecordSetChange = z.output<typeof recordSetChangeSchema>;
