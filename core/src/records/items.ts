import { z } from 'zod';
import { idSchema, instantSchema, pageQuerySchema } from '../common';
import { fileItemSchema } from '../files';
import { fieldValueSchema, MAX_KEY_LENGTH } from './fields';

export const MAX_ATTACHMENTS = 500;

export const recordItemSchema = z.object({
  id: idSchema,
  recordSetId: idSchema,
  values: z.record(z.string(), fieldValueSchema).describe('By field key; empty fields are absent'),
  fileIds: z.array(idSchema).describe('The linked files that the caller may open'),
  version: z.int(),
  createdBy: idSchema,
  createdAt: instantSchema,
  updatedBy: idSchema,
  updatedAt: instantSchema,
});
export type RecordItem = z.infer<typeof recordItemSchema>;

export const itemDetailSchema = recordItemSchema.extend({
  createdByName: z.string(),
  updatedByName: z.string(),
  files: z.array(fileItemSchema),
  closedFields: z.array(z.string()).describe('Keys of fields whose file the caller cannot open'),
});
export type ItemDetail = z.infer<typeof itemDetailSchema>;

/** An entry in one line, as the dashboard and a file's links show it. */
export const itemSummarySchema = z.object({
  id: idSchema,
  recordSetId: idSchema,
  recordSetName: z.string(),
  title: z.string().describe('Empty for an entry with no values'),
  updatedAt: instantSchema,
});
export type ItemSummary = z.infer<typeof itemSummarySchema>;

const givenValuesSchema = z.record(z.string(), z.unknown());
const attachmentsSchema = z.array(idSchema).max(MAX_ATTACHMENTS);

export const newItemSchema = z.object({
  values: givenValuesSchema,
  fileIds: attachmentsSchema.optional(),
});
export type NewItem = z.infer<typeof newItemSchema>;

export const itemChangeSchema = z.object({
  values: givenValuesSchema.optional().describe('Absent keys keep their value; null clears one'),
  fileIds: attachmentsSchema.optional().describe('Replaces the files that the caller may open'),
  version: z.int().describe('The version that the change is based on'),
});
export type ItemChange = z.infer<typeof itemChangeSchema>;

export const itemQuerySchema = pageQuerySchema.extend({
  sort: z
    .string()
    .max(MAX_KEY_LENGTH + 1)
    .optional()
    .describe('A field key, or -key for descending. Newest first without one'),
  filter: z.record(z.string(), z.string()).optional().describe('An option for each select field'),
});
export type ItemQuery = z.infer<typeof itemQuerySchema>;
